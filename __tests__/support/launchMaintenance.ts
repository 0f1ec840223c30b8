import { launchApp } from './launchApp';

export async function launchMaintenance(member) {
  const app = await launchApp(member);
  await app.press('Maintenance', 'tab');
  return app;
}

/** Launches the app on the detail of `request`, which must be listed under Open. */
export async function openRequest(member, request) {
  const app = await launchMaintenance(member);
  await app.press(new RegExp(`^${request.title}`));
  return app;
}
