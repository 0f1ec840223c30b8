import { getPortOffset, getPorts } from '../../dev/environment';
import { UsageError } from './command';
import { requireFreePort } from './prerequisites';
import { startService } from './processes';

export function getMetroUrl(): string {
  return `http://localhost:${getPorts().metro}`;
}

/** Serves the phone bundles and the browser preview, and builds the preview once. */
export async function startMetro(): Promise<void> {
  const port = getPorts().metro;
  await requireFreePort(port, 'Metro');
  await startService({
    name: `metro-${getPortOffset()}`,
    program: 'node_modules/.bin/expo',
    args: ['start', '--port', String(port)],
    environment: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_PUBLIC_USE_RN_FETCH: '1',
      EXPO_PUBLIC_FOLDER: 'dev/public',
    },
    readyText: 'Waiting on',
  });
  const response = await fetch(`${getMetroUrl()}/dev/preview.bundle?platform=web&dev=true`);
  const body = await response.text();
  if (!response.ok) {
    throw new UsageError(`The preview did not build: ${body.slice(0, 1000)}`);
  }
}
