import { matchesRemoteLog } from '../../lib/logIdentity';
import { createFailureOutcome, logDownloadsSettled } from '../../redux/logDownloadsSlice';
import { selectLogFilesByName } from '../../redux/logSelectors';
import { getLocalPath } from '../../storage/fileStorage';
import type { LogFile, RemoteLog } from '../../types/logs';
import type { AppThunk } from '../appDependencies';
import { commitRecordChanges } from '../commitRecordChanges';
import { findDuplicateLogFile } from './findDuplicateLogFile';
import { rememberLogKeys } from './rememberLogKeys';
import type { DownloadedLog } from './transferLog';
import { validateDownload } from './validateDownload';

/** A valid download. Unless it is a duplicate, its file is in place and has no record yet. */
interface StagedLog {
  log: RemoteLog;
  logFile: LogFile;
  status: 'saved' | 'duplicate';
}

const getNewLogFiles = (stagedLogs: StagedLog[]) =>
  stagedLogs.filter(({ status }) => status === 'saved').map(({ logFile }) => logFile);

const stageDownload =
  (
    deviceId: string,
    download: DownloadedLog,
    stagedLogs: StagedLog[],
  ): AppThunk<Promise<StagedLog>> =>
  async (_dispatch, getState, { fileStorage, platformModules }) => {
    const { log, sizeBytes, temporaryPath } = download;
    await validateDownload(fileStorage, download);
    const duplicate = await findDuplicateLogFile(fileStorage, download, [
      ...(selectLogFilesByName(getState(), deviceId).get(log.name) ?? []),
      ...getNewLogFiles(stagedLogs),
    ]);
    if (duplicate) {
      await fileStorage.discardFile(temporaryPath);
      return { log, logFile: duplicate, status: 'duplicate' };
    }

    const id = platformModules.crypto.randomUUID();
    const logFile: LogFile = {
      id,
      deviceId,
      remoteName: log.name,
      logType: log.type,
      sizeBytes,
      recordedAt: log.recordedAt,
      localPath: getLocalPath('logs', id),
      downloadedAt: new Date().toISOString(),
      uploadState: 'none',
      uploadRef: null,
    };
    // The file comes first, so that no record is ever without its file.
    await fileStorage.moveFile(temporaryPath, logFile.localPath);
    return { log, logFile, status: 'saved' };
  };

const commitStagedLogs =
  (deviceId: string, stagedLogs: StagedLog[]): AppThunk =>
  async (dispatch, _getState, { fileStorage }) => {
    const newLogFiles = getNewLogFiles(stagedLogs);
    try {
      await dispatch(commitRecordChanges(() => ({ save: { logFile: newLogFiles } })));
    } catch (error) {
      for (const { localPath } of newLogFiles) {
        await fileStorage.discardFile(localPath);
      }
      dispatch(logDownloadsSettled(stagedLogs.map(({ log }) => createFailureOutcome(log, error))));
      return;
    }

    const unmatchedLogs = stagedLogs
      .filter(({ log, logFile }) => !matchesRemoteLog(logFile, log))
      .map(({ log }) => log);
    // The logs are safe either way. Without its key, a log only counts as new once more.
    await Promise.allSettled([dispatch(rememberLogKeys(deviceId, unmatchedLogs))]);
    dispatch(logDownloadsSettled(stagedLogs.map(({ log, status }) => ({ log, status }))));
  };

/**
 * Turns temporary files into stored logs with one write, except those whose content the phone has.
 * Never rejects: each log's outcome goes to the store.
 */
export const storeDownloadedLogs =
  (deviceId: string, downloads: DownloadedLog[]): AppThunk =>
  async (dispatch, _getState, { fileStorage }) => {
    const stagedLogs: StagedLog[] = [];
    for (const download of downloads) {
      try {
        stagedLogs.push(await dispatch(stageDownload(deviceId, download, stagedLogs)));
      } catch (error) {
        await fileStorage.discardFile(download.temporaryPath);
        dispatch(logDownloadsSettled([createFailureOutcome(download.log, error)]));
      }
    }
    await dispatch(commitStagedLogs(deviceId, stagedLogs));
  };
