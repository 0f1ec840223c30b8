import './nativeModules';
import { configure, fireEvent, render, waitFor, within } from '@testing-library/react-native/pure';
import * as matchers from '@testing-library/react-native/matchers';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { doc, getDocFromServer, setLogLevel } from 'firebase/firestore';
import { setImmediate } from 'node:timers/promises';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import { createEmulatorClient } from '../../dev/emulatorClient';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { createId } from '../../src/domain/ids';
import { createDependencies } from '../../src/infrastructure/dependencies';
import { findDocuments } from './documents';
import { createTestDevice } from './testDevice';
import { WAIT_TIMEOUT_MS, waitUntil } from './waitUntil';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 44, bottom: 24, left: 0, right: 0 },
};

// Live listeners update the app at any time, which React's act warnings do not allow for.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;
expect.extend(matchers);
configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });
setLogLevel('silent');

const runningApps = new Set();
afterEach(() => Promise.all([...runningApps].map(app => app.quit())));

// Testing Library sends events only to the tree rendered last, so all apps share one tree.
const elementsById = new Map();
let root;

function renderApps() {
  const apps = [...elementsById].map(([id, element]) => (
    <View key={id} testID={id}>
      {element}
    </View>
  ));
  root ??= render(<View />);
  root.rerender(<View>{apps}</View>);
}

/** Choose a date with `fireEvent(app.getByTestId('date-picker'), 'confirm', '2027-03-01')`. */
function TestDatePicker(props) {
  return <View testID="date-picker" {...props} />;
}

/**
 * Resolves once the emulator has handled every earlier unsubscription, by waiting for its refusal
 * of a read on the same stream. A stream that closes with listeners can fail the next commit.
 */
function waitForListenStream({ firestore }) {
  return getDocFromServer(doc(firestore, 'unreadable/document')).catch(() => {});
}

function createActions(view) {
  return {
    async press(name, role = 'button') {
      const options = { name, disabled: false };
      await view.findByRole(role, options);
      // A render can replace the control before `findByRole` resolves, and the press would be lost.
      fireEvent.press(view.getByRole(role, options));
    },
    async fill(label, text) {
      const isInput = element => element.type === 'TextInput';
      const input = await waitUntil(() => view.queryAllByLabelText(label).findLast(isInput));
      fireEvent.changeText(input, text);
    },
    waitForAbsence(text) {
      return waitFor(() => expect(view.queryAllByText(text)).toHaveLength(0));
    },
  };
}

/**
 * Renders the real app against the emulators, signed in as `user` if it has an `email`.
 * `options` can set `device` and `ports`, and replace `pushGateway` and `mediaStore`.
 */
export async function launchApp({ complexId, email }, options = {}) {
  const { device = createTestDevice(), appName = createId(), ports, ...adapters } = options;
  const persistence = getReactNativePersistence(device.storage);
  const client = createEmulatorClient({ host: '127.0.0.1', persistence, appName, ports });
  if (email) {
    await signInWithEmailAndPassword(client.auth, email, TEST_PASSWORD);
  }
  const dependencies = { ...createDependencies(complexId, client, device), ...adapters };
  const appId = createId();
  elementsById.set(
    appId,
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App dependencies={dependencies} DatePicker={TestDatePicker} />
    </SafeAreaProvider>,
  );

  renderApps();
  const view = within(root.getByTestId(appId));

  const app = {
    ...view,
    ...createActions(view),
    client,
    device,
    async quit() {
      runningApps.delete(app);
      elementsById.delete(appId);
      renderApps();
      // Sessions unsubscribe in a promise callback after the unmount.
      await setImmediate();
      if (!ports) {
        await waitForListenStream(client);
      }
      await deleteApp(client.app);
    },
    /** Starts the app again on the same device, with what it had stored. */
    async restart() {
      await app.quit();
      return launchApp({ complexId }, { ...options, device, appName });
    },
  };
  runningApps.add(app);
  return app;
}

/** Launches the app for a member, and waits until pushes can reach it. */
export async function launchRegisteredApp(member, options) {
  const app = await launchApp(member, options);
  const filters = { userId: member.userId };
  await waitUntil(async () => (await findDocuments('deviceTokens', filters)).length > 0);
  return app;
}
