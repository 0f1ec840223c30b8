import { orderBy, query, serverTimestamp, where } from 'firebase/firestore';
import { callFunction } from '../../data/callFunction';
import { memberships, residentProfiles } from '../../data/collections/accounts';
import { maintenanceRequests } from '../../data/collections/maintenance';
import { createDocumentSource } from '../../data/live/documentSource';
import { createListSource } from '../../data/live/listSource';
import { createDocument } from '../../data/writes';
import type { DocumentSource, ListSource } from '../../domain/interfaces/LiveSource';
import type {
  MaintenanceRequest,
  RequestFilter,
  RequestInput,
  StatusChange,
  StatusChangeResult,
  StatusFilter,
} from '../../domain/maintenance';
import type { Membership } from '../../domain/membership';
import type { Area } from '../../domain/property';
import { OPEN_STATUSES } from '../../domain/requestStatus';
import type { ResidentProfile } from '../../domain/resident';
import type { MemberDependencies } from '../dependencies';
import { createPhotosService } from './photos.service';

/** Large enough that the managers load as one page. */
const MANAGER_PAGE_SIZE = 100;

function buildStatusConstraint(filter: StatusFilter) {
  switch (filter) {
    case 'open':
      return where('status', 'in', OPEN_STATUSES);
    case 'done':
      return where('status', 'in', ['resolved', 'closed']);
    case 'stillBroken':
      return where('isStillBroken', '==', true);
    default:
      return where('status', '==', filter);
  }
}

export function createRequestsService(dependencies: MemberDependencies) {
  const { client, complexId, member } = dependencies;
  const photos = createPhotosService(dependencies);
  const inComplex = where('complexId', '==', complexId);

  return {
    /** Every request for a manager, and their own for a resident. */
    watchRequests({ status, towerId, areaId }: RequestFilter): ListSource<MaintenanceRequest> {
      const filters = [
        member.role !== 'manager' && where('residentId', '==', member.userId),
        status && buildStatusConstraint(status),
        towerId && where('towerId', '==', towerId),
        areaId && where('areaId', '==', areaId),
      ];
      return createListSource({
        collection: maintenanceRequests,
        key: `status=${status}&tower=${towerId}&area=${areaId}`,
        query: query(
          maintenanceRequests.getReference(client),
          inComplex,
          ...filters.filter(filter => !!filter),
          orderBy('createdAt', 'desc'),
        ),
      });
    },

    watchRequest(requestId: string): DocumentSource<MaintenanceRequest> {
      return createDocumentSource(client, maintenanceRequests, requestId);
    },

    /** Managers only. Unavailable once the resident has deleted their account. */
    watchReporter(residentId: string): DocumentSource<Membership> {
      return createDocumentSource(client, memberships, residentId);
    },

    watchManagers(): ListSource<ResidentProfile> {
      return createListSource({
        collection: residentProfiles,
        key: 'managers',
        query: query(
          residentProfiles.getReference(client),
          inComplex,
          where('role', '==', 'manager'),
        ),
        pageSize: MANAGER_PAGE_SIZE,
      });
    },

    submitRequest(
      id: string,
      { photoUris, ...fields }: RequestInput,
      { areas, reporter }: { areas: Area[]; reporter: Membership },
    ): Promise<void> {
      const attachments = { kind: 'maintenanceRequests', parentId: id, uris: photoUris } as const;
      const areaTowerId = areas.find(area => area.id === fields.areaId)?.towerId;
      return photos.saveWithPhotos(attachments, photoUrls =>
        createDocument(maintenanceRequests.getDocumentReference(client, id), {
          ...fields,
          complexId,
          residentId: reporter.userId,
          residentTowerId: reporter.towerId,
          unit: reporter.unit,
          towerId: areaTowerId ?? reporter.towerId,
          photoUrls,
          status: 'submitted',
          createdAt: serverTimestamp(),
          updatedAt: serverTimestamp(),
        }),
      );
    },

    updateStatus(change: StatusChange): Promise<StatusChangeResult> {
      return callFunction(client, 'updateRequestStatus', change);
    },

    async cancelRequest(requestId: string): Promise<void> {
      const change: StatusChange = {
        // A request is cancelled at most once, so every attempt can share one id.
        changeId: 'cancellation',
        requestIds: [requestId],
        fromStatus: 'submitted',
        toStatus: 'cancelled',
        text: '',
      };
      await callFunction(client, 'updateRequestStatus', change);
    },

    assignRequest(requestId: string, assigneeId: string | null): Promise<void> {
      return callFunction(client, 'assignRequest', { requestId, assigneeId });
    },
  };
}
