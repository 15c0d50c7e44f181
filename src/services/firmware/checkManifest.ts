import { REQUEST_TIMEOUT_MS } from '../../constants/timeouts';
import { isConnectionError } from '../../lib/AppError';
import { selectListedPackages } from '../../redux/firmwareSelectors';
import {
  manifestCheckEnded,
  manifestCheckStarted,
  type ManifestCheckFailure,
} from '../../redux/firmwareSlice';
import { selectIsOffline } from '../../redux/networkSlice';
import { MANIFEST_ID, type ManifestPackage } from '../../types/firmware';
import type { AppThunk } from '../appDependencies';
import { commitRecordChanges } from '../commitRecordChanges';
import { waitUntilLaunched } from '../lifecycle/waitUntilLaunched';
import { runVendorRequest } from '../runtime/runVendorRequest';
import { NOT_DOWNLOADED, removeWithdrawnPackages } from './deletePackageFiles';

const getContentKey = ({ family, version, sha256, sizeBytes }: ManifestPackage) =>
  `${family} ${version} ${sha256} ${sizeBytes}`;

/** A package keeps its record and its file for as long as the manifest describes the same bytes. */
const saveManifest =
  (listedPackages: ManifestPackage[]): AppThunk =>
  (dispatch, _getState, { platformModules }) =>
    dispatch(
      commitRecordChanges(state => {
        const savedPackages = new Map(
          Object.values(state.records.firmwarePackage).map(entry => [getContentKey(entry), entry]),
        );
        const packages = listedPackages.map(listed => ({
          ...(savedPackages.get(getContentKey(listed)) ?? {
            id: platformModules.crypto.randomUUID(),
            ...NOT_DOWNLOADED,
          }),
          ...listed,
        }));
        const packageIds = packages.map(entry => entry.id);
        const checkedAt = new Date().toISOString();
        return {
          save: {
            firmwarePackage: packages,
            firmwareManifest: [{ id: MANIFEST_ID, checkedAt, packageIds }],
          },
        };
      }),
    );

/** Never rejects: the outcome goes to the store, and after a failure the saved manifest stays. */
export const checkManifest =
  (): AppThunk =>
  (dispatch, getState, { runWithTimeout, tasks, updateManifest, wifiBinding }) =>
    tasks.runOnce('checkManifest', async () => {
      dispatch(manifestCheckStarted());
      let failure: ManifestCheckFailure | null = null;
      try {
        await dispatch(waitUntilLaunched());
        const packages = await runVendorRequest(wifiBinding, () =>
          runWithTimeout({ timeoutMs: REQUEST_TIMEOUT_MS }, signal =>
            updateManifest.fetchPackages({ signal }),
          ),
        );
        await dispatch(saveManifest(packages));
        await dispatch(removeWithdrawnPackages());
      } catch (error) {
        failure = isConnectionError(error) || selectIsOffline(getState()) ? 'offline' : 'failed';
      }
      dispatch(manifestCheckEnded({ failure, endedAt: new Date().toISOString() }));
    });

/** Checks, unless that would only fail and the saved manifest can be shown instead. */
export const refreshManifest = (): AppThunk => async (dispatch, getState) => {
  if (!selectIsOffline(getState()) || !selectListedPackages(getState())) {
    await dispatch(checkManifest());
  }
};
