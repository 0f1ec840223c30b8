import type { Page } from 'playwright-core';
import { TOUCH_TARGET } from '../../src/presentation/constants/layout';

// Links are exempt, because they are inside a sentence.
const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'switch', 'tab'];

/** Describes each displayed control that is narrower or shorter than `TOUCH_TARGET`. */
export function findSmallControls(page: Page): Promise<string[]> {
  const selector = CONTROL_ROLES.map(role => `[role=${role}]:visible`).join(', ');
  return page
    .locator(selector)
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(control => `${control.ariaLabel} (${control.offsetWidth}x${control.offsetHeight})`),
      TOUCH_TARGET,
    );
}
