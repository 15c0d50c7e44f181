import type { NativeSyntheticEvent } from 'react-native';
import type { WebViewProps } from 'react-native-webview';
import { linking } from '../linking';
import { matchesOriginWhitelist } from './originWhitelist';
import { fetchPage, type Page, type PageRequest } from './pageRequests';

/** NSURLErrorCannotConnectToHost. A browser does not tell the causes of a failure apart. */
const LOAD_ERROR = { domain: 'NSURLErrorDomain', code: -1004 };

const INITIAL_PROGRESS = 0.1;

function createEvent<Payload>(nativeEvent: Payload) {
  return { nativeEvent, persist() {}, preventDefault() {} } as NativeSyntheticEvent<Payload>;
}

/** Holds a WebView's history and calls its props in the order that react-native-webview does. */
export function createPageNavigator(getProps: () => WebViewProps, showPage: (page: Page) => void) {
  let history: Page[] = [];
  let lastRequest: PageRequest | undefined;
  let abortController: AbortController | undefined;

  const getState = ({ url, navigationType }: PageRequest, loading: boolean) => ({
    url,
    navigationType,
    loading,
    title: history.at(-1)?.title ?? '',
    canGoBack: history.length > 1,
    canGoForward: false,
    lockIdentifier: 0,
  });

  function shouldStartLoad(request: PageRequest): boolean {
    const { originWhitelist, onShouldStartLoadWithRequest } = getProps();
    if (!matchesOriginWhitelist(request.url, originWhitelist)) {
      void linking.openURL(request.url);
      return false;
    }
    return onShouldStartLoadWithRequest?.({ ...getState(request, true), isTopFrame: true }) ?? true;
  }

  function reportStart(request: PageRequest): void {
    const state = getState(request, true);
    getProps().onLoadStart?.(createEvent(state));
    getProps().onNavigationStateChange?.(state);
    getProps().onLoadProgress?.(createEvent({ ...state, progress: INITIAL_PROGRESS }));
  }

  function reportFinish(request: PageRequest, { url, statusCode }: Page): void {
    const state = getState({ ...request, url }, false);
    if (statusCode >= 400) {
      getProps().onHttpError?.(createEvent({ ...state, statusCode, description: '' }));
    }
    getProps().onLoadProgress?.(createEvent({ ...state, progress: 1 }));
    getProps().onLoad?.(createEvent(state));
    getProps().onLoadEnd?.(createEvent(state));
    getProps().onNavigationStateChange?.(state);
  }

  function reportFailure(request: PageRequest, error: Error): void {
    const state = getState(request, false);
    // Android reports a finished load before the error.
    getProps().onLoad?.(createEvent(state));
    const event = createEvent({ ...state, ...LOAD_ERROR, description: error.message });
    getProps().onError?.(event);
    getProps().onLoadEnd?.(event);
  }

  function stopLoading(): void {
    abortController?.abort();
  }

  /** `previousPages` are the history entries that precede the page once it has loaded. */
  async function loadPage(request: PageRequest, previousPages: Page[]): Promise<void> {
    if (!shouldStartLoad(request)) {
      return;
    }
    stopLoading();
    abortController = new AbortController();
    const { signal } = abortController;
    lastRequest = request;
    reportStart(request);

    const result = await fetchPage(request, signal).catch((error: Error) => error);
    if (signal.aborted) {
      return;
    }
    if (result instanceof Error) {
      reportFailure(request, result);
    } else {
      history = [...previousPages, result];
      showPage(result);
      reportFinish(request, result);
    }
  }

  return {
    stopLoading,

    navigate(request: PageRequest): void {
      const { onOpenWindow } = getProps();
      if (request.opensNewWindow && onOpenWindow) {
        onOpenWindow(createEvent({ targetUrl: request.url }));
      } else {
        void loadPage(request, history);
      }
    },

    goBack(): void {
      const url = history.at(-2)?.url;
      if (url) {
        void loadPage({ url, navigationType: 'backforward' }, history.slice(0, -2));
      }
    },

    reload(): void {
      const url = history.at(-1)?.url ?? lastRequest?.url;
      if (url) {
        void loadPage({ url, navigationType: 'reload' }, history.slice(0, -1));
      }
    },
  };
}
