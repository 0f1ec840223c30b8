import type { PermissionState, Push } from './PushGateway';
import type { Unsubscribe } from './Unsubscribe';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface NetworkMonitor {
  /** Reports the current state, then each change. */
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult = { status: 'picked'; uris: string[] } | { status: 'denied' };

export interface PhotoPicker {
  /**
   * Returns upright JPEG copies within `IMAGE_LIMITS`, without metadata, whose URIs stay valid
   * across restarts and app updates. Cancelling returns no URIs.
   */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult>;
  /** Returns the URI that an image component can load for a URI from `pickPhotos`. */
  getDisplayUri(uri: string): string;
  readBase64(uri: string): Promise<string>;
  deletePhotos(uris: string[]): Promise<void>;
  /** Deletes every local copy, and the cache of downloaded images. */
  clearPhotos(): Promise<void>;
}

export type SocialProvider = 'google' | 'apple';

export interface SocialCredential {
  idToken: string;
  /** Apple only: the unhashed nonce of `idToken`. */
  rawNonce?: string;
  /** Apple only: required to revoke the token when the account is deleted. */
  authorizationCode?: string;
  displayName?: string;
}

export interface SocialSignIn {
  providers: SocialProvider[];
  /** Returns null when the user cancels. */
  requestCredential(provider: SocialProvider): Promise<SocialCredential | null>;
}

export interface SystemNotifier {
  getPermissionState(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  showNotification(push: Push): Promise<void>;
  clearNotifications(): Promise<void>;
  /** Reports taps, including the tap that launched the app. Each tap is reported once. */
  onOpen(listener: (push: Push) => void): Unsubscribe;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FileExchange {
  /** Returns null when the user cancels. */
  pickCsvFile(): Promise<PickedFile | null>;
  shareCsvFile(fileName: string, content: string): Promise<void>;
  /** Deletes the files that `shareCsvFile` has written. */
  clearSharedFiles(): Promise<void>;
}

/** Props of the modal date picker. Dates are calendar dates in `YYYY-MM-DD` format. */
export interface DatePickerProps {
  title: string;
  date: string;
  maximumDate: string;
  onConfirm(date: string): void;
  onCancel(): void;
}

/** Everything that only a phone provides. An entry point passes one to the app. */
export interface Device {
  platform: string;
  storage: KeyValueStorage;
  network: NetworkMonitor;
  photoPicker: PhotoPicker;
  socialSignIn: SocialSignIn;
  notifier: SystemNotifier;
  files: FileExchange;
  openSettings(): Promise<void>;
}
