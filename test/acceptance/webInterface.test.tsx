import { runInNewContext } from 'node:vm';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Provider } from 'react-redux';
import { PROBE_INTERVAL_MS } from '../../src/constants/timeouts';
import { installEnded, installStarted } from '../../src/redux/firmwareSlice';
import { openDeviceHub, pressButton, waitForText } from '../support/deviceScreens';
import { advanceTime, advanceUntil, pressAndroidBackButton } from '../support/renderApp';
import {
  callWebView,
  DEVICE_PAGE_URL,
  openWebInterface,
  queryWebView,
} from '../support/webInterface';

const NOT_CONNECTED = 'Not connected to a device network';
const DIFFERENT_DEVICE = 'A different device is connected';
const LOAD_FAILED = 'The page did not load';
const PAGE_EVENT = { nativeEvent: { url: DEVICE_PAGE_URL } };

const showSecondPage = () =>
  callWebView('onNavigationStateChange', { url: `${DEVICE_PAGE_URL}about`, canGoBack: true });

async function loseConnection(app) {
  await app.patchWorld({ deviceFault: 'connectionReset' });
  await waitForText(NOT_CONNECTED);
}

describe('the controls', () => {
  it('go back in the page', async () => {
    const app = await openWebInterface();
    await showSecondPage();

    await pressButton(app, 'Previous page');

    expect(app.webViewHandle.goBack).toHaveBeenCalledTimes(1);
  });

  it('reload the page', async () => {
    const app = await openWebInterface();

    await pressButton(app, 'Reload');

    expect(app.webViewHandle.reload).toHaveBeenCalledTimes(1);
  });

  it('close the screen', async () => {
    const app = await openWebInterface();
    await showSecondPage();

    await pressButton(app, 'Close');

    expect(queryWebView()).toBeNull();
  });

  it('show the progress of a load', async () => {
    await openWebInterface();

    await callWebView('onLoadProgress', { nativeEvent: { progress: 0.4 } });

    expect(screen.getByLabelText('Loading the device page')).toHaveAccessibilityValue({ now: 40 });
  });
});

describe('a lost connection', () => {
  it('does not cover the page after two failed probes', async () => {
    const app = await openWebInterface();
    await advanceTime(1_000);
    await app.patchWorld({ deviceFault: 'connectionReset' });

    await advanceTime(2 * PROBE_INTERVAL_MS);

    expect(screen.queryByText(NOT_CONNECTED)).not.toBeOnTheScreen();
  });

  it('keeps the same page under the error until Retry succeeds', async () => {
    const app = await openWebInterface();
    const webView = queryWebView();
    await loseConnection(app);
    await app.patchWorld({ deviceFault: 'none' });

    await pressButton(app, 'Retry');

    expect(screen.queryByText(NOT_CONNECTED)).not.toBeOnTheScreen();
    expect(queryWebView() === webView).toBe(true);
    expect(app.webViewHandle.reload).not.toHaveBeenCalled();
  });

  it('stops the covered page from navigating', async () => {
    await loseConnection(await openWebInterface());

    expect(await callWebView('onShouldStartLoadWithRequest', { url: DEVICE_PAGE_URL })).toBe(false);
  });

  it('shows the error, and no page, if Wi-Fi went off just before opening', async () => {
    const app = await openDeviceHub();
    await app.patchWorld({ network: 'none' });

    await pressButton(app, /Web Interface/);
    await waitForText(NOT_CONNECTED);

    expect(queryWebView()).toBeNull();
  });
});

