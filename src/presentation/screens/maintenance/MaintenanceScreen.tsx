import { useMember } from '../../hooks/useAccount';
import { ManagerRequestList } from './list/ManagerRequestList';
import { ResidentRequestList } from './list/ResidentRequestList';

export function MaintenanceScreen() {
  return useMember().isManager ? <ManagerRequestList /> : <ResidentRequestList />;
}
