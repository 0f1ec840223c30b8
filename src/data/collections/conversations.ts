import {
  conversationReadSchema,
  conversationSchema,
  messageSchema,
} from '../../domain/conversation';
import { defineCollection } from '../collection';

export const conversations = defineCollection('conversations', conversationSchema);
export const conversationReads = defineCollection('conversationReads', conversationReadSchema);
export const messages = defineCollection('messages', messageSchema);
