import { connectToEmulators, withoutTriggers } from '../emulatorServer';
import { seedAnnouncements } from './announcements';
import { seedCommunity } from './community';
import { seedConversations } from './conversations';
import { seedLostFound } from './lostFound';
import { seedMaintenance } from './maintenance';
import { seedManagement } from './management';
import { seedMarketplace } from './marketplace';
import { seedModeration } from './moderation';
import { seedPeople } from './people';
import { seedProperty } from './property';

export async function seedDemoComplex(): Promise<void> {
  const context = connectToEmulators();
  await withoutTriggers(async () => {
    await Promise.all([seedProperty(context), seedPeople(context)]);
    await Promise.all([
      seedAnnouncements(context),
      seedCommunity(context),
      seedMarketplace(context),
      seedLostFound(context),
      seedMaintenance(context),
      seedManagement(context),
    ]);
    await Promise.all([seedConversations(context), seedModeration(context)]);
  });
  await context.firestore.terminate();
}
