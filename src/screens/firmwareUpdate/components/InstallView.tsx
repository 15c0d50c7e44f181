import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { describeStep } from '../../../components/firmware/updateDescriptions';
import { ProgressBar } from '../../../components/ProgressBar';
import { useLayoutClass } from '../../../hooks/useLayout';
import { useAppSelector } from '../../../hooks/useRedux';
import { describeSizeProgress } from '../../../i18n/descriptions';
import { selectUploadedBytes, type RunningInstall } from '../../../redux/firmwareSlice';
import type { Device } from '../../../types/devices';
import { PreparingStatus, UploadingStatus, VerifyingStatus } from './InstallStatus';
import { StageCard, StageRow, type Stage } from './StageRow';
import { UpdateLayout } from './UpdateLayout';

const UploadRow = ({ currentStage, sizeBytes }: { currentStage: Stage; sizeBytes: number }) => {
  const { t } = useTranslation();
  const uploadedBytes = useAppSelector(selectUploadedBytes);
  // An upload that ended early gets no check mark.
  const isComplete = uploadedBytes === sizeBytes;
  return (
    <StageRow
      stage="install"
      currentStage={isComplete ? currentStage : 'install'}
      detail={describeSizeProgress(uploadedBytes, sizeBytes)}
    >
      <ProgressBar
        label={t('firmware.install.uploadingTitle')}
        fraction={uploadedBytes / sizeBytes}
      />
    </StageRow>
  );
};

/** An install from the tap until its result. */
export const InstallView = ({ device, install }: { device: Device; install: RunningInstall }) => {
  const { t } = useTranslation();
  const { isCompact, isShort } = useLayoutClass();
  const isScrolling = isCompact || isShort;
  const { phase, sentPackage, stepCount, stepNumber, targetVersion } = install;
  const currentStage = phase === 'verifying' ? 'verify' : 'install';
  // Where the content scrolls, this stays in view at the bottom edge.
  const powerBanner = (
    <Banner tone="warning" icon="flash" title={t('firmware.install.keepPowerOn')} />
  );

  return (
    <UpdateLayout device={device} actions={isScrolling && powerBanner}>
      <View style={styles.badge}>
        <Badge tone="accent" label={describeStep(stepNumber, stepCount, targetVersion)} />
      </View>
      {phase === 'preparing' && <PreparingStatus />}
      {phase === 'uploading' && sentPackage && (
        <UploadingStatus sizeBytes={sentPackage.sizeBytes} />
      )}
      {phase === 'verifying' && <VerifyingStatus family={device.family} />}
      <StageCard>
        <StageRow stage="confirm" currentStage={currentStage} />
        {sentPackage && <UploadRow currentStage={currentStage} sizeBytes={sentPackage.sizeBytes} />}
        <StageRow
          stage="verify"
          currentStage={currentStage}
          detail={phase === 'verifying' && t('firmware.stages.waiting')}
        />
      </StageCard>
      {!isScrolling && powerBanner}
    </UpdateLayout>
  );
};

const styles = StyleSheet.create({
  badge: { alignItems: 'center' },
});
