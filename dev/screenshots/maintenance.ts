import type { PreviewPhone } from '../automation/previewPhone';
import { connectToEmulators } from '../emulatorServer';
import { TEST_LOGINS } from '../testLogins';
import type { Scene } from './scene';

async function openTab(phone: PreviewPhone): Promise<void> {
  await phone.press('Maintenance', 'tab');
  await phone.waitForText('Known issues');
}

async function chooseFilter(phone: PreviewPhone, chip: string, option: string): Promise<void> {
  await phone.press(chip);
  await phone.press(option, 'radio');
}

async function scrollToText(phone: PreviewPhone, text: string): Promise<void> {
  const element = phone.page.getByText(text).filter({ visible: true }).last();
  await element.evaluate(node => node.scrollIntoView({ block: 'center' }));
}

/** Removes the documents of a collection that has no trigger, while `runScene` runs. */
async function runWithoutDocuments(collectionName: string, runScene: () => Promise<void>) {
  const { firestore } = connectToEmulators();
  const { docs: documents } = await firestore.collection(collectionName).get();
  await Promise.all(documents.map(document => document.ref.delete()));
  try {
    await runScene();
  } finally {
    await Promise.all(documents.map(document => document.ref.set(document.data())));
    await firestore.terminate();
  }
}

export const maintenanceScenes: Scene[] = [
  {
    email: TEST_LOGINS.resident.email,
    run: async (phone, capture) => {
      await openTab(phone);
      await capture('list');
      await phone.press(/^Pool heater not working/);
      await capture('detail');
      await phone.press('Back');
      await phone.press(/^Light flickering/);
      await phone.press('Cancel request');
      await capture('cancel');
      await phone.press('Close sheet');
      await phone.press('Back');
      await phone.press('Resolved', 'radio');
      await phone.press(/^Water fountain leaks/);
      await capture('resolved');
      await phone.press('Still broken');
      await capture('still-broken');
      await phone.press('Close sheet');
      await phone.press('Back');
      await phone.press('New request');
      await phone.press('Send request');
      await capture('form-errors');
      await phone.press('Close');
      await phone.press('New request');
      await phone.press('Elevator B', 'radio');
      await phone.waitForText('The office already knows');
      await capture('form-known-issue');
      await phone.press(/^Me too/);
      await phone.waitForText('4 followers');
      await capture('known-issue');
      await runWithoutDocuments('knownIssues', async () => {
        await phone.waitForText('No longer available');
        await capture('known-issue-unavailable');
      });
    },
  },
  {
    email: 'maximiliana@example.com',
    run: async (phone, capture) => {
      await openTab(phone);
      await phone.press(/^The second treadmill/);
      await capture('long-detail');
      await phone.press('Back');
      await phone.press('All', 'radio');
      await phone.press(/^Gate is locked/);
      await capture('cancelled');
      await phone.press('Back');
      await phone.press('Resolved', 'radio');
      await capture('empty');
      await phone.press('New request');
      await phone.press('Gym', 'radio');
      await phone.fill('Title', 'Rowing machine chain slips');
      await phone.addPhoto('chains');
      await phone.setOffline(true);
      await scrollToText(phone, 'Priority');
      await capture('form-offline');
    },
  },
  {
    email: 'renee@example.com',
    run: async (phone, capture) => {
      await openTab(phone);
      await capture('only-known-issues');
      await runWithoutDocuments('areas', async () => {
        await phone.press('New request');
        await phone.waitForText('Ask management to add areas');
        await capture('form-no-areas');
        await phone.press('Close');
      });
      // Requests to Firestore stay unanswered from here on.
      await phone.page.route('**/Listen/channel?*', () => {});
      await phone.press('All', 'radio');
      await capture('list-loading');
      await phone.setOffline(true);
      await capture('list-offline');
    },
  },
  {
    email: TEST_LOGINS.manager.email,
    run: async (phone, capture) => {
      await openTab(phone);
      await capture('manager-list');
      await phone.press('Select');
      await phone.press(/^Garage gate won't open/, 'checkbox');
      await phone.press('Select all');
      await capture('manager-selection');
      await phone.press('Acknowledge');
      await capture('manager-bulk-comment');
      await phone.press('Close sheet');
      await phone.press('Stop selecting');
      await phone.press(/^Elevator B is out of service/);
      await capture('manager-detail');
      await scrollToText(phone, 'Can we use the service elevator?');
      await capture('manager-timeline');
      await phone.press(/^Assigned to/);
      await capture('manager-assign');
      await phone.press('Close sheet');
      await phone.press('Back');
      await chooseFilter(phone, 'All areas', 'Pool');
      await phone.press(/^Pool heater not working/);
      await phone.press('Internal notes', 'radio');
      await scrollToText(phone, 'The igniter');
      await capture('manager-notes');
      await phone.press(/^Share as a known issue/);
      await capture('manager-share');
      await phone.press('Close sheet');
      await phone.press('Back');
      await chooseFilter(phone, 'All towers', 'Tower C');
      await capture('manager-no-results');
      await phone.press('Reset filters');
      await phone.press('Open');
      await capture('manager-filter');
      await phone.press('Still broken', 'radio');
      await phone.press(/^Dryer 3/);
      await capture('manager-still-broken');
      await phone.press('Reopen');
      await phone.press('Update status');
      await capture('manager-reopen-error');
      await phone.press('Close sheet');
      await phone.press('Back');
      await chooseFilter(phone, 'Still broken', 'Open');
      await chooseFilter(phone, 'All areas', 'Gym');
      await capture('manager-long-row');
      await phone.press('Insights');
      await capture('insights');
      await phone.press('Previous month');
      await phone.press(/^Time to resolve/, 'radio');
      await scrollToText(phone, 'Time to resolve by area');
      await capture('insights-areas');
      await runWithoutDocuments('requestSummaries', async () => {
        await phone.waitForText('No figures yet');
        await capture('insights-empty');
      });
    },
  },
];
