import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebaseClient, type FirebaseClient } from '../src/data/firebaseClient';
import { DEMO_PROJECT_ID, getPorts, type Ports } from './environment';

interface EmulatorClientOptions {
  host: string;
  persistence: Persistence;
  appName?: string;
  projectId?: string;
  ports?: Pick<Ports, 'auth' | 'firestore' | 'functions'>;
}

export function createEmulatorClient(options: EmulatorClientOptions): FirebaseClient {
  const { host, persistence, appName, projectId = DEMO_PROJECT_ID, ports = getPorts() } = options;
  const firebaseOptions = { projectId, apiKey: 'demo-key' };
  const client = createFirebaseClient(firebaseOptions, persistence, appName);
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  const functionsPath = `${projectId}/${client.functions.region}`;
  return {
    ...client,
    authUrl: `http://${host}:${ports.auth}/identitytoolkit.googleapis.com`,
    functionsUrl: `http://${host}:${ports.functions}/${functionsPath}`,
  };
}
