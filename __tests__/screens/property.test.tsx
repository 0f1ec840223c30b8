import { waitFor } from '@testing-library/react-native/pure';
import { seedArea, seedComplex, seedManager } from '../support/builders';
import { launchApp } from '../support/launchApp';

let app;

beforeEach(async () => {
  const complex = await seedComplex();
  await seedArea(complex, { name: 'Pool' });
  app = await launchApp(await seedManager(complex));
  await app.press(/^Management/);
  await app.press('Property', 'radio');
});

async function saveTower(name) {
  await app.fill('Tower name', name);
  await app.press('Save tower');
}

it('adds a tower', async () => {
  await app.press('Add a tower');
  await saveTower('Garden House');

  expect(await app.findByRole('button', { name: 'Garden House' })).toBeOnTheScreen();
});

it('refuses a name that another tower has', async () => {
  await app.press('Add a tower');
  await saveTower(' tower  b');

  expect(await app.findByText('That name is already in use.')).toBeOnTheScreen();
});

it('renames a tower', async () => {
  await app.press('Tower B');
  await app.press('Rename');
  await saveTower('Tower South');
  await app.waitForAbsence('Tower B');

  expect(await app.findByRole('button', { name: 'Tower South' })).toBeOnTheScreen();
});

it('reorders towers', async () => {
  await app.press('Tower B');
  await app.press('Move up');

  const getNames = () => app.getAllByText(/^Tower [AB]$/).map(text => text.props.children);
  await waitFor(() => expect(getNames()).toEqual(['Tower B', 'Tower A']));
});

it('explains why a tower in use stays', async () => {
  await app.press('Tower A');
  await app.press('Delete');
  await app.press('Delete tower');

  expect(await app.findByText(/Tower A still has residents/)).toBeOnTheScreen();
});

it('adds an area to a tower', async () => {
  await app.press('Add an area');
  await app.fill('Area name', 'Lobby');
  await app.press('Tower B', 'radio');
  await app.press('Save area');

  expect(await app.findByRole('button', { name: 'Lobby · Tower B' })).toBeOnTheScreen();
});

it('deactivates an area', async () => {
  await app.press(/^Pool/);
  await app.press(/^Deactivate/);

  expect(await app.findByText('Shared · Inactive')).toBeOnTheScreen();
});
