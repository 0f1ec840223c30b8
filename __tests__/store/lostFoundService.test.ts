import { createId } from '../../src/domain/ids';
import { createLostFoundService } from '../../src/infrastructure/services/lostFound.service';
import { seedComplex, seedResident } from '../support/builders';
import { findDocuments } from '../support/documents';
import { connectAs } from '../support/rules';
import { createTestDevice } from '../support/testDevice';

const INPUT = {
  kind: 'lost',
  title: 'Keys',
  locationText: 'Lobby',
  date: '2025-03-01',
  description: '',
  photoUris: [],
};

it('keeps one item when a committed post is retried', async () => {
  const member = await seedResident(await seedComplex());
  const lostFound = createLostFoundService({
    client: { firestore: connectAs(member) },
    complexId: member.complexId,
    device: createTestDevice(),
    member,
  });
  const id = createId();
  await lostFound.publishItem(id, INPUT);

  await lostFound.publishItem(id, INPUT);

  expect(await findDocuments('lostFoundItems', { posterId: member.userId })).toHaveLength(1);
});
