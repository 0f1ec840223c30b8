import { launchBrowser } from '../../dev/automation/browser';
import { openPreview } from '../../dev/automation/previewPhone';

let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});
afterEach(() => Promise.all(browser.contexts().map(context => context.close())));
afterAll(() => browser.close());

/** Opens the preview in Chromium, signed in as a user from `builders.ts`. */
export function openPhone({ email, complexId }) {
  return openPreview(browser, { email, complex: complexId });
}
