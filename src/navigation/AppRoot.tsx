import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { SheetProvider } from '../components/SheetProvider';
import { useAppDispatch, useAppSelector } from '../hooks/useRedux';
import { selectDoNotFlyWarnings } from '../redux/firmwareWarningSelectors';
import { selectLaunchStatus } from '../redux/launchSlice';
import { ErrorScreen } from '../screens/ErrorScreen';
import { launchApp } from '../services/lifecycle/launchApp';
import { RootNavigator } from './RootNavigator';

const RecoveryScreen = ({ resetErrorBoundary }: FallbackProps) => {
  const { t } = useTranslation();
  return (
    <ErrorScreen
      title={t('common.renderFailed.title')}
      message={t('common.renderFailed.message')}
      action={{ label: t('common.renderFailed.action'), onPress: () => resetErrorBoundary() }}
    />
  );
};

/** The warnings load before the logs, and a failure to load those must not hide one. */
const LaunchFailureScreen = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasWarning = useAppSelector(state => selectDoNotFlyWarnings(state).length > 0);
  return (
    <ErrorScreen
      title={t(hasWarning ? 'doNotFly.title' : 'common.launchFailed.title')}
      message={t(hasWarning ? 'doNotFly.launchFailed' : 'common.launchFailed.message')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: () => dispatch(launchApp()) }}
    />
  );
};

/** Shows the navigator once the first records are loaded. The store outlives a render error. */
export const AppRoot = () => {
  const isLoading = useAppSelector(state => selectLaunchStatus(state) === 'loading');
  const hasFailed = useAppSelector(state => selectLaunchStatus(state) === 'failed');

  if (isLoading) {
    // The native window has the launch screen's background.
    return null;
  }
  if (hasFailed) {
    return <LaunchFailureScreen />;
  }
  return (
    <ErrorBoundary FallbackComponent={RecoveryScreen}>
      <SheetProvider>
        <RootNavigator />
      </SheetProvider>
    </ErrorBoundary>
  );
};
