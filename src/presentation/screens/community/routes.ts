import type { Category } from '../../../domain/category';
import type { RouteDefinition } from '../../navigation/types';
import { EditPostScreen } from './EditPostScreen';
import { EditReplyScreen } from './EditReplyScreen';
import { NewPostScreen } from './NewPostScreen';
import { PostDetailScreen } from './PostDetailScreen';

export type CommunityRoutes = {
  PostDetail: { postId: string };
  NewPost: { category: Category };
  EditPost: { postId: string };
  EditReply: { replyId: string };
};

export const communityRoutes: RouteDefinition[] = [
  { name: 'PostDetail', component: PostDetailScreen },
  { name: 'NewPost', component: NewPostScreen, isForm: true },
  { name: 'EditPost', component: EditPostScreen, isForm: true },
  { name: 'EditReply', component: EditReplyScreen, isForm: true },
];
