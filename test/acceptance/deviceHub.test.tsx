import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { openDeviceHub, pressButton, waitForText } from '../support/deviceScreens';
import { advanceTime, pressAndroidBackButton } from '../support/renderApp';
import { readStoredRecords } from '../support/seedPhone';

const THREE_LOGS = { devices: { radar400: { logSet: { logCount: 3, sizeBytes: 50_000 } } } };

async function openHubWithSavedLogs() {
  const app = await openDeviceHub('radar400', THREE_LOGS);
  await pressButton(app, 'Download 3 new logs · 150 kB');
  return app;
}

async function openUnreachableHub() {
  const app = await openDeviceHub();
  await app.patchWorld({ deviceFault: 'timeout' });
  await waitForText('Not connected');
  return app;
}

describe('Device Hub', () => {
  it('probes every 10 s', async () => {
    const { simulatedDevice } = await openDeviceHub();
    const initialRequestCount = simulatedDevice.requestLog.length;

    await advanceTime(30_000);

    expect(simulatedDevice.requestLog.length - initialRequestCount).toBe(3);
  });

  it.each(['Web Interface', 'Logs', 'Firmware Update'])(
    'disables %s while the device is unreachable',
    async name => {
      await openUnreachableHub();

      expect(screen.getByRole('button', { name: new RegExp(`^\\W*${name}`) })).toBeDisabled();
    },
  );

  it('names the network to join', async () => {
    await openUnreachableHub();

    expect(screen.getByText('Join Radar400-XXXX')).toBeOnTheScreen();
  });

  it('connects again on Reconnect', async () => {
    const app = await openUnreachableHub();
    await app.patchWorld({ deviceFault: 'none' });

    await pressButton(app, 'Reconnect');

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  it('switches to a different device that answers', async () => {
    const app = await openDeviceHub();
    await app.patchWorld({ network: 'secondRadar400' });
    await waitForText('A different device is connected');

    await pressButton(app, 'Switch to R4-20988');

    expect(screen.getByText('R4-20988')).toBeOnTheScreen();
    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  it('downloads the new logs in two taps from launch', async () => {
    const { phone } = await openHubWithSavedLogs();

    expect((await readStoredRecords(phone)).logFile).toHaveLength(3);
  });

  it('leads from the result to the saved logs', async () => {
    const app = await openHubWithSavedLogs();

    await pressButton(app, 'View logs');

    expect(screen.getByText('flight_0003.log')).toBeOnTheScreen();
  });

  it('stores a new name', async () => {
    const app = await openDeviceHub();
    await pressButton(app, 'Device options');
    await pressButton(app, /Rename/);

    await app.user.clear(screen.getByLabelText('Name'));
    await app.user.type(screen.getByLabelText('Name'), ' N456CD ');
    await pressButton(app, 'Save');

    expect((await readStoredRecords(app.phone)).device).toMatchObject([{ nickname: 'N456CD' }]);
  });

  it('shows a failed rename in the dialog', async () => {
    const app = await openDeviceHub();
    await pressButton(app, 'Device options');
    await pressButton(app, /Rename/);
    app.phone.operations.failWhen('keyValueStorage.setMany');

    await pressButton(app, 'Save');

    expect(screen.getByText('Could not save on this phone')).toBeOnTheScreen();
  });

  describe('Forget device', () => {
    async function openForgetDialog() {
      const app = await openHubWithSavedLogs();
      await pressButton(app, 'Device options');
      await pressButton(app, /Forget device/);
      return app;
    }

    it('gives the number of logs that go with it', async () => {
      await openForgetDialog();

      expect(screen.getByText(/Its 3 logs on this phone/)).toBeOnTheScreen();
    });

    it('removes its records and files', async () => {
      const app = await openForgetDialog();

      await pressButton(app, /^Forget$/);

      const { device, downloadedLogKeys, logFile } = await readStoredRecords(app.phone);
      const remains = [device, downloadedLogKeys, logFile, app.phone.disk.listFiles()];
      expect(remains.flat()).toEqual([]);
    });

    it('returns to Home', async () => {
      const app = await openForgetDialog();

      await pressButton(app, /^Forget$/);

      expect(screen.getByText('Which device is in your aircraft?')).toBeOnTheScreen();
    });
  });

  if (Platform.OS === 'android') {
    it('stays open when the back button closes its sheet', async () => {
      const app = await openDeviceHub();
      await pressButton(app, 'Device options');

      await pressAndroidBackButton();
      await advanceTime(1_000);

      expect(screen.getByText('Serial')).toBeOnTheScreen();
    });

    it('closes a dialog on the back button', async () => {
      const app = await openDeviceHub();
      await pressButton(app, 'Device options');
      await pressButton(app, /Rename/);

      await pressAndroidBackButton();

      expect(screen.queryByText('Rename device')).not.toBeOnTheScreen();
    });
  }
});
