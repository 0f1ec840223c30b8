import type { ServerContext } from '../../functions/src/core/context';

export async function seedManagement(_context: ServerContext): Promise<void> {}
