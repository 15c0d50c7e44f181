import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Banner, type BannerProps } from '../../../components/Banner';
import { FREE_SPACE_FACTOR } from '../../../constants/limits';
import { useAppDispatch, useAppSelector } from '../../../hooks/useRedux';
import { sumSizeBytes } from '../../../lib/collections';
import { formatSize } from '../../../lib/formatting';
import { isStoredPackage, type UpdatePlan } from '../../../redux/firmwareSelectors';
import { selectDownloadFailure, type DownloadFailure } from '../../../redux/firmwareSlice';
import { downloadPackages } from '../../../services/firmware/downloadPackages';

function describeFailure(failure: DownloadFailure, plan: UpdatePlan, t: TFunction): BannerProps {
  switch (failure) {
    case 'offline':
      return {
        tone: 'warning',
        icon: 'cloud-offline-outline',
        title: t('common.internetNeeded'),
        message: t('firmware.download.offlineMessage'),
      };
    case 'checksumMismatch':
      return {
        tone: 'danger',
        title: t('firmware.download.mismatch'),
        message: t('firmware.download.mismatchMessage'),
      };
    case 'notEnoughStorage':
      return {
        tone: 'danger',
        title: t('errors.notEnoughStorage'),
        message: t('firmware.download.storageMessage', {
          size: formatSize(sumSizeBytes(plan.missingPackages) * FREE_SPACE_FACTOR),
        }),
      };
    default:
      return {
        tone: 'danger',
        title: t('firmware.download.failed'),
        message: t(`errors.${failure}`),
      };
  }
}

/** Says why packages of `plan` are missing. */
export const DownloadBanner = ({ deviceId, plan }: { deviceId: string; plan: UpdatePlan }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const failure = useAppSelector(state => selectDownloadFailure(state, deviceId));
  const failureProps = failure && describeFailure(failure, plan, t);

  if (!isStoredPackage(plan.nextPackage)) {
    return failureProps && <Banner {...failureProps} />;
  }
  const laterStepProps: BannerProps = {
    tone: 'warning',
    title: t('firmware.download.laterStepMissing'),
    message: t('firmware.download.laterStepMessage'),
  };
  // The action bar offers the stored step, so the download of the others is offered here.
  return (
    <Banner
      {...(failureProps ?? laterStepProps)}
      action={{
        label: t(failure ? 'common.retry' : 'firmware.download.rest'),
        onPress: () => dispatch(downloadPackages(deviceId)),
      }}
    />
  );
};
