import { BATCH_SIZE, createMissingDocuments } from '../../functions/src/core/bulkWrites';
import { createId } from '../../src/domain/ids';
import { findDocuments } from '../support/documents';
import { firestore } from '../support/server';

function buildDocuments(count) {
  const complexId = createId();
  const documents = Array.from({ length: count }, () => ({
    reference: firestore.doc(`notifications/${createId()}`),
    data: { complexId, read: false },
  }));
  return { complexId, documents };
}

it('creates more documents than one batch holds', async () => {
  const { complexId, documents } = buildDocuments(BATCH_SIZE + 1);

  await createMissingDocuments(firestore, documents);

  expect(await findDocuments('notifications', { complexId })).toHaveLength(BATCH_SIZE + 1);
});

describe('when one document of a batch exists', () => {
  let complexId;

  beforeEach(async () => {
    const batch = buildDocuments(3);
    complexId = batch.complexId;
    await batch.documents[1].reference.set({ complexId, read: true });
    await createMissingDocuments(firestore, batch.documents);
  });

  it('creates the others', async () => {
    expect(await findDocuments('notifications', { complexId, read: false })).toHaveLength(2);
  });

  it('leaves it unchanged', async () => {
    expect(await findDocuments('notifications', { complexId, read: true })).toHaveLength(1);
  });
});
