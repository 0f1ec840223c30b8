import { interceptRequests } from '../support/account';
import { seedAnnouncement, seedComplex, seedManager, seedResident } from '../support/builders';
import { seedPost } from '../support/community';
import { findDocuments } from '../support/documents';
import { launchApp, launchRegisteredApp } from '../support/launchApp';
import {
  buildRosterCsv,
  buildRosterEntries,
  seedApplicant,
  seedAuditEntry,
  seedRosterEntry,
} from '../support/management';
import { server } from '../support/server';
import { waitUntil } from '../support/waitUntil';

let complex;
let manager;

beforeEach(async () => {
  complex = await seedComplex();
  manager = await seedManager(complex, { displayName: 'Elena', unit: 'Office' });
});

async function openManagement() {
  const app = await launchApp(manager);
  await app.press(/^Management/);
  return app;
}

async function openMember(displayName) {
  const app = await openManagement();
  await app.press('Members');
  await app.press(new RegExp(`^${displayName} ·`));
  return app;
}

async function removeMember(displayName) {
  const app = await openMember(displayName);
  await app.press('Remove from the complex');
  await app.fill('Reason', 'Moved out');
  await app.press('Remove member');
  return app;
}

async function findPendingNames() {
  const filters = { complexId: complex.complexId, status: 'pending' };
  return (await findDocuments('memberships', filters)).map(member => member.displayName);
}

