import { readFile } from 'node:fs/promises';
import { openPhone } from '../support/browser';
import { seedArea, seedComplex, seedManager, seedResident } from '../support/builders';
import { seedKnownIssue, seedNeighborRequest } from '../support/maintenance';
import { SMALL_VIEWPORT, waitForUncoveredText } from '../support/viewport';

it("takes a resident's report with a photo through to the manager's export", async () => {
  const complex = await seedComplex();
  await seedArea(complex);
  const resident = await openPhone(await seedResident(complex));
  const manager = await openPhone(await seedManager(complex));

  await resident.press('Maintenance', 'tab');
  await resident.waitForText('No open requests');
  await resident.press('New request');
  await resident.press('Pool', 'radio');
  await resident.fill('Title', 'Cold water');
  await resident.fill('Description', 'The heater shows error E4.');
  await resident.addPhoto('thermometer');
  await resident.press('Send request');
  await resident.press(/^Cold water · Submitted/);

  await manager.press('Maintenance', 'tab');
  await manager.press(/^Cold water · Submitted/);
  await manager.getControl('Open photo 1 of 1').waitFor();
  await manager.press('Acknowledge');
  await manager.fill('Comment', 'A technician comes at noon.');
  await manager.press('Update status');
  await resident.waitForText('A technician comes at noon.');

  await manager.press('Back');
  await manager.press('Insights');
  await manager.getControl('Opened: 1', 'radio').waitFor();
  const [download] = await Promise.all([
    manager.page.waitForEvent('download'),
    manager.press(/^Export/),
  ]);

  const csv = await readFile(await download.path(), 'utf8');
  expect(csv).toContain('Cold water,Pool,Tower A,Normal,Acknowledged');
  expect([...resident.consoleErrors, ...manager.consoleErrors]).toEqual([]);
});

describe('on a small screen', () => {
  let phone;

  beforeEach(async () => {
    const complex = await seedComplex();
    await seedArea(complex);
    await seedKnownIssue(await seedNeighborRequest(complex));
    phone = await openPhone(await seedResident(complex));
    await phone.page.setViewportSize(SMALL_VIEWPORT);
    await phone.press('Maintenance', 'tab');
    await phone.waitForText('Test issue');
  });

  it('keeps the empty prompt under a known issue clear of the floating button', async () => {
    expect(await waitForUncoveredText(phone, 'Something broken?')).toBe(true);
  });

  it('scrolls back to the error of a missing area', async () => {
    await phone.press('New request');
    await phone.press('High', 'radio');
    await phone.addPhoto('thermometer');

    await phone.press('Send request');

    expect(await waitForUncoveredText(phone, 'Choose an area.')).toBe(true);
  });
});
