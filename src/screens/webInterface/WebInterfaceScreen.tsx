import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBackButton } from '../../hooks/useBackButton';
import { useAppDispatch } from '../../hooks/useRedux';
import { useRouteDevice } from '../../hooks/useRouteDevice';
import { getDeviceName } from '../../i18n/descriptions';
import { verifyDeviceAddress } from '../../services/webInterface/verifyDeviceAddress';
import type { RootScreenProps } from '../../types/navigation';
import type { WebViewHandle } from '../../types/platformModules';
import { DevicePage } from './components/DevicePage';
import { LoadProgress } from './components/LoadProgress';
import { PageProblemCover } from './components/PageProblemCover';
import { PageSkeleton } from './components/PageSkeleton';
import { usePageLifecycle } from './usePageLifecycle';

export const WebInterfaceScreen = ({ navigation, route }: RootScreenProps<'WebInterface'>) => {
  const { deviceId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const device = useRouteDevice(deviceId);
  const { isMounted, problem, reportFailure, retryPage } = usePageLifecycle(deviceId);
  const webViewRef = useRef<WebViewHandle>(null);
  const [hasHistory, setHasHistory] = useState(false);
  if (hasHistory && !isMounted) {
    setHasHistory(false);
  }
  const isPageVisible = isMounted && !problem;
  const canGoBack = isPageVisible && hasHistory;

  const showPreviousPage = useCallback(() => webViewRef.current?.goBack(), []);
  useBackButton(canGoBack, showPreviousPage);

  const { runAction: reloadPage, isPending: isVerifyingReload } = useAsyncAction(async () => {
    if (await dispatch(verifyDeviceAddress(deviceId))) {
      webViewRef.current?.reload();
    }
  });

  if (!device) {
    return <Screen />;
  }
  const header = (
    <ScreenHeader
      title={t('webInterface.title')}
      subtitle={getDeviceName(device)}
      leading={
        <IconButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
      }
      iconButtons={
        <>
          <IconButton
            icon="arrow-back"
            label={t('webInterface.previousPage')}
            isDisabled={!canGoBack}
            onPress={showPreviousPage}
          />
          <IconButton
            icon="refresh"
            label={t('webInterface.reload')}
            isDisabled={!isPageVisible}
            onPress={reloadPage}
          />
        </>
      }
    />
  );
  return (
    <Screen header={header}>
      <Divider />
      <View style={styles.body}>
        {isMounted && (
          <DevicePage
            key={deviceId}
            deviceId={deviceId}
            webViewRef={webViewRef}
            isCovered={problem !== null}
            onCanGoBackChange={setHasHistory}
            onFailure={reportFailure}
          />
        )}
        {!isMounted && !problem && <PageSkeleton />}
        {isVerifyingReload && <LoadProgress />}
        {problem && <PageProblemCover device={device} problem={problem} onRetry={retryPage} />}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  body: { flex: 1 },
});
