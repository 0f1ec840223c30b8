import type { MemberDependencies } from '../dependencies';

export function createMarketplaceService(_dependencies: MemberDependencies) {
  return {};
}
