import type { PreviewPhone } from '../automation/previewPhone';
import { TEST_LOGINS } from '../testLogins';
import { NEW_COMPLEX_ID, seedNewComplexMember, signInToNewComplex } from './newComplex';
import type { Scene } from './scene';

const ROSTER_CSV = `Harbor View residents

Unit;Building;Name;E-mail
0012;b;Zoë Marchand;zoe@example.com
PH-1204-AB;Tower D;Maximiliana Featherstonehaugh-Villanueva;maximiliana@example.com
305;C;Omar Said;omar at example.com
77;Tower Q;Ines Prado;ines@example.com
;A;Ken Mori;ken@example.com
`;

/** Leaves calls to `functionName` unanswered, so that the progress stays and no demo data changes. */
async function suspendCallable({ page }: PreviewPhone, functionName: string): Promise<void> {
  await page.route(`**/${functionName}`, () => {});
}

async function openProperty(phone: PreviewPhone): Promise<void> {
  await phone.press(/^Management/);
  await phone.press('Property', 'radio');
}

const { email } = TEST_LOGINS.manager;

export const managementScenes: Scene[] = [
  {
    email,
    run: async (phone, capture) => {
      await phone.press(/^Management/);
      await phone.waitForText('Matches the roster');
      await capture('applicants');
      await phone.press('Reject Tom Becker');
      await capture('reject');
      await phone.press('Close sheet');
      await phone.press('Select applicants');
      await phone.press(/^Sofia Alvarez.*Matches/, 'checkbox');
      await phone.press(/^Amira Khalil/, 'checkbox');
      await capture('select-applicants');
      await phone.press('Close');
      await phone.press('Approve 1 match');
      await capture('confirm-approval');
      await suspendCallable(phone, 'approveApplicants');
      await phone.press('Approve now');
      await capture('approval-loading');
    },
  },
  {
    email,
    run: async (phone, capture) => {
      await phone.page.route('**/checkApplicants', route => route.abort());
      await phone.press(/^Management/);
      await phone.waitForText("We couldn't check");
      await capture('applicants-check-failed');
    },
  },
  {
    email,
    run: async (phone, capture) => {
      await phone.press(/^Management/);
      await phone.press('Members');
      await capture('members');
      await phone.press('Removed', 'radio');
      await capture('members-empty');
      await phone.press('All', 'radio');
      await phone.fill('Search name, unit or e-mail', 'nobody');
      await phone.waitForText('Nobody found');
      await capture('members-no-results');
      await phone.fill('Search name, unit or e-mail', 'maxi');
      await phone.press(/^Maximiliana/);
      await capture('member');
      await phone.press('Change tower or unit');
      await capture('member-residence');
      await phone.press('Close sheet');
      await phone.press('Make a manager');
      await capture('member-promotion');
      await phone.press('Close sheet');
      await phone.press('Remove from the complex');
      await capture('member-removal');
    },
  },
  {
    email,
    run: async (phone, capture) => {
      await openProperty(phone);
      await capture('property');
      await phone.press('Tower B');
      await capture('tower-actions');
      await phone.press('Close sheet');
      await phone.press('Add an area');
      await capture('area-form');
      await phone.press('Close sheet');
      await phone.press(/^Audit log/);
      await phone.waitForText('Rejected Victor Lang');
      await capture('audit-log');
      await phone.press(/^Rejected Victor Lang/);
      await capture('member-rejected');
    },
  },
  {
    email,
    run: async (phone, capture) => {
      await openProperty(phone);
      await phone.press(/^Roster/);
      await capture('roster');
      await phone.press('Import roster');
      await capture('roster-import');
      await phone.chooseFile('Choose a file', 'residents.csv', Buffer.from(ROSTER_CSV, 'latin1'));
      await phone.waitForText("isn't saved as UTF-8");
      await capture('roster-encoding');
      await phone.chooseFile('Choose a file', 'names.csv', Buffer.from('Name,E-mail\n'));
      await phone.waitForText('The header has no');
      await capture('roster-refused');
      await phone.chooseFile('Choose another file', 'residents.csv', Buffer.from(ROSTER_CSV));
      await phone.waitForText('will be left out');
      await capture('roster-errors');
      await phone.press(/^Ready/, 'radio');
      await capture('roster-preview');
      await suspendCallable(phone, 'saveRosterEntries');
      await phone.press('Import 2 residents');
      await capture('roster-import-loading');
    },
  },
  {
    complex: NEW_COMPLEX_ID,
    run: async (phone, capture) => {
      const manager = { userId: 'ines', displayName: 'Ines Prado', unit: 'Office' };
      await signInToNewComplex(phone, { ...manager, role: 'manager' });
      await phone.waitForText('No announcements yet');
      await capture('announcements-empty');
      await phone.press('Notifications');
      await capture('notifications-empty');
      await phone.press('Back');
      await openProperty(phone);
      await capture('property-empty');
      for (const [label, name] of [
        [/^Roster/, 'roster-empty'],
        [/^Audit log/, 'audit-log-empty'],
        [/^Office card/, 'office-empty'],
      ] as const) {
        await phone.press(label);
        await capture(name);
        await phone.press('Back');
      }
      await phone.press('Verify', 'radio');
      await capture('applicants-empty');
      const applicant = { userId: 'ken', displayName: 'Ken Mori', unit: '12' };
      await seedNewComplexMember({ ...applicant, status: 'pending', submittedAt: new Date() });
      await phone.getControl(/^New notification/).waitFor();
      await capture('push-banner');
      await phone.getControl(/^New notification/).waitFor({ state: 'hidden' });
      await phone.waitForText('Have a list of who lives here?');
      await capture('applicants-without-roster');
    },
  },
];
