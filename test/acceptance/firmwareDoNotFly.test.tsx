import { screen } from '@testing-library/react-native';
import { TEST_APP_CONFIG } from '../support/createTestPhone';
import { openDeviceHub, pressButton, waitForText } from '../support/deviceScreens';
import {
  DO_NOT_FLY,
  openDownloadedUpdate,
  openFailedUpdate,
  startInstall,
} from '../support/firmwareScreens';

const SUPPORT_DETAILS = [
  'Model: Radar Annunciator 400',
  'Serial: R4-20417',
  'Version before the update: 1.2.2',
  'Target version: 1.2.21',
];

const queryWarning = () => screen.queryByText(DO_NOT_FLY);

async function openUpdateHistory(app) {
  await pressButton(app, 'Back');
  await pressButton(app, /Update history/);
}

async function clearWarning(app) {
  await pressButton(app, /^Cleared by support\?/);
  await pressButton(app, 'Remove warning');
}

describe('"Do not fly"', () => {
  it('says what the device reported', async () => {
    await openFailedUpdate();

    expect(
      screen.getByText('The device reports 1.2.2. It should report 1.2.21.'),
    ).toBeOnTheScreen();
  });

  it('shows on the Hub', async () => {
    const app = await openFailedUpdate();

    await pressButton(app, 'Back');

    expect(queryWarning()).toBeOnTheScreen();
  });

  it("shows on Home after a restart, with the device's name", async () => {
    const app = await openFailedUpdate();

    await app.restartApp();

    expect(queryWarning()).toBeOnTheScreen();
    expect(screen.getByText('N123AB · Radar Annunciator 400')).toBeOnTheScreen();
  });

  it('shows on Home after a kill during the install', async () => {
    const app = await openDownloadedUpdate('radar400', { installBehavior: 'neverReturns' });
    await startInstall(app, 'Install 1.2.21');

    await app.restartApp();

    expect(queryWarning()).toBeOnTheScreen();
    expect(screen.getByText('Update not verified')).toBeOnTheScreen();
  });

  it.each([[['unverifiedInstall']], [['device']], [['unverifiedInstall', 'device']]])(
    'shows on Home when the records %j are unreadable',
    async recordTypes => {
      const app = await openFailedUpdate();
      recordTypes.forEach(type => app.system.storedValues.set(`${type}:${app.device.id}`, '{'));

      await app.restartApp();

      expect(queryWarning()).toBeOnTheScreen();
    },
  );

  it('shows when the launch fails after it has loaded', async () => {
    const app = await openFailedUpdate();
    app.phone.operations.failWhen('fileSystem.mkdir');

    await app.restartApp();

    expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
    expect(queryWarning()).toBeOnTheScreen();
  });

  it('stays until a retry is verified', async () => {
    const app = await openFailedUpdate();

    await startInstall(app, 'Retry update');
    expect(queryWarning()).toBeOnTheScreen();

    await waitForText('Step 1 of 2 verified');
    expect(queryWarning()).not.toBeOnTheScreen();
  });

  it('opens Firmware Update on Retry, with no network', async () => {
    const app = await openFailedUpdate();
    await app.patchWorld({ network: 'none', isMobileDataOn: false });
    await app.restartApp();

    await pressButton(app, 'Retry update');

    expect(screen.getByText('Step 1 of 2: 1.2.21')).toBeOnTheScreen();
  });

  it('goes when the user confirms that support has cleared the device', async () => {
    const app = await openFailedUpdate();

    await clearWarning(app);

    expect(queryWarning()).not.toBeOnTheScreen();
  });
});

describe('Contact support', () => {
  it('opens an email with the model, serial and versions', async () => {
    const app = await openFailedUpdate();

    await pressButton(app, 'Contact support');

    const emailUrl = new URL(app.system.openedUrls[0]);
    expect(emailUrl.pathname).toBe(TEST_APP_CONFIG.supportEmail);
    expect(emailUrl.searchParams.get('body')).toContain(SUPPORT_DETAILS.join('\r\n'));
  });

  it('offers the details to copy', async () => {
    const app = await openFailedUpdate();
    await pressButton(app, 'Contact support');

    await pressButton(app, 'Copy details');

    expect(app.system.clipboardText).toContain(SUPPORT_DETAILS.join('\n'));
  });
});

describe('Update History', () => {
  it('is empty before the first install', async () => {
    const app = await openDeviceHub();

    await pressButton(app, /Update history/);

    expect(screen.getByText('No updates yet')).toBeOnTheScreen();
  });

  it('lists a failed install and its clearance', async () => {
    const app = await openFailedUpdate();
    await clearWarning(app);

    await openUpdateHistory(app);

    expect(screen.getByText('Failed')).toBeOnTheScreen();
    expect(screen.getByText('Cleared by support')).toBeOnTheScreen();
  });

  it('copies an entry for the maintenance record', async () => {
    const app = await openDownloadedUpdate('announcer500');
    await startInstall(app, 'Install 2.1.0');
    await waitForText('Update verified');
    await openUpdateHistory(app);

    await pressButton(app, 'Copy entry');

    expect(app.system.clipboardText.split('\n')).toEqual([
      'Firmware update',
      expect.stringMatching(/^Date: Jan 1[01], 2027, /),
      'Name: N123AB',
      'Model: Announcer 500',
      'Serial: A5-10482',
      'From version: 2.0.4',
      'To version: 2.1.0',
      'Result: Verified',
      'The device reported 2.1.0.',
      `Package SHA-256: ${app.world.receivedFirmware[0].sha256}`,
    ]);
  });
});
