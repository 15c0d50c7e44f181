import { screen } from '@testing-library/react-native';
import {
  callWebView,
  DEVICE_PAGE_URL,
  openWebInterface,
  queryWebView,
} from '../support/webInterface';

const OUTSIDE_URL = 'https://manual.test/announcer';
const SECOND_PAGE_URL = `${DEVICE_PAGE_URL}about`;

const requestLoad = (url, fields = {}) =>
  callWebView('onShouldStartLoadWithRequest', { url, ...fields });
const openWindow = targetUrl => callWebView('onOpenWindow', { nativeEvent: { targetUrl } });
const reportNavigation = (url, canGoBack = true) =>
  callWebView('onNavigationStateChange', { url, canGoBack });

describe('acceptance check 4: web interface', () => {
  it('loads the device page', async () => {
    await openWebInterface();

    expect(queryWebView().props.source).toEqual({ uri: DEVICE_PAGE_URL });
  });

  it('opens an outside link outside the app', async () => {
    const { system } = await openWebInterface();

    const isAllowed = await requestLoad(OUTSIDE_URL);

    expect(isAllowed).toBe(false);
    expect(system.openedUrls).toEqual([OUTSIDE_URL]);
  });
});

describe('a navigation', () => {
  it('stays in the app on the origin of the device', async () => {
    const { system } = await openWebInterface();

    expect(await requestLoad(SECOND_PAGE_URL)).toBe(true);
    expect(system.openedUrls).toEqual([]);
  });

  it.each(['mailto:help@maker.test', 'tel:+15550100', 'HTTP://127.0.0.1:41010/'])(
    'hands %s to the phone',
    async url => {
      const { system } = await openWebInterface();

      expect(await requestLoad(url)).toBe(false);
      expect(system.openedUrls).toEqual([url]);
    },
  );

  it.each(['intent://scan#Intent;end', 'file:///notes.txt', 'data:text/html,page'])(
    'drops %s',
    async url => {
      const { system } = await openWebInterface();

      expect(await requestLoad(url)).toBe(false);
      expect(system.openedUrls).toEqual([]);
    },
  );

  it('drops an outside frame without opening a browser', async () => {
    const { system } = await openWebInterface();

    expect(await requestLoad(OUTSIDE_URL, { isTopFrame: false })).toBe(false);
    expect(system.openedUrls).toEqual([]);
  });

  it('says so when no app can open the link', async () => {
    const { system } = await openWebInterface();
    system.canOpenLinks = false;

    await requestLoad('tel:+15550100');

    expect(screen.getByText('No app on this phone can open that link.')).toBeOnTheScreen();
  });
});

describe('a new window', () => {
  it('opens an outside URL outside the app', async () => {
    const { system } = await openWebInterface();

    await openWindow(OUTSIDE_URL);

    expect(system.openedUrls).toEqual([OUTSIDE_URL]);
    expect(queryWebView().props.source).toEqual({ uri: DEVICE_PAGE_URL });
  });

  it('loads a device URL in the same view', async () => {
    await openWebInterface();

    await openWindow(SECOND_PAGE_URL);

    expect(queryWebView().props.source).toEqual({ uri: SECOND_PAGE_URL });
  });

  it('loads the same device URL a second time', async () => {
    await openWebInterface();
    await openWindow(SECOND_PAGE_URL);

    await openWindow(SECOND_PAGE_URL);

    expect(queryWebView().props.source).toEqual({ uri: `${SECOND_PAGE_URL}#` });
  });
});

describe('an outside navigation that started without asking', () => {
  it('is taken back once and opened outside once', async () => {
    const { system, webViewHandle } = await openWebInterface();

    await reportNavigation(OUTSIDE_URL);
    await reportNavigation(OUTSIDE_URL);

    expect(webViewHandle.stopLoading).toHaveBeenCalledTimes(1);
    expect(webViewHandle.goBack).toHaveBeenCalledTimes(1);
    expect(system.openedUrls).toEqual([OUTSIDE_URL]);
  });

  it('does not count as a failure of the device page', async () => {
    await openWebInterface();
    await reportNavigation(OUTSIDE_URL);

    await callWebView('onError', { nativeEvent: { url: OUTSIDE_URL } });

    expect(screen.queryByText('The page did not load')).not.toBeOnTheScreen();
  });

  it('is closed if there is no page to go back to', async () => {
    await openWebInterface();

    await reportNavigation(OUTSIDE_URL, false);

    expect(queryWebView()).toBeNull();
  });
});