describe('a failed page', () => {
  it.each(['onError', 'onHttpError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
    'shows the error after %s',
    async propName => {
      await openWebInterface();

      await callWebView(propName, PAGE_EVENT);

      expect(screen.getByText(LOAD_FAILED)).toBeOnTheScreen();
    },
  );

  it('loads again on Retry', async () => {
    const app = await openWebInterface();
    await callWebView('onError', PAGE_EVENT);

    await pressButton(app, 'Retry');

    expect(queryWebView()).toBeOnTheScreen();
    expect(screen.queryByText(LOAD_FAILED)).not.toBeOnTheScreen();
  });
});

describe('another device at the address', () => {
  it('is not loaded if it arrived after the last probe', async () => {
    const app = await openDeviceHub();
    await app.patchWorld({ network: 'secondRadar400' });

    await pressButton(app, /Web Interface/);

    expect(screen.getByRole('heading', { name: DIFFERENT_DEVICE })).toBeOnTheScreen();
    expect(queryWebView()).toBeNull();
  });

  it('is not loaded by Reload', async () => {
    const app = await openWebInterface();
    await advanceTime(1_000);
    await app.patchWorld({ network: 'secondRadar400' });

    await pressButton(app, 'Reload');

    expect(app.webViewHandle.reload).not.toHaveBeenCalled();
  });

  it('is noticed when a page has loaded, before the periodic probe', async () => {
    const app = await openWebInterface();
    await advanceTime(1_000);
    await app.patchWorld({ network: 'secondRadar400' });

    await callWebView('onLoadEnd', PAGE_EVENT);
    await advanceTime(100);

    expect(queryWebView()).toBeNull();
  });

  it('gives way to a new page when this device returns', async () => {
    const app = await openWebInterface();
    await app.patchWorld({ network: 'secondRadar400' });
    await advanceUntil(() => !queryWebView());
    await app.patchWorld({ network: 'radar400' });

    await pressButton(app, 'Retry');

    expect(queryWebView()).toBeOnTheScreen();
  });
});

describe('a firmware install', () => {
  const dispatchAction = action =>
    act(async () => screen.UNSAFE_getByType(Provider).props.store.dispatch(action));
  const startInstall = ({ device }) =>
    dispatchAction(
      installStarted({ deviceId: device.id, targetVersion: '1.2.21', phase: 'verifying' }),
    );

  it('replaces the page with a notice', async () => {
    await startInstall(await openWebInterface());

    expect(screen.getByText('A firmware update is in progress')).toBeOnTheScreen();
    expect(queryWebView()).toBeNull();
  });

  it('lets the page load again when it ends', async () => {
    await startInstall(await openWebInterface());

    await dispatchAction(installEnded());
    await advanceTime(500);

    expect(queryWebView()).toBeOnTheScreen();
  });
});

describe('browser data', () => {
  it('is kept apart for each device', async () => {
    const { device } = await openWebInterface();

    expect(queryWebView().props).toMatchObject({
      incognito: true,
      cacheEnabled: false,
      profile: device.id,
    });
  });

  it('has localStorage cleared before the first page only', async () => {
    await openWebInterface();
    const sessionValues = new Map();
    const pageGlobals = {
      indexedDB: {},
      localStorage: { clear: jest.fn() },
      sessionStorage: {
        getItem: key => sessionValues.get(key),
        setItem: (key, value) => sessionValues.set(key, value),
      },
    };
    const script = queryWebView().props.injectedJavaScriptBeforeContentLoaded;

    runInNewContext(script, pageGlobals);
    runInNewContext(script, pageGlobals);

    expect(pageGlobals.localStorage.clear).toHaveBeenCalledTimes(1);
  });
});

if (Platform.OS === 'android') {
  describe('on Android', () => {
    it('the back button goes back in the page first', async () => {
      const { webViewHandle } = await openWebInterface();
      await showSecondPage();

      await pressAndroidBackButton();

      expect(webViewHandle.goBack).toHaveBeenCalledTimes(1);
      expect(queryWebView()).toBeOnTheScreen();
    });

    it('the back button closes the screen on the first page', async () => {
      await openWebInterface();

      await pressAndroidBackButton();
      await advanceTime(1_000);

      expect(queryWebView()).toBeNull();
    });

    it('the Wi-Fi binding is held between probes', async () => {
      const { world } = await openWebInterface();

      await advanceTime(PROBE_INTERVAL_MS / 2);

      expect(world.isBoundToWifi()).toBe(true);
    });

    it('the Wi-Fi binding is released on closing', async () => {
      const app = await openWebInterface();

      await pressButton(app, 'Close');
      await advanceTime(1_000);

      expect(app.world.isBoundToWifi()).toBe(false);
    });
  });
}
