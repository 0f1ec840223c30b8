import type { Page } from 'playwright-core';

const RENDER_WAIT_MS = 250;

/** The part of a React fiber that leads to the props of the nearest `Text` or `TextInput`. */
interface TextFiber {
  return: TextFiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. Returns CSS rules, since React would overwrite an inline style. */
function buildScaledRules(fontScale: number): string[] {
  const elements = [
    ...document.querySelectorAll<HTMLElement>('body [dir], body [dir] *, input, textarea'),
  ];
  return elements.map((element, index) => {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    let scale = 1;
    for (let fiber: TextFiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
      const { allowFontScaling = true, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (!allowFontScaling || maxFontSizeMultiplier) {
        scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? fontScale) : 1;
        break;
      }
    }
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.textIndex = String(index);
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
}

/** Runs in the page. `dev/browser/fontScale.ts` passes the value on to the app. */
function reportFontScale(fontScale: number): void {
  document.documentElement.dataset.fontScale = String(fontScale);
  visualViewport?.dispatchEvent(new Event('resize'));
}

/**
 * Stands in for the phone's text size setting while `runTask` runs. It scales the mounted text within
 * the limits of its props, as a phone does.
 */
export async function withTextScale(
  page: Page,
  fontScale: number,
  runTask: () => Promise<void>,
): Promise<void> {
  if (fontScale === 1) {
    return runTask();
  }
  await page.evaluate(reportFontScale, fontScale);
  await page.waitForTimeout(RENDER_WAIT_MS);
  const rules = await page.evaluate(buildScaledRules, fontScale);
  const styleElement = await page.addStyleTag({ content: rules.join('\n') });
  await runTask();
  await styleElement.evaluate(element => element.parentNode?.removeChild(element));
  await page.evaluate(reportFontScale, 1);
}
