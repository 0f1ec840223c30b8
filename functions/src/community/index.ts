import { BULK_OPTIONS, defineCallable, defineWriteTrigger } from '../core/wiring';
import { handlePostWritten } from './postWritten';
import { handlePublishPost } from './publishPost';
import { handleReplyWritten } from './replyWritten';

export const publishPost = defineCallable(handlePublishPost);
export const onPostWritten = defineWriteTrigger('posts', handlePostWritten, BULK_OPTIONS);
export const onReplyWritten = defineWriteTrigger('replies', handleReplyWritten);
