import { openPhone } from '../support/browser';
import { seedComplex, seedManager, seedResident } from '../support/builders';

async function openFoundTab(member) {
  const phone = await openPhone(member);
  await phone.press('Lost & Found', 'tab');
  await phone.press('Found', 'radio');
  return phone;
}

it('lets a resident claim an item that a manager found', async () => {
  const complex = await seedComplex();
  const resident = await openFoundTab(await seedResident(complex));
  const manager = await openFoundTab(await seedManager(complex));

  await manager.press('Report a found item');
  await manager.fill('Item', 'Keys on a ring');
  await manager.fill('Where you found it', 'Lobby A');
  await manager.press('Date found: Today');
  await manager.page.locator('input[type=date]').fill('2025-03-01');
  await manager.press('Done');
  await manager.addPhoto('key');
  await manager.press('Post item');
  await resident.press('Keys on a ring · Lobby A · Mar 1, 2025');
  await resident.press('I think this is mine');
  await resident.fill('Message', 'The charm is a fox');
  await resident.press('Send');

  await manager.waitForText('The charm is a fox');
  expect([...resident.consoleErrors, ...manager.consoleErrors]).toEqual([]);
});
