import { disableNetwork } from 'firebase/firestore';
import { createDeferred, interceptRequests, JOIN_TITLE, signIn, signOut } from '../support/account';
import {
  seedAccount,
  seedAnnouncement,
  seedComplex,
  seedManager,
  seedResident,
} from '../support/builders';
import { buildResolvedText, seedPost } from '../support/community';
import { findDocuments, readDocument } from '../support/documents';
import { launchApp, launchRegisteredApp } from '../support/launchApp';
import { waitUntil } from '../support/waitUntil';

let complex;

beforeEach(async () => {
  complex = await seedComplex();
});

function waitForProfile({ userId }, isExpected) {
  return waitUntil(async () => isExpected(await readDocument(`residentProfiles/${userId}`)));
}

describe('editing', () => {
  async function saveField(member, label, text) {
    const app = await launchApp(member);
    await app.press('Profile');
    await app.press('Edit profile');
    await app.fill(label, text);
    await app.press('Save');
    return app;
  }

  it('shows a new name to neighbors', async () => {
    const member = await seedResident(complex);

    await saveField(member, 'Name', ' Ana   Ruiz ');

    await waitForProfile(member, profile => profile.displayName === 'Ana Ruiz');
  });

  it.each(['+1 (202) 555-0143', '202.555.0143'])('stores the phone %j in E.164', async text => {
    const member = await seedResident(complex);

    const app = await saveField(member, 'Phone', text);

    await app.findByText('Profile saved');
    expect((await readDocument(`users/${member.userId}`)).phone).toBe('+12025550143');
  });

  it('refuses a phone without an area code', async () => {
    const app = await saveField(await seedResident(complex), 'Phone', '555-0143');

    expect(await app.findByRole('alert')).toHaveTextContent(/include the area code/);
  });

  it('shows the phone to neighbors when its switch is turned on', async () => {
    const member = await seedResident(complex, { phone: '+12025550143' });
    const app = await launchApp(member);
    await app.press('Profile');

    await app.press('Show my phone to neighbors', 'switch');

    await waitForProfile(member, profile => profile.phone === '+12025550143');
  });
});

it('says so offline when the notification settings are not cached', async () => {
  const app = await launchApp(await seedResident(complex));
  await app.findByText('No announcements yet');
  await disableNetwork(app.client.firestore);

  await app.press('Profile');

  expect(await app.findByText("Your notification settings didn't load.")).toBeOnTheScreen();
});

describe('sign-out', () => {
  it("shows the next user nothing of the previous user's content", async () => {
    const first = await seedResident(complex);
    const second = await seedResident(complex, { towerId: complex.towerB });
    const towerIds = [complex.towerA];
    await seedAnnouncement(await seedManager(complex), { title: 'Tower A only', towerIds });
    const app = await launchApp(first);
    await app.findAllByText('Tower A only');

    await signOut(app);
    await signIn(app, second.email);

    await app.findByText('No announcements yet');
    expect(JSON.stringify([...app.device.storedEntries])).not.toContain('Tower A only');
  });

  it('shows the next user nothing of a request that was in flight', async () => {
    const [first, second] = [await seedAccount(complex), await seedAccount(complex)];
    const app = await launchApp(first);
    const deferred = createDeferred();
    const { handler } = interceptRequests('/submitMembership', (_options, sendRequest) =>
      deferred.promise.then(sendRequest),
    );
    await app.fill('Name', 'First Applicant');
    await app.press('Tower A', 'radio');
    await app.fill('Unit', '101');
    await app.press(/^I agree/, 'switch');
    await app.press('Ask to join');
    await waitUntil(() => handler.mock.calls.length > 0);
    await signOut(app, 'Account');
    await signIn(app, second.email);
    await app.findByText(JOIN_TITLE);

    deferred.resolve();
    await handler.mock.results[0].value;

    await waitUntil(() => readDocument(`memberships/${first.userId}`));
    expect(app.getByText(JOIN_TITLE)).toBeOnTheScreen();
    expect(app.queryByDisplayValue('First Applicant')).toBeNull();
    expect(JSON.stringify([...app.device.storedEntries])).not.toContain(first.userId);
  });

  it('stops pushes to the device', async () => {
    const member = await seedResident(complex, { displayName: 'Ana Ruiz' });
    const neighbor = await seedResident(complex);
    await signOut(await launchRegisteredApp(member));

    await seedPost(neighbor, buildResolvedText('Hello @Ana Ruiz', member));

    const filters = { userId: member.userId };
    await waitUntil(async () => (await findDocuments('notifications', filters)).length > 0);
    expect(await findDocuments('deviceTokens', filters)).toEqual([]);
    expect(await findDocuments('pushes', filters)).toEqual([]);
  });
});
