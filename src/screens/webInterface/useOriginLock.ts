import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { WebViewNavigation, WebViewProps } from 'react-native-webview';
import { useDependencies } from '../../context/DependenciesContext';
import { useShowToast } from '../../context/ToastContext';
import { classifyNavigation } from '../../lib/classifyNavigation';
import type { WebViewHandle } from '../../types/platformModules';

/** The library matches this list by prefix and hands the rest to Linking, so it admits all. */
const ALL_ORIGINS = ['*'];

interface OriginLockOptions {
  webViewRef: RefObject<WebViewHandle | null>;
  /** Refuses every navigation, for while it is unknown which device has the address. */
  isSuspended: boolean;
  onDevicePage: (navigation: WebViewNavigation) => void;
  onFailure: () => void;
}

/** Returns the WebView props that keep it on the device's origin. */
export function useOriginLock({
  webViewRef,
  isSuspended,
  onDevicePage,
  onFailure,
}: OriginLockOptions): WebViewProps {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { appConfig, platformModules } = useDependencies();
  const [sourceUrl, setSourceUrl] = useState(`${appConfig.deviceBaseUrl}/`);
  /** The outside URL that the WebView is being taken back from. It is reported several times. */
  const revertedUrl = useRef<string | null>(null);

  const classifyUrl = (url: string) => classifyNavigation(url, appConfig.deviceBaseUrl);

  const openIfExternal = (url: string) => {
    if (classifyUrl(url) === 'external') {
      platformModules.linking
        .openURL(url)
        .catch(() => showToast(t('webInterface.linkFailed'), 'danger'));
    }
  };

  // Android does not ask before a POST, and goes ahead if JavaScript takes 250 ms to answer.
  const revertNavigation = ({ canGoBack, url }: WebViewNavigation) => {
    revertedUrl.current = url;
    webViewRef.current?.stopLoading();
    openIfExternal(url);
    if (canGoBack) {
      webViewRef.current?.goBack();
    } else {
      onFailure();
    }
  };

  const handleLoadError = ({ nativeEvent }: { nativeEvent: { url: string } }) => {
    if (nativeEvent.url !== revertedUrl.current) {
      onFailure();
    }
  };

  return {
    source: { uri: sourceUrl },
    originWhitelist: ALL_ORIGINS,
    onError: handleLoadError,
    onHttpError: handleLoadError,

    onShouldStartLoadWithRequest({ isTopFrame, url }) {
      if (isSuspended) {
        return false;
      }
      const target = classifyUrl(url);
      // Android's event has no `isTopFrame`.
      if (isTopFrame === false) {
        return target === 'device' || target === 'blank';
      }
      openIfExternal(url);
      return target === 'device';
    },

    onOpenWindow({ nativeEvent: { targetUrl } }) {
      if (isSuspended) {
        return;
      }
      openIfExternal(targetUrl);
      if (classifyUrl(targetUrl) === 'device') {
        // The WebView ignores an unchanged source, and an empty fragment names the same page.
        setSourceUrl(url => (url === targetUrl ? `${targetUrl}#` : targetUrl));
      }
    },

    onNavigationStateChange(navigation) {
      const target = classifyUrl(navigation.url);
      if (target === 'device') {
        revertedUrl.current = null;
        onDevicePage(navigation);
      } else if (target !== 'blank' && navigation.url !== revertedUrl.current) {
        revertNavigation(navigation);
      }
    },
  };
}
