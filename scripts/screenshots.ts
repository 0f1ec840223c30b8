import { mkdirSync, rmSync } from 'node:fs';
import type { Browser, Page } from 'playwright-core';
import { findChromium, launchBrowser } from '../dev/automation/browser';
import { openPreview, PHONE_VIEWPORT } from '../dev/automation/previewPhone';
import { SCENES_BY_FEATURE } from '../dev/screenshots';
import { writeContactSheets } from '../dev/screenshots/contactSheet';
import type { Scene } from '../dev/screenshots/scene';
import { withTextScale } from '../dev/screenshots/textScale';
import { findSmallControls } from '../dev/screenshots/touchTargets';
import { addCleanup, runCommand, UsageError } from './lib/command';
import { startDemoStack } from './lib/demoStack';
import { selectTestPorts } from './lib/emulators';

const TRANSITION_WAIT_MS = 350;
const IMAGE_TIMEOUT_MS = 10_000;

// The last variant is the state in which the scene continues.
const VARIANTS = [
  { name: 'dark', colorScheme: 'dark', viewport: PHONE_VIEWPORT, fontScale: 1 },
  { name: 'small', colorScheme: 'light', viewport: { width: 360, height: 640 }, fontScale: 1 },
  // Follows `small`, because enlarging the text moves a list away from its end.
  { name: 'large', colorScheme: 'light', viewport: PHONE_VIEWPORT, fontScale: 2 },
  { name: 'light', colorScheme: 'light', viewport: PHONE_VIEWPORT, fontScale: 1 },
] as const;

/** Gives skeletons and images time to resolve. A scene that shows a skeleton is captured as it is. */
async function waitForContent(page: Page, isLoadingExpected: boolean): Promise<void> {
  await page.waitForTimeout(TRANSITION_WAIT_MS);
  if (!isLoadingExpected) {
    await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
  }
  // The browser does not load an image that is hidden or far below the screen.
  const areImagesComplete = () =>
    [...document.images].every(
      image => image.complete || !image.checkVisibility() || image.y > innerHeight,
    );
  await page.waitForFunction(areImagesComplete, null, { timeout: IMAGE_TIMEOUT_MS });
}

async function captureVariants(page: Page, outputPrefix: string): Promise<void> {
  for (const { name, colorScheme, viewport, fontScale } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await withTextScale(page, fontScale, async () => {
      await page.waitForTimeout(TRANSITION_WAIT_MS);
      await page.screenshot({ path: `${outputPrefix}-${name}.png` });
    });
  }
}

async function captureFeature(browser: Browser, feature: string, scenes: Scene[]): Promise<number> {
  const outputDirectory = `build/screenshots/${feature}`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  const names: string[] = [];
  let failureCount = 0;

  for (const { run: runScene, ...parameters } of scenes) {
    const phone = await openPreview(browser, parameters);
    const { page } = phone;
    try {
      await runScene(phone, async name => {
        await waitForContent(page, name.includes('loading'));
        await captureVariants(page, `${outputDirectory}/${name}`);
        names.push(name);
        for (const control of await findSmallControls(page)) {
          console.warn(`Touch target is too small: screen=${feature}/${name}, control=${control}`);
        }
      });
    } catch (error) {
      failureCount += 1;
      const failurePath = `${outputDirectory}/failure-${failureCount}.png`;
      await page.screenshot({ path: failurePath });
      console.error(`A ${feature} scene failed. See ${failurePath}.`, error, phone.consoleErrors);
    }
    await page.context().close();
  }

  for (const { name: variantName, viewport } of VARIANTS) {
    const imagePaths = names.map(name => `${outputDirectory}/${name}-${variantName}.png`);
    await writeContactSheets(imagePaths, viewport, `${outputDirectory}/sheet-${variantName}`);
  }
  console.log(`${outputDirectory}: ${names.join(', ')}`);
  return failureCount;
}

runCommand(async () => {
  const requestedFeatures = process.argv.slice(2);
  const features = requestedFeatures.length ? requestedFeatures : Object.keys(SCENES_BY_FEATURE);
  if (!features.every(feature => feature in SCENES_BY_FEATURE)) {
    throw new UsageError(`Features are: ${Object.keys(SCENES_BY_FEATURE).join(', ')}`);
  }
  findChromium();
  selectTestPorts();
  await startDemoStack();
  const browser = await launchBrowser();
  addCleanup(() => browser.close());

  let failureCount = 0;
  for (const feature of features) {
    failureCount += await captureFeature(browser, feature, SCENES_BY_FEATURE[feature] ?? []);
  }
  return failureCount === 0 ? 0 : 1;
});
