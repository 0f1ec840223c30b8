import type { RouteDefinition } from '../../navigation/types';

export type ModerationRoutes = {
  BlockedNeighbors: undefined;
};

export const moderationRoutes: RouteDefinition[] = [];
