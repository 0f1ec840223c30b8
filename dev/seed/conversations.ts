import type { ServerContext } from '../../functions/src/core/context';

export async function seedConversations(_context: ServerContext): Promise<void> {}
