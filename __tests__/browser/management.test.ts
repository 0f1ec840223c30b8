import { withoutTriggers } from '../../dev/emulatorServer';
import { openPhone } from '../support/browser';
import { seedComplex, seedManager, seedResident } from '../support/builders';
import { findDocuments } from '../support/documents';
import { buildRosterCsv, buildRosterEntries, seedApplicants } from '../support/management';

it("ends a removed resident's session, without a reload", async () => {
  const complex = await seedComplex();
  const resident = await openPhone(await seedResident(complex, { displayName: 'Daniel' }));
  const manager = await openPhone(await seedManager(complex));
  await resident.waitForText('No announcements yet');

  await manager.press(/^Management/);
  await manager.press('Members');
  await manager.press(/^Daniel/);
  await manager.press('Remove from the complex');
  await manager.fill('Reason', 'Moved out');
  await manager.press('Remove member');

  await resident.waitForText('From the office: Moved out');
  expect([...resident.consoleErrors, ...manager.consoleErrors]).toEqual([]);
});

// The emulator runs triggers one at a time, so 600 members' triggers would delay every later test.
it('imports 2,000 rows, then approves 600 matches in one action with progress', () =>
  withoutTriggers(async () => {
    const complex = await seedComplex();
    const entries = buildRosterEntries(complex, 2000);
    await seedApplicants(complex, entries.slice(0, 600));
    const manager = await openPhone(await seedManager(complex));

    await manager.press(/^Management/);
    await manager.press('Import roster');
    await manager.chooseFile('Choose a file', 'roster.csv', Buffer.from(buildRosterCsv(entries)));
    await manager.press('Import 2,000 residents');
    await manager.waitForText('Roster saved with 2,000 residents');
    await manager.press('Find all matches');
    await manager.waitForText('Approve 600 applicants?');
    await manager.press('Approve now');
    await manager.waitForText(/^[1-9]\d+ of 600$/);
    await manager.waitForText('600 residents approved');
    await manager.waitForText('Nobody is waiting');

    const { complexId } = complex;
    const residentFilters = { complexId, status: 'approved', role: 'resident' };
    expect(await findDocuments('roster', { complexId })).toHaveLength(2000);
    expect(await findDocuments('memberships', residentFilters)).toHaveLength(600);
    expect(await findDocuments('auditLog', { complexId })).toHaveLength(600);
    expect(manager.consoleErrors).toEqual([]);
  }));

it('selects the applicants whose pages have not loaded', () =>
  withoutTriggers(async () => {
    const complex = await seedComplex();
    await seedApplicants(complex, buildRosterEntries(complex, 150));
    const manager = await openPhone(await seedManager(complex));

    await manager.press(/^Management/);
    await manager.press('Select applicants');
    await manager.press('Select all');

    await manager.waitForText('Approve 150 applicants');
    expect(manager.consoleErrors).toEqual([]);
  }));
