import { createHash, randomUUID } from 'node:crypto';
import type { SimulatedWorld } from '../../dev/simulator/SimulatedWorld';
import type {
  AppStateModule,
  NetInfoModule,
  NetworkState,
  PlatformModules,
} from '../../src/types/platformModules';
import { createFakeFileSystem } from './createFakeFileSystem';
import { createFakeKeyValueStorage } from './createFakeKeyValueStorage';
import { MemoryDisk } from './MemoryDisk';

/** `PlatformModules` without the components, which need React Native. */
export type NativeModules = Omit<PlatformModules, 'Video' | 'WebView'>;

type AppStatus = NonNullable<AppStateModule['currentState']>;
type ShareOptions = Parameters<PlatformModules['share']['open']>[0];

/** The phone around the app: what it stores, and a record of what the app asked it to do. */
export class FakeOperatingSystem {
  readonly disk = new MemoryDisk();
  readonly storedValues = new Map<string, string>();

  readonly haptics: string[] = [];
  readonly openedUrls: string[] = [];
  readonly sentIntents: string[] = [];
  /** Each share sheet, with the files as they were when it opened. */
  readonly shares: { options: ShareOptions; files: { name: string; content: Buffer }[] }[] = [];
  clipboardText: string | null = null;
  isScreenKeptAwake = false;
  netInfoConfiguration: Parameters<NetInfoModule['configure']>[0] | null = null;
  openedSettingsCount = 0;

  languageTag = 'en-US';
  uses24HourClock = false;
  /** What the user does in the next share sheets. */
  shareOutcome: 'shared' | 'cancelled' | 'failed' = 'shared';
  /** False makes `openURL` and `sendIntent` reject, as with no app to handle them. */
  canOpenLinks = true;

  private appStatus: AppStatus = 'active';
  private networkOverride: Partial<NetworkState> = {};
  private readonly appStateListeners = new Set<(status: AppStatus) => void>();
  private readonly networkListeners = new Set<() => void>();

  constructor(
    readonly name: PlatformModules['operatingSystem'],
    private readonly world: SimulatedWorld,
  ) {
    world.subscribe(() => this.notifyNetworkListeners());
  }

  setAppState(status: AppStatus): void {
    this.appStatus = status;
    [...this.appStateListeners].forEach(listener => listener(status));
  }

  /** Makes NetInfo differ from the world, as with a VPN or unknown reachability. */
  overrideNetworkState(override: Partial<NetworkState>): void {
    this.networkOverride = override;
    this.notifyNetworkListeners();
  }

  /** Releases what a process holds. */
  endProcess(): void {
    this.appStateListeners.clear();
    this.networkListeners.clear();
    this.appStatus = 'active';
    this.isScreenKeptAwake = false;
    this.world.releaseWifi();
  }

  createModules(): NativeModules {
    const wifiBinding = {
      bindToWifi: async () => this.world.bindToWifi(),
      releaseWifi: async () => this.world.releaseWifi(),
    };
    return {
      operatingSystem: this.name,
      appState: this.createAppState(),
      clipboard: { setString: text => (this.clipboardText = text) },
      createFormDataFile: async ({ absolutePath, fileName }) =>
        new File([new Uint8Array(this.disk.readFile(absolutePath))], fileName, {
          type: 'application/octet-stream',
        }),
      crypto: { createHash, randomUUID },
      deviceInfo: {
        getBuildNumber: () => '1',
        getFreeDiskStorage: async () => this.world.settings.freeStorageBytes,
        getVersion: () => '1.0.0',
      },
      fileSystem: createFakeFileSystem(this.disk),
      haptics: { trigger: type => this.haptics.push(String(type)) },
      keepAwake: {
        activateKeepAwake: () => (this.isScreenKeptAwake = true),
        deactivateKeepAwake: () => (this.isScreenKeptAwake = false),
      },
      keyValueStorage: createFakeKeyValueStorage(this.storedValues),
      linking: {
        openSettings: async () => {
          this.openedSettingsCount += 1;
        },
        openURL: async url => this.openLink(this.openedUrls, url),
        sendIntent: async action => {
          if (this.name === 'ios') {
            throw new Error(`sendIntent(${action}) is unsupported on iOS`);
          }
          this.openLink(this.sentIntents, action);
        },
      },
      localize: {
        getLocales: () => [{ languageTag: this.languageTag }],
        uses24HourClock: () => this.uses24HourClock,
      },
      netInfo: this.createNetInfo(),
      share: { open: async options => this.openShareSheet(options) },
      wifiBinding: this.name === 'android' ? wifiBinding : null,
    };
  }

  private openLink(openedLinks: string[], link: string): void {
    if (!this.canOpenLinks) {
      throw new Error(`No app can open ${link}`);
    }
    openedLinks.push(link);
  }

  private openShareSheet(options: ShareOptions) {
    const urls = options.urls ?? (options.url ? [options.url] : []);
    const files = urls.map(url => {
      const path = decodeURIComponent(new URL(url).pathname);
      if (!path.startsWith(`${this.disk.cachesPath}/`)) {
        throw new Error(`Android's FileProvider exposes only the cache directory, not ${path}`);
      }
      return { name: path.slice(path.lastIndexOf('/') + 1), content: this.disk.readFile(path) };
    });
    this.shares.push({ options, files });
    const isCancelled = this.shareOutcome === 'cancelled';
    if (this.shareOutcome === 'failed' || (isCancelled && options.failOnCancel !== false)) {
      throw new Error(`Share sheet outcome is ${this.shareOutcome}`);
    }
    return { success: !isCancelled, dismissedAction: isCancelled, message: '' };
  }

  private createAppState(): AppStateModule {
    const getStatus = () => this.appStatus;
    return {
      get currentState() {
        return getStatus();
      },
      addEventListener: (_type, listener) => {
        this.appStateListeners.add(listener);
        return { remove: () => this.appStateListeners.delete(listener) };
      },
    };
  }

  private getNetworkState(): NetworkState {
    const { hasInternet, isMobileDataOn, networkType } = this.world.getState();
    // Android describes the default network, which a Wi-Fi network without internet does not become.
    const isCellularDefault =
      this.name === 'android' && isMobileDataOn && this.world.getJoinedDevice() !== null;
    const type = isCellularDefault ? 'cellular' : networkType;
    return { type, isInternetReachable: hasInternet, ...this.networkOverride };
  }

  private notifyNetworkListeners(): void {
    [...this.networkListeners].forEach(listener => listener());
  }

  private createNetInfo(): NetInfoModule {
    return {
      configure: configuration => {
        this.netInfoConfiguration = configuration;
        this.networkListeners.clear();
      },
      refresh: async () => this.getNetworkState(),
      addEventListener: listener => {
        let reportedState: string | undefined;
        const reportChange = () => {
          const state = this.getNetworkState();
          if (this.networkListeners.has(reportChange) && JSON.stringify(state) !== reportedState) {
            reportedState = JSON.stringify(state);
            listener(state);
          }
        };
        this.networkListeners.add(reportChange);
        void Promise.resolve().then(reportChange);
        return () => this.networkListeners.delete(reportChange);
      },
    };
  }
}
