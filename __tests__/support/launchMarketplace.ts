import { launchApp } from './launchApp';

export async function launchMarketplace(member, options) {
  const app = await launchApp(member, options);
  await app.press('Marketplace', 'tab');
  return app;
}
