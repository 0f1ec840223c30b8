import type { MemberDependencies } from '../dependencies';

export function createModerationService(_dependencies: MemberDependencies) {
  return {};
}
