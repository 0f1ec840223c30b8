import type { InferType } from 'yup';
import { defineDocument, field } from './schema';

/** The document id is `<blockerId>_<blockedId>`, so the rules find a block without a query. */
export const blockSchema = defineDocument({
  blockerId: field.text,
  blockedId: field.text,
  createdAt: field.time,
});
export type Block = InferType<typeof blockSchema>;
