import { handleDeleteAccount } from '../../functions/src/accountDeletion/deleteAccount';
import { MAX_SIGN_IN_AGE_MS } from '../../src/domain/accountDeletion';
import { findPersonalData, seedActiveMember, seedRosterRow } from '../support/accountDeletion';
import {
  seedAccount,
  seedBlock,
  seedComplex,
  seedManager,
  seedNotification,
  seedResident,
} from '../support/builders';
import { OUTSIDER_KINDS, seedCaller } from '../support/callers';
import { buildResolvedText, seedPost } from '../support/community';
import { findDocuments, readDocument, writeDocument } from '../support/documents';
import { seedReport } from '../support/moderation';
import { createHandlerContext, firestore, server } from '../support/server';

let complex;

beforeEach(async () => {
  complex = await seedComplex();
});
afterEach(() => jest.restoreAllMocks());

function deleteAccount({ userId }, options = {}, signedInAt = Date.now()) {
  const data = { complexId: complex.complexId, ...options };
  return handleDeleteAccount(createHandlerContext(), { userId, signedInAt, data });
}

async function countDocuments(fieldsByCollection, { userId }) {
  const counts = {};
  for (const [name, fieldName] of Object.entries(fieldsByCollection)) {
    counts[name] = (await findDocuments(name, { [fieldName]: userId })).length;
  }
  return counts;
}

it.each(['resident', 'manager'])('leaves no personal data of a %s', async role => {
  const { member } = await seedActiveMember(complex, { role });
  expect((await findPersonalData(member)).length).toBeGreaterThan(15);

  await deleteAccount(member);

  expect(await findPersonalData(member)).toEqual([]);
});

it("deletes the member's settings, listings and Lost & Found items", async () => {
  const { member } = await seedActiveMember(complex);
  const fieldsByCollection = {
    blocks: 'blockerId',
    deviceTokens: 'userId',
    issueFollows: 'userId',
    listings: 'sellerId',
    lostFoundItems: 'posterId',
    notificationPrefs: 'userId',
    notifications: 'userId',
  };

  await deleteAccount(member);

  const counts = await countDocuments(fieldsByCollection, member);
  expect(Object.keys(counts).filter(name => counts[name] > 0)).toEqual([]);
});

it.each([
  [false, { posts: 1, replies: 1, messages: 1, maintenanceRequests: 1 }],
  [true, { posts: 0, replies: 0, messages: 1, maintenanceRequests: 1 }],
])('with shouldDeletePosts=%s, keeps %j', async (shouldDeletePosts, expectedCounts) => {
  const { member } = await seedActiveMember(complex);
  const fieldsByCollection = {
    posts: 'authorId',
    replies: 'authorId',
    messages: 'senderId',
    maintenanceRequests: 'residentId',
  };

  await deleteAccount(member, { shouldDeletePosts });

  expect(await countDocuments(fieldsByCollection, member)).toEqual(expectedCounts);
});

it('replaces a mention of the member, and keeps the mention after it', async () => {
  const member = await seedResident(complex, { displayName: 'Ana Ruiz' });
  const neighbor = await seedResident(complex, { displayName: 'Bo Chen' });
  const post = await seedPost(neighbor, buildResolvedText('@Ana Ruiz, @Bo Chen', member, neighbor));

  await deleteAccount(member);

  const expectedFields = buildResolvedText('@Former resident, @Bo Chen', neighbor);
  expect(await readDocument(`posts/${post.id}`)).toEqual({ ...post, ...expectedFields });
});

it("deletes a neighbor's block of the member", async () => {
  const member = await seedResident(complex);
  const { id } = await seedBlock(await seedResident(complex), member);

  await deleteAccount(member);

  expect(await readDocument(`blocks/${id}`)).toBeNull();
});

it('masks the name in a report that the member submitted', async () => {
  const member = await seedResident(complex, { displayName: 'Ana Ruiz' });
  const post = await seedPost(await seedResident(complex));
  const { id } = await seedReport(member, post, { note: 'Ask Ana Ruiz' });

  await deleteAccount(member);

  expect((await readDocument(`reports/${id}`)).note).toBe('Ask ••••••••');
});

