import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { openDeviceHub, pressButton, waitForText } from '../support/deviceScreens';
import {
  DO_NOT_FLY,
  openDownloadedUpdate,
  openFailedUpdate,
  startInstall,
} from '../support/firmwareScreens';
import { openSendToSupport } from '../support/logScreens';
import { advanceUntil } from '../support/renderApp';

const announceSpy = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

const getAnnouncements = (pattern = /./) =>
  announceSpy.mock.calls.map(([message]) => message).filter(message => pattern.test(message));

async function disconnectDevice(app) {
  await app.patchWorld({ network: 'none' });
  await waitForText('Reconnect');
}

beforeEach(() => announceSpy.mockClear());

describe('a connection change', () => {
  it('is announced once, with two screens of the device open', async () => {
    const app = await openDeviceHub();
    await pressButton(app, /^Logs/);

    await disconnectDevice(app);

    expect(getAnnouncements(/^Not connected$/)).toHaveLength(1);
  });

  it('is announced when the device is back', async () => {
    const app = await openDeviceHub();
    await pressButton(app, /^Logs/);
    await disconnectDevice(app);

    await app.patchWorld({ network: 'radar400' });
    await advanceUntil(() => !screen.queryByText(/Radar400-/));

    expect(getAnnouncements().at(-1)).toBe('Connected');
  });

  it('is not announced again on a return to the screen', async () => {
    const app = await openDeviceHub();
    await disconnectDevice(app);

    await pressButton(app, 'About this device');
    await pressButton(app, 'Back');

    expect(getAnnouncements(/^Not connected$/)).toHaveLength(1);
  });
});

describe('progress', () => {
  it('of a long download is announced five times', async () => {
    const app = await openDeviceHub('radar400', { transferRateBitsPerSecond: 400_000 });
    await app.patchWorld({
      devices: { radar400: { logSet: { logCount: 20, sizeBytes: 20_000 } } },
    });
    await pressButton(app, /^Logs/);
    await pressButton(app, 'Select all');

    await pressButton(app, /^Download 20 logs/);
    await waitForText('20 logs saved');

    expect(getAnnouncements(/^Downloading/)).toHaveLength(5);
  });

  it('of a long upload is announced five times', async () => {
    const app = await openSendToSupport(20, { latencyMs: 500 });

    await pressButton(app, 'Send');
    await waitForText(/^Quote this code/);

    expect(getAnnouncements(/^Sending/)).toHaveLength(5);
  });

  it('of an install is announced from the upload to the result', async () => {
    const app = await openDownloadedUpdate('radar400', { transferRateBitsPerSecond: 800_000 });

    await startInstall(app, 'Install 1.2.21');
    await waitForText('Step 1 of 2 verified');

    expect(getAnnouncements(/^Sending the|restarting|verified/)).toEqual([
      'Sending the update',
      'The device is restarting',
      'Step 1 of 2 verified',
    ]);
  });
});

it('announces "Do not fly" once, although three screens show it', async () => {
  await openFailedUpdate();

  expect(getAnnouncements(/^Do not fly/)).toEqual([DO_NOT_FLY]);
});

it('does not let one announcement interrupt another', async () => {
  await openFailedUpdate();

  expect(announceSpy).toHaveBeenCalledWith(DO_NOT_FLY, { queue: true });
});

describe('the screen behind a sheet', () => {
  it('is hidden from screen readers', async () => {
    const app = await openDeviceHub();

    await pressButton(app, 'Device options');

    expect(screen.queryByRole('button', { name: /Web Interface/ })).toBeNull();
  });

  it('is reachable again when the sheet closes', async () => {
    const app = await openDeviceHub();
    await pressButton(app, 'Device options');

    await pressButton(app, 'Close');

    expect(screen.getByRole('button', { name: /Web Interface/ })).toBeOnTheScreen();
  });
});
