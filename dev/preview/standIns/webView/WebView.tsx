import { useEffect, useImperativeHandle, useRef, useState, type RefAttributes } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WebViewProps } from 'react-native-webview';
import type { WebViewHandle } from '../../../../src/types/platformModules';
import { createPageNavigator } from './createPageNavigator';
import { interceptNavigations } from './pageRequests';

const FRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 } as const;
const HIDDEN_FRAME_STYLE = { ...FRAME_STYLE, visibility: 'hidden' } as const;

/** A cross-origin iframe reports no navigations, so this fetches each page and uses srcdoc. */
export const WebView = ({ ref, ...props }: WebViewProps & RefAttributes<WebViewHandle>) => {
  const [frame, setFrame] = useState({ key: 0, html: '' });
  const [loadedFrameKey, setLoadedFrameKey] = useState<number>();
  const propsRef = useRef(props);
  useEffect(() => {
    propsRef.current = props;
  });

  const [pageNavigator] = useState(() =>
    createPageNavigator(
      () => propsRef.current,
      // A new key reloads identical HTML too, and adds no entry to the browser's history.
      ({ html }) => setFrame(({ key }) => ({ key: key + 1, html })),
    ),
  );
  useImperativeHandle(ref, () => pageNavigator, [pageNavigator]);

  const url = props.source && 'uri' in props.source ? props.source.uri : undefined;
  useEffect(() => {
    if (url) {
      pageNavigator.navigate({ url, navigationType: 'other' });
    }
    return pageNavigator.stopLoading;
  }, [pageNavigator, url]);

  return (
    <View style={[styles.container, props.containerStyle]} testID={props.testID}>
      <View style={[styles.page, props.style]}>
        <iframe
          key={frame.key}
          title="WebView"
          sandbox="allow-forms allow-modals allow-same-origin allow-scripts"
          srcDoc={frame.html}
          // Until the page has loaded, a click would navigate without being intercepted.
          style={loadedFrameKey === frame.key ? FRAME_STYLE : HIDDEN_FRAME_STYLE}
          onLoad={event => {
            interceptNavigations(
              event.currentTarget.contentWindow as Window,
              pageNavigator.navigate,
            );
            setLoadedFrameKey(frame.key);
          }}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  page: { flex: 1, backgroundColor: '#FFFFFF' },
});
