import { useTranslation } from 'react-i18next';
import type { LogFile } from '../../types/logs';
import { Badge, type BadgeProps } from '../Badge';

const BADGES: Record<LogFile['uploadState'], Omit<BadgeProps, 'label'>> = {
  none: { tone: 'neutral' },
  queued: { tone: 'warning', icon: 'time' },
  uploading: { tone: 'accent', icon: 'arrow-up' },
  uploaded: { tone: 'success', icon: 'checkmark' },
  failed: { tone: 'danger', icon: 'alert-circle' },
};

export const UploadBadge = ({ uploadState }: Pick<LogFile, 'uploadState'>) => {
  const { t } = useTranslation();
  return <Badge {...BADGES[uploadState]} label={t(`localLogs.uploadState.${uploadState}`)} />;
};
