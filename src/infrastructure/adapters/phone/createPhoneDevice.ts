import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, Linking, Platform } from 'react-native';
import type { Device } from '../../../domain/interfaces/Device';
import { createFileExchange } from './createFileExchange';
import { createNetworkMonitor } from './createNetworkMonitor';
import { createPhotoPicker } from './createPhotoPicker';
import { createSocialSignIn, type SocialSignInSettings } from './createSocialSignIn';
import { createSystemNotifier } from './createSystemNotifier';

/**
 * Call once, at the top level of the entry point: Android can deliver a notification tap to a
 * headless task before any component mounts.
 */
export function createPhoneDevice(settings: SocialSignInSettings): Device {
  // MainActivity starts and finishes this task. While it is active, timers run in the background.
  AppRegistry.registerHeadlessTask('ReceivePushes', () => () => new Promise(() => {}));
  return {
    platform: Platform.OS,
    storage: AsyncStorage,
    network: createNetworkMonitor(),
    photoPicker: createPhotoPicker(),
    socialSignIn: createSocialSignIn(settings),
    notifier: createSystemNotifier(),
    files: createFileExchange(),
    openSettings: () => Linking.openSettings(),
  };
}
