import { doc, getDocFromServer } from 'firebase/firestore';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { createId } from '../../src/domain/ids';
import { createDeferred, interceptRequests, JOIN_TITLE, SIGN_IN_TITLE } from '../support/account';
import { findPersonalData, seedActiveMember } from '../support/accountDeletion';
import { seedAccount, seedComplex, seedManager, seedResident } from '../support/builders';
import { seedPost } from '../support/community';
import { findDocuments, readDocument } from '../support/documents';
import { launchApp } from '../support/launchApp';
import { server } from '../support/server';
import { waitUntil } from '../support/waitUntil';

const DELETED_MESSAGE = 'Your account has been deleted';
const INTERRUPTED_TITLE = "Your account isn't deleted yet";

let complex;

beforeEach(async () => {
  complex = await seedComplex();
});

async function hasAuthUser(userId) {
  const { users } = await server.auth.getUsers([{ uid: userId }]);
  return users.length > 0;
}

/**
 * Reauthentication reopens the app's listeners, and the emulator can miss a deletion that commits
 * meanwhile. A completed read shows that they are open again.
 */
function waitForListenersBeforeDeletion({ client }) {
  interceptRequests('/deleteAccount', async (_options, sendRequest) => {
    await getDocFromServer(doc(client.firestore, 'complexes', createId()));
    return sendRequest();
  });
}

async function openDeletionSheet(user, menuLabel = 'Profile') {
  const app = await launchApp(user);
  await app.press(menuLabel);
  await app.press('Delete account');
  return app;
}

async function confirmWithPassword(app, password = TEST_PASSWORD) {
  await app.press('Continue');
  await app.fill('Password', password);
  await app.press('Delete my account');
}

async function deleteAccount(user, menuLabel) {
  const app = await openDeletionSheet(user, menuLabel);
  await confirmWithPassword(app);
  await app.findByText(SIGN_IN_TITLE);
  return app;
}

it('leaves no name, e-mail or phone in any collection', async () => {
  const { member, neighbor } = await seedActiveMember(complex);
  // The seeded post, reply and message each trigger a push that names the member.
  const pushFilters = { userId: neighbor.userId, actorId: member.userId };
  await waitUntil(async () => (await findDocuments('pushes', pushFilters)).length >= 4);

  await deleteAccount(member);

  expect(await findPersonalData(member)).toEqual([]);
});

it.each(['approved', 'pending', 'removed'])('deletes the Auth user when %s', async status => {
  const member = await seedResident(complex, { status });

  await deleteAccount(member);

  expect(await hasAuthUser(member.userId)).toBe(false);
});

it('deletes the Auth user of someone who never applied', async () => {
  const account = await seedAccount(complex);

  await deleteAccount(account, 'Account');

  expect(await hasAuthUser(account.userId)).toBe(false);
});

it('leaves nothing of the user on the device', async () => {
  const member = await seedResident(complex);

  const { device } = await deleteAccount(member);

  expect(JSON.stringify([...device.storedEntries])).not.toContain(member.userId);
});

it('shows a kept post as "Former resident"', async () => {
  const member = await seedResident(complex);
  await seedPost(member, { text: 'Free boxes' });
  await deleteAccount(member);

  const neighborApp = await launchApp(await seedResident(complex));
  await neighborApp.press(/^Community/, 'tab');

  await neighborApp.findByText('Free boxes');
  expect(await neighborApp.findByText('Former resident')).toBeOnTheScreen();
});

it('deletes posts on request', async () => {
  const member = await seedResident(complex);
  const post = await seedPost(member);
  const app = await openDeletionSheet(member);

  await app.press('Delete my posts and replies too', 'switch');
  await confirmWithPassword(app);

  await app.findByText(DELETED_MESSAGE);
  expect(await readDocument(`posts/${post.id}`)).toBeNull();
});

