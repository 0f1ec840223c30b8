import { getReactNativePersistence } from 'firebase/auth';
import { createFirebaseClient } from '../data/firebaseClient';
import { createPhoneDevice } from './adapters/phone/createPhoneDevice';
import { createDependencies, type Dependencies } from './dependencies';
import type { ReleaseSettings } from './releaseSettings';

export function createReleaseDependencies(settings: ReleaseSettings): Dependencies {
  const device = createPhoneDevice({
    googleWebClientId: settings.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    googleIosClientId: settings.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  });
  const client = createFirebaseClient(
    {
      apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    getReactNativePersistence(device.storage),
  );
  return createDependencies(settings.EXPO_PUBLIC_COMPLEX_ID ?? '', client, device);
}
