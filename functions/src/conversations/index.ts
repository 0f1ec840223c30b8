import { defineCreateTrigger } from '../core/wiring';
import { processMessage } from './processMessage';

export const onMessageCreated = defineCreateTrigger('messages', processMessage);