it('deletes nothing when the password is wrong', async () => {
  const member = await seedResident(complex);
  const app = await openDeletionSheet(member);

  await confirmWithPassword(app, 'wrong password');

  await app.findByText("That password isn't right. Try again.");
  expect(await readDocument(`memberships/${member.userId}`)).not.toBeNull();
});

it('tells the last manager to appoint another', async () => {
  const app = await openDeletionSheet(await seedManager(complex));

  await confirmWithPassword(app);

  expect(await app.findByText(/^You're the only manager/)).toBeOnTheScreen();
});

it('shows progress instead of Join once the membership is gone', async () => {
  const app = await openDeletionSheet(await seedResident(complex));
  const deferred = createDeferred();
  waitForListenersBeforeDeletion(app);
  interceptRequests('accounts:delete', (_options, sendRequest) =>
    deferred.promise.then(sendRequest),
  );

  await confirmWithPassword(app);

  expect(await app.findByText('Deleting your account')).toBeOnTheScreen();
  deferred.resolve();
  await app.findByText(SIGN_IN_TITLE);
});

describe('after an interruption', () => {
  /** The server handles the request, and the app never receives the response. */
  async function dropResponse(member, urlPart) {
    const app = await openDeletionSheet(member);
    waitForListenersBeforeDeletion(app);
    const { restore } = interceptRequests(urlPart, async (_options, sendRequest) => {
      await sendRequest();
      throw new TypeError('fetch failed');
    });
    await confirmWithPassword(app);
    await app.findByText(INTERRUPTED_TITLE);
    restore();
    return app;
  }

  it('finishes after a restart', async () => {
    const member = await seedResident(complex);
    const app = await (await dropResponse(member, '/deleteAccount')).restart();

    await app.press('Finish deleting');
    await confirmWithPassword(app);

    await app.findByText(SIGN_IN_TITLE);
    expect(await hasAuthUser(member.userId)).toBe(false);
  });

  it('signs out a user who is already deleted', async () => {
    const app = await dropResponse(await seedResident(complex), 'accounts:delete');

    await app.press('Finish deleting');
    await confirmWithPassword(app);

    expect(await app.findByText(SIGN_IN_TITLE)).toBeOnTheScreen();
  });
});

describe('a social account', () => {
  async function openConfirmation(providerName) {
    const app = await launchApp(complex);
    await app.press(`Continue with ${providerName}`);
    await app.findByText(JOIN_TITLE);
    await app.press('Account');
    await app.press('Delete account');
    await app.press('Continue');
    return { app, userId: app.client.auth.currentUser.uid };
  }

  function interceptRevocation(status) {
    return interceptRequests('accounts:revokeToken', async () => new Response('{}', { status }));
  }

  it('is deleted after signing in with Google again', async () => {
    const { app, userId } = await openConfirmation('Google');

    await app.press('Delete my account');

    await app.findByText(DELETED_MESSAGE);
    expect(await hasAuthUser(userId)).toBe(false);
  });

  it('is kept when the user cancels that sign-in', async () => {
    const { app, userId } = await openConfirmation('Google');
    app.device.socialSignIn.requestCredential = async () => null;

    await app.press('Delete my account');

    await app.waitForAbsence("Confirm it's you");
    expect(await hasAuthUser(userId)).toBe(true);
  });

  it("has its Apple token revoked with the new sign-in's authorization code", async () => {
    const { app } = await openConfirmation('Apple');
    const { handler } = interceptRevocation(200);

    await app.press('Delete my account');

    await app.findByText(DELETED_MESSAGE);
    expect(JSON.parse(handler.mock.calls[0][0].body)).toEqual({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: 'emulator-code',
      idToken: expect.any(String),
    });
  });

  it('is deleted when the revocation is refused, with advice to revoke in Settings', async () => {
    const { app, userId } = await openConfirmation('Apple');
    interceptRevocation(400);

    await app.press('Delete my account');

    await app.findByText(/remove Towerhall from Sign in with Apple/);
    expect(await hasAuthUser(userId)).toBe(false);
  });
});
