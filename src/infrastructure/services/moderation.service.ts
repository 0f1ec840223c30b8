import { orderBy, query, where } from 'firebase/firestore';
import { callFunction } from '../../data/callFunction';
import { reports } from '../../data/collections/moderation';
import { createListSource } from '../../data/live/listSource';
import type { ListSource } from '../../domain/interfaces/LiveSource';
import type {
  ContentReference,
  Report,
  ReportDecision,
  ReportInput,
  ReportReceipt,
  ReportSubject,
  ReportTarget,
} from '../../domain/report';
import type { MemberDependencies } from '../dependencies';

const REPORT_PAGE_SIZE = 100;

export function createModerationService({ client, complexId }: MemberDependencies) {
  return {
    watchOpenReports(): ListSource<Report> {
      return createListSource({
        collection: reports,
        key: 'open',
        query: query(
          reports.getReference(client),
          where('complexId', '==', complexId),
          where('status', '==', 'open'),
          orderBy('createdAt', 'desc'),
        ),
        pageSize: REPORT_PAGE_SIZE,
      });
    },

    submitReport(target: ReportTarget, input: ReportInput): Promise<ReportReceipt> {
      return callFunction(client, 'submitReport', { ...target, ...input });
    },

    /** Resolves every open report on the subject. */
    resolveReport(subject: ReportSubject, decision: ReportDecision): Promise<void> {
      const { targetType, targetId, authorId } = subject;
      return callFunction(client, 'resolveReport', { targetType, targetId, authorId, decision });
    },

    setContentHidden({ targetType, targetId }: ContentReference, isHidden: boolean): Promise<void> {
      return callFunction(client, 'setContentHidden', { targetType, targetId, isHidden });
    },
  };
}
