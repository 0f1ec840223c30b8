import { context as createBuildContext } from 'esbuild';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DEMO_PROJECT_ID, getPortOffset, getPorts } from '../../dev/environment';
import firebaseConfig from '../../firebase.json';
import { addCleanup } from './command';
import { FUNCTIONS_BUILD_OPTIONS } from './functionsBuild';
import { requireFreePort, requireProgram } from './prerequisites';
import { startService } from './processes';

/** No two base ports differ by a multiple of this, so shifted sets of ports do not overlap. */
const PORT_OFFSET_STEP = 100;
const CLI_PRELOAD_PATH = path.resolve('scripts/lib/disableKeepAlive.js');

/** Moves this process and its children off the ports of `npm run dev`, so that both can run. */
export function selectTestPorts(): void {
  process.env.EXPO_PUBLIC_PORT_OFFSET = String(getPortOffset() + PORT_OFFSET_STEP);
}

/** Returns one port offset per set of emulators, starting with this process's own. */
export function listPortOffsets(count: number): number[] {
  return Array.from({ length: count }, (_, index) => getPortOffset() + index * PORT_OFFSET_STEP);
}

/** The CLI takes ports only from a configuration file, which must be in the project's root. */
function writeEmulatorConfig(portOffset: number): string {
  const ports = getPorts(portOffset);
  const listenOn = (port: number) => ({ host: '127.0.0.1', port });
  const emulators = {
    ...firebaseConfig.emulators,
    auth: listenOn(ports.auth),
    firestore: { ...listenOn(ports.firestore), websocketPort: ports.firestoreWebsocket },
    functions: listenOn(ports.functions),
    hub: listenOn(ports.hub),
    logging: listenOn(ports.logging),
    eventarc: listenOn(ports.eventarc),
    tasks: listenOn(ports.tasks),
  };
  const configPath = `.firebase.${portOffset}.json`;
  writeFileSync(configPath, JSON.stringify({ ...firebaseConfig, emulators }));
  addCleanup(async () => rmSync(configPath, { force: true }));
  return configPath;
}

/**
 * Gives the CLI its own state, so that it contacts nothing outside the machine: no signed-in
 * account, no analytics consent, and a message of the day that is already fresh.
 */
function createCliStateDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'towerhall-'));
  mkdirSync(`${directory}/configstore`);
  const settings = { motd: { fetched: Date.now() } };
  writeFileSync(`${directory}/configstore/firebase-tools.json`, JSON.stringify(settings));
  addCleanup(async () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

async function requireFreePorts(portOffset: number): Promise<void> {
  for (const [name, port] of Object.entries(getPorts(portOffset))) {
    if (name !== 'metro') {
      await requireFreePort(port, `${name} emulator`);
    }
  }
}

async function startFirebaseCli(firebasePath: string, portOffset: number): Promise<void> {
  const stateDirectory = createCliStateDirectory();
  await startService({
    name: `emulators-${portOffset}`,
    program: firebasePath,
    args: [
      'emulators:start',
      ...['--only', 'auth,firestore,functions'],
      ...['--project', DEMO_PROJECT_ID],
      ...['--config', writeEmulatorConfig(portOffset)],
      // Runs all functions in one process. Otherwise each has a cold start of several seconds.
      ...['--inspect-functions', String(getPorts(portOffset).inspector)],
    ],
    environment: {
      NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --require "${CLI_PRELOAD_PATH}"`,
      NO_UPDATE_NOTIFIER: '1',
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      TMPDIR: stateDirectory,
      XDG_CONFIG_HOME: stateDirectory,
    },
    readyText: 'All emulators ready',
  });
}

/** Builds the functions, and starts an independent set of emulators for each of `portOffsets`. */
export async function startEmulators({
  isWatching = false,
  portOffsets = [getPortOffset()],
} = {}): Promise<void> {
  requireProgram(['java'], 'Java 17 or newer');
  const firebasePath = requireProgram(['firebase'], 'the Firebase CLI');
  await Promise.all(portOffsets.map(requireFreePorts));

  const functionsBuild = await createBuildContext(FUNCTIONS_BUILD_OPTIONS);
  await functionsBuild.rebuild();
  await (isWatching ? functionsBuild.watch() : functionsBuild.dispose());

  await Promise.all(portOffsets.map(portOffset => startFirebaseCli(firebasePath, portOffset)));
}
