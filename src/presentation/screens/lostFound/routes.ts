import type { RouteDefinition } from '../../navigation/types';

export type LostFoundRoutes = {
  LostFoundDetail: { itemId: string };
};

export const lostFoundRoutes: RouteDefinition[] = [];
