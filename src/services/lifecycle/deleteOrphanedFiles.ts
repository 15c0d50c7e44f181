import type { StorageDirectory } from '../../storage/fileStorage';
import type { AppThunk } from '../appDependencies';

/** Deletes temporary files, and files that no record refers to. */
export const deleteOrphanedFiles =
  (): AppThunk =>
  async (_dispatch, getState, { fileStorage }) => {
    const deleteFilesExcept = async (
      directory: StorageDirectory,
      records: { localPath: string | null }[],
    ) => {
      const referencedPaths = new Set(records.map(record => record.localPath));
      for (const localPath of await fileStorage.listLocalPaths(directory)) {
        if (!referencedPaths.has(localPath)) {
          await fileStorage.discardFile(localPath);
        }
      }
    };

    const { launch, records } = getState();
    await deleteFilesExcept('tmp', []);
    // A file may belong to a record that could not be read.
    if (!launch.unreadableIds.logFile?.length) {
      await deleteFilesExcept('logs', Object.values(records.logFile));
    }
    if (!launch.unreadableIds.firmwarePackage?.length) {
      await deleteFilesExcept('firmware', Object.values(records.firmwarePackage));
    }
  };
