// The commands of the model-based test. Each starts something and lets an arbitrary time pass, so
// the next command can interrupt it. The ledgers of `ObservedPhone` are the model.
import fc from 'fast-check';
import {
  FAULT_GROUPS,
  NO_FAULTS,
  type FaultGroupName,
  type SimulatedDeviceId,
} from '../../dev/simulator/simulatorControl';
import { selectStoredPackages } from '../../src/redux/firmwareSelectors';
import { probeConnection } from '../../src/services/connection/checkConnection';
import { connectDevice } from '../../src/services/connection/connectDevice';
import { checkManifest } from '../../src/services/firmware/checkManifest';
import {
  cancelPackageDownload,
  downloadPackages,
} from '../../src/services/firmware/downloadPackages';
import { removeUnneededPackages } from '../../src/services/firmware/removeUnneededPackages';
import { cancelLogDownloads } from '../../src/services/logs/downloadLogs';
import { shareLogs } from '../../src/services/sharing/shareLogs';
import { resendFailedFiles } from '../../src/services/uploads/changeBatch';
import type { Device } from '../../src/types/devices';
import { advanceTime } from '../support/advanceTime';
import { RADAR_VERSIONS } from './FirmwareLedger';
import { assertCleanRelaunch, assertInvariants } from './invariants';
import { MANIFEST_NAMES, MANIFESTS } from './manifests';
import type { ObservedPhone } from './ObservedPhone';

type Action<Input> = (observed: ObservedPhone, input: Input) => unknown;

export const DEVICE_IDS = ['radar400', 'secondRadar400', 'announcer1000'] as const;

/** From inside one request, with its 10 ms of latency, to past the 120 s wait for a device. */
const durationMs = fc.constantFrom(
  0,
  5,
  15,
  25,
  45,
  100,
  100,
  1_000,
  6_000,
  6_000,
  35_000,
  125_000,
);

function createCommand<Input>(name: string, input: fc.Arbitrary<Input>, action: Action<Input>) {
  return fc
    .tuple(input, durationMs)
    .map(([value, waitMs]): fc.AsyncCommand<object, ObservedPhone> => ({
      check: () => true,
      async run(_model, observed) {
        if (!observed.isAppReady()) {
          await observed.relaunchApp();
        }
        if (observed.isAppReady()) {
          await action(observed, value);
        }
        await advanceTime(waitMs);
        assertInvariants(observed);
      },
      toString: () => `\n${name}(${JSON.stringify(value) ?? ''}), then ${waitMs} ms`,
    }));
}

/** Does not wait for the action. A screen shows its rejection, so that is not a failure. */
const createTap = <Input>(name: string, input: fc.Arbitrary<Input>, action: Action<Input>) =>
  createCommand(name, input, (observed, value) => {
    void Promise.allSettled([action(observed, value)]);
  });

/** Usually the device whose Wi-Fi the phone has joined, and sometimes another one. */
const createDeviceTap = (name: string, action: Action<Device>) =>
  createTap(name, fc.constantFrom(null, null, null, ...DEVICE_IDS), (observed, id) => {
    const joinedId = observed.phone.world.getJoinedDevice()?.id;
    const device = observed.findSavedDevice(id ?? joinedId ?? 'radar400');
    return device && action(observed, device);
  });

const createLogTap = (name: string, action: Action<string[]>) =>
  createTap(name, fc.array(fc.nat(8), { minLength: 1, maxLength: 4 }), (observed, indexes) => {
    const logIds = observed.getLogIds();
    const selectedIds = indexes.flatMap(index => logIds[index % logIds.length] ?? []);
    return action(observed, [...new Set(selectedIds)]);
  });

const createBatchTap = (name: string, action: Action<string>) =>
  createTap(name, fc.nat(3), (observed, index) => {
    const batchIds = Object.keys(observed.getState().records.uploadBatch);
    const batchId = batchIds[index % batchIds.length];
    return batchId && action(observed, batchId);
  });

const noInput = fc.constant(undefined);

const install = createDeviceTap('install', (observed, device) => observed.installNextStep(device));
const sendLogs = createLogTap('sendLogs', (observed, ids) => observed.sendLogs(ids));

