import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { createReleaseRoot } from './ReleaseRoot';

// The bundler inlines each `process.env.EXPO_PUBLIC_*` expression from `.env`.
const ReleaseRoot = createReleaseRoot({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_COMPLEX_ID: process.env.EXPO_PUBLIC_COMPLEX_ID,
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
});

AppRegistry.registerComponent('Towerhall', () => ReleaseRoot);
