import { createEmulatorSocialSignIn } from '../../dev/standIns/emulatorSocialSignIn';
import { createMapStorage } from '../../dev/standIns/mapStorage';
import { createId } from '../../src/domain/ids';
import { createImage } from './images';

function createNetwork() {
  const listeners = new Set();
  let isConnected = true;
  return {
    onChange: listener => {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setConnected: value => {
      isConnected = value;
      listeners.forEach(listener => listener(value));
    },
  };
}

function createPhotoPicker() {
  const base64ByUri = new Map();
  return {
    base64ByUri,
    pickPhotos: jest.fn(async () => {
      const uri = `local://${createId()}`;
      const jpeg = await createImage({ width: 64 + base64ByUri.size })
        .jpeg()
        .toBuffer();
      base64ByUri.set(uri, jpeg.toString('base64'));
      return { status: 'picked', uris: [uri] };
    }),
    getDisplayUri: uri => uri,
    readBase64: async uri => base64ByUri.get(uri),
    deletePhotos: async uris => uris.forEach(uri => base64ByUri.delete(uri)),
    clearPhotos: async () => base64ByUri.clear(),
  };
}

/** An in-memory phone. Its functions are Jest mocks, which a test can inspect or override. */
export function createTestDevice() {
  const storedEntries = new Map();
  return {
    platform: 'test',
    storedEntries,
    storage: createMapStorage(storedEntries),
    network: createNetwork(),
    photoPicker: createPhotoPicker(),
    socialSignIn: createEmulatorSocialSignIn(createId()),
    notifier: {
      getPermissionState: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      showNotification: jest.fn(async () => {}),
      clearNotifications: jest.fn(async () => {}),
      onOpen: jest.fn(() => () => {}),
    },
    files: {
      pickCsvFile: jest.fn(async () => null),
      shareCsvFile: jest.fn(async () => {}),
      clearSharedFiles: jest.fn(async () => {}),
    },
    openSettings: jest.fn(async () => {}),
  };
}
