// Replaces the native views and modules that the React Native preset does not.
import { AppState } from 'react-native';

jest.mock('expo-image', () => {
  const { View } = require('react-native');
  return { Image: props => <View testID="image" {...props} /> };
});

// FlashList lays out nothing until it has measured its container and its rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 100 }),
  };
});

const appStateListeners = new Set();

export function setAppState(state) {
  AppState.currentState = state;
  appStateListeners.forEach(listener => listener(state));
}

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener = (_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
});
