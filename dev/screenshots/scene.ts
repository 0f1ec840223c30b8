import type { PreviewParameters, PreviewPhone } from '../automation/previewPhone';

/** One launch of the app. `capture` saves the current screen in every theme and size. */
export interface Scene extends PreviewParameters {
  run(phone: PreviewPhone, capture: (name: string) => Promise<void>): Promise<void>;
}
