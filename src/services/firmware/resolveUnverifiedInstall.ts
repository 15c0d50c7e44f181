import { shallowEqual } from 'react-redux';
import { hasReachedVersion } from '../../lib/firmwareVersion';
import { installNoticeChanged, selectDeviceInstall } from '../../redux/firmwareSlice';
import { selectInstallWarning } from '../../redux/firmwareWarningSelectors';
import { selectLaunchStatus } from '../../redux/launchSlice';
import type { InstallFinding, UnverifiedInstall } from '../../types/firmware';
import type { AppThunk } from '../appDependencies';
import { commitRecordChanges } from '../commitRecordChanges';
import { getFailureChanges, getVerificationChanges } from './installRecords';

/** Stores why the device's install is not verified, if that is news. */
export const recordInstallFailure = (deviceId: string, finding: InstallFinding): AppThunk =>
  commitRecordChanges(state => {
    const install = selectInstallWarning(state, deviceId)?.record;
    return install && !shallowEqual(install.finding, finding)
      ? getFailureChanges(state, deviceId, install, finding)
      : {};
  });

const recordVerification =
  (deviceId: string, install: UnverifiedInstall, version: string): AppThunk =>
  async (dispatch, getState, { platformModules }) => {
    try {
      await dispatch(
        commitRecordChanges(state => {
          const { device, record } = selectInstallWarning(state, deviceId) ?? {};
          return device && record?.historyEntryId === install.historyEntryId
            ? getVerificationChanges(state, device, record, version)
            : {};
        }),
      );
    } finally {
      // The save ends the warning, even if the removal after it fails.
      if (!selectInstallWarning(getState(), deviceId)) {
        const type = version === install.targetVersion ? 'verified' : 'laterVersion';
        dispatch(installNoticeChanged({ deviceId, notice: { type, version } }));
        platformModules.haptics.trigger('notificationSuccess');
      }
    }
  };

/**
 * Applies a version that was read from the device's own serial to its warning, if it has one.
 * An unreadable record names no target, so only a verified retry or support can clear it.
 */
export const resolveUnverifiedInstall =
  (deviceId: string, reportedVersion: string): AppThunk =>
  async (dispatch, getState) => {
    const state = getState();
    const install = selectInstallWarning(state, deviceId)?.record;
    if (!install) {
      return;
    }
    if (hasReachedVersion(install.family, reportedVersion, install.targetVersion)) {
      await dispatch(recordVerification(deviceId, install, reportedVersion));
      return;
    }
    // The old version is no failure while a wait runs, or before the launch could resume one.
    if (!selectDeviceInstall(state, deviceId) && selectLaunchStatus(state) === 'ready') {
      await dispatch(
        recordInstallFailure(deviceId, { type: 'otherVersion', version: reportedVersion }),
      );
    }
  };
