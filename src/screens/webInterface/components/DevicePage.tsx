import { useState, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDependencies } from '../../../context/DependenciesContext';
import { useAppDispatch } from '../../../hooks/useRedux';
import { probeConnection } from '../../../services/connection/checkConnection';
import type { WebViewHandle } from '../../../types/platformModules';
import { CLEAR_STORAGE_SCRIPT } from '../clearStorageScript';
import { useOriginLock } from '../useOriginLock';
import { LoadProgress } from './LoadProgress';
import { PageSkeleton } from './PageSkeleton';

/** The first page shows from this progress on, because one slow resource can delay the rest. */
const CONTENT_LOAD_FRACTION = 0.5;

/** Replaces the library's own loading and error views. */
const renderNothing = () => <></>;

interface DevicePageProps {
  deviceId: string;
  webViewRef: RefObject<WebViewHandle | null>;
  isCovered: boolean;
  onCanGoBackChange: (canGoBack: boolean) => void;
  onFailure: () => void;
}

export const DevicePage = ({
  deviceId,
  webViewRef,
  isCovered,
  onCanGoBackChange,
  onFailure,
}: DevicePageProps) => {
  const dispatch = useAppDispatch();
  const { WebView } = useDependencies().platformModules;
  const [loadFraction, setLoadFraction] = useState(0);
  const [hasContent, setHasContent] = useState(false);
  if (!hasContent && loadFraction >= CONTENT_LOAD_FRACTION) {
    setHasContent(true);
  }
  const originLockProps = useOriginLock({
    webViewRef,
    isSuspended: isCovered,
    onDevicePage: ({ canGoBack }) => onCanGoBackChange(canGoBack),
    onFailure,
  });

  const handleLoadEnd = () => {
    setLoadFraction(1);
    // The phone may have joined another device's network since the last probe.
    void dispatch(probeConnection());
  };

  return (
    <SafeAreaView aria-hidden={isCovered} edges={['bottom', 'left', 'right']} style={styles.page}>
      <WebView
        ref={webViewRef}
        {...originLockProps}
        incognito
        profile={deviceId}
        cacheEnabled={false}
        injectedJavaScriptBeforeContentLoaded={CLEAR_STORAGE_SCRIPT}
        fraudulentWebsiteWarningEnabled={false}
        // A preview would load an outside link without asking the origin lock.
        allowsLinkPreview={false}
        renderError={renderNothing}
        renderLoading={renderNothing}
        onLoadProgress={({ nativeEvent }) => setLoadFraction(nativeEvent.progress)}
        onLoadEnd={handleLoadEnd}
        onContentProcessDidTerminate={onFailure}
        onRenderProcessGone={onFailure}
      />
      {!hasContent && <PageSkeleton />}
      {loadFraction < 1 && <LoadProgress fraction={loadFraction} />}
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
});
