import { selectManifest } from '../../redux/firmwareSelectors';
import type { RootState } from '../../redux/store';
import type { FirmwarePackage } from '../../types/firmware';
import type { RecordChanges } from '../../types/records';
import type { AppThunk } from '../appDependencies';
import { commitRecordChanges } from '../commitRecordChanges';

export const NOT_DOWNLOADED = { localPath: null, validated: false, downloadedAt: null };

type PackageSelector = (state: RootState) => FirmwarePackage[];

/** Changes the records before it deletes the files, so that no record is ever without its file. */
const deleteFilesAfterCommit =
  (
    selectPackages: PackageSelector,
    getChanges: (packages: FirmwarePackage[]) => RecordChanges,
  ): AppThunk =>
  async (dispatch, _getState, { fileStorage }) => {
    let packages: FirmwarePackage[] = [];
    await dispatch(
      commitRecordChanges(state => {
        packages = selectPackages(state);
        return getChanges(packages);
      }),
    );
    for (const { localPath } of packages) {
      if (localPath) {
        await fileStorage.discardFile(localPath);
      }
    }
  };

/** The packages stay listed, so they can be downloaded again. */
export const deletePackageFiles = (selectPackages: PackageSelector): AppThunk =>
  deleteFilesAfterCommit(selectPackages, packages => ({
    save: { firmwarePackage: packages.map(entry => ({ ...entry, ...NOT_DOWNLOADED })) },
  }));

function selectWithdrawnPackages(state: RootState): FirmwarePackage[] {
  const manifest = selectManifest(state);
  const keptIds = new Set([
    ...(manifest?.packageIds ?? []),
    state.firmware.install?.sentPackage?.id,
  ]);
  return manifest
    ? Object.values(state.records.firmwarePackage).filter(entry => !keptIds.has(entry.id))
    : [];
}

/**
 * Removes the packages that the manifest no longer lists, except that of a running install.
 * Never rejects: they are not offered either way, and the next check or launch tries again.
 */
export const removeWithdrawnPackages = (): AppThunk => dispatch =>
  dispatch(
    deleteFilesAfterCommit(selectWithdrawnPackages, packages => ({
      remove: { firmwarePackage: packages.map(entry => entry.id) },
    })),
  ).catch(() => {});
