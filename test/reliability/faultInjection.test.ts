import { connectDevice } from '../../src/services/connection/connectDevice';
import { checkManifest } from '../../src/services/firmware/checkManifest';
import { downloadPackages } from '../../src/services/firmware/downloadPackages';
import { shareLogs } from '../../src/services/sharing/shareLogs';
import { resendFailedFiles } from '../../src/services/uploads/changeBatch';
import { advanceTime } from '../support/advanceTime';
import { OFFLINE } from '../support/uploads';
import { assertCleanRelaunch, assertInvariants, assertRecovery } from './invariants';
import { DEVICE_LOGS, ObservedPhone } from './ObservedPhone';

const getDevice = observed => observed.findSavedDevice('radar400');
const getBatches = observed => Object.values(observed.getState().records.uploadBatch);
const patchWorld = patch => async observed => observed.phone.world.applyPatch(patch);

const connect = observed => observed.dispatch(connectDevice('radar400'));
const downloadLogs = observed => observed.downloadAllLogs(getDevice(observed));
const checkForUpdate = observed => observed.dispatch(checkManifest());
const downloadUpdate = observed => observed.dispatch(downloadPackages(getDevice(observed).id));
const installStep = observed => observed.installNextStep(getDevice(observed));
const startInstall = async observed => {
  void installStep(observed);
};
const confirmClearance = observed => observed.confirmClearance(getDevice(observed));
const sendLogs = observed => observed.sendLogs(observed.getLogIds());
const resendLogs = observed => observed.dispatch(resendFailedFiles(getBatches(observed)[0].id));
const shareAllLogs = observed => observed.dispatch(shareLogs(observed.getLogIds()));
const deleteLogs = observed => observed.deleteLogs(observed.getLogIds());
const forgetDevice = async observed =>
  getDevice(observed) && observed.forgetDevice(getDevice(observed));

const UPDATE_STEPS = [checkForUpdate, downloadUpdate, installStep, installStep];

function expectUpdated(observed) {
  expect(getDevice(observed).firmwareVersion).toBe('1.2.3');
}

function expectEachLogReceivedOnce({ phone }) {
  const receivedNames = phone.world.vendor.receivedUploads.map(upload => upload.fileName);
  expect(receivedNames.sort()).toEqual(DEVICE_LOGS.map(log => log.name));
}

/** `setupSteps` have no fault. After the recovery, `finishSteps` must complete the job. */
const SCENARIOS = {
  'a download of logs': {
    setupSteps: [],
    steps: [downloadLogs, downloadLogs],
    finishSteps: [downloadLogs],
    expectFinished: observed => expect(observed.getLogIds()).toHaveLength(DEVICE_LOGS.length),
  },
  'a two-step update': {
    setupSteps: [],
    steps: UPDATE_STEPS,
    finishSteps: UPDATE_STEPS,
    expectFinished: expectUpdated,
  },
  'a failed step and its retry': {
    setupSteps: [checkForUpdate, downloadUpdate, patchWorld({ installBehavior: 'refused' })],
    steps: [installStep, patchWorld({ installBehavior: 'normal' }), installStep],
    finishSteps: UPDATE_STEPS,
    expectFinished: expectUpdated,
  },
  'a clearance by support': {
    setupSteps: [
      checkForUpdate,
      downloadUpdate,
      patchWorld({ installBehavior: 'refused' }),
      installStep,
    ],
    steps: [confirmClearance],
    finishSteps: [confirmClearance, forgetDevice],
    expectFinished: observed => expect(getDevice(observed)).toBeUndefined(),
  },
  'an upload batch': {
    setupSteps: [downloadLogs],
    steps: [sendLogs],
    finishSteps: [async observed => getBatches(observed).length === 0 && sendLogs(observed)],
    expectFinished: expectEachLogReceivedOnce,
  },
  'a resend of a partial batch': {
    setupSteps: [downloadLogs, patchWorld({ uploadFault: 'partialBatch' }), sendLogs],
    steps: [patchWorld({ uploadFault: 'none' }), resendLogs],
    finishSteps: [resendLogs],
    expectFinished: expectEachLogReceivedOnce,
  },
  'a deletion of shared and queued logs': {
    setupSteps: [downloadLogs, shareAllLogs, patchWorld(OFFLINE), sendLogs],
    steps: [deleteLogs],
    finishSteps: [deleteLogs],
    expectFinished: observed => expect(observed.getLogIds()).toEqual([]),
  },
  'Forget device': {
    setupSteps: [downloadLogs, sendLogs, ...UPDATE_STEPS],
    steps: [forgetDevice],
    finishSteps: [forgetDevice],
    expectFinished: observed => expect(observed.getState().records.device).toEqual({}),
  },
  'the launch after a kill during an install and a batch': {
    setupSteps: [
      downloadLogs,
      checkForUpdate,
      downloadUpdate,
      patchWorld({ uploadFault: 'timeout', installBehavior: 'neverReturns' }),
      sendLogs,
      startInstall,
    ],
    steps: [patchWorld({ uploadFault: 'none' }), observed => observed.relaunchApp()],
    finishSteps: UPDATE_STEPS,
    expectFinished: expectUpdated,
  },
};

