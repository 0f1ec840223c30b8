import type { RouteDefinition } from '../../navigation/types';

export type ConversationRoutes = {
  Conversations: undefined;
  Conversation: { conversationId: string };
};

export const conversationRoutes: RouteDefinition[] = [];
