import type { IconName } from '../components/Icon';
import type { TabName } from './types';

export const TABS: Record<TabName, { title: string; icon: IconName }> = {
  Announcements: { title: 'Announcements', icon: 'campaign' },
  Community: { title: 'Community', icon: 'forum' },
  Marketplace: { title: 'Marketplace', icon: 'storefront' },
  LostFound: { title: 'Lost & Found', icon: 'manage-search' },
  Maintenance: { title: 'Maintenance', icon: 'handyman' },
};
