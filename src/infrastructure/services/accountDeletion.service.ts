import type { Dependencies } from '../dependencies';

export function createAccountDeletionService(_dependencies: Dependencies) {
  return {};
}
