import { seedComplex, seedManager, seedResident } from '../support/builders';
import { seedPost } from '../support/community';
import { findDocuments } from '../support/documents';
import { launchApp } from '../support/launchApp';
import { launchFeed } from '../support/launchFeed';
import { waitUntil } from '../support/waitUntil';

let complex;
let author;

beforeEach(async () => {
  complex = await seedComplex();
  author = await seedResident(complex, { displayName: 'Ana Silva' });
});

describe('check 5: mentions', () => {
  it('suggests the neighbor, whose notification opens the post', async () => {
    const neighborApp = await launchApp(
      await seedResident(complex, { displayName: 'Renée Dubois' }),
    );
    const app = await launchFeed(author);

    await app.press('New post');
    await app.fill('Your post', 'Welcome @ren');
    await app.press('Mention Renée Dubois · Tower A');
    await app.findByDisplayValue('Welcome @Renée Dubois ');
    await app.press('Post');
    await neighborApp.press('Notifications, 1 new');
    await neighborApp.press(/Ana Silva mentioned you/);

    expect(await neighborApp.findByText('Welcome @Renée Dubois')).toBeOnTheScreen();
  });

  it('notifies only the one of two namesakes who was picked', async () => {
    const { complexId, towerB } = complex;
    await seedResident(complex, { displayName: 'Sam Ortiz' });
    const secondSam = await seedResident(complex, { displayName: 'Sam Ortiz', towerId: towerB });
    const app = await launchFeed(author);

    await app.press('New post');
    await app.fill('Your post', '@sam');
    await app.press('Mention Sam Ortiz · Tower B');
    await app.findByDisplayValue('@Sam Ortiz ');
    await app.press('Post');
    await waitUntil(async () => (await findDocuments('notifications', { complexId })).length > 0);

    expect(await findDocuments('notifications', { complexId })).toMatchObject([
      { userId: secondSam.userId },
    ]);
  });
});

describe('check 6: category filter', () => {
  it('lists only the posts of the chosen category', async () => {
    await seedPost(author, { category: 'questions', text: 'Who has a ladder?' });
    await seedPost(author, { category: 'events', text: 'Potluck on Friday' });
    const app = await launchFeed(author);
    await app.findByText('Potluck on Friday');

    await app.press('Questions', 'radio');
    await app.findByRole('radio', { name: 'Questions', checked: true });

    expect(await app.findByText('Who has a ladder?')).toBeOnTheScreen();
    expect(app.queryByText('Potluck on Friday')).toBeNull();
  });
});

describe('check 12: auto-hide', () => {
  async function reportPostAsNewResident() {
    const app = await launchFeed(await seedResident(complex));
    await app.press("Options for Ana Silva's post");
    await app.press(/^Report/);
    await app.press('Spam or scam', 'radio');
    await app.press('Send report');
    await app.findByText('Report sent to the office');
    await app.quit();
  }

  it("hides a post from neighbors at three reports, and adds it to the manager's queue", async () => {
    await seedPost(author, { text: 'Join my crypto club' });
    const neighborApp = await launchFeed(await seedResident(complex));
    await reportPostAsNewResident();
    await reportPostAsNewResident();
    await neighborApp.findByText('Join my crypto club');

    await reportPostAsNewResident();
    await neighborApp.waitForAbsence('Join my crypto club');
    const managerApp = await launchApp(await seedManager(complex));
    await managerApp.press(/^Management/);
    await managerApp.press(/^Reports/, 'radio');

    expect(await managerApp.findByText('Join my crypto club')).toBeOnTheScreen();
    expect(await managerApp.findByText(/^3 reports/)).toBeOnTheScreen();
  });
});
