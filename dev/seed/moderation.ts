import type { ServerContext } from '../../functions/src/core/context';

export async function seedModeration(_context: ServerContext): Promise<void> {}
