import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../hooks/useRedux';
import { describeSizeProgress } from '../../../i18n/descriptions';
import { sumSizeBytes } from '../../../lib/collections';
import { formatSize } from '../../../lib/formatting';
import { selectDeviceConnectionStatus } from '../../../redux/deviceSelectors';
import { isStoredPackage, type UpdatePlan } from '../../../redux/firmwareSelectors';
import { selectDownloadFailure, selectPackageDownload } from '../../../redux/firmwareSlice';
import type { RootState } from '../../../redux/store';
import type { Device } from '../../../types/devices';
import { StageCard, StageRow, type Stage } from './StageRow';

function selectCurrentStage(state: RootState, device: Device, plan: UpdatePlan): Stage {
  const download = selectPackageDownload(state, device.family);
  if (download && plan.missingPackages.length > 0) {
    return download.phase === 'validating' ? 'validate' : 'download';
  }
  if (!isStoredPackage(plan.nextPackage)) {
    return selectDownloadFailure(state, device.id) === 'checksumMismatch' ? 'validate' : 'download';
  }
  return selectDeviceConnectionStatus(state, device.id) === 'connected' ? 'confirm' : 'join';
}

/** Where the next step stands, before its install starts. */
export const PlanStages = ({ device, plan }: { device: Device; plan: UpdatePlan }) => {
  const { t } = useTranslation();
  const currentStage = useAppSelector(state => selectCurrentStage(state, device, plan));
  const hasDownloadFailed =
    useAppSelector(state => selectDownloadFailure(state, device.id)) !== null;
  const isValidated = currentStage === 'join' || currentStage === 'confirm';
  const position = { currentStage, hasFailed: hasDownloadFailed && !isValidated };
  const totalBytes = sumSizeBytes(plan.packages);
  const missingBytes = sumSizeBytes(plan.missingPackages);
  const downloadDetail =
    isValidated && missingBytes > 0
      ? describeSizeProgress(totalBytes - missingBytes, totalBytes)
      : formatSize(totalBytes);

  return (
    <StageCard>
      <StageRow {...position} stage="download" detail={downloadDetail} />
      <StageRow
        {...position}
        stage="validate"
        detail={isValidated && t('firmware.stages.checksumMatches')}
      />
      <StageRow {...position} stage="join" detail={currentStage === 'confirm' && device.serial} />
      <StageRow {...position} stage="confirm" />
      <StageRow {...position} stage="install" />
      <StageRow {...position} stage="verify" />
    </StageCard>
  );
};
