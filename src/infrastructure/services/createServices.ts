import type { Dependencies, Member, MemberDependencies } from '../dependencies';
import { createAccountService } from './account.service';
import { createAccountDeletionService } from './accountDeletion.service';
import { createAnnouncementsService } from './announcements.service';
import { createAuthService } from './auth.service';
import { createBlocksService } from './blocks.service';
import { createCommunityService } from './community.service';
import { createConnectionService } from './connection.service';
import { createConversationsService } from './conversations.service';
import { createLostFoundService } from './lostFound.service';
import { createMaintenanceService } from './maintenance.service';
import { createMarketplaceService } from './marketplace.service';
import { createMembersService } from './members.service';
import { createModerationService } from './moderation.service';
import { createNotificationsService } from './notifications.service';
import { createPhotosService } from './photos.service';
import { createPropertyService } from './property.service';
import { createPushService } from './push.service';
import { createResidentsService } from './residents.service';
import { createRosterService } from './roster.service';

function createMemberServices(dependencies: MemberDependencies) {
  return {
    announcements: createAnnouncementsService(dependencies),
    blocks: createBlocksService(dependencies),
    community: createCommunityService(dependencies),
    conversations: createConversationsService(dependencies),
    lostFound: createLostFoundService(dependencies),
    maintenance: createMaintenanceService(dependencies),
    marketplace: createMarketplaceService(dependencies),
    members: createMembersService(dependencies),
    moderation: createModerationService(dependencies),
    notifications: createNotificationsService(dependencies),
    residents: createResidentsService(dependencies),
    roster: createRosterService(dependencies),
  };
}

/** Services that need an approved membership. */
export type MemberServices = ReturnType<typeof createMemberServices>;

export function createServices(dependencies: Dependencies) {
  return {
    clock: dependencies.client.clock,
    device: dependencies.device,
    account: createAccountService(dependencies),
    accountDeletion: createAccountDeletionService(dependencies),
    auth: createAuthService(dependencies),
    connection: createConnectionService(dependencies),
    photos: createPhotosService(dependencies),
    property: createPropertyService(dependencies),
    push: createPushService(dependencies),
    createMemberServices: (member: Member): MemberServices =>
      createMemberServices({ ...dependencies, member }),
  };
}

export type Services = ReturnType<typeof createServices>;
