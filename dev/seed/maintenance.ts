import type { ServerContext } from '../../functions/src/core/context';

export async function seedMaintenance(_context: ServerContext): Promise<void> {}
