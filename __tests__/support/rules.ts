import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';
import { getPorts } from '../../dev/environment';
import { createId } from '../../src/domain/ids';
import { seedComplex } from './builders';
import { NON_MANAGER_KINDS, seedCaller } from './callers';

export const CALLER_KINDS = ['signed-out', ...NON_MANAGER_KINDS, 'manager'];
export const MEMBER_KINDS = ['resident', 'manager'];
export const SIGNED_IN_KINDS = CALLER_KINDS.filter(kind => kind !== 'signed-out');

// The SDK logs each denied write, which these tests cause on purpose.
setLogLevel('silent');

const apps = [];
afterEach(() => Promise.all(apps.splice(0).map(deleteApp)));

/** A client subject to `firestore.rules`. Its token claims the manager role, as a stale one can. */
export function connectAs({ userId, complexId }) {
  const app = initializeApp({ projectId: globalThis.TEST_PROJECT_ID }, createId());
  apps.push(app);
  const firestore = getFirestore(app);
  const mockUserToken = userId && { sub: userId, complexId, role: 'manager', status: 'approved' };
  connectFirestoreEmulator(firestore, '127.0.0.1', getPorts().firestore, { mockUserToken });
  return firestore;
}

/**
 * Declares one test per kind of caller: `attempt` must succeed for `allowedKinds`, and be denied
 * for the rest. It receives a new complex, the caller, and the caller's `firestore`.
 */
export function describeAccess(action, allowedKinds, attempt) {
  const deniedKinds = CALLER_KINDS.filter(kind => !allowedKinds.includes(kind));

  async function runAttempt(kind) {
    const complex = await seedComplex();
    const caller = await seedCaller(complex, kind);
    return attempt({ complex, caller, firestore: connectAs(caller) });
  }

  describe(action, () => {
    allowedKinds.forEach(kind =>
      it(`allows the ${kind} user`, () => assertSucceeds(runAttempt(kind))),
    );
    deniedKinds.forEach(kind => it(`denies the ${kind} user`, () => assertFails(runAttempt(kind))));
  });
}
