import { openPhone } from '../support/browser';
import { seedComplex, seedManager, seedResident } from '../support/builders';

it('shows an urgent announcement with its photo to a resident, without a reload', async () => {
  const complex = await seedComplex();
  const resident = await openPhone(await seedResident(complex));
  const manager = await openPhone(await seedManager(complex));
  await resident.waitForText('No announcements yet');

  await manager.press('New announcement');
  await manager.fill('Title', 'Water off until 2 PM');
  await manager.fill('Message', 'Keep taps closed.');
  await manager.press('Urgent', 'radio');
  await manager.addPhoto('droplet');
  await manager.press('Publish');
  await manager.press('Send urgent alert');
  await resident.press('Urgent alert: Water off until 2 PM');
  const photo = resident.getControl('Open photo 1 of 1').locator('img');

  expect(await photo.evaluate(image => image.decode().then(() => image.naturalWidth))).toBe(640);
  expect([...resident.consoleErrors, ...manager.consoleErrors]).toEqual([]);
});
