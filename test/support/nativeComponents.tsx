// Stand-ins for the phone-only components. Each is a View that carries all of the component's
// props, so a test reads them from `screen.getByTestId(...).props` and calls them with `fireEvent`.
import { useImperativeHandle, type RefAttributes } from 'react';
import { View, type ViewProps } from 'react-native';
import type { ReactVideoProps } from 'react-native-video';
import type { WebViewProps } from 'react-native-webview';
import type { WebViewHandle } from '../../src/types/platformModules';

export const WEB_VIEW_TEST_ID = 'web-view';
export const VIDEO_TEST_ID = 'video';

export function createNativeComponents() {
  const webViewHandle = { goBack: jest.fn(), reload: jest.fn(), stopLoading: jest.fn() };

  const WebView = ({ ref, ...props }: WebViewProps & RefAttributes<WebViewHandle>) => {
    useImperativeHandle(ref, () => webViewHandle, []);
    return <View {...(props as ViewProps)} testID={WEB_VIEW_TEST_ID} />;
  };

  const Video = (props: ReactVideoProps) => (
    <View {...(props as ViewProps)} testID={VIDEO_TEST_ID} />
  );

  return { components: { Video, WebView }, webViewHandle };
}
