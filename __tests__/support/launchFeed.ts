import { launchApp } from './launchApp';

/** Launches the app on its Community tab. */
export async function launchFeed(member, options) {
  const app = await launchApp(member, options);
  await app.press('Community', 'tab');
  return app;
}
