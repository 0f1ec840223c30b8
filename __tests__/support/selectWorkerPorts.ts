// Points this Jest worker at the emulators that `scripts/test.ts` started for it.
const { JEST_WORKER_ID, WORKER_PORT_OFFSETS } = process.env;

if (WORKER_PORT_OFFSETS) {
  process.env.EXPO_PUBLIC_PORT_OFFSET = String(JSON.parse(WORKER_PORT_OFFSETS)[JEST_WORKER_ID - 1]);
}
