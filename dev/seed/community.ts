import type { ServerContext } from '../../functions/src/core/context';

export async function seedCommunity(_context: ServerContext): Promise<void> {}
