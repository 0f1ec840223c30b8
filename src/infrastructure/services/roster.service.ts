import type { MemberDependencies } from '../dependencies';

export function createRosterService(_dependencies: MemberDependencies) {
  return {};
}
