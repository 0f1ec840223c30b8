import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { seedComplex, seedResident } from '../support/builders';
import { seedIssueFollow, seedKnownIssue, seedNeighborRequest } from '../support/maintenance';
import { connectAs, describeAccess, MEMBER_KINDS } from '../support/rules';

const NEIGHBOR = { userId: 'neighbor' };

async function seedIssueIn(complex) {
  return seedKnownIssue(await seedNeighborRequest(complex));
}

function createFollow(firestore, issue, { userId }, id = `${issue.id}_${userId}`) {
  return setDoc(doc(firestore, 'issueFollows', id), {
    complexId: issue.complexId,
    knownIssueId: issue.id,
    userId,
    createdAt: serverTimestamp(),
  });
}

describeAccess('reading a known issue', MEMBER_KINDS, async ({ complex, firestore }) =>
  getDoc(doc(firestore, 'knownIssues', (await seedIssueIn(complex)).id)),
);

describeAccess('editing a known issue', [], async ({ complex, firestore }) =>
  updateDoc(doc(firestore, 'knownIssues', (await seedIssueIn(complex)).id), { followerCount: 9 }),
);

describeAccess('following an issue', MEMBER_KINDS, async ({ complex, caller, firestore }) =>
  createFollow(firestore, await seedIssueIn(complex), caller),
);

describeAccess("following in a neighbor's name", [], async ({ complex, firestore }) =>
  createFollow(firestore, await seedIssueIn(complex), NEIGHBOR),
);

describeAccess("reading a neighbor's follow", [], async ({ complex, firestore }) => {
  const { id } = await seedIssueFollow(await seedIssueIn(complex), NEIGHBOR);
  return getDoc(doc(firestore, 'issueFollows', id));
});

describeAccess("deleting a neighbor's follow", [], async ({ complex, firestore }) => {
  const { id } = await seedIssueFollow(await seedIssueIn(complex), NEIGHBOR);
  return deleteDoc(doc(firestore, 'issueFollows', id));
});

describe('a follower', () => {
  let complex;
  let follower;
  let issue;
  beforeEach(async () => {
    complex = await seedComplex();
    [follower, issue] = await Promise.all([seedResident(complex), seedIssueIn(complex)]);
    await seedIssueFollow(issue, follower);
  });

  it('cannot read the shared request', () =>
    assertFails(getDoc(doc(connectAs(follower), 'maintenanceRequests', issue.id))));

  it('cannot follow twice under another id', () =>
    assertFails(createFollow(connectAs(follower), issue, follower, 'second')));

  it('cannot follow a request that is not shared', async () => {
    const request = await seedNeighborRequest(complex);

    await assertFails(createFollow(connectAs(follower), request, follower));
  });

  it('can repeat the deletion of their follow', async () => {
    const reference = doc(connectAs(follower), 'issueFollows', `${issue.id}_${follower.userId}`);
    await deleteDoc(reference);

    await assertSucceeds(deleteDoc(reference));
  });
});
