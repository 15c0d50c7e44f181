import type * as FileSystemLibrary from '@dr.pogodin/react-native-fs';
import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type Clipboard from '@react-native-clipboard/clipboard';
import type { NetInfoConfiguration, NetInfoState } from '@react-native-community/netinfo';
import type * as KeepAwakeLibrary from '@sayem314/react-native-keep-awake';
import type { ComponentType, RefAttributes } from 'react';
import type { AppStateStatus, Linking } from 'react-native';
import type DeviceInfo from 'react-native-device-info';
import type HapticFeedback from 'react-native-haptic-feedback';
import type Share from 'react-native-share';
import type { ReactVideoProps } from 'react-native-video';
import type { WebView, WebViewProps } from 'react-native-webview';

export type FileSystemModule = Pick<
  typeof FileSystemLibrary,
  | 'CachesDirectoryPath'
  | 'DocumentDirectoryPath'
  | 'copyFile'
  | 'downloadFile'
  | 'exists'
  | 'mkdir'
  | 'moveFile'
  | 'read'
  | 'readdir'
  | 'stat'
  | 'stopDownload'
  | 'unlink'
>;

export type KeyValueStorageModule = Pick<
  AsyncStorage,
  'getAllKeys' | 'getMany' | 'removeMany' | 'setMany'
>;

export interface CryptoModule {
  createHash(algorithm: 'sha256'): {
    update(data: string, encoding: 'base64'): unknown;
    digest(encoding: 'hex'): string;
  };
  randomUUID(): string;
}

export interface NetworkState {
  type: `${NetInfoState['type']}`;
  isInternetReachable: boolean | null;
}

export interface NetInfoModule {
  configure(configuration: Partial<NetInfoConfiguration>): void;
  /** Calls `listener` with the current state soon after subscribing, then on each change. */
  addEventListener(listener: (state: NetworkState) => void): () => void;
  refresh(): Promise<NetworkState>;
}

export interface AppStateModule {
  readonly currentState: AppStateStatus | null | undefined;
  addEventListener(type: 'change', listener: (status: AppStateStatus) => void): { remove(): void };
}

export interface WifiBindingModule {
  /** Binds the process to the current Wi-Fi network. Rejects quickly if there is none. */
  bindToWifi(): Promise<void>;
  releaseWifi(): Promise<void>;
}

export type WebViewHandle = Pick<WebView, 'goBack' | 'reload' | 'stopLoading'>;

export interface FormDataFileSource {
  absolutePath: string;
  fileName: string;
}

/** What the entry point hands to the app: the subset of each phone-only library that it calls. */
export interface PlatformModules {
  operatingSystem: 'android' | 'ios';
  appState: AppStateModule;
  clipboard: Pick<typeof Clipboard, 'setString'>;
  /** Resolves to the value that `FormData.append` takes for an application/octet-stream file. */
  createFormDataFile(source: FormDataFileSource): Promise<unknown>;
  crypto: CryptoModule;
  deviceInfo: Pick<typeof DeviceInfo, 'getBuildNumber' | 'getFreeDiskStorage' | 'getVersion'>;
  fileSystem: FileSystemModule;
  haptics: Pick<typeof HapticFeedback, 'trigger'>;
  keepAwake: Pick<typeof KeepAwakeLibrary, 'activateKeepAwake' | 'deactivateKeepAwake'>;
  keyValueStorage: KeyValueStorageModule;
  linking: Pick<Linking, 'openSettings' | 'openURL' | 'sendIntent'>;
  /** From react-native-localize. Hermes' Intl does not know the phone's clock setting. */
  localize: { getLocales(): { languageTag: string }[]; uses24HourClock(): boolean };
  netInfo: NetInfoModule;
  share: Pick<typeof Share, 'open'>;
  /** Null on iOS, which routes the Wi-Fi subnet over Wi-Fi by itself. */
  wifiBinding: WifiBindingModule | null;
  Video: ComponentType<ReactVideoProps>;
  WebView: ComponentType<WebViewProps & RefAttributes<WebViewHandle>>;
}
