import type { SimulatedDeviceId } from '../../dev/simulator/simulatorControl';
import { selectUpdatePlan } from '../../src/redux/firmwareSelectors';
import { selectDoNotFlyWarnings } from '../../src/redux/firmwareWarningSelectors';
import { checkManifest } from '../../src/services/firmware/checkManifest';
import { downloadPackages } from '../../src/services/firmware/downloadPackages';
import { installFirmwareStep } from '../../src/services/firmware/installFirmwareStep';
import { advanceUntil, advanceUntilSettled } from './advanceTime';
import { launchConnectedApp } from './connectToDevice';
import type { TestApp, TestPhone, TestPhoneOptions } from './createTestPhone';

type Store = TestApp['store'];

/** The actions and readings of one device's update, in one run of the app. */
export function createUpdateDriver(store: Store, deviceId: string) {
  const getPlan = () => selectUpdatePlan(store.getState(), deviceId);

  const getNextPackage = () => {
    const plan = getPlan();
    if (!plan) {
      throw new Error(`Device ${deviceId} has no update plan`);
    }
    return plan.nextPackage;
  };

  const startInstall = (packageId = getNextPackage().id) =>
    store.dispatch(installFirmwareStep(deviceId, packageId));

  return {
    getNextPackage,
    getPlan,
    startInstall,
    check: () => advanceUntilSettled(store.dispatch(checkManifest())),
    download: () => advanceUntilSettled(store.dispatch(downloadPackages(deviceId))),
    install: (packageId?: string) => advanceUntilSettled(startInstall(packageId)),
    advanceToPhase: (phase: string) =>
      advanceUntil(() => store.getState().firmware.install?.phase === phase),
    getNotice: () => store.getState().firmware.notices[deviceId],
    getRun: () => store.getState().records.updateRun[deviceId],
    getWarnings: () => selectDoNotFlyWarnings(store.getState()),
  };
}

/** A connected app that has read the manifest. */
export async function launchCheckedApp(
  simulatedDeviceId: SimulatedDeviceId = 'radar400',
  options: TestPhoneOptions = {},
) {
  const app = await launchConnectedApp(simulatedDeviceId, options);
  const driver = createUpdateDriver(app.store, app.device.id);
  await driver.check();
  return { ...app, ...driver };
}

/** A connected app that has downloaded the device's whole update path. */
export async function launchReadyApp(
  simulatedDeviceId: SimulatedDeviceId = 'radar400',
  options: TestPhoneOptions = {},
) {
  const app = await launchCheckedApp(simulatedDeviceId, options);
  await app.download();
  return app;
}

export async function relaunchApp(phone: TestPhone, deviceId: string) {
  const app = await phone.launchApp();
  return { ...app, ...createUpdateDriver(app.store, deviceId) };
}

export function withdrawPackage({ world }: TestPhone, version: string): void {
  world.vendor.packages = world.vendor.packages.filter(entry => entry.version !== version);
}
