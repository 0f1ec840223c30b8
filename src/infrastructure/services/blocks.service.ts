import type { MemberDependencies } from '../dependencies';

export function createBlocksService(_dependencies: MemberDependencies) {
  return {};
}
