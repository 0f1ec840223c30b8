import { createMapStorage } from '../../dev/standIns/mapStorage';
import { openStorageBucket } from '../../src/data/storage/storageBucket';
import { openDraft } from '../../src/presentation/store/draft';

const EMPTY = { text: '', photoUris: [] };
const TYPED = { text: 'Hello', photoUris: [] };

let location;

beforeEach(async () => {
  location = { bucket: await openStorageBucket(createMapStorage(), { prefix: '' }), key: 'draft' };
});

it('restores saved values', async () => {
  await openDraft(location, EMPTY).saveValues(TYPED);

  expect(openDraft(location, EMPTY).restoredValues).toEqual(TYPED);
});

it('deletes a draft whose values return to the initial ones', async () => {
  const draft = openDraft(location, EMPTY);

  await draft.saveValues(TYPED);
  await draft.saveValues(EMPTY);

  expect(openDraft(location, EMPTY).restoredValues).toBeNull();
});

it('replaces a stored field of the wrong type with its initial value', async () => {
  await location.bucket.write('draft', { values: { text: 'Hello', photoUris: 7 } });

  expect(openDraft(location, EMPTY).restoredValues).toEqual(TYPED);
});

it('retries with the same document id after a restart', () => {
  const documentId = openDraft(location, EMPTY).beginAttempt(TYPED);

  expect(openDraft(location, EMPTY).beginAttempt(TYPED)).toBe(documentId);
});

it('uses a new document id for changed values', () => {
  const draft = openDraft(location, EMPTY);
  const documentId = draft.beginAttempt(TYPED);

  expect(draft.beginAttempt({ ...TYPED, text: 'Goodbye' })).not.toBe(documentId);
});

it('uses a new document id for the same values after a success', () => {
  const draft = openDraft(location, EMPTY);
  const documentId = draft.beginAttempt(TYPED);

  draft.clearDraft();

  expect(draft.beginAttempt(TYPED)).not.toBe(documentId);
});
