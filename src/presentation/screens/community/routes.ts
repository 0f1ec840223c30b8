import type { RouteDefinition } from '../../navigation/types';

export type CommunityRoutes = {
  PostDetail: { postId: string };
};

export const communityRoutes: RouteDefinition[] = [];
