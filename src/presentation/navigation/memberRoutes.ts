import { adminRoutes } from '../screens/admin/routes';
import { announcementRoutes } from '../screens/announcements/routes';
import { communityRoutes } from '../screens/community/routes';
import { conversationRoutes } from '../screens/conversations/routes';
import { lostFoundRoutes } from '../screens/lostFound/routes';
import { maintenanceRoutes } from '../screens/maintenance/routes';
import { marketplaceRoutes } from '../screens/marketplace/routes';
import { moderationRoutes } from '../screens/moderation/routes';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen';
import { profileRoutes } from '../screens/profile/routes';
import { HomeTabs } from './HomeTabs';
import type { RouteDefinition } from './types';

export const managerRoutes: RouteDefinition[] = [
  { name: 'Home', component: HomeTabs },
  { name: 'Notifications', component: NotificationsScreen },
  { name: 'PhotoViewer', component: PhotoViewerScreen, isForm: true },
  ...adminRoutes,
  ...announcementRoutes,
  ...communityRoutes,
  ...conversationRoutes,
  ...lostFoundRoutes,
  ...maintenanceRoutes,
  ...marketplaceRoutes,
  ...moderationRoutes,
  ...profileRoutes,
];

export const residentRoutes = managerRoutes.filter(route => !route.isManagerOnly);
