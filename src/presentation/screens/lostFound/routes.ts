import type { LostFoundKind } from '../../../domain/lostFound';
import type { RouteDefinition } from '../../navigation/types';
import { EditLostFoundScreen } from './EditLostFoundScreen';
import { LostFoundDetailScreen } from './LostFoundDetailScreen';
import { NewLostFoundScreen } from './NewLostFoundScreen';

export type LostFoundRoutes = {
  LostFoundDetail: { itemId: string };
  NewLostFound: { kind: LostFoundKind };
  EditLostFound: { itemId: string };
};

export const lostFoundRoutes: RouteDefinition[] = [
  { name: 'LostFoundDetail', component: LostFoundDetailScreen },
  { name: 'NewLostFound', component: NewLostFoundScreen, isForm: true },
  { name: 'EditLostFound', component: EditLostFoundScreen, isForm: true },
];
