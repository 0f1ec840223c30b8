import type { MemberDependencies } from '../dependencies';

export function createMaintenanceService(_dependencies: MemberDependencies) {
  return {};
}
