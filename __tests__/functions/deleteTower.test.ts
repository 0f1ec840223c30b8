import { handleDeleteTower } from '../../functions/src/property/deleteTower';
import { seedArea, seedComplex, seedManager, seedResident } from '../support/builders';
import { NON_MANAGER_KINDS, seedCaller } from '../support/callers';
import { readDocument } from '../support/documents';
import { server } from '../support/server';

let complex;

beforeEach(async () => {
  complex = await seedComplex();
});

function deleteTowerB({ userId }) {
  return handleDeleteTower(server, { userId, data: { towerId: complex.towerB } });
}

it('deletes an unused tower', async () => {
  await deleteTowerB(await seedManager(complex));

  expect(await readDocument(`towers/${complex.towerB}`)).toBeNull();
});

it.each([
  ['a resident', () => seedResident(complex, { towerId: complex.towerB })],
  ['an applicant', () => seedResident(complex, { towerId: complex.towerB, status: 'pending' })],
  ['an area', () => seedArea(complex, { towerId: complex.towerB })],
])('refuses a tower that has %s', async (_description, seedUsage) => {
  await seedUsage();

  const deletion = deleteTowerB(await seedManager(complex));

  await expect(deletion).rejects.toMatchObject({ code: 'failed-precondition' });
});

it.each(NON_MANAGER_KINDS)('refuses a %s user', async kind => {
  const deletion = deleteTowerB(await seedCaller(complex, kind));

  await expect(deletion).rejects.toMatchObject({ name: 'AppError' });
});
