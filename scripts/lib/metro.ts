import { getPortOffset, getPorts } from '../../dev/environment';
import { UsageError } from './command';
import { requireFreePort } from './prerequisites';
import { startService } from './processes';

export function getMetroUrl(): string {
  return `http://localhost:${getPorts().metro}`;
}

/** Serves the phone bundles and the browser preview, and returns the preview's bundle. */
export async function startMetro({ isProduction = false } = {}): Promise<string> {
  const port = getPorts().metro;
  await requireFreePort(port, 'Metro');
  await startService({
    name: `metro-${getPortOffset()}`,
    program: 'node_modules/.bin/expo',
    args: ['start', '--port', String(port), ...(isProduction ? ['--no-dev', '--minify'] : [])],
    environment: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_PUBLIC_USE_RN_FETCH: '1',
      EXPO_PUBLIC_FOLDER: 'dev/public',
    },
    readyText: 'Waiting on',
  });
  const mode = isProduction ? 'dev=false&minify=true' : 'dev=true';
  const response = await fetch(`${getMetroUrl()}/dev/preview.bundle?platform=web&${mode}`);
  const body = await response.text();
  if (!response.ok) {
    throw new UsageError(`The preview did not build: ${body.slice(0, 1000)}`);
  }
  return body;
}
