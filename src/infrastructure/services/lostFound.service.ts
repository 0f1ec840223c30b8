import type { MemberDependencies } from '../dependencies';

export function createLostFoundService(_dependencies: MemberDependencies) {
  return {};
}
