import { chromium, type Browser } from 'playwright-core';
import { requireProgram } from '../../scripts/lib/prerequisites';

export function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    requireProgram(['chromium', 'chromium-browser', 'google-chrome'], 'Chromium')
  );
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    // Playwright would exit at once, before the command has stopped its emulators.
    handleSIGINT: false,
    args: ['--disable-gpu', '--disable-quic'],
  });
}
