import { seedComplex, seedManager } from '../support/builders';
import { launchApp } from '../support/launchApp';

let app;

beforeEach(async () => {
  app = await launchApp(await seedManager(await seedComplex()));
  await app.press(/^Management/);
  await app.press('Property', 'radio');
  await app.press('Add a tower');
  await app.findByText('New tower');
});

it('closes an unchanged form without a question', async () => {
  await app.press('Close sheet');

  await app.waitForAbsence('Tower name');
  expect(app.queryByText('Discard your changes?')).toBeNull();
});

describe('when a form with typed text is closed', () => {
  beforeEach(async () => {
    await app.fill('Tower name', 'Garden House');
    await app.press('Close sheet');
    await app.findByText('Discard your changes?');
  });

  it('keeps the text on Keep editing', async () => {
    await app.press('Keep editing');

    expect(await app.findByDisplayValue('Garden House')).toBeOnTheScreen();
  });

  it('closes the sheet on Discard', async () => {
    await app.press('Discard');

    await app.waitForAbsence('Discard your changes?');
    expect(app.queryByLabelText('Close sheet')).toBeNull();
  });
});
