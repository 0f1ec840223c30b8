import type { ServerContext } from '../../functions/src/core/context';

export async function seedMarketplace(_context: ServerContext): Promise<void> {}
