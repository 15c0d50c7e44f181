import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../context/DependenciesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../hooks/useRedux';
import { shareLogs } from '../../services/sharing/shareLogs';
import { IconButton } from '../IconButton';

interface ShareLogsButtonProps {
  logFileIds: string[];
  label?: string;
  isFilled?: boolean;
}

export const ShareLogsButton = ({ logFileIds, label, isFilled }: ShareLogsButtonProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { operatingSystem } = useDependencies().platformModules;
  const { runAction, isPending } = useAsyncAction(() => dispatch(shareLogs(logFileIds)));
  return (
    <IconButton
      icon={operatingSystem === 'ios' ? 'share-outline' : 'share-social-outline'}
      label={label ?? t('localLogs.share')}
      isFilled={isFilled}
      isDisabled={logFileIds.length === 0 || isPending}
      onPress={runAction}
    />
  );
};
