import { seedDemoComplex } from '../../dev/seed/seedDemoComplex';
import { startEmulators } from './emulators';
import { startMetro } from './metro';

/** Starts the emulators with the demo complex, and Metro. */
export async function startDemoStack({ isWatching = false } = {}): Promise<void> {
  await Promise.all([startEmulators({ isWatching }).then(seedDemoComplex), startMetro()]);
}
