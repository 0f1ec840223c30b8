import type { Browser, Locator, Page } from 'playwright-core';
import { getPorts } from '../environment';
import { renderIllustration } from '../seed/demoContext';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const TIMEOUT_MS = 30_000;

type Role = Parameters<Page['getByRole']>[0];

/** The query parameters of `dev/preview.tsx`. */
export interface PreviewParameters {
  email?: string;
  complex?: string;
  deny?: string;
}

/** Drives the browser preview by role and label. */
export class PreviewPhone {
  readonly consoleErrors: string[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', error => this.consoleErrors.push(String(error)));
    page.on('console', message => {
      if (message.type() === 'error') {
        this.consoleErrors.push(message.text());
      }
    });
  }

  getControl(name: string | RegExp, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  async press(name: string | RegExp, role?: Role): Promise<void> {
    await this.getControl(name, role).click();
  }

  async fill(label: string, text: string): Promise<void> {
    const inputs = this.page.getByLabel(label, { exact: true });
    await inputs.filter({ visible: true }).last().fill(text);
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).last().waitFor();
  }

  /** Presses the button `name`, and answers the file dialog that it opens. */
  async chooseFile(name: string, fileName: string, buffer: Buffer): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.press(name)]);
    await chooser.setFiles({ name: fileName, mimeType: 'application/octet-stream', buffer });
  }

  async addPhoto(illustrationName: string): Promise<void> {
    const png = await renderIllustration(illustrationName);
    await this.chooseFile('Add photo from library', 'photo.png', png);
    await this.getControl(/^Remove photo/).waitFor();
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.page.context().setOffline(isOffline);
  }
}

export async function openPreview(
  browser: Browser,
  parameters: PreviewParameters,
): Promise<PreviewPhone> {
  const context = await browser.newContext({ viewport: PHONE_VIEWPORT, deviceScaleFactor: 2 });
  context.setDefaultTimeout(TIMEOUT_MS);
  const phone = new PreviewPhone(await context.newPage());
  const query = new URLSearchParams({ ...parameters, bare: '' });
  await phone.page.goto(`http://localhost:${getPorts().metro}/app.html?${query}`);
  return phone;
}
