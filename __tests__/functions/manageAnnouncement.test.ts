import {
  handleResolveAlert,
  handleSendAlertReminder,
} from '../../functions/src/announcements/manageAlert';
import {
  handleDeleteAnnouncement,
  handleUpdateAnnouncement,
} from '../../functions/src/announcements/manageAnnouncement';
import { ANNOUNCEMENT_LIMITS, REMINDER_INTERVAL_MS } from '../../src/domain/announcement';
import { buildMediaId, buildMediaUrl } from '../../src/domain/media';
import { seedAnnouncement, seedComplex, seedManager } from '../support/builders';
import { NON_MANAGER_KINDS, seedCaller } from '../support/callers';
import { readDocument } from '../support/documents';
import { createHandlerContext } from '../support/server';

const CORRECTION = { title: 'New title', body: 'New body', imageUrls: [] };

let complex;
let manager;
let alert;

beforeEach(async () => {
  complex = await seedComplex();
  manager = await seedManager(complex);
  alert = await seedAlert();
});

function seedAlert(overrides) {
  return seedAnnouncement(manager, { urgency: 'urgent', ...overrides });
}

function callHandler(handler, { id }, fields = {}, { userId } = manager) {
  return handler(createHandlerContext(), { userId, data: { announcementId: id, ...fields } });
}

function readAnnouncement({ id }) {
  return readDocument(`announcements/${id}`);
}

function buildImageUrl(uploaderId) {
  return buildMediaUrl(
    buildMediaId({ uploaderId, kind: 'announcements', parentId: alert.id }, 'a1'),
  );
}

describe.each([
  ['updateAnnouncement', handleUpdateAnnouncement],
  ['deleteAnnouncement', handleDeleteAnnouncement],
  ['sendAlertReminder', handleSendAlertReminder],
  ['resolveAlert', handleResolveAlert],
])('%s', (_name, handler) => {
  it.each(NON_MANAGER_KINDS)('changes nothing for a %s user', async kind => {
    const caller = await seedCaller(complex, kind);

    const request = callHandler(handler, alert, { pinned: true }, caller);

    await expect(request).rejects.toMatchObject({
      code: kind === 'other-complex' ? 'not-found' : 'permission-denied',
    });
    expect(await readAnnouncement(alert)).toEqual(alert);
  });
});

describe('updateAnnouncement', () => {
  const updateAlert = fields => callHandler(handleUpdateAnnouncement, alert, fields);

  it('pins without marking a correction', async () => {
    await updateAlert({ pinned: true });

    expect(await readAnnouncement(alert)).toEqual({ ...alert, pinned: true });
  });

  it('changes only the text and the images in a correction', async () => {
    await updateAlert({ correction: { ...CORRECTION, urgency: 'normal', towerIds: ['other'] } });

    const editedAt = expect.any(Number);
    expect(await readAnnouncement(alert)).toEqual({ ...alert, ...CORRECTION, editedAt });
  });

  it('does not mark a correction that changes nothing', async () => {
    await updateAlert({ correction: { title: alert.title, body: alert.body, imageUrls: [] } });

    expect(await readAnnouncement(alert)).toEqual(alert);
  });

  it("keeps another manager's existing image", async () => {
    const imageUrls = [buildImageUrl('other')];
    await seedAlert({ id: alert.id, imageUrls });

    await updateAlert({ correction: { ...CORRECTION, imageUrls } });

    expect(await readAnnouncement(alert)).toMatchObject({ title: CORRECTION.title, imageUrls });
  });

  it("refuses to add another uploader's image", async () => {
    const request = updateAlert({
      correction: { ...CORRECTION, imageUrls: [buildImageUrl('other')] },
    });

    await expect(request).rejects.toMatchObject({ code: 'invalid-argument' });
  });

  it.each([
    ['a blank title', { title: ' \n ' }],
    ['a title over the limit', { title: 'a'.repeat(ANNOUNCEMENT_LIMITS.maxTitleLength + 1) }],
    ['a body over the limit', { body: 'a'.repeat(ANNOUNCEMENT_LIMITS.maxBodyLength + 1) }],
    [
      'too many images',
      { imageUrls: Array(ANNOUNCEMENT_LIMITS.maxImageCount + 1).fill('fake://a') },
    ],
  ])('refuses %s', (_description, fields) =>
    expect(updateAlert({ correction: { ...CORRECTION, ...fields } })).rejects.toMatchObject({
      code: 'invalid-argument',
    }),
  );
});

it('deletes an announcement, and accepts a retry', async () => {
  await callHandler(handleDeleteAnnouncement, alert);
  await callHandler(handleDeleteAnnouncement, alert);

  expect(await readAnnouncement(alert)).toBeNull();
});

describe.each([
  ['sendAlertReminder', handleSendAlertReminder],
  ['resolveAlert', handleResolveAlert],
])('%s', (_name, handler) => {
  it.each([
    ['a normal announcement', { urgency: 'normal' }],
    ['an alert that another manager resolved', { resolvedAt: new Date(), resolverId: 'other' }],
  ])('refuses %s', async (_description, fields) => {
    const request = callHandler(handler, await seedAlert(fields));

    await expect(request).rejects.toMatchObject({ code: 'failed-precondition' });
  });
});

describe('sendAlertReminder', () => {
  it('refuses a second reminder within the interval', async () => {
    await callHandler(handleSendAlertReminder, alert);

    const request = callHandler(handleSendAlertReminder, alert);

    await expect(request).rejects.toMatchObject({ code: 'resource-exhausted' });
  });

  it('records another reminder after the interval', async () => {
    const reminded = await seedAlert({ remindedAt: new Date(Date.now() - REMINDER_INTERVAL_MS) });

    await callHandler(handleSendAlertReminder, reminded);

    expect((await readAnnouncement(reminded)).remindedAt).toBeGreaterThan(reminded.remindedAt);
  });
});

describe('resolveAlert', () => {
  it('records the time, the manager and the note', async () => {
    await callHandler(handleResolveAlert, alert, { note: ' Water is back. ' });

    expect(await readAnnouncement(alert)).toMatchObject({
      resolvedAt: expect.any(Number),
      resolverId: manager.userId,
      resolutionNote: 'Water is back.',
    });
  });

  it('changes nothing on a retry', async () => {
    await callHandler(handleResolveAlert, alert);
    const resolved = await readAnnouncement(alert);

    await callHandler(handleResolveAlert, alert);

    expect(await readAnnouncement(alert)).toEqual(resolved);
  });
});
