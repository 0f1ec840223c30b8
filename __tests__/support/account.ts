import { DEMO_PROJECT_ID, getPorts } from '../../dev/environment';
import { TEST_PASSWORD } from '../../dev/testLogins';

export const JOIN_TITLE = 'Join Test Complex';
export const SIGN_IN_TITLE = 'Welcome to Towerhall';

/** Returns the links that the Auth emulator would have e-mailed to `email`. */
export async function findSentLinks(email, requestType) {
  const url = `http://127.0.0.1:${getPorts().auth}/emulator/v1/projects/${DEMO_PROJECT_ID}/oobCodes`;
  const { oobCodes } = await (await fetch(url)).json();
  return oobCodes.filter(link => link.email === email && link.requestType === requestType);
}

const originalFetch = globalThis.fetch;

function restoreRequests() {
  globalThis.fetch = originalFetch;
}

afterEach(restoreRequests);

/** Passes requests whose URL contains `urlPart` to `respond`. Later interceptors run first. */
export function interceptRequests(urlPart, respond) {
  const nextFetch = globalThis.fetch;
  const handler = jest.fn(respond);
  globalThis.fetch = (url, options) => {
    const sendRequest = () => nextFetch(url, options);
    return String(url).includes(urlPart) ? handler(options, sendRequest) : sendRequest();
  };
  return { handler, restore: restoreRequests };
}

export async function signIn(app, email, password = TEST_PASSWORD) {
  await app.fill('E-mail', email);
  await app.fill('Password', password);
  await app.press('Sign in');
}

export async function signOut(app, menuLabel = 'Profile') {
  await app.press(menuLabel);
  await app.press('Sign out');
  await app.press('Sign out now');
  await app.findByText(SIGN_IN_TITLE);
}

export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise(resolve => (deferred.resolve = resolve));
  return deferred;
}
