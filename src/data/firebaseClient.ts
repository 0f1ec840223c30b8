import { initializeApp, type FirebaseApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { createServerClock, type ServerClock } from './serverClock';

export interface FirebaseClient {
  app: FirebaseApp;
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** The base URL of the HTTP functions. */
  functionsUrl: string;
  /** The base URL of the Auth REST API. */
  authUrl: string;
  clock: ServerClock;
}

export function createFirebaseClient(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const app = initializeApp(options, appName);
  const functions = getFunctions(app);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions,
    functionsUrl: `https://${functions.region}-${options.projectId}.cloudfunctions.net`,
    authUrl: 'https://identitytoolkit.googleapis.com',
    clock: createServerClock(),
  };
}
