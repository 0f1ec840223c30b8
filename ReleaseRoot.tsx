import type { ComponentType } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './App';
import { PhoneDatePicker } from './src/infrastructure/adapters/phone/PhoneDatePicker';
import { createReleaseDependencies } from './src/infrastructure/releaseDependencies';
import { findMissingSettings, type ReleaseSettings } from './src/infrastructure/releaseSettings';
import { MissingSettingsScreen } from './src/presentation/screens/onboarding/MissingSettingsScreen';

export function createReleaseRoot(settings: ReleaseSettings): ComponentType {
  const missingNames = findMissingSettings(settings);
  if (missingNames.length > 0) {
    return () => <MissingSettingsScreen settingNames={missingNames} />;
  }
  const dependencies = createReleaseDependencies(settings);
  return () => (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App dependencies={dependencies} DatePicker={PhoneDatePicker} />
    </SafeAreaProvider>
  );
}
