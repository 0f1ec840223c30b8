import { syncApplicantNotifications } from '../../functions/src/membership/syncApplicantNotifications';
import { syncMember } from '../../functions/src/membership/syncMember';
import { seedComplex, seedDeviceToken, seedManager, seedResident } from '../support/builders';
import { findDocuments, readDocument } from '../support/documents';
import { seedApplicant } from '../support/management';
import { createHandlerContext, firestore, server } from '../support/server';

const PHONE = '+12025550143';

let complex;
let context;

beforeEach(async () => {
  complex = await seedComplex();
  context = createHandlerContext();
});

describe('syncMember', () => {
  async function updateAndSync(collectionName, { userId }, changes) {
    await firestore.doc(`${collectionName}/${userId}`).update(changes);
    await syncMember(context, { id: userId });
  }

  function readProfile({ userId }) {
    return readDocument(`residentProfiles/${userId}`);
  }

  it('sets the claims on approval', async () => {
    const applicant = await seedApplicant(complex);

    await updateAndSync('memberships', applicant, { status: 'approved' });

    expect((await server.auth.getUser(applicant.userId)).customClaims).toEqual({
      complexId: complex.complexId,
      role: 'resident',
      status: 'approved',
    });
  });

  it('creates a profile without e-mail or unit on approval', async () => {
    const applicant = await seedApplicant(complex, { unit: 'PH-1204' });

    await updateAndSync('memberships', applicant, { status: 'approved' });

    const profile = await readProfile(applicant);
    expect(profile).toMatchObject({ displayName: 'Test Resident', towerId: complex.towerA });
    expect(JSON.stringify(profile)).not.toMatch(/@|PH-1204/);
  });

  it('creates no profile for an applicant', async () => {
    const applicant = await seedApplicant(complex);

    await syncMember(context, { id: applicant.userId });

    expect(await readProfile(applicant)).toBeNull();
  });

  it.each([
    [true, PHONE],
    [false, null],
  ])('with showPhone=%s, sets the public phone to %s', async (showPhone, phone) => {
    const resident = await seedResident(complex, { phone: PHONE, showPhone: !showPhone });

    await updateAndSync('users', resident, { showPhone });

    expect(await readProfile(resident)).toMatchObject({ phone });
  });

  it('makes a membership searchable by a new name', async () => {
    const resident = await seedResident(complex);

    await updateAndSync('users', resident, { displayName: 'Zoë Marchand' });

    expect(await readDocument(`memberships/${resident.userId}`)).toMatchObject({
      displayName: 'Zoë Marchand',
      searchTokens: expect.arrayContaining(['zoe']),
    });
  });

  it('does not write the membership again on redelivery', async () => {
    const resident = await seedResident(complex);
    const reference = firestore.doc(`memberships/${resident.userId}`);
    await updateAndSync('users', resident, { displayName: 'Zoë Marchand' });
    const { updateTime } = await reference.get();

    await syncMember(context, { id: resident.userId });

    expect((await reference.get()).updateTime).toEqual(updateTime);
  });

  it('deletes the profile on removal', async () => {
    const resident = await seedResident(complex);

    await updateAndSync('memberships', resident, { status: 'removed' });

    expect(await readProfile(resident)).toBeNull();
  });

  it('deletes the device tokens on removal', async () => {
    const resident = await seedResident(complex);
    await seedDeviceToken(resident);

    await updateAndSync('memberships', resident, { status: 'removed' });

    expect(await findDocuments('deviceTokens', { userId: resident.userId })).toEqual([]);
  });

  it('succeeds when the account no longer exists', async () => {
    await expect(syncMember(context, { id: 'deleted-account' })).resolves.toBeUndefined();
  });
});

describe('syncApplicantNotifications', () => {
  let manager;
  let application;

  beforeEach(async () => {
    manager = await seedManager(complex);
    const { userId } = await seedApplicant(complex);
    application = { id: userId, before: null, after: await readDocument(`memberships/${userId}`) };
  });

  async function approveApplication() {
    const { id, after: before } = application;
    await firestore.doc(`memberships/${id}`).update({ status: 'approved' });
    await syncApplicantNotifications(context, {
      id,
      before,
      after: { ...before, status: 'approved' },
    });
  }

  function findNotifications() {
    return findDocuments('notifications', { complexId: complex.complexId });
  }

  it('notifies only the managers, once when delivered twice', async () => {
    await seedResident(complex);

    await syncApplicantNotifications(context, application);
    await syncApplicantNotifications(context, application);

    expect(await findNotifications()).toMatchObject([
      { userId: manager.userId, targetType: 'applicants' },
    ]);
  });

  it('notifies the managers again of a resubmission', async () => {
    await syncApplicantNotifications(context, application);
    const before = { ...application.after, status: 'rejected' };
    const after = { ...application.after, submittedAt: before.submittedAt + 1 };

    await syncApplicantNotifications(context, { id: application.id, before, after });

    expect(await findNotifications()).toHaveLength(2);
  });

  it('ignores an edit of a pending application', async () => {
    await syncApplicantNotifications(context, { ...application, before: application.after });

    expect(await findNotifications()).toEqual([]);
  });

  it('withdraws the notification after the review', async () => {
    await syncApplicantNotifications(context, application);

    await approveApplication();

    expect(await findNotifications()).toEqual([]);
  });

  it('ignores an application that arrives after its review', async () => {
    await approveApplication();

    await syncApplicantNotifications(context, application);

    expect(await findNotifications()).toEqual([]);
  });
});
