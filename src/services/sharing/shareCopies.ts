import type { FileSystemModule } from '../../types/platformModules';
import type { AppThunk } from '../appDependencies';

/** Android's FileProvider exposes only the cache directory. Each log has a subdirectory here. */
const getShareDirectory = (fileSystem: FileSystemModule) =>
  `${fileSystem.CachesDirectoryPath}/share`;

/** Never rejects: the path may be missing, and the next launch deletes what remains. */
const discardPath = (fileSystem: FileSystemModule, path: string) =>
  fileSystem.unlink(path).catch(() => {});

/** Replaces any earlier copy of the log. Resolves to the absolute path of the new one. */
export async function createShareCopy(
  fileSystem: FileSystemModule,
  copy: { logFileId: string; sourcePath: string; fileName: string },
): Promise<string> {
  const directoryPath = `${getShareDirectory(fileSystem)}/${copy.logFileId}`;
  const copyPath = `${directoryPath}/${copy.fileName}`;
  await discardPath(fileSystem, directoryPath);
  await fileSystem.mkdir(directoryPath);
  await fileSystem.copyFile(copy.sourcePath, copyPath);
  return copyPath;
}

export const deleteShareCopies =
  (logFileIds: string[]): AppThunk =>
  async (_dispatch, _getState, { platformModules: { fileSystem } }) => {
    const shareDirectory = getShareDirectory(fileSystem);
    // The directory is missing until the first share after a launch.
    const copiedIds = new Set(await fileSystem.readdir(shareDirectory).catch(() => []));
    for (const logFileId of logFileIds.filter(id => copiedIds.has(id))) {
      await discardPath(fileSystem, `${shareDirectory}/${logFileId}`);
    }
  };

export const deleteAllShareCopies =
  (): AppThunk =>
  (_dispatch, _getState, { platformModules: { fileSystem } }) =>
    discardPath(fileSystem, getShareDirectory(fileSystem));
