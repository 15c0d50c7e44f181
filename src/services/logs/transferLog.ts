import { TRANSFER_IDLE_TIMEOUT_MS } from '../../constants/timeouts';
import { getLogKey } from '../../lib/logIdentity';
import { logDownloadProgressed } from '../../redux/logDownloadsSlice';
import type { DownloadResult } from '../../types/apiClients';
import type { RemoteLog } from '../../types/logs';
import type { AppThunk } from '../appDependencies';
import { recordReceivedBytes } from '../connection/probeDevice';
import { createProgressReporter } from '../runtime/progressReporter';

export interface DownloadedLog extends DownloadResult {
  log: RemoteLog;
  temporaryPath: string;
}

/** Downloads one log to a temporary file. The caller holds the device queue. */
export const transferLog =
  (log: RemoteLog, cancelSignal: AbortSignal): AppThunk<Promise<DownloadedLog>> =>
  async (dispatch, _getState, { deviceClient, fileStorage, runWithTimeout }) => {
    await fileStorage.assertFreeSpace(log.sizeBytes);

    const logKey = getLogKey(log);
    const temporaryPath = fileStorage.createTemporaryPath();
    const reportProgress = createProgressReporter(log.sizeBytes, progress => {
      dispatch(logDownloadProgressed({ logKey, ...progress }));
      dispatch(recordReceivedBytes());
    });
    try {
      const result = await runWithTimeout(
        { timeoutMs: TRANSFER_IDLE_TIMEOUT_MS, signal: cancelSignal },
        (signal, restartTimer) =>
          deviceClient.downloadLog(log, fileStorage.getAbsolutePath(temporaryPath), {
            signal,
            onProgress: transferredBytes => {
              restartTimer();
              reportProgress(transferredBytes);
            },
          }),
      );
      return { ...result, log, temporaryPath };
    } catch (error) {
      await fileStorage.discardFile(temporaryPath);
      throw error;
    }
  };
