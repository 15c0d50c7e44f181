import { selectDevice } from '../../redux/deviceSelectors';
import type { AppThunk } from '../appDependencies';
import { commitRecordChanges } from '../commitRecordChanges';

/** A blank `nickname` removes it. */
export const renameDevice = (deviceId: string, nickname: string): AppThunk =>
  commitRecordChanges(state => {
    const device = selectDevice(state, deviceId);
    return device ? { save: { device: [{ ...device, nickname: nickname.trim() || null }] } } : {};
  });
