import { TEST_PASSWORD } from '../../dev/testLogins';
import { REQUEST_TIMEOUT_MS } from '../../src/data/timeout';
import { createId } from '../../src/domain/ids';
import {
  createDeferred,
  findSentLinks,
  interceptRequests,
  JOIN_TITLE,
  SIGN_IN_TITLE,
  signIn,
} from '../support/account';
import { seedAccount, seedComplex, seedResident } from '../support/builders';
import { launchApp } from '../support/launchApp';
import { waitUntil } from '../support/waitUntil';

const HOME_TEXT = 'No announcements yet';

let complex;

beforeEach(async () => {
  complex = await seedComplex();
});

function createEmail() {
  return `${createId().toLowerCase()}@example.com`;
}

describe('sign-up', () => {
  async function signUp(email, password = TEST_PASSWORD) {
    const app = await launchApp(complex);
    await app.press('Create an account');
    await app.fill('E-mail', email);
    await app.fill('Password', password);
    await app.press('Create account');
    return app;
  }

  it('leads to Join', async () => {
    const app = await signUp(createEmail());

    expect(await app.findByText(JOIN_TITLE)).toBeOnTheScreen();
  });

  it('sends a verification link', async () => {
    const email = createEmail();

    await signUp(email);

    await waitUntil(async () => (await findSentLinks(email, 'VERIFY_EMAIL')).length === 1);
  });

  it('reports no error when only the verification link fails', async () => {
    const { handler } = interceptRequests('sendOobCode', async () => Response.error());

    const app = await signUp(createEmail());

    await app.findByText(JOIN_TITLE);
    await waitUntil(() => handler.mock.calls.length > 0);
    expect(app.queryByText(/couldn't reach|went wrong/)).toBeNull();
  });

  it('refuses a short password', async () => {
    const app = await signUp(createEmail(), 'short');

    expect(await app.findByRole('alert')).toHaveTextContent('Use at least 8 characters.');
  });

  it('refuses an e-mail that has an account', async () => {
    const app = await signUp((await seedAccount(complex)).email);

    expect(await app.findByRole('alert')).toHaveTextContent(/already has an account/);
  });
});

describe('e-mail sign-in', () => {
  it('ignores the case of the e-mail and the spaces around it', async () => {
    const { email, userId } = await seedResident(complex);
    const app = await launchApp(complex);

    await signIn(app, ` ${email.toUpperCase()} `);

    await app.findByText(HOME_TEXT);
    expect(app.client.auth.currentUser.uid).toBe(userId);
  });

  it.each([
    ['a wrong password', async () => (await seedAccount(complex)).email],
    ['an unknown e-mail', createEmail],
  ])('shows the same error for %s', async (_description, getEmail) => {
    const app = await launchApp(complex);

    await signIn(app, await getEmail(), 'wrong password');

    expect(await app.findByRole('alert')).toHaveTextContent(/e-mail and password don't match/);
  });

  it('shows an error when Auth is unreachable', async () => {
    const app = await launchApp(complex);
    interceptRequests('signInWithPassword', () => Promise.reject(new TypeError('fetch failed')));

    await signIn(app, createEmail());

    expect(await app.findByRole('alert')).toHaveTextContent(/couldn't reach the server/);
  });

  it('shows a spinner until the timeout, then a retry message', async () => {
    const app = await launchApp(complex);
    const response = createDeferred();
    interceptRequests('signInWithPassword', () => response.promise);
    const startTime = Date.now();

    await signIn(app, createEmail());

    await app.findByRole('button', { name: 'Sign in', busy: true });
    expect(await app.findByRole('alert')).toHaveTextContent(/taking too long.*try again/);
    expect(Date.now() - startTime).toBeGreaterThanOrEqual(REQUEST_TIMEOUT_MS);
    response.resolve(Response.error());
  });

  it('persists across a restart', async () => {
    const app = await launchApp(complex);
    const { email, userId } = await seedResident(complex);
    await signIn(app, email);
    await app.findByText(HOME_TEXT);

    const restartedApp = await app.restart();

    await restartedApp.client.auth.authStateReady();
    expect(restartedApp.client.auth.currentUser.uid).toBe(userId);
    expect(await restartedApp.findByText(HOME_TEXT)).toBeOnTheScreen();
  });
});

describe('social sign-in', () => {
  it.each([
    ['Google', 'google.com'],
    ['Apple', 'apple.com'],
  ])('signs in with %s', async (providerName, providerId) => {
    const app = await launchApp(complex);

    await app.press(`Continue with ${providerName}`);

    await app.findByText(JOIN_TITLE);
    expect(app.client.auth.currentUser.providerData).toMatchObject([{ providerId }]);
  });

  it('suggests the name that Apple sends outside the ID token', async () => {
    const app = await launchApp(complex);
    const { socialSignIn } = app.device;
    const credential = await socialSignIn.requestCredential('apple');
    socialSignIn.requestCredential = async () => ({ ...credential, displayName: 'Ana Ruiz' });

    await app.press('Continue with Apple');

    expect(await app.findByDisplayValue('Ana Ruiz')).toBeOnTheScreen();
  });

  it('stays on Sign-in without an error when the user cancels', async () => {
    const app = await launchApp(complex);
    const credential = createDeferred();
    app.device.socialSignIn.requestCredential = () => credential.promise;
    await app.press('Continue with Google');
    await app.findByRole('button', { name: 'Continue with Google', busy: true });

    credential.resolve(null);

    await app.findByRole('button', { name: 'Continue with Google', busy: false });
    expect(app.getByText(SIGN_IN_TITLE)).toBeOnTheScreen();
    expect(app.queryByRole('alert')).toBeNull();
  });
});

describe('password reset', () => {
  async function requestReset(email) {
    const app = await launchApp(complex);
    await app.press('Forgot password?');
    await app.fill('E-mail', email);
    await app.press('Send reset link');
    return app;
  }

  it('sends a link', async () => {
    const { email } = await seedAccount(complex);

    const app = await requestReset(email);

    await app.findByText('Check your inbox');
    expect(await findSentLinks(email, 'PASSWORD_RESET')).toHaveLength(1);
  });

  it('does not reveal that an e-mail has no account', async () => {
    const app = await requestReset(createEmail());

    expect(await app.findByText('Check your inbox')).toBeOnTheScreen();
  });
});
