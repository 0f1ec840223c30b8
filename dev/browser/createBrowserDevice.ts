import type {
  Device,
  FileExchange,
  NetworkMonitor,
  SystemNotifier,
} from '../../src/domain/interfaces/Device';
import { createEmulatorSocialSignIn } from '../standIns/emulatorSocialSignIn';
import { createMapStorage } from '../standIns/mapStorage';
import { createBrowserPhotoPicker } from './browserPhotoPicker';
import { pickFiles } from './pickFiles';

const network: NetworkMonitor = {
  onChange: listener => {
    const reportState = () => listener(navigator.onLine);
    const eventNames = ['online', 'offline'];
    eventNames.forEach(name => addEventListener(name, reportState));
    reportState();
    return () => eventNames.forEach(name => removeEventListener(name, reportState));
  },
};

const files: FileExchange = {
  pickCsvFile: async () => {
    const [file] = await pickFiles('.csv,.tsv,.txt', false);
    if (!file) {
      return null;
    }
    const readBytes = async () => new Uint8Array(await file.arrayBuffer());
    return { name: file.name, byteCount: file.size, readBytes };
  },
  clearSharedFiles: async () => {},
  shareCsvFile: async (fileName, content) => {
    const href = `data:text/csv;charset=utf-8,${encodeURIComponent(content)}`;
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
};

function createConsoleNotifier(isDenied: boolean): SystemNotifier {
  const getPermissionState = async () => (isDenied ? 'denied' : 'granted');
  return {
    getPermissionState,
    requestPermission: getPermissionState,
    showNotification: async push => console.info('System notification', push),
    clearNotifications: async () => {},
    onOpen: () => () => {},
  };
}

export function createBrowserDevice(deniedPermissions: string[]): Device {
  return {
    platform: 'preview',
    network,
    files,
    storage: createMapStorage({
      get: key => sessionStorage.getItem(key),
      set: (key, value) => sessionStorage.setItem(key, value),
      delete: key => sessionStorage.removeItem(key),
      keys: () => Object.keys(sessionStorage),
    }),
    photoPicker: createBrowserPhotoPicker(deniedPermissions),
    socialSignIn: createEmulatorSocialSignIn('demo'),
    notifier: createConsoleNotifier(deniedPermissions.includes('notifications')),
    openSettings: async () => console.info('A phone would open Settings here'),
  };
}
