import { useTranslation } from 'react-i18next';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonList } from '../../components/Skeleton';
import { useAppSelector } from '../../hooks/useRedux';
import { selectDevice } from '../../redux/deviceSelectors';
import { selectLaunchStatus } from '../../redux/launchSlice';
import { selectDraftLogFiles } from '../../redux/supportDraftSelectors';
import type { RootScreenProps } from '../../types/navigation';
import { NoLogsState } from './components/NoLogsState';
import { SupportForm } from './components/SupportForm';

export const SendToSupportScreen = ({ route: { params } }: RootScreenProps<'SendToSupport'>) => {
  const { t } = useTranslation();
  const isLoaded = useAppSelector(state => selectLaunchStatus(state) === 'ready');
  const logFiles = useAppSelector(state => selectDraftLogFiles(state, params));
  const problemDevice = useAppSelector(state =>
    'problemDeviceId' in params ? selectDevice(state, params.problemDeviceId) : undefined,
  );

  if (isLoaded && logFiles.length > 0) {
    return <SupportForm logFiles={logFiles} problemDevice={problemDevice} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('support.title')} />}>
      <ScrollContent>
        {isLoaded ? <NoLogsState device={problemDevice} /> : <SkeletonList rowCount={2} />}
      </ScrollContent>
    </Screen>
  );
};
