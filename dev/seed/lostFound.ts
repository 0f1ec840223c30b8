import type { ServerContext } from '../../functions/src/core/context';

export async function seedLostFound(_context: ServerContext): Promise<void> {}
