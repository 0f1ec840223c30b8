import { readdirSync, readFileSync } from 'node:fs';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { collection, getDocsFromServer, query, where } from 'firebase/firestore';
import { createEmulatorClient } from '../../dev/emulatorClient';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { handleUpdateMembership } from '../../functions/src/membership/updateMembership';
import { callFunction } from '../../src/data/callFunction';
import { createId } from '../../src/domain/ids';
import { seedComplex, seedManager } from '../support/builders';
import { server } from '../support/server';
import { waitUntil } from '../support/waitUntil';

const SIGNED_IN_CALLABLES = ['submitMembership', 'deleteAccount'];
const MEMBER_CALLABLES = [
  'publishPost',
  'publishListing',
  'submitReport',
  'uploadMedia',
  'removeMedia',
  'updateRequestStatus',
];

/** The role that an upload needs depends on its `kind`. Other callables authorize before parsing. */
const REQUESTS = { uploadMedia: { kind: 'posts', parentId: createId(), base64: 'AAAA' } };

/** Reads the names from the source, so that a new callable counts as manager-only until listed. */
function listCallablesExcept(excludedNames) {
  return readdirSync('functions/src', { recursive: true })
    .filter(path => path.endsWith('index.ts'))
    .map(path => readFileSync(`functions/src/${path}`, 'utf8'))
    .flatMap(source => source.match(/\w+(?= = defineCallable)/g) ?? [])
    .filter(name => !excludedNames.includes(name));
}

describe.each([
  {
    description: 'removed',
    change: { kind: 'removal', reason: 'Left the office' },
    deniedCollection: 'residentProfiles',
    deniedCallables: listCallablesExcept(SIGNED_IN_CALLABLES),
  },
  {
    description: 'demoted',
    change: { kind: 'role', role: 'resident' },
    deniedCollection: 'roster',
    deniedCallables: listCallablesExcept([...SIGNED_IN_CALLABLES, ...MEMBER_CALLABLES]),
  },
])('a $description manager with their old token', ({ change, ...expected }) => {
  let complex;
  let client;

  beforeEach(async () => {
    complex = await seedComplex();
    const { userId, email } = await seedManager(complex);
    const colleague = await seedManager(complex);
    await waitUntil(async () => (await server.auth.getUser(userId)).customClaims);
    client = createEmulatorClient({
      host: '127.0.0.1',
      persistence: inMemoryPersistence,
      appName: createId(),
    });
    await signInWithEmailAndPassword(client.auth, email, TEST_PASSWORD);
    await handleUpdateMembership(server, { userId: colleague.userId, data: { userId, ...change } });
    const { claims } = await client.auth.currentUser.getIdTokenResult();
    expect(claims).toMatchObject({ role: 'manager', status: 'approved' });
  });

  afterEach(() => deleteApp(client.app));

  it('is refused by the rules', async () => {
    const documents = query(
      collection(client.firestore, expected.deniedCollection),
      where('complexId', '==', complex.complexId),
    );

    await expect(getDocsFromServer(documents)).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it('is refused by every callable that needs the lost access', async () => {
    const codesByName = {};
    for (const name of expected.deniedCallables) {
      codesByName[name] = await callFunction(client, name, REQUESTS[name] ?? {}).catch(
        error => error.code,
      );
    }

    expect(codesByName).toHaveProperty('updateMembership');
    expect(Object.entries(codesByName).filter(([, code]) => code !== 'permission-denied')).toEqual(
      [],
    );
  });
});
