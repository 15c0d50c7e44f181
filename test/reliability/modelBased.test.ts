// For a longer search: MODEL_RUN_COUNT=5000 MODEL_SEED=7 npx jest test/reliability/modelBased
import fc from 'fast-check';
import { connectDevice } from '../../src/services/connection/connectDevice';
import { checkManifest } from '../../src/services/firmware/checkManifest';
import { downloadPackages } from '../../src/services/firmware/downloadPackages';
import { advanceUntilSettled } from '../support/advanceTime';
import { COMMANDS, DEVICE_IDS } from './commands';
import { assertCleanRelaunch, assertRecovery } from './invariants';
import { MANIFEST_NAMES, MANIFESTS } from './manifests';
import { ObservedPhone } from './ObservedPhone';

const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 100);
const SEED = Number(process.env.MODEL_SEED ?? 20_417);

/** Shrinking a failure takes many more runs. */
const TIMEOUT_MS = 300_000 + RUN_COUNT * 2_000;

/** These make the cases likely that would take several commands in a row to reach. */
const initialConditions = fc.record({
  manifestName: fc.constantFrom(...MANIFEST_NAMES),
  installBehavior: fc.constantFrom('normal', 'silentFor30Seconds', 'versionUnchanged', 'refused'),
  secondRadarVersion: fc.constantFrom('1.2.2', '1.2.21', '1.2.3'),
  storageLatencyMs: fc.constantFrom(0, 4, 30),
});

/** Saved devices, stored packages and some logs, so that the first command can already do work. */
async function launchPreparedPhone(
  operatingSystem,
  { installBehavior, manifestName, secondRadarVersion, storageLatencyMs },
) {
  const devices = { secondRadar400: { firmwareVersion: secondRadarVersion } };
  const observed = await ObservedPhone.launch({
    devices,
    installBehavior,
    operatingSystem,
    network: 'none',
    isMobileDataOn: false,
  });
  const { world } = observed.phone;
  observed.firmwareLedger.publishPackages(MANIFESTS[manifestName]);
  world.applyPatch({ isMobileDataOn: true });
  await advanceUntilSettled(observed.dispatch(checkManifest()));
  for (const id of [...DEVICE_IDS].reverse()) {
    world.applyPatch({ network: id });
    await advanceUntilSettled(observed.dispatch(connectDevice(world.devices[id].family)));
    await advanceUntilSettled(observed.dispatch(downloadPackages(observed.findSavedDevice(id).id)));
    if (id === 'announcer1000') {
      await advanceUntilSettled(observed.downloadAllLogs(observed.findSavedDevice(id)));
    }
  }
  observed.phone.operations.latencyMs = storageLatencyMs;
  return observed;
}

it.each(['android', 'ios'])(
  'keeps the invariants through arbitrary actions, faults and restarts on %s',
  async operatingSystem => {
    const commandLists = fc.commands(COMMANDS, { maxCommands: 60, size: 'max' });
    const property = fc.asyncProperty(
      initialConditions,
      commandLists,
      async (conditions, commands) => {
        const observed = await launchPreparedPhone(operatingSystem, conditions);

        await fc.asyncModelRun(() => ({ model: {}, real: observed }), commands);

        await assertCleanRelaunch(observed);
        await assertRecovery(observed);
      },
    );

    // Each platform gets sequences of its own.
    const seed = operatingSystem === 'android' ? SEED : -SEED;
    await fc.assert(property, { seed, numRuns: RUN_COUNT, includeErrorInReport: true });
  },
  TIMEOUT_MS,
);
