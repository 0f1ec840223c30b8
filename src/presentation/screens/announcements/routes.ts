import type { RouteDefinition } from '../../navigation/types';
import { AnnouncementCorrectionScreen } from './AnnouncementCorrectionScreen';
import { AnnouncementDetailScreen } from './AnnouncementDetailScreen';
import { AnnouncementFormScreen } from './AnnouncementFormScreen';
import { UnreadUnitsScreen } from './UnreadUnitsScreen';

export type AnnouncementRoutes = {
  AnnouncementDetail: { announcementId: string };
  AnnouncementForm: undefined;
  AnnouncementCorrection: { announcementId: string };
  UnreadUnits: { announcementId: string; towerId: string };
};

export const announcementRoutes: RouteDefinition[] = [
  { name: 'AnnouncementDetail', component: AnnouncementDetailScreen },
  {
    name: 'AnnouncementForm',
    component: AnnouncementFormScreen,
    isForm: true,
    isManagerOnly: true,
  },
  {
    name: 'AnnouncementCorrection',
    component: AnnouncementCorrectionScreen,
    isForm: true,
    isManagerOnly: true,
  },
  { name: 'UnreadUnits', component: UnreadUnitsScreen, isManagerOnly: true },
];
