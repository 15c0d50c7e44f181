import { createLog, type LogOptions } from '../../dev/simulator/sampleLogs';
import { getLogKey } from '../../src/lib/logIdentity';
import { selectDeviceLogs, selectLogFiles, selectNewLogs } from '../../src/redux/logSelectors';
import { downloadLogs } from '../../src/services/logs/downloadLogs';
import { refreshDeviceLogs } from '../../src/services/logs/refreshDeviceLogs';
import { advanceUntilSettled } from './advanceTime';
import { launchConnectedApp } from './connectToDevice';
import type { TestPhoneOptions } from './createTestPhone';

/** A connected annunciator that has exactly `logOptions`, with its listing already read. */
export async function launchAppWithDeviceLogs(
  logOptions: LogOptions[],
  phoneOptions?: TestPhoneOptions,
) {
  const app = await launchConnectedApp('radar400', phoneOptions);
  const { device, simulatedDevice, store } = app;
  const getListedLogs = () => selectDeviceLogs(store.getState(), device.id).listing?.logs ?? [];
  const startDownloads = (logs = getListedLogs()) => store.dispatch(downloadLogs(device, logs));

  async function replaceDeviceLogs(newLogOptions: LogOptions[]) {
    simulatedDevice.logs = newLogOptions.map(createLog);
    await advanceUntilSettled(store.dispatch(refreshDeviceLogs(device.id)));
  }
  await replaceDeviceLogs(logOptions);

  return {
    ...app,
    getListedLogs,
    replaceDeviceLogs,
    startDownloads,
    downloadAll: () => advanceUntilSettled(startDownloads()),
    getLogFiles: () => selectLogFiles(store.getState()),
    getNewLogs: () => selectNewLogs(store.getState(), device.id),
    getRunStatus: () => store.getState().logDownloads.run?.status,
    getOutcomes: () =>
      getListedLogs().map(log => store.getState().logDownloads.run?.outcomes[getLogKey(log)]),
    getLogRequestCount: () =>
      simulatedDevice.requestLog.filter(({ requestLine }) => requestLine.includes('/api/logs/'))
        .length,
  };
}
