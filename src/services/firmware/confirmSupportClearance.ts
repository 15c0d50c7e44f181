import { AppError } from '../../lib/AppError';
import { selectDeviceInstall } from '../../redux/firmwareSlice';
import { selectInstallWarnings } from '../../redux/firmwareWarningSelectors';
import type { AppThunk } from '../appDependencies';
import { commitRecordChanges } from '../commitRecordChanges';
import { getClearanceChanges } from './installRecords';

/** Ends a "Do not fly" on the user's word that support has cleared the device. */
export const confirmSupportClearance =
  (warningId: string): AppThunk =>
  (dispatch, _getState, { platformModules }) =>
    dispatch(
      commitRecordChanges(state => {
        const warning = selectInstallWarnings(state).find(({ id }) => id === warningId);
        if (warning?.device && selectDeviceInstall(state, warning.device.id)) {
          throw new AppError('installInProgress', `An install runs on device ${warning.device.id}`);
        }
        return warning
          ? getClearanceChanges(state, warning, platformModules.crypto.randomUUID())
          : {};
      }),
    );
