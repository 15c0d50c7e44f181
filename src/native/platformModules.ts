import * as fileSystem from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AppState, Linking, Platform } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import HapticFeedback from 'react-native-haptic-feedback';
import { getLocales, uses24HourClock } from 'react-native-localize';
import QuickCrypto from 'react-native-quick-crypto';
import Share from 'react-native-share';
import Video from 'react-native-video';
import { WebView } from 'react-native-webview';
import type { PlatformModules } from '../types/platformModules';
import NativeWifiBinding from './NativeWifiBinding';

export const platformModules: PlatformModules = {
  operatingSystem: Platform.OS === 'android' ? 'android' : 'ios',
  appState: AppState,
  clipboard: Clipboard,
  createFormDataFile: async ({ absolutePath, fileName }) => ({
    uri: `file://${absolutePath}`,
    name: fileName,
    type: 'application/octet-stream',
  }),
  crypto: QuickCrypto,
  deviceInfo: DeviceInfo,
  fileSystem,
  haptics: HapticFeedback,
  keepAwake: { activateKeepAwake, deactivateKeepAwake },
  keyValueStorage: createAsyncStorage('roundout'),
  linking: Linking,
  localize: { getLocales, uses24HourClock },
  netInfo: NetInfo,
  share: Share,
  wifiBinding: NativeWifiBinding,
  Video,
  WebView,
};
