import { context as createBuildContext } from 'esbuild';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DEMO_PROJECT_ID, getPortOffset, getPorts } from '../../dev/environment';
import firebaseConfig from '../../firebase.json';
import { addCleanup } from './command';
import { FUNCTIONS_BUILD_OPTIONS } from './functionsBuild';
import { requireFreePort, requireProgram } from './prerequisites';
import { startService } from './processes';

const TEST_PORT_OFFSET = 100;

/** Moves this process and its children off the ports of `npm run dev`, so that both can run. */
export function selectTestPorts(): void {
  process.env.EXPO_PUBLIC_PORT_OFFSET = String(getPortOffset() + TEST_PORT_OFFSET);
}

/** The CLI takes ports only from a configuration file, which must be in the project's root. */
function writeEmulatorConfig(): string {
  const ports = getPorts();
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
  const configPath = `.firebase.${getPortOffset()}.json`;
  writeFileSync(configPath, JSON.stringify({ ...firebaseConfig, emulators }));
  addCleanup(async () => rmSync(configPath, { force: true }));
  return configPath;
}

export async function startEmulators({ isWatching = false } = {}): Promise<void> {
  require('../../firestore.d/assemble');
  requireProgram(['java'], 'Java 17 or newer');
  const firebasePath = requireProgram(['firebase'], 'the Firebase CLI');
  const ports = getPorts();
  for (const [name, port] of Object.entries(ports)) {
    if (name !== 'metro') {
      await requireFreePort(port, `${name} emulator`);
    }
  }

  const functionsBuild = await createBuildContext(FUNCTIONS_BUILD_OPTIONS);
  await functionsBuild.rebuild();
  await (isWatching ? functionsBuild.watch() : functionsBuild.dispose());

  // The CLI keeps its hub locator and its sockets in the temporary directory.
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'towerhall-'));
  addCleanup(async () => rmSync(temporaryDirectory, { recursive: true, force: true }));
  await startService({
    name: `emulators-${getPortOffset()}`,
    program: firebasePath,
    args: [
      'emulators:start',
      ...['--only', 'auth,firestore,functions'],
      ...['--project', DEMO_PROJECT_ID],
      ...['--config', writeEmulatorConfig()],
      // Runs all functions in one process. Otherwise each has a cold start of several seconds.
      ...['--inspect-functions', String(ports.inspector)],
    ],
    environment: {
      // With CI set, the CLI does not fetch its message of the day or check for updates.
      CI: 'true',
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      TMPDIR: temporaryDirectory,
    },
    readyText: 'All emulators ready',
  });
}
