import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useRedux';
import { selectUpdatePlan, selectUpdateStatus } from '../../redux/firmwareSelectors';
import { Badge } from '../Badge';
import { describeRemainingStep, STATUS_STYLES } from './updateDescriptions';

/** The update badges of a device on Home. It shows some whenever `selectHasUpdateBadge` is true. */
export const UpdateBadge = ({ deviceId }: { deviceId: string }) => {
  const { t } = useTranslation();
  const status = useAppSelector(state => selectUpdateStatus(state, deviceId));
  const plan = useAppSelector(state => selectUpdatePlan(state, deviceId));

  if (status === 'installing' || status === 'unverified') {
    return <Badge {...STATUS_STYLES[status]} label={t(`firmware.status.${status}`)} />;
  }
  if (!plan) {
    return null;
  }
  const isDownloaded = status === 'downloaded';
  const remainingStep = describeRemainingStep(plan);
  return (
    <>
      <Badge
        tone="accent"
        icon={isDownloaded ? 'arrow-down-circle' : 'cloud-download'}
        label={isDownloaded ? t('firmware.summary.readyToInstall') : t(`firmware.status.${status}`)}
      />
      {remainingStep && <Badge tone="warning" icon="layers" label={remainingStep} />}
    </>
  );
};
