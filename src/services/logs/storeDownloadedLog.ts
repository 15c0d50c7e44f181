import { AppError } from '../../lib/AppError';
import { isHtmlDocument } from '../../lib/isHtmlDocument';
import { matchesRemoteLog } from '../../lib/logIdentity';
import { selectLogFilesByName } from '../../redux/logSelectors';
import { getLocalPath, type FileStorage } from '../../storage/fileStorage';
import type { DownloadResult } from '../../types/apiClients';
import type { LogFile, RemoteLog } from '../../types/logs';
import type { AppThunk } from '../appDependencies';
import { commitRecordChanges } from '../commitRecordChanges';
import { rememberLogKeys } from './rememberLogKeys';

const HTML_SNIFF_BYTES = 512;

export interface DownloadedLog extends DownloadResult {
  log: RemoteLog;
  temporaryPath: string;
}

/** Resolves to the file's size, which exceeds the listed one if the log grew after the listing. */
async function validateDownload(
  fileStorage: FileStorage,
  { log, temporaryPath, contentLengthBytes }: DownloadedLog,
): Promise<number> {
  const sizeBytes = await fileStorage.getSizeBytes(temporaryPath);
  const sniffBytes = Math.min(sizeBytes, HTML_SNIFF_BYTES);
  if (isHtmlDocument(atob(await fileStorage.readBase64(temporaryPath, 0, sniffBytes)))) {
    throw new AppError('invalidResponse', `Response for ${log.name} is an HTML page`);
  }
  if (sizeBytes < log.sizeBytes || sizeBytes !== (contentLengthBytes ?? sizeBytes)) {
    throw new AppError(
      'incompleteDownload',
      `Received ${sizeBytes} bytes of ${log.name}; listed size is ${log.sizeBytes}, Content-Length is ${contentLengthBytes}`,
    );
  }
  return sizeBytes;
}

async function findIdenticalFile(
  fileStorage: FileStorage,
  temporaryPath: string,
  candidates: LogFile[],
): Promise<LogFile | undefined> {
  if (candidates.length === 0) {
    return undefined;
  }
  const sha256 = await fileStorage.computeSha256(temporaryPath);
  for (const candidate of candidates) {
    const hasFile = await fileStorage.hasFile(candidate.localPath);
    if (hasFile && (await fileStorage.computeSha256(candidate.localPath)) === sha256) {
      return candidate;
    }
  }
  return undefined;
}

const createLogFile =
  (
    deviceId: string,
    { log, temporaryPath }: DownloadedLog,
    sizeBytes: number,
  ): AppThunk<Promise<LogFile>> =>
  async (dispatch, _getState, { fileStorage, platformModules }) => {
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
    try {
      await dispatch(commitRecordChanges(() => ({ save: { logFile: [logFile] } })));
    } catch (error) {
      await fileStorage.discardFile(logFile.localPath);
      throw error;
    }
    return logFile;
  };

/**
 * Turns a downloaded temporary file into a stored log, unless the phone has the same content.
 * `usedNames` must hold the name of every stored log of the device, and gains this one. It spares
 * a log with a new name the search through all the others.
 */
export const storeDownloadedLog =
  (
    deviceId: string,
    download: DownloadedLog,
    usedNames: Set<string>,
  ): AppThunk<Promise<'saved' | 'duplicate'>> =>
  async (dispatch, getState, { fileStorage }) => {
    const { log, temporaryPath } = download;
    const sizeBytes = await validateDownload(fileStorage, download);
    const sameNameLogFiles = usedNames.has(log.name)
      ? (selectLogFilesByName(getState(), deviceId).get(log.name) ?? [])
      : [];
    usedNames.add(log.name);
    const candidates = sameNameLogFiles.filter(
      logFile => logFile.logType === log.type && logFile.sizeBytes === sizeBytes,
    );
    const duplicate = await findIdenticalFile(fileStorage, temporaryPath, candidates);
    if (duplicate) {
      await fileStorage.discardFile(temporaryPath);
    }
    const logFile = duplicate ?? (await dispatch(createLogFile(deviceId, download, sizeBytes)));

    if (!matchesRemoteLog(logFile, log)) {
      // The log is safe either way. Without the key, it only counts as new once more.
      await Promise.allSettled([dispatch(rememberLogKeys(deviceId, [log]))]);
    }
    return duplicate ? 'duplicate' : 'saved';
  };
