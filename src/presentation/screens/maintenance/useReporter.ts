import type { MaintenanceRequest } from '../../../domain/maintenance';
import { FORMER_RESIDENT_NAME } from '../../../domain/resident';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { useMemberServices } from '../../providers/contexts';
import { useFormatResidence } from '../admin/useFormatResidence';

interface Reporter {
  displayName: string;
  /** The tower and unit at the time of the request. */
  address: string;
  email: string | null;
  phone: string | null;
}

/** For managers. The contact comes from the membership, because a request stores none. */
export function useReporter({ residentId, residentTowerId, unit }: MaintenanceRequest): Reporter {
  const { row, status } = useLiveDocument(
    useMemberServices().maintenance.watchReporter(residentId),
  );
  const formatResidence = useFormatResidence();
  return {
    displayName: row?.displayName ?? (status === 'unavailable' ? FORMER_RESIDENT_NAME : 'Resident'),
    address: formatResidence({ towerId: residentTowerId, unit }),
    email: row?.email ?? null,
    phone: row?.phone ?? null,
  };
}
