import type { SimulatorPatch } from '../../dev/simulator/simulatorControl';
import { SimulatedWorld } from '../../dev/simulator/SimulatedWorld';
import { createAppStore } from '../../src/redux/store';
import { createAppDependencies } from '../../src/services/appDependencies';
import { launchApp, subscribeToSystemEvents } from '../../src/services/lifecycle/launchApp';
import type { AppConfig } from '../../src/types/config';
import type { PlatformModules } from '../../src/types/platformModules';
import { createFakeApiClients } from '../fakes/createFakeApiClients';
import { FakeOperatingSystem } from '../fakes/FakeOperatingSystem';
import { advanceUntil } from './advanceTime';
import { AppProcess } from './AppProcess';
import { StorageOperations } from './StorageOperations';

/** No request goes to these addresses: the clients are in process. */
export const TEST_APP_CONFIG: AppConfig = {
  deviceBaseUrl: 'http://127.0.0.1:4101',
  vendorApiBaseUrl: 'http://127.0.0.1:4102',
  supportEmail: 'support@roundout.test',
};

export const TEST_START_TIME = new Date('2027-01-10T12:00:00Z');

/** Larger than one chunk of a hash, and about half a second at the default transfer rate. */
export const TEST_PACKAGE_SIZE_BYTES = 1_200_000;

export interface TestPhoneOptions extends SimulatorPatch {
  /** Android by default, since its Wi-Fi binding makes it the stricter one. */
  operatingSystem?: PlatformModules['operatingSystem'];
  packageSizeBytes?: number;
}

type NativeComponents = Pick<PlatformModules, 'Video' | 'WebView'>;

const EMPTY_COMPONENTS: NativeComponents = { Video: () => null, WebView: () => null };

/**
 * A phone with empty storage in a new world, joined to the announcer 1000 with mobile data on.
 * It installs a new fake clock at `TEST_START_TIME`, which drops the timers of any earlier phone.
 */
export function createTestPhone({
  operatingSystem = 'android',
  packageSizeBytes = TEST_PACKAGE_SIZE_BYTES,
  ...patch
}: TestPhoneOptions = {}) {
  jest.useFakeTimers({ now: TEST_START_TIME, doNotFake: ['nextTick', 'queueMicrotask'] });
  const requiresWifiBinding = operatingSystem === 'android';
  const world = new SimulatedWorld({ packageSizeBytes, requiresWifiBinding });
  world.applyPatch(patch);
  const system = new FakeOperatingSystem(operatingSystem, world);
  const operations = new StorageOperations();
  let appProcess: AppProcess | undefined;

  const killApp = () => appProcess?.kill();
  const isAppRunning = () => appProcess?.isKilled === false;

  /** Kills the running app, and returns the dependencies of a new process. */
  function startProcess(components = EMPTY_COMPONENTS) {
    killApp();
    appProcess = new AppProcess(operations, () => system.endProcess());
    const apiClients = createFakeApiClients(world, system.disk, TEST_APP_CONFIG.vendorApiBaseUrl);
    return createAppDependencies({
      platformModules: { ...appProcess.guardModules(system.createModules()), ...components },
      apiClients: appProcess.guardClients(apiClients),
      appConfig: TEST_APP_CONFIG,
    });
  }

  /** Advances the clock until `promise` settles or a planned kill ends the app. Never rejects. */
  async function runUntilKilled(promise: Promise<unknown>): Promise<void> {
    let isSettled = false;
    void Promise.allSettled([promise]).then(() => (isSettled = true));
    await advanceUntil(() => isSettled || !isAppRunning());
  }

  return {
    world,
    system,
    operations,
    disk: system.disk,
    isAppRunning,
    killApp,
    runUntilKilled,
    startProcess,

    /** Kills the running app and launches a new one. Its probe and other jobs may still be running. */
    async launchApp() {
      const dependencies = startProcess();
      const store = createAppStore(dependencies);
      store.dispatch(subscribeToSystemEvents());
      await runUntilKilled(store.dispatch(launchApp()));
      return { store, dependencies };
    },

    /** Reads the file of a record. */
    readLocalFile: (localPath: string) =>
      system.disk.readFile(`${system.disk.documentsPath}/${localPath}`),

    /** Replaces the file of a record behind the app's back. */
    writeLocalFile: (localPath: string, content: string | Buffer) =>
      system.disk.writeFile(`${system.disk.documentsPath}/${localPath}`, Buffer.from(content)),

    deleteLocalFile: (localPath: string) =>
      system.disk.deletePath(`${system.disk.documentsPath}/${localPath}`),
  };
}

export type TestPhone = ReturnType<typeof createTestPhone>;
export type TestApp = Awaited<ReturnType<TestPhone['launchApp']>>;
