import type { BackupServices } from './BackupServices';
import type { ImageExportServices } from './ImageExportServices';
import type { ReminderServices } from './ReminderServices';
import type { SpeechServices } from './SpeechServices';
import type { SystemServices } from './SystemServices';

/** The subset of AsyncStorage that the app uses. `multiSet` is not atomic on iOS. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

/** The value that Metro returns for the `require` of an asset file. */
export type AssetModule = number;

export interface AssetReader {
  readText: (assetModule: AssetModule) => Promise<string>;
  readBytes: (assetModule: AssetModule) => Promise<Uint8Array>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and each later one. Returns the unsubscribe function. */
  subscribeToOnlineState: (listener: (isOnline: boolean) => void) => () => void;
}

export type HapticKind = 'selection' | 'success' | 'error';

export interface AppInfo {
  version: string;
  links: { privacy?: string; store?: string; tip?: string };
}

/** Each device capability that the app uses. An entry point or a test passes them to `App`. */
export interface AppServices
  extends BackupServices, ImageExportServices, ReminderServices, SpeechServices, SystemServices {
  appInfo: AppInfo;
  assets: AssetReader;
  connectivity: Connectivity;
  storage: KeyValueStorage;
  copyText: (text: string) => Promise<unknown>;
  createId: () => string;
  /** Returns the device's BCP 47 language tags, most preferred first. */
  getLanguageTags: () => string[];
  openSystemSettings: () => Promise<void>;
  openUrl: (url: string) => Promise<unknown>;
  playHaptic: (kind: HapticKind) => void;
  /** Applies the theme setting to native UI, such as pickers and the share sheet. */
  setNativeColorScheme: (mode: 'light' | 'dark' | 'system') => void;
}
