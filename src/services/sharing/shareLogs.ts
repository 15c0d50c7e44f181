import { AppError } from '../../lib/AppError';
import { sumSizeBytes } from '../../lib/collections';
import { createFileNameAllocator } from '../../lib/fileNames';
import { selectLogFile } from '../../redux/logSelectors';
import type { LogFile } from '../../types/logs';
import type { AppThunk } from '../appDependencies';
import { waitUntilLaunched } from '../lifecycle/waitUntilLaunched';
import { createShareCopy, deleteShareCopies } from './shareCopies';

/** Both platforms parse this as a URL, in which `#`, `?` and `%` are not part of a name. */
const getFileUrl = (path: string) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

const copyLogFiles =
  (logFiles: LogFile[]): AppThunk<Promise<string[]>> =>
  async (_dispatch, getState, { fileStorage, platformModules: { fileSystem } }) => {
    const allocateFileName = createFileNameAllocator();
    const copyPaths: string[] = [];
    for (const { id, localPath, remoteName } of logFiles) {
      if (!(await fileStorage.hasFile(localPath))) {
        throw new AppError('fileMissing', `No file to share at ${localPath}`);
      }
      const sourcePath = fileStorage.getAbsolutePath(localPath);
      const fileName = allocateFileName(remoteName);
      copyPaths.push(await createShareCopy(fileSystem, { logFileId: id, sourcePath, fileName }));
    }
    const deletedLog = logFiles.find(logFile => !selectLogFile(getState(), logFile.id));
    if (deletedLog) {
      throw new AppError('fileMissing', `Log ${deletedLog.id} was deleted while it was copied`);
    }
    return copyPaths;
  };

/**
 * Opens the share sheet with copies that have the logs' original names. On Android the other app
 * can read them after the sheet has closed, so they stay until the log's deletion or the next launch.
 */
export const shareLogs =
  (logFileIds: string[]): AppThunk =>
  async (dispatch, getState, { fileStorage, platformModules: { share } }) => {
    await dispatch(waitUntilLaunched());
    const logFiles = logFileIds.flatMap(id => selectLogFile(getState(), id) ?? []);
    await fileStorage.assertFreeSpace(sumSizeBytes(logFiles));
    try {
      const copyPaths = await dispatch(copyLogFiles(logFiles));
      await share.open({ urls: copyPaths.map(getFileUrl), failOnCancel: false });
    } catch (error) {
      await dispatch(deleteShareCopies(logFileIds));
      throw error;
    }
  };
