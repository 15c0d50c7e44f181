import { RowCard } from '../../../components/Card';
import { SkeletonList } from '../../../components/Skeleton';
import { useAppDispatch, useAppSelector } from '../../../hooks/useRedux';
import { selectUnneededPackages } from '../../../redux/firmwareSelectors';
import { selectLaunchStatus } from '../../../redux/launchSlice';
import { selectUploadedLogFiles } from '../../../redux/storageSelectors';
import { removeUnneededPackages } from '../../../services/firmware/removeUnneededPackages';
import { deleteLogs } from '../../../services/logs/deleteLogs';
import { RemovalRow } from './RemovalRow';
import { StorageUsage } from './StorageUsage';

export const StorageCard = () => {
  const dispatch = useAppDispatch();
  const areRecordsLoaded = useAppSelector(state => selectLaunchStatus(state) === 'ready');
  const uploadedLogFiles = useAppSelector(selectUploadedLogFiles);
  const unneededPackages = useAppSelector(selectUnneededPackages);

  if (!areRecordsLoaded) {
    return <SkeletonList rowCount={4} />;
  }
  return (
    <RowCard>
      <StorageUsage />
      <RemovalRow
        kind="logs"
        icon="cloud-done-outline"
        items={uploadedLogFiles}
        onRemove={logFiles => dispatch(deleteLogs(logFiles.map(logFile => logFile.id)))}
      />
      <RemovalRow
        kind="packages"
        icon="hardware-chip-outline"
        items={unneededPackages}
        onRemove={() => dispatch(removeUnneededPackages())}
      />
    </RowCard>
  );
};