const USER_COMMANDS = [
  install,
  install,
  install,
  sendLogs,
  sendLogs,
  createTap('connect', noInput, observed =>
    observed.dispatch(connectDevice(observed.phone.world.getJoinedDevice()?.family ?? 'radar400')),
  ),
  createTap('probe', noInput, observed => observed.dispatch(probeConnection())),
  createTap('checkManifest', noInput, observed => observed.dispatch(checkManifest())),
  createTap('removePackages', noInput, observed => observed.dispatch(removeUnneededPackages())),
  createDeviceTap('downloadLogs', (observed, device) => observed.downloadAllLogs(device)),
  createDeviceTap('cancelLogs', (observed, { id }) => observed.dispatch(cancelLogDownloads(id))),
  createDeviceTap('downloadPackages', (observed, { id }) =>
    observed.dispatch(downloadPackages(id)),
  ),
  createDeviceTap('cancelPackages', (observed, { family }) =>
    observed.dispatch(cancelPackageDownload(family)),
  ),
  createDeviceTap('confirmClearance', (observed, device) => observed.confirmClearance(device)),
  createDeviceTap('forgetDevice', (observed, device) => observed.forgetDevice(device)),
  createLogTap('deleteLogs', (observed, ids) => observed.deleteLogs(ids)),
  createLogTap('shareLogs', (observed, ids) => observed.dispatch(shareLogs(ids))),
  createBatchTap('cancelBatch', (observed, id) => observed.cancelBatch(id)),
  createBatchTap('resend', (observed, id) => observed.dispatch(resendFailedFiles(id))),
];

const getFaultPatches = (groupName: FaultGroupName) =>
  Object.keys(FAULT_GROUPS[groupName].options)
    // The first changes a log's bytes, and the second a device's serial, under the ledgers.
    .filter(fault => fault !== 'grown' && fault !== 'differentSerial')
    .map(fault => ({ [groupName]: fault }));

const createFaultCommand = (...groupNames: FaultGroupName[]) =>
  createCommand(
    'setFault',
    fc.constantFrom(...groupNames.flatMap(getFaultPatches)),
    ({ phone }, patch) => phone.world.applyPatch(patch),
  );

const joinNetwork = createCommand(
  'joinNetwork',
  fc.constantFrom<SimulatedDeviceId | 'home' | 'none'>(
    ...DEVICE_IDS,
    ...DEVICE_IDS,
    'home',
    'none',
  ),
  async (observed, network) => {
    // No app can notice an instant swap between its last read and its first byte.
    if (observed.getState().firmware.install?.phase === 'preparing') {
      observed.phone.world.applyPatch({ network: 'none' });
      await advanceTime(1_000);
    }
    observed.phone.world.applyPatch({ network });
  },
);

const WORLD_COMMANDS = [
  joinNetwork,
  joinNetwork,
  createFaultCommand('installBehavior'),
  createFaultCommand('uploadFault', 'logFault'),
  createFaultCommand('deviceFault', 'vendorFault', 'manifestFault', 'packageFault'),
  createCommand('clearFaults', noInput, ({ phone }) => {
    phone.world.applyPatch(NO_FAULTS);
    phone.operations.clearFaults();
  }),
  createCommand('setMobileData', fc.boolean(), ({ phone }, isMobileDataOn) =>
    phone.world.applyPatch({ isMobileDataOn }),
  ),
  createTap('publish', fc.constantFrom(...MANIFEST_NAMES), (observed, name) => {
    observed.firmwareLedger.publishPackages(MANIFESTS[name]);
    return observed.dispatch(checkManifest());
  }),
  createCommand('flashByCable', fc.constantFrom(...RADAR_VERSIONS), (observed, version) => {
    // No app can notice a change between its last read and its first byte.
    if (!observed.getState().firmware.install) {
      observed.phone.world.devices.radar400.firmwareVersion = version;
    }
  }),
];

const PHONE_COMMANDS = [
  createCommand('relaunch', noInput, observed => observed.relaunchApp()),
  createCommand('relaunchCleanly', noInput, async observed => {
    const { isMobileDataOn, network } = observed.phone.world.settings;
    await assertCleanRelaunch(observed);
    observed.phone.world.applyPatch({ isMobileDataOn, network });
  }),
  createCommand('killAfter', fc.integer({ min: 1, max: 12 }), ({ phone }, ordinal) =>
    phone.operations.killAfter(ordinal),
  ),
  createCommand('failAt', fc.integer({ min: 1, max: 12 }), ({ phone }, ordinal) =>
    phone.operations.failAt(ordinal),
  ),
  createCommand('fillDisk', fc.constantFrom('setMany', 'removeMany'), ({ phone }, methodName) =>
    phone.operations.failWhen(`keyValueStorage.${methodName}`),
  ),
  createCommand('leaveApp', durationMs, async ({ phone }, awayMs) => {
    phone.system.setAppState('background');
    await advanceTime(awayMs);
    phone.system.setAppState('active');
  }),
  createCommand('corruptPackages', noInput, observed => {
    // No app can notice a change between its hash and its last byte.
    if (!observed.getState().firmware.install) {
      for (const { localPath, sizeBytes } of selectStoredPackages(observed.getState())) {
        observed.phone.writeLocalFile(localPath, Buffer.alloc(sizeBytes));
      }
    }
  }),
];

export const COMMANDS = [...USER_COMMANDS, ...WORLD_COMMANDS, ...PHONE_COMMANDS];