/** Long enough for the work that a step leaves running, such as the upload queue. */
const STEP_DURATION_MS = 5_000;

async function runSteps(observed, steps) {
  for (const runStep of steps) {
    if (observed.phone.isAppRunning()) {
      await observed.phone.runUntilKilled(runStep(observed));
      await advanceTime(STEP_DURATION_MS);
      assertInvariants(observed);
    }
  }
}

/** The operation with this ordinal and every later one fail, until the relaunch. */
function fillDiskAt(operations, ordinal) {
  const firstIndex = operations.log.length + ordinal - 1;
  operations.failWhen(() => operations.log.length > firstIndex);
}

const FAULTS = {
  'the app is killed after': (operations, ordinal) => operations.killAfter(ordinal),
  'a failure hits': (operations, ordinal) => operations.failAt(ordinal),
  'storage keeps failing from': fillDiskAt,
};

/** Resolves to false if the scenario has fewer operations than `ordinal`. */
async function runScenario(scenario, injectFault, ordinal) {
  const observed = await ObservedPhone.launch({ network: 'radar400' });
  const { operations, world } = observed.phone;
  await runSteps(observed, [connect, ...scenario.setupSteps]);
  const firstIndex = operations.log.length;

  injectFault(operations, ordinal);
  await runSteps(observed, scenario.steps);
  const wasFaultInjected = operations.log.length >= firstIndex + ordinal;

  await assertCleanRelaunch(observed);
  await assertRecovery(observed);
  world.applyPatch({ network: 'radar400', isMobileDataOn: true });
  await advanceTime(STEP_DURATION_MS);
  await runSteps(observed, scenario.finishSteps);
  scenario.expectFinished(observed);
  return wasFaultInjected;
}

describe.each(Object.entries(SCENARIOS))('%s', (_scenarioName, scenario) => {
  it.each(Object.entries(FAULTS))(
    'keeps the invariants and can be finished when %s each storage operation in turn',
    async (_faultName, injectFault) => {
      let ordinal = 0;
      let wasFaultInjected;
      do {
        ordinal += 1;
        wasFaultInjected = await runScenario(scenario, injectFault, ordinal).catch(error => {
          error.message = `With the fault at operation ${ordinal}: ${error.message}`;
          throw error;
        });
      } while (wasFaultInjected);

      expect(ordinal).toBeGreaterThan(2);
    },
  );
});

describe('a batch whose records need several transactions', () => {
  const LOG_COUNT = 501;
  const isFullTransaction = ({ args }) => Object.keys(args[0] ?? {}).length === LOG_COUNT - 1;

  it.each([
    ['a kill', operations => (operations.shouldKillAfter = isFullTransaction)],
    [
      'a failure',
      operations => operations.failWhen(() => isFullTransaction(operations.log.at(-2))),
    ],
  ])('arrives whole after %s between two of them', async (_faultName, injectFault) => {
    const observed = await ObservedPhone.launch({ network: 'radar400', latencyMs: 0 });
    const { operations, world } = observed.phone;
    world.applyPatch({
      devices: { radar400: { logSet: { logCount: LOG_COUNT, sizeBytes: 300 } } },
    });
    await runSteps(observed, [connect, downloadLogs]);

    injectFault(operations);
    await runSteps(observed, [sendLogs]);
    await assertCleanRelaunch(observed);
    await assertRecovery(observed);

    expect(operations.log.some(isFullTransaction)).toBe(true);
    expect(world.vendor.receivedUploads).toHaveLength(LOG_COUNT);
  });
});
