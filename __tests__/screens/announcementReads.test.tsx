import { disableNetwork } from 'firebase/firestore';
import { RECENT_READ_COUNT } from '../../src/domain/announcement';
import { createId } from '../../src/domain/ids';
import { DAY_MS } from '../../src/domain/time';
import { seedRead } from '../support/announcements';
import { seedAnnouncement, seedComplex, seedManager, seedResident } from '../support/builders';
import { launchApp } from '../support/launchApp';
import { waitUntil } from '../support/waitUntil';

const UNREAD_CARD = { name: /^Unread · Pool hours/ };

let manager;
let resident;

beforeEach(async () => {
  const complex = await seedComplex();
  [manager, resident] = await Promise.all([seedManager(complex), seedResident(complex)]);
});

describe('an announcement that predates all recent reads', () => {
  const createdAt = new Date(Date.now() - DAY_MS);

  beforeEach(() =>
    Promise.all(
      Array.from({ length: RECENT_READ_COUNT }, () => seedRead({ id: createId() }, resident)),
    ),
  );

  function waitForCachedLookup({ device }, { id }) {
    const isLookupKey = key => key.endsWith(`announcementReads?${id}`);
    return waitUntil(() => [...device.storedEntries.keys()].some(isLookupKey));
  }

  it('is unread when it has no read', async () => {
    await seedAnnouncement(manager, { title: 'Pool hours', createdAt });

    const app = await launchApp(resident);

    expect(await app.findByRole('button', UNREAD_CARD)).toBeOnTheScreen();
  });

  it('is not unread when it has an older read', async () => {
    const announcement = await seedAnnouncement(manager, { title: 'Pool hours', createdAt });
    await seedRead(announcement, resident, createdAt);

    const app = await launchApp(resident);

    await waitForCachedLookup(app, announcement);
    expect(await app.findByRole('button', { name: /^Pool hours/ })).toBeOnTheScreen();
  });

  it('is still unread after a launch without the database', async () => {
    const announcement = await seedAnnouncement(manager, { title: 'Pool hours', createdAt });
    const app = await launchApp(resident);
    await waitForCachedLookup(app, announcement);

    const restartedApp = await app.restart();
    await disableNetwork(restartedApp.client.firestore);

    expect(await restartedApp.findByRole('button', UNREAD_CARD)).toBeOnTheScreen();
  });

  it('shows the red banner when it is an unread alert', async () => {
    await seedAnnouncement(manager, { urgency: 'urgent', createdAt });

    const app = await launchApp(resident);

    expect(await app.findByRole('button', { name: /^Urgent alert:/ })).toBeOnTheScreen();
  });
});
