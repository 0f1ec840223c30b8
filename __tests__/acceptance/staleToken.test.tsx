import { readdirSync, readFileSync } from 'node:fs';
import { collection, getDocsFromServer, query, where } from 'firebase/firestore';
import { callFunction } from '../../src/data/callFunction';
import { seedComplex, seedManager } from '../support/builders';
import { launchApp } from '../support/launchApp';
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
    const { userId, ...manager } = await seedManager(complex);
    const colleagueApp = await launchApp(await seedManager(complex));
    await waitUntil(async () => (await server.auth.getUser(userId)).customClaims);
    ({ client } = await launchApp(manager));
    await callFunction(colleagueApp.client, 'updateMembership', { userId, ...change });
    const { claims } = await client.auth.currentUser.getIdTokenResult();
    expect(claims).toMatchObject({ role: 'manager', status: 'approved' });
  });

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
      codesByName[name] = await callFunction(client, name, {}).catch(error => error.code);
    }

    expect(codesByName).toHaveProperty('updateMembership');
    expect(Object.entries(codesByName).filter(([, code]) => code !== 'permission-denied')).toEqual(
      [],
    );
  });
});
