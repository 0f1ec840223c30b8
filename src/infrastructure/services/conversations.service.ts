import type { MemberDependencies } from '../dependencies';

export function createConversationsService(_dependencies: MemberDependencies) {
  return {};
}
