import type { MemberDependencies } from '../dependencies';

export function createCommunityService(_dependencies: MemberDependencies) {
  return {};
}