describe('members', () => {
  it('finds a member by unit', async () => {
    await seedResident(complex, { displayName: 'Renée', unit: '307' });
    await seedResident(complex, { displayName: 'Daniel', unit: '1411' });
    const app = await openManagement();
    await app.press('Members');
    await app.findByText('Daniel');

    await app.fill('Search name, unit or e-mail', '307');

    await app.waitForAbsence('Daniel');
    expect(await app.findByText('Renée')).toBeOnTheScreen();
  });

  it('moves a member to another tower and unit', async () => {
    await seedResident(complex, { displayName: 'Daniel' });
    const app = await openMember('Daniel');

    await app.press('Change tower or unit');
    await app.press('Tower B', 'radio');
    await app.fill('Unit', '0012');
    await app.press('Save');

    expect(await app.findByText('Tower B · Unit 0012')).toBeOnTheScreen();
  });

  it("adds Management to a promoted resident's open app", async () => {
    const residentApp = await launchApp(await seedResident(complex, { displayName: 'Daniel' }));
    const app = await openMember('Daniel');

    await app.press('Make a manager');
    await app.press('Make manager');

    expect(await residentApp.findByRole('button', { name: /^Management/ })).toBeOnTheScreen();
  });

  it('tells the last manager why they cannot step down', async () => {
    const app = await openMember('Elena');

    await app.press('Remove manager role');
    await app.press('Remove role');

    expect(await app.findByText(/You're the only manager/)).toBeOnTheScreen();
  });
});

describe('removal', () => {
  let resident;

  beforeEach(async () => {
    resident = await seedResident(complex, { displayName: 'Daniel' });
  });

  it('replaces Home with the reason and a way to apply again', async () => {
    const residentApp = await launchApp(resident);
    await residentApp.findByText('No announcements yet');

    await removeMember('Daniel');

    expect(await residentApp.findByText('From the office: Moved out')).toBeOnTheScreen();
    expect(residentApp.getByRole('button', { name: 'Apply again' })).toBeOnTheScreen();
    expect(residentApp.queryAllByRole('tab')).toHaveLength(0);
  });

  it('clears what the device had stored', async () => {
    await seedAnnouncement(manager, { title: 'Gate code' });
    const { device } = await launchApp(resident);
    const isStored = () => [...device.storedEntries.values()].join().includes('Gate code');
    await waitUntil(isStored);

    await removeMember('Daniel');

    expect(await waitUntil(() => !isStored())).toBe(true);
    expect(device.files.clearSharedFiles).toHaveBeenCalled();
  });

  it('stops pushes', async () => {
    await launchRegisteredApp(resident);
    const findTokens = () => findDocuments('deviceTokens', { userId: resident.userId });

    await removeMember('Daniel');

    expect(await waitUntil(async () => (await findTokens()).length === 0)).toBe(true);
  });

  it('appears in the audit log with both names', async () => {
    const app = await removeMember('Daniel');
    await app.findByText('Reason: Moved out');

    await app.press('Back');
    await app.press('Back');
    await app.press('Property', 'radio');
    await app.press(/^Audit log/);

    expect(
      await app.findByRole('button', { name: /^Removed Daniel · By Elena/ }),
    ).toBeOnTheScreen();
  });
});

it('opens a hidden post from the audit log', async () => {
  const author = await seedResident(complex);
  const post = await seedPost(author, { text: 'Cheap watches', hidden: true, isRemoved: true });
  await seedAuditEntry(complex, { action: 'contentHidden', targetType: 'post', targetId: post.id });
  const app = await openManagement();

  await app.press('Property', 'radio');
  await app.press(/^Audit log/);
  await app.press(/^Hid a post/);

  expect(await app.findByText('Cheap watches')).toBeOnTheScreen();
});

describe('verification', () => {
  it('opens the queue from the notification of a new applicant', async () => {
    await seedApplicant(complex, { displayName: 'Sofia' });
    const app = await launchApp(manager);

    await app.press(/^Notifications/);
    await app.press(/New request to join/);

    expect(await app.findByRole('button', { name: 'Approve Sofia' })).toBeOnTheScreen();
  });

  it('switches to the queue from a push that arrives while Management is open', async () => {
    const app = await launchRegisteredApp(manager);
    await app.press(/^Management/);
    await app.press('Property', 'radio');
    await seedApplicant(complex, { displayName: 'Sofia' });

    await app.press('New notification: New request to join');

    expect(await app.findByRole('button', { name: 'Approve Sofia' })).toBeOnTheScreen();
  });

  it('finds an applicant by name', async () => {
    await seedApplicant(complex, { displayName: 'Sofía' });
    await seedApplicant(complex, { displayName: 'Tom' });
    const app = await openManagement();
    await app.findByText('Tom');

    await app.fill('Search applicants', 'sofi');

    await app.waitForAbsence('Tom');
    expect(await app.findByText('Sofía')).toBeOnTheScreen();
  });

  it('notes that a unit already has residents', async () => {
    await seedResident(complex, { unit: '307' });
    await seedApplicant(complex, { unit: '307' });

    const app = await openManagement();

    expect(await app.findByText('1 resident is already in this unit')).toBeOnTheScreen();
  });

  it('checks only the loaded applicants when the queue opens', async () => {
    const { userId } = await seedApplicant(complex);
    const { handler } = interceptRequests('/checkApplicants', (_options, sendRequest) =>
      sendRequest(),
    );

    await openManagement();

    const [{ body }] = await waitUntil(() => handler.mock.calls[0]);
    expect(JSON.parse(body).data).toEqual({ userIds: [userId] });
  });

  it('notes that an applicant was removed before', async () => {
    const { userId } = await seedApplicant(complex);
    await seedAuditEntry(complex, { action: 'memberRemoved', subjectUserId: userId });

    const app = await openManagement();

    expect(await app.findByText('Was removed before')).toBeOnTheScreen();
  });

  it('approves only the selected applicants', async () => {
    await Promise.all(
      ['Sofia', 'Tom', 'Amira'].map(displayName => seedApplicant(complex, { displayName })),
    );
    const app = await openManagement();

    await app.press('Select applicants');
    await app.press('Select all');
    await app.press(/^Tom/, 'checkbox');
    await app.press('Approve 2 applicants');
    await app.press('Approve now');

    await app.findByText('2 residents approved');
    expect(await findPendingNames()).toEqual(['Tom']);
  });

  it('approves the roster matches in one step', async () => {
    const sofia = await seedApplicant(complex, { displayName: 'Sofia' });
    const tom = await seedApplicant(complex, { displayName: 'Tom' });
    await Promise.all([sofia, tom].map(seedRosterEntry));
    await server.auth.updateUser(tom.userId, { emailVerified: false });
    const app = await openManagement();

    await app.press('Approve 1 match');
    await app.press('Approve now');

    await app.findByText('1 resident approved');
    expect(await findPendingNames()).toEqual(['Tom']);
  });
});

describe('roster import', () => {
  async function chooseFile(bytes) {
    const app = await openManagement();
    const file = { name: 'roster.csv', byteCount: bytes.length, readBytes: async () => bytes };
    app.device.files.pickCsvFile.mockResolvedValue(file);
    await app.press('Property', 'radio');
    await app.press(/^Roster/);
    await app.findByText('No roster yet');
    await app.press('Import roster');
    await app.press('Choose a file');
    return app;
  }

  it('previews a bad row with its line and cause, and saves nothing yet', async () => {
    const csv = 'Name;E-mail;Tower;Unit\nZoë;zoe@example.com;b;0012\nOmar;omar@example.com;Q;1';

    const app = await chooseFile(Buffer.from(csv));

    expect(await app.findByText('“Q” is not one of your towers.')).toBeOnTheScreen();
    expect(app.getByText('Line 3')).toBeOnTheScreen();
    expect(await findDocuments('roster', { complexId: complex.complexId })).toEqual([]);
  });

  it('says how to save a file that is not UTF-8', async () => {
    const app = await chooseFile(Buffer.from('Zoë', 'latin1'));

    expect(await app.findByText(/In Excel, choose Save As/)).toBeOnTheScreen();
  });

  it('imports 2,000 rows with progress', async () => {
    const app = await chooseFile(Buffer.from(buildRosterCsv(buildRosterEntries(complex, 2000))));

    await app.press('Import 2,000 residents');

    expect(await app.findByText(/^[1-9][\d,]* of 2,000$/)).toBeOnTheScreen();
    expect(await app.findByText('2,000 residents')).toBeOnTheScreen();
  });
});
