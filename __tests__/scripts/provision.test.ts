import { provisionComplex, provisioningSchema } from '../../scripts/lib/provisionComplex';
import { createId } from '../../src/domain/ids';
import { findDocuments, readDocument } from '../support/documents';
import { firestore, server } from '../support/server';

function parseInput(overrides = {}) {
  return provisioningSchema.validateSync({
    id: createId(),
    name: 'Test Complex',
    timezone: 'Europe/Berlin',
    currency: 'eur',
    country: 'de',
    'office-phone': '030 901820',
    tower: ['North', 'South'],
    'manager-email': `${createId()}@example.com`,
    'manager-name': 'Test Manager',
    ...overrides,
  });
}

function readProvisionedDocuments({ id: complexId }) {
  const collectionNames = ['complexes', 'towers', 'users', 'memberships', 'residentProfiles'];
  return Promise.all(collectionNames.map(name => findDocuments(name, { complexId })));
}

it('creates the complex with normalized settings', async () => {
  const input = parseInput();

  await provisionComplex(server, input);

  expect(await readDocument(`complexes/${input.id}`)).toMatchObject({
    currency: 'EUR',
    countryCode: 'DE',
    officePhone: '+4930901820',
  });
});

it('makes the first manager an approved member', async () => {
  const input = parseInput();

  await provisionComplex(server, input);

  const memberships = await findDocuments('memberships', { complexId: input.id });
  expect(memberships).toMatchObject([{ role: 'manager', status: 'approved' }]);
});

it('changes nothing when run again', async () => {
  const input = parseInput();
  await provisionComplex(server, input);
  await firestore.doc(`complexes/${input.id}`).update({ officePhone: '+4930901821' });
  const expected = await readProvisionedDocuments(input);

  await provisionComplex(server, input);

  expect(await readProvisionedDocuments(input)).toEqual(expected);
});

it('refuses to promote an account whose address is unverified', async () => {
  const input = parseInput();
  await server.auth.createUser({ email: input['manager-email'], password: 'unverified' });

  await expect(provisionComplex(server, input)).rejects.toThrow('unverified account');
});

it.each([
  ['timezone', 'Berlin', 'IANA'],
  ['currency', 'euro', 'ISO 4217'],
  ['office-phone', '12', 'Check the number'],
  ['tower', ['North', 'north'], 'distinct'],
])('names the cause of an invalid %s', (name, value, expected) => {
  expect(() => parseInput({ [name]: value })).toThrow(expected);
});
