import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { AnnouncementsScreen } from '../screens/announcements/AnnouncementsScreen';
import { CommunityScreen } from '../screens/community/CommunityScreen';
import { LostFoundScreen } from '../screens/lostFound/LostFoundScreen';
import { MaintenanceScreen } from '../screens/maintenance/MaintenanceScreen';
import { MarketplaceScreen } from '../screens/marketplace/MarketplaceScreen';
import { TabBar } from './TabBar';
import type { TabName } from './types';

const Tab = createBottomTabNavigator<Record<TabName, undefined>>();

export function HomeTabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen name="Announcements" component={AnnouncementsScreen} />
      <Tab.Screen name="Community" component={CommunityScreen} />
      <Tab.Screen name="Marketplace" component={MarketplaceScreen} />
      <Tab.Screen name="LostFound" component={LostFoundScreen} />
      <Tab.Screen name="Maintenance" component={MaintenanceScreen} />
    </Tab.Navigator>
  );
}
