import { disableNetwork } from 'firebase/firestore';
import { Linking } from 'react-native';
import { seedComplex, seedManager, seedResident } from '../support/builders';
import { readDocument } from '../support/documents';
import { launchApp } from '../support/launchApp';

beforeEach(() => {
  Linking.openURL = jest.fn(async () => {});
});

async function openOffice(member) {
  const app = await launchApp(member);
  await app.press('Profile');
  await app.press(/^Office/);
  return app;
}

it('dials the office with one tap', async () => {
  const app = await openOffice(await seedResident(await seedComplex()));

  await app.press('Call the office · (202) 555-0100');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+12025550100');
});

it('dials a short emergency number from Pending', async () => {
  const complex = await seedComplex({ emergencyPhone: '911' });
  const app = await launchApp(await seedResident(complex, { status: 'pending' }));

  await app.press('Call in an emergency · 911');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:911');
});

it("saves a manager's edit", async () => {
  const complex = await seedComplex();
  const app = await openOffice(await seedManager(complex));

  await app.press('Edit office details');
  await app.fill('Office phone', '');
  await app.fill('Emergency number', '9-1-1');
  await app.fill('Office hours', 'Weekdays, 9 to 5');
  await app.press('Save');

  await app.findByText('Office details saved');
  expect(await readDocument(`complexes/${complex.complexId}`)).toMatchObject({
    officePhone: null,
    emergencyPhone: '911',
    officeHours: 'Weekdays, 9 to 5',
  });
});

it('shows a resident an empty state without edit controls', async () => {
  const app = await openOffice(await seedResident(await seedComplex({ officePhone: null })));

  await app.findByText('No office details yet');

  expect(app.queryByRole('button', { name: /^(Add|Edit office) details/ })).toBeNull();
});

it('shows the cached details after a launch without the database', async () => {
  const complex = await seedComplex({ officeHours: 'Weekdays, 9 to 5' });
  const app = await openOffice(await seedResident(complex));
  await app.findByText('Weekdays, 9 to 5');

  const restartedApp = await app.restart();
  await disableNetwork(restartedApp.client.firestore);
  await restartedApp.press('Profile');
  await restartedApp.press(/^Office/);

  expect(await restartedApp.findByText('Weekdays, 9 to 5')).toBeOnTheScreen();
});