describe("a manager's urgent alert", () => {
  let author;
  let recipient;

  beforeEach(async () => {
    [author, recipient] = await Promise.all([seedManager(complex), seedManager(complex)]);
  });

  it('keeps its notifications', async () => {
    const { id } = await seedNotification(recipient, { type: 'urgent', actorId: author.userId });

    await deleteAccount(author);

    expect(await readDocument(`notifications/${id}`)).not.toBeNull();
  });

  it('keeps its queued pushes', async () => {
    const { id } = await writeDocument(`pushes/${recipient.userId}_alert`, {
      complexId: complex.complexId,
      userId: recipient.userId,
      actorId: author.userId,
      push: { isUrgent: true },
    });

    await deleteAccount(author);

    expect(await readDocument(`pushes/${id}`)).not.toBeNull();
  });
});

it('finishes when retried after a failure that followed the deletion of the membership', async () => {
  const { member } = await seedActiveMember(complex);
  jest.spyOn(firestore, 'doc').mockImplementation(path => {
    if (path.startsWith('complexes/')) {
      throw new Error('Injected failure');
    }
    return Object.getPrototypeOf(firestore).doc.call(firestore, path);
  });
  await expect(deleteAccount(member)).rejects.toThrow('Injected failure');
  jest.restoreAllMocks();

  await deleteAccount(member);

  expect(await findPersonalData(member)).toEqual([]);
});

it('succeeds again after it has completed', async () => {
  const member = await seedResident(complex);
  await deleteAccount(member);

  await expect(deleteAccount(member)).resolves.toBeUndefined();
});

it.each(OUTSIDER_KINDS)('deletes only the caller, for a %s user', async kind => {
  const caller = await seedCaller(complex, kind);
  await seedManager({ ...complex, complexId: caller.complexId });
  const neighbor = await seedResident(complex);

  await deleteAccount(caller, { userId: neighbor.userId });

  expect(await readDocument(`users/${caller.userId}`)).toBeNull();
  expect(await readDocument(`users/${neighbor.userId}`)).not.toBeNull();
});

it('refuses a sign-in that is too old, and deletes nothing', async () => {
  const member = await seedResident(complex);

  const deletion = deleteAccount(member, {}, Date.now() - MAX_SIGN_IN_AGE_MS - 1);

  await expect(deletion).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(await readDocument(`memberships/${member.userId}`)).not.toBeNull();
});

it('refuses the last manager, and deletes nothing', async () => {
  const manager = await seedManager(complex);

  await expect(deleteAccount(manager)).rejects.toMatchObject({ code: 'failed-precondition' });

  expect(await readDocument(`memberships/${manager.userId}`)).not.toBeNull();
});

it('deletes the roster row of a removed member whose e-mail is not verified', async () => {
  const member = await seedResident(complex, { status: 'removed' });
  await server.auth.updateUser(member.userId, { emailVerified: false });
  const { id } = await seedRosterRow(member);

  await deleteAccount(member);

  expect(await readDocument(`roster/${id}`)).toBeNull();
});

it("keeps another complex's roster row with the same e-mail", async () => {
  const member = await seedResident(complex);
  const { complexId } = await seedComplex();
  const { id } = await seedRosterRow({ complexId, email: member.email });

  await deleteAccount(member);

  expect(await readDocument(`roster/${id}`)).not.toBeNull();
});

describe('the roster row of a user without a membership', () => {
  it('is deleted when their e-mail is verified', async () => {
    const account = await seedAccount(complex);
    const { id } = await seedRosterRow(account);

    await deleteAccount(account);

    expect(await readDocument(`roster/${id}`)).toBeNull();
  });

  it('is kept when their e-mail is not verified', async () => {
    const account = await seedAccount(complex, { emailVerified: false });
    const { id } = await seedRosterRow(account);

    await deleteAccount(account);

    expect(await readDocument(`roster/${id}`)).not.toBeNull();
  });
});
