import { postSchema, replySchema } from '../../domain/post';
import { defineCollection } from '../collection';

export const posts = defineCollection('posts', postSchema);
export const replies = defineCollection('replies', replySchema);
