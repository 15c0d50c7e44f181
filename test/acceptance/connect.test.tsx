import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton, waitForText } from '../support/deviceScreens';
import {
  advanceTime,
  createPlatformPhone,
  pressAndroidBackButton,
  renderApp,
} from '../support/renderApp';
import { readStoredRecords, seedDevice } from '../support/seedPhone';

const NOT_CONNECTED = 'Not connected to a device network';

async function openConnect(options = {}) {
  const app = await renderApp(createPlatformPhone(options));
  await pressButton(app, 'Connect Announcer 1000');
  return app;
}

async function checkConnection(options = {}) {
  const app = await openConnect(options);
  await pressButton(app, 'Check connection');
  return app;
}

describe('acceptance check 2: wrong network', () => {
  it('says so after the probe times out', async () => {
    await checkConnection({ network: 'home' });
    expect(screen.queryByText(NOT_CONNECTED)).not.toBeOnTheScreen();

    await advanceTime(7_000);

    expect(screen.getByText(NOT_CONNECTED)).toBeOnTheScreen();
  });

  it('connects on Retry once the phone has joined the device', async () => {
    const app = await checkConnection({ network: 'home' });
    await waitForText(NOT_CONNECTED);
    await app.patchWorld({ network: 'announcer1000' });

    await pressButton(app, 'Retry');

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });
});

describe('acceptance check 3: device saved', () => {
  it('stores the serial and version', async () => {
    const { phone } = await checkConnection();

    expect((await readStoredRecords(phone)).device).toMatchObject([
      { family: 'announcer1000', serial: 'A10-30951', firmwareVersion: '3.1.0' },
    ]);
  });

  it('opens Device Hub', async () => {
    await checkConnection();

    expect(screen.getByText('A10-30951')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Web Interface/ })).toBeEnabled();
  });
});

describe('Connect', () => {
  it('shows the Wi-Fi name pattern of the model', async () => {
    await openConnect();

    expect(screen.getByText('Announcer1000-XXXX')).toBeOnTheScreen();
  });

  it('names the model of a device that does not match', async () => {
    await checkConnection({ network: 'announcer500' });

    expect(screen.getByText('This device is model Announcer 500')).toBeOnTheScreen();
  });

  it('switches to the model that answered', async () => {
    const app = await checkConnection({ network: 'announcer500' });

    await pressButton(app, 'Switch to Announcer 500');

    expect(screen.getByText('A5-10482')).toBeOnTheScreen();
  });

  it('offers no switch to an unsupported model', async () => {
    await checkConnection({ deviceFault: 'unsupportedModel' });

    expect(screen.getByText('This device is model announcer2000')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Switch/ })).not.toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('opens the Wi-Fi settings', async () => {
      const app = await openConnect();

      await pressButton(app, 'Open Wi-Fi settings');

      expect(app.system.sentIntents).toEqual(['android.settings.WIFI_SETTINGS']);
    });

    it('returns to Home on the back button', async () => {
      await openConnect();

      await pressAndroidBackButton();
      await advanceTime(1_000);

      expect(screen.getByText('Which device is in your aircraft?')).toBeOnTheScreen();
    });
  } else {
    it("links to the app's settings for the Local Network permission", async () => {
      const app = await checkConnection({ deviceFault: 'connectionReset' });
      await waitForText(NOT_CONNECTED);

      await pressButton(app, 'Open app settings');

      expect(app.system.openedSettingsCount).toBe(1);
    });
  }
});

describe('Home', () => {
  it('marks the saved device that answers', async () => {
    const phone = createPlatformPhone({ network: 'radar400' });
    await seedDevice(phone, 'announcer500');
    await seedDevice(phone, 'radar400');

    await renderApp(phone);
    await advanceTime(1_000);

    expect(screen.getByRole('button', { name: /Connected now/ })).toHaveTextContent(/R4-20417/);
  });

  it('shows when the others were last connected', async () => {
    const phone = createPlatformPhone({ network: 'home' });
    await seedDevice(phone, 'announcer500', { lastConnectedAt: new Date().toISOString() });

    await renderApp(phone);

    expect(screen.getByText(/^Connected today, \d/)).toBeOnTheScreen();
  });

  it('offers Retry when the stored data cannot be read', async () => {
    const phone = createPlatformPhone();
    await seedDevice(phone, 'announcer500');
    phone.operations.failWhen('keyValueStorage.getAllKeys');
    const app = await renderApp(phone);
    phone.operations.clearFaults();

    await pressButton(app, 'Retry');

    expect(screen.getByText('A5-10482')).toBeOnTheScreen();
  });

  it('recovers from a render error', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const phone = createPlatformPhone({ network: 'home' });
    await seedDevice(phone, 'announcer500');
    // Intl throws on this tag when Home formats the last-connected time.
    phone.system.languageTag = 'not a language tag';
    const app = await renderApp(phone);
    phone.system.languageTag = 'en-US';
    await app.setAppState('active');

    await pressButton(app, 'Back to Home');

    expect(screen.getByText('A5-10482')).toBeOnTheScreen();
  });
});
