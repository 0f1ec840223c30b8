import { createId } from '../../src/domain/ids';
import { HOUR_MS } from '../../src/domain/time';
import { seedComplex, seedResident } from '../support/builders';
import { findDocuments, readDocument, writeDocument } from '../support/documents';
import { launchRegisteredApp } from '../support/launchApp';
import { setAppState } from '../support/nativeModules';
import { waitUntil } from '../support/waitUntil';

let resident;
let app;

beforeEach(async () => {
  resident = await seedResident(await seedComplex());
  app = await launchRegisteredApp(resident);
  setAppState('background');
});

/** Queues a push for this device and another, and resolves once this one has acknowledged it. */
async function deliverPush(lifetimeMs = HOUR_MS) {
  const { complexId, userId } = resident;
  const [{ token }] = await findDocuments('deviceTokens', { userId });
  const id = createId();
  await writeDocument(`pushes/${id}`, {
    complexId,
    userId,
    tokens: [token, 'other-device'],
    push: { id, title: 'Title', text: '', targetType: 'post', targetId: id, collapseKey: id },
    expiresAt: new Date(Date.now() + lifetimeMs),
  });
  await waitUntil(async () => !(await readDocument(`pushes/${id}`)).tokens.includes(token));
  return readDocument(`pushes/${id}`);
}

it('shows a system notification in the background', async () => {
  await deliverPush();

  expect(app.device.notifier.showNotification).toHaveBeenCalledTimes(1);
});

it("leaves the push for the user's other device", async () => {
  expect((await deliverPush()).tokens).toEqual(['other-device']);
});

it('ignores an expired push', async () => {
  await deliverPush(-HOUR_MS);

  expect(app.device.notifier.showNotification).not.toHaveBeenCalled();
});
