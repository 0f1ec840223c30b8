import { findMissingSettings } from '../../src/infrastructure/releaseSettings';

const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_COMPLEX_ID: 'complex',
};

it('does not require the Google settings', () => {
  expect(findMissingSettings(SETTINGS)).toEqual([]);
});

it('names each setting that is unset or blank', () => {
  const settings = {
    ...SETTINGS,
    EXPO_PUBLIC_FIREBASE_API_KEY: undefined,
    EXPO_PUBLIC_COMPLEX_ID: ' ',
  };

  expect(findMissingSettings(settings)).toEqual([
    'EXPO_PUBLIC_FIREBASE_API_KEY',
    'EXPO_PUBLIC_COMPLEX_ID',
  ]);
});
