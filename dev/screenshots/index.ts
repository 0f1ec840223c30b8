import { accountScenes } from './account';
import { announcementScenes } from './announcements';
import { communityScenes } from './community';
import { conversationScenes } from './conversations';
import { lostFoundScenes } from './lostFound';
import { maintenanceScenes } from './maintenance';
import { managementScenes } from './management';
import { marketplaceScenes } from './marketplace';
import { moderationScenes } from './moderation';
import type { Scene } from './scene';

export const SCENES_BY_FEATURE: Record<string, Scene[]> = {
  account: accountScenes,
  announcements: announcementScenes,
  community: communityScenes,
  marketplace: marketplaceScenes,
  lostFound: lostFoundScenes,
  conversations: conversationScenes,
  maintenance: maintenanceScenes,
  moderation: moderationScenes,
  management: managementScenes,
};
