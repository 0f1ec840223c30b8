import type { RouteDefinition } from '../../navigation/types';
import { ConversationScreen } from './ConversationScreen';
import { ConversationsScreen } from './ConversationsScreen';
import { ReportMessagesScreen } from './ReportMessagesScreen';

export type ConversationRoutes = {
  Conversations: undefined;
  Conversation: { conversationId: string };
  ReportMessages: { conversationId: string };
};

export const conversationRoutes: RouteDefinition[] = [
  { name: 'Conversations', component: ConversationsScreen },
  { name: 'Conversation', component: ConversationScreen },
  { name: 'ReportMessages', component: ReportMessagesScreen, isForm: true },
];
