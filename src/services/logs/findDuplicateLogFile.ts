import type { FileStorage } from '../../storage/fileStorage';
import type { LogFile } from '../../types/logs';
import type { DownloadedLog } from './transferLog';

/** Finds the entry of `logFiles` that has the download's name, type and content. */
export async function findDuplicateLogFile(
  fileStorage: FileStorage,
  { log, temporaryPath, sizeBytes }: DownloadedLog,
  logFiles: LogFile[],
): Promise<LogFile | undefined> {
  const candidates = logFiles.filter(
    logFile =>
      logFile.remoteName === log.name &&
      logFile.logType === log.type &&
      logFile.sizeBytes === sizeBytes,
  );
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
