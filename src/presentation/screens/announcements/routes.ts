import type { RouteDefinition } from '../../navigation/types';
import { AnnouncementDetailScreen } from './AnnouncementDetailScreen';
import { AnnouncementFormScreen } from './AnnouncementFormScreen';

export type AnnouncementRoutes = {
  AnnouncementDetail: { announcementId: string };
  AnnouncementForm: undefined;
};

export const announcementRoutes: RouteDefinition[] = [
  { name: 'AnnouncementDetail', component: AnnouncementDetailScreen },
  {
    name: 'AnnouncementForm',
    component: AnnouncementFormScreen,
    isForm: true,
    isManagerOnly: true,
  },
];
