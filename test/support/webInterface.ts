import { act, screen } from '@testing-library/react-native';
import { TEST_APP_CONFIG } from './createTestPhone';
import { openDeviceHub, pressButton } from './deviceScreens';
import { WEB_VIEW_TEST_ID } from './nativeComponents';

export const DEVICE_PAGE_URL = `${TEST_APP_CONFIG.deviceBaseUrl}/`;

/** Also finds a WebView that is covered. */
export const queryWebView = () =>
  screen.queryByTestId(WEB_VIEW_TEST_ID, { includeHiddenElements: true });

/** Calls one of the WebView's callbacks, and resolves to what it returned. */
export async function callWebView(propName: string, argument: object): Promise<unknown> {
  const callback = queryWebView()?.props[propName];
  let result: unknown;
  await act(async () => {
    result = callback(argument);
  });
  return result;
}

/** Opens the Web Interface of the Radar 400 named N123AB, and lets its page finish loading. */
export async function openWebInterface() {
  const app = await openDeviceHub('radar400');
  await pressButton(app, /Web Interface/);
  await callWebView('onLoadEnd', { nativeEvent: { url: DEVICE_PAGE_URL } });
  return app;
}
