import {
  seedAccount,
  seedAnnouncement,
  seedArea,
  seedComplex,
  seedManager,
  seedResident,
} from './builders';
import { seedPost, seedReply } from './community';
import { seedConversation, seedMessage } from './conversations';
import { seedRequest, seedRequestEvent } from './maintenance';
import { seedListing, seedLostFoundItem } from './marketplace';
import { waitForTriggers } from './waitForTriggers';

/** A complex with one item of each kind, all of which `resident` can open. */
export async function seedPopulatedComplex() {
  const complex = await seedComplex();
  const [resident, neighbor, manager, applicant, area] = await Promise.all([
    seedResident(complex),
    seedResident(complex, { displayName: 'Sam Ortiz' }),
    seedManager(complex),
    seedAccount(complex),
    seedArea(complex),
  ]);
  const [post, request, conversation] = await Promise.all([
    seedPost(neighbor, { text: 'Piano tuner?' }),
    seedRequest(resident, { title: 'Cold pool', areaId: area.id }),
    seedConversation(resident, neighbor, { subjectTitle: 'Old lamp' }),
    seedAnnouncement(manager, { title: 'Window cleaning', body: 'Clear your balcony.' }),
    seedListing(neighbor, { title: 'Red bike', description: 'New brake pads.' }),
    seedLostFoundItem(neighbor, { kind: 'lost', title: 'Blue scarf', description: 'Wool.' }),
  ]);
  await Promise.all([
    seedReply(resident, post, { text: 'Try Ana.' }),
    seedRequestEvent(request, { text: 'Still cold today.' }),
    seedMessage(conversation, neighbor, { text: 'Lobby at six?' }),
  ]);
  await waitForTriggers();
  return { ...complex, resident, neighbor, manager, applicant };
}
