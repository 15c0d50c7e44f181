import { selectUnneededPackages } from '../../redux/firmwareSelectors';
import type { AppThunk } from '../appDependencies';
import { waitUntilLaunched } from '../lifecycle/waitUntilLaunched';
import { deletePackageFiles } from './deletePackageFiles';

/** Deletes the downloaded packages that no saved device needs. */
export const removeUnneededPackages = (): AppThunk => async dispatch => {
  await dispatch(waitUntilLaunched());
  await dispatch(deletePackageFiles(selectUnneededPackages));
};
