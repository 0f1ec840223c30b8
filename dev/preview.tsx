import { loadAsync as loadFont } from 'expo-font';
import { browserSessionPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { AppRegistry, useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../App';
import { createDependencies } from '../src/infrastructure/dependencies';
import { BrowserDatePicker } from './browser/BrowserDatePicker';
import { createBrowserDevice } from './browser/createBrowserDevice';
import { enableFontScale } from './browser/fontScale';
import { createEmulatorClient } from './emulatorClient';
import { DEMO_COMPLEX_ID } from './environment';
import { TestLoginPicker } from './TestLoginPicker';
import { TEST_PASSWORD } from './testLogins';

const PHONE_INSETS = { top: 44, bottom: 24, left: 0, right: 0 };

// ?email= signs in, ?complex= selects the complex, ?deny=camera,library,notifications refuses
// permissions, and ?bare hides the test-login picker. The benchmark selects its emulated project
// with ?project=, and routes every request through its own ?port=.
const parameters = new URLSearchParams(location.search);
const device = createBrowserDevice(parameters.get('deny')?.split(',') ?? []);
const port = Number(parameters.get('port'));
// Each tab is a separate phone, so that two users can be side by side.
const client = createEmulatorClient({
  host: '127.0.0.1',
  persistence: browserSessionPersistence,
  projectId: parameters.get('project') ?? undefined,
  ports: port ? { auth: port, firestore: port, functions: port } : undefined,
});
const dependencies = createDependencies(
  parameters.get('complex') ?? DEMO_COMPLEX_ID,
  client,
  device,
);

const email = parameters.get('email');
if (email) {
  signInWithEmailAndPassword(client.auth, email, TEST_PASSWORD);
  parameters.delete('email');
  history.replaceState(null, '', `?${parameters}`);
}

function PreviewRoot() {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={PHONE_INSETS}>
        <App dependencies={dependencies} DatePicker={BrowserDatePicker} />
        {!parameters.has('bare') && <TestLoginPicker auth={client.auth} />}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

// A phone has the icon font in its app bundle.
loadFont(
  'MaterialIcons-Regular',
  require('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf'),
);
enableFontScale();
AppRegistry.registerComponent('Towerhall', () => PreviewRoot);
AppRegistry.runApplication('Towerhall', { rootTag: document.getElementById('root') });
