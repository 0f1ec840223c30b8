import type { RouteDefinition } from '../../navigation/types';
import { BlockedNeighborsScreen } from './BlockedNeighborsScreen';

export type ModerationRoutes = {
  BlockedNeighbors: undefined;
};

export const moderationRoutes: RouteDefinition[] = [
  { name: 'BlockedNeighbors', component: BlockedNeighborsScreen },
];
