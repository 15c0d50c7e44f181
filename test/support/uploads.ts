import { selectBatchSummaries } from '../../src/redux/uploadSelectors';
import { sendToSupport, type SupportRequest } from '../../src/services/uploads/sendToSupport';
import { advanceTime, advanceUntil } from './advanceTime';
import { createTestPhone, type TestPhoneOptions } from './createTestPhone';
import { seedDevice, seedLogs, type SeededLogOptions } from './seedPhone';

export const OFFLINE = { network: 'none', isMobileDataOn: false } as const;

/** Takes 10 s at `SLOW_RATE`. */
export const SLOW_LOG = { remoteName: 'slow.log', sizeBytes: 200_000 };
export const SLOW_RATE = { transferRateBitsPerSecond: 160_000 };

/** Longer than the probes at launch, which hold Android's Wi-Fi binding. */
const LAUNCH_PROBES_MS = 15_000;

/** An idle app on home Wi-Fi with stored logs. Its helpers follow the app across `relaunchApp`. */
export async function launchAppWithStoredLogs(
  logs: number | SeededLogOptions[],
  options: TestPhoneOptions = {},
) {
  const phone = createTestPhone({ network: 'home', ...options });
  const device = await seedDevice(phone);
  const logFiles = await seedLogs(phone, device, logs);
  const logFileIds = logFiles.map(logFile => logFile.id);
  let app = await phone.launchApp();
  await advanceTime(LAUNCH_PROBES_MS);

  const getState = () => app.store.getState();
  const waitUntilSent = async () => {
    await advanceUntil(() => selectBatchSummaries(getState()).every(batch => !batch.queuedCount));
    await advanceTime();
  };
  const sendLogs = (request: Partial<SupportRequest> = {}) =>
    app.store.dispatch(sendToSupport({ logFileIds, note: '', contact: '', ...request }));

  return {
    phone,
    world: phone.world,
    vendor: phone.world.vendor,
    logFiles,
    logFileIds,
    dispatch: (action => app.store.dispatch(action)) as typeof app.store.dispatch,
    getDependencies: () => app.dependencies,
    getState,
    sendLogs,
    waitUntilSent,
    async sendAndWait(request?: Partial<SupportRequest>) {
      const batchId = await sendLogs(request);
      await waitUntilSent();
      return batchId;
    },
    async relaunchApp() {
      app = await phone.launchApp();
    },
    getBatches: () => Object.values(getState().records.uploadBatch),
    getUploadStates: () => logFileIds.map(id => getState().records.logFile[id]?.uploadState),
    getFailureCauses: () =>
      Object.values(getState().records.uploadResult).map(result => result.failureCause),
    getAttemptedNames: () => phone.world.vendor.uploadAttempts.map(attempt => attempt.fileName),
    getReceivedNames: () => phone.world.vendor.receivedUploads.map(upload => upload.fileName),
  };
}
