import {
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import {
  maintenanceRequests,
  requestBacklogs,
  requestSummaries,
} from '../../data/collections/maintenance';
import { createDocumentSource } from '../../data/live/documentSource';
import { createListSource } from '../../data/live/listSource';
import { withTimeout } from '../../data/timeout';
import { addMonths, getMonthStart } from '../../domain/calendarMonth';
import type { DocumentSource, ListSource } from '../../domain/interfaces/LiveSource';
import type { MaintenanceRequest } from '../../domain/maintenance';
import { buildRequestCsv, type CsvContext } from '../../domain/requestCsv';
import {
  CHART_MONTH_COUNT,
  type RequestBacklog,
  type RequestSummary,
} from '../../domain/requestInsights';
import type { MemberDependencies } from '../dependencies';

const EXPORT_PAGE_SIZE = 500;

export function createRequestInsightsService({ client, complexId, device }: MemberDependencies) {
  const inComplex = where('complexId', '==', complexId);

  /** Returns the requests opened in `month`, oldest first. */
  async function fetchMonth(month: string, timezone: string): Promise<MaintenanceRequest[]> {
    const firstPage = query(
      maintenanceRequests.getReference(client),
      inComplex,
      where('createdAt', '>=', new Date(getMonthStart(month, timezone))),
      where('createdAt', '<', new Date(getMonthStart(addMonths(month, 1), timezone))),
      orderBy('createdAt', 'desc'),
      limit(EXPORT_PAGE_SIZE),
    );
    const documents: QueryDocumentSnapshot[] = [];
    let hasMore = true;
    while (hasMore) {
      const cursor = documents.at(-1);
      const pageQuery = cursor ? query(firstPage, startAfter(cursor)) : firstPage;
      const page = await withTimeout(getDocsFromServer(pageQuery));
      documents.push(...page.docs);
      hasMore = page.size === EXPORT_PAGE_SIZE;
    }
    return documents
      .flatMap(document => maintenanceRequests.parseSnapshot(document) ?? [])
      .reverse();
  }

  return {
    watchSummaries(): ListSource<RequestSummary> {
      return createListSource({
        collection: requestSummaries,
        key: 'all',
        query: query(requestSummaries.getReference(client), inComplex, orderBy('month', 'desc')),
        pageSize: CHART_MONTH_COUNT,
      });
    },

    watchBacklog(): DocumentSource<RequestBacklog> {
      return createDocumentSource(client, requestBacklogs, complexId);
    },

    async exportMonth(month: string, context: CsvContext): Promise<void> {
      const csv = buildRequestCsv(await fetchMonth(month, context.timezone), context);
      await device.files.shareCsvFile(`maintenance-${month}.csv`, csv);
    },
  };
}
