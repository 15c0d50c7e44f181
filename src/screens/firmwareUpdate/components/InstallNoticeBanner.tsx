import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { useAppSelector } from '../../../hooks/useRedux';
import { selectInstallNotice } from '../../../redux/firmwareSlice';

/** Explains an install that ended in neither a verified step nor a failed one. */
export const InstallNoticeBanner = ({ deviceId }: { deviceId: string }) => {
  const { t } = useTranslation();
  const notice = useAppSelector(state => selectInstallNotice(state, deviceId));

  if (!notice || notice.type === 'verified') {
    return null;
  }
  if (notice.type === 'refused') {
    const message = t(`firmware.refused.${notice.reason}`);
    return <Banner tone="warning" title={t('firmware.refused.title')} message={message} />;
  }
  return (
    <Banner
      tone={notice.type === 'laterVersion' ? 'accent' : 'warning'}
      title={t(`firmware.${notice.type}.title`, { version: notice.version })}
      message={t(`firmware.${notice.type}.message`)}
    />
  );
};
