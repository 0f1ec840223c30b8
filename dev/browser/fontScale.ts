import { Dimensions } from 'react-native';

/**
 * A browser has no system text size. This reports the root element's `data-font-scale` attribute as
 * the window's `fontScale` from the next resize event on. Call it before any component subscribes.
 */
export function enableFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}
