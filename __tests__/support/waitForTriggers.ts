import { seedComplex, seedResident } from './builders';
import { server } from './server';
import { waitUntil } from './waitUntil';

/** The Functions emulator runs triggers in order, so a new one finishes after all earlier ones. */
export async function waitForTriggers() {
  const { userId } = await seedResident(await seedComplex(), { status: 'rejected' });
  await waitUntil(async () => (await server.auth.getUser(userId)).customClaims);
}
