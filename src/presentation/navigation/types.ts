import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { AdminRoutes } from '../screens/admin/routes';
import type { AnnouncementRoutes } from '../screens/announcements/routes';
import type { CommunityRoutes } from '../screens/community/routes';
import type { ConversationRoutes } from '../screens/conversations/routes';
import type { LostFoundRoutes } from '../screens/lostFound/routes';
import type { MaintenanceRoutes } from '../screens/maintenance/routes';
import type { MarketplaceRoutes } from '../screens/marketplace/routes';
import type { ModerationRoutes } from '../screens/moderation/routes';
import type { OnboardingRoutes } from '../screens/onboarding/routes';
import type { ProfileRoutes } from '../screens/profile/routes';

export type TabName = 'Announcements' | 'Community' | 'Marketplace' | 'LostFound' | 'Maintenance';

type HomeRoutes = {
  Home: { screen: TabName } | undefined;
  Notifications: undefined;
  PhotoViewer: { uris: string[]; initialIndex: number };
};

export type Routes = HomeRoutes &
  AdminRoutes &
  AnnouncementRoutes &
  CommunityRoutes &
  ConversationRoutes &
  LostFoundRoutes &
  MaintenanceRoutes &
  MarketplaceRoutes &
  ModerationRoutes &
  OnboardingRoutes &
  ProfileRoutes;

export interface RouteDefinition {
  name: keyof Routes;
  component: ComponentType;
  /** Slides up from the bottom. */
  isForm?: boolean;
  isManagerOnly?: boolean;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}

export function useRouteParams<Name extends keyof Routes>(): Routes[Name] {
  return useRoute<RouteProp<Routes, Name>>().params as Routes[Name];
}
