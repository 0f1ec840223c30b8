import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { ServerContext } from '../functions/src/core/context';
import { createFirestorePushSender } from '../functions/src/notifications/firestorePushSender';
import { createId } from '../src/domain/ids';
import { DEMO_PROJECT_ID, getPorts } from './environment';

/** Admin access to the emulators. Triggers run only in the default project. */
export function connectToEmulators(projectId = DEMO_PROJECT_ID): ServerContext {
  const ports = getPorts();
  process.env.FIRESTORE_EMULATOR_HOST = `127.0.0.1:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `127.0.0.1:${ports.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app = initializeApp({ projectId }, createId());
  const firestore = getFirestore(app);
  return { firestore, auth: getAuth(app), pushSender: createFirestorePushSender(firestore) };
}

/** Runs `writeData` without firing triggers, so it has to write derived documents itself. */
export async function withoutTriggers(writeData: () => Promise<void>): Promise<void> {
  const hubUrl = `http://127.0.0.1:${getPorts().hub}/functions`;
  await fetch(`${hubUrl}/disableBackgroundTriggers`, { method: 'PUT' });
  try {
    await writeData();
  } finally {
    await fetch(`${hubUrl}/enableBackgroundTriggers`, { method: 'PUT' });
  }
}
