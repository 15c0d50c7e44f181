import type { PlatformModules } from '../../../src/types/platformModules';
import { appState } from './appState';
import { clipboard } from './clipboard';
import { createFormDataFile } from './createFormDataFile';
import { crypto } from './crypto';
import { createDeviceInfo } from './deviceInfo';
import { fileSystem } from './fileSystem/fileSystem';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { keyValueStorage } from './keyValueStorage';
import { linking } from './linking';
import { localize } from './localize';
import { createNetInfo } from './netInfo';
import { share } from './share';
import type { SimulatorMirror } from './simulatorMirror';
import { Video } from './Video';
import { WebView } from './webView/WebView';
import { createWifiBindingModule } from './wifiBinding';

export function createPlatformModules(
  operatingSystem: PlatformModules['operatingSystem'],
  simulator: SimulatorMirror,
): PlatformModules {
  return {
    operatingSystem,
    appState,
    clipboard,
    createFormDataFile,
    crypto,
    deviceInfo: createDeviceInfo(simulator),
    fileSystem,
    haptics,
    keepAwake,
    keyValueStorage,
    linking,
    localize,
    netInfo: createNetInfo(simulator),
    share,
    wifiBinding: operatingSystem === 'android' ? createWifiBindingModule(simulator) : null,
    Video,
    WebView,
  };
}
