import 'react-native-get-random-values';
import { getReactNativePersistence } from 'firebase/auth';
import { AppRegistry, Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../App';
import { createPhoneDevice } from '../src/infrastructure/adapters/phone/createPhoneDevice';
import { PhoneDatePicker } from '../src/infrastructure/adapters/phone/PhoneDatePicker';
import { createDependencies } from '../src/infrastructure/dependencies';
import { createEmulatorClient } from './emulatorClient';
import { DEMO_COMPLEX_ID } from './environment';
import { TestLoginPicker } from './TestLoginPicker';

// The Android emulator reaches the computer at 10.0.2.2, and the iOS simulator shares its loopback.
const DEFAULT_HOST = Platform.OS === 'android' ? '10.0.2.2' : '127.0.0.1';

const device = createPhoneDevice({
  googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
});
const client = createEmulatorClient({
  host: process.env.EXPO_PUBLIC_EMULATOR_HOST ?? DEFAULT_HOST,
  persistence: getReactNativePersistence(device.storage),
});
const dependencies = createDependencies(DEMO_COMPLEX_ID, client, device);

function PhoneRoot() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App dependencies={dependencies} DatePicker={PhoneDatePicker} />
      <TestLoginPicker auth={client.auth} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent('Towerhall', () => PhoneRoot);
