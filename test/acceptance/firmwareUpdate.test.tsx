import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton, waitForText } from '../support/deviceScreens';
import {
  CONFIRMATION,
  DO_NOT_FLY,
  openDownloadedUpdate,
  openFirmwareUpdate,
  startInstall,
} from '../support/firmwareScreens';
import { advanceTime, pressAndroidBackButton } from '../support/renderApp';
import { readStoredRecords } from '../support/seedPhone';

const LEAVE_QUESTION = 'Leave during the update?';

const queryButton = name => screen.queryByRole('button', { name });

async function verifyFirstStep() {
  const app = await openDownloadedUpdate();
  await startInstall(app, 'Install 1.2.21');
  await waitForText('Step 1 of 2 verified');
  return app;
}

async function startSlowInstall() {
  const app = await openDownloadedUpdate('announcer1000', {
    installBehavior: 'silentFor30Seconds',
  });
  await startInstall(app, 'Install 3.2.0');
  return app;
}

describe('acceptance check 8: intermediate path', () => {
  it('shows step 1 of 2 and offers only 1.2.21', async () => {
    await openDownloadedUpdate();

    expect(screen.getByText('Step 1 of 2: 1.2.21')).toBeOnTheScreen();
    expect(queryButton('Install 1.2.21')).toBeOnTheScreen();
    expect(queryButton('Install 1.2.3')).not.toBeOnTheScreen();
  });

  it('offers 1.2.3 after step 1 is verified, with a new confirmation', async () => {
    const app = await verifyFirstStep();

    await pressButton(app, 'Continue to 1.2.3');

    expect(screen.getByText('Step 2 of 2: 1.2.3')).toBeOnTheScreen();
    expect(queryButton('Install 1.2.3')).toBeDisabled();
  });

  it('shows step 2 after a kill between the steps, offline', async () => {
    const app = await verifyFirstStep();
    await app.patchWorld({ network: 'none', isMobileDataOn: false });

    await app.restartApp();
    await pressButton(app, /Step 2 of 2 remains/);
    await pressButton(app, /Update downloaded/);

    expect(screen.getByText('Step 2 of 2: 1.2.3')).toBeOnTheScreen();
  });

  it('shows the release notes of both steps in advance', async () => {
    await openFirmwareUpdate();

    expect(screen.getByText('Prepares the device for version 1.2.3.')).toBeOnTheScreen();
    expect(screen.getByText('More accurate heights over calm water.')).toBeOnTheScreen();
  });
});

describe('acceptance check 9: checksum mismatch', () => {
  async function downloadBadPackage() {
    const app = await openFirmwareUpdate('radar400', { packageFault: 'badHash' });
    await pressButton(app, /^Download update/);
    await waitForText('Validation failed');
    return app;
  }

  it('deletes the file and shows Retry, with no "Do not fly"', async () => {
    const { phone } = await downloadBadPackage();

    expect(phone.disk.listFiles()).toEqual([]);
    expect(queryButton('Retry')).toBeEnabled();
    expect(screen.queryByText(DO_NOT_FLY)).not.toBeOnTheScreen();
  });

  it('downloads again on Retry', async () => {
    const app = await downloadBadPackage();
    await app.patchWorld({ packageFault: 'none' });

    await pressButton(app, 'Retry');
    await waitForText(CONFIRMATION);

    expect(app.phone.disk.listFiles()).toHaveLength(2);
  });
});

describe('acceptance check 10: install drop', () => {
  it('is done when the device returns with the target after 30 s', async () => {
    const { phone } = await startSlowInstall();

    await waitForText('Update verified');

    expect((await readStoredRecords(phone)).updateRun).toMatchObject([{ state: 'done' }]);
  });

  it('shows the time left and the network to rejoin', async () => {
    await startSlowInstall();

    await waitForText('1:40');

    expect(screen.getByText('Rejoin Announcer1000-XXXX')).toBeOnTheScreen();
  });
});

describe('installing', () => {
  it('updates the announcer 500', async () => {
    const app = await openDownloadedUpdate('announcer500');

    await startInstall(app, 'Install 2.1.0');
    await waitForText('Update verified');

    expect(screen.getByText('N123AB reports version 2.1.0.')).toBeOnTheScreen();
  });

  it('needs the confirmation', async () => {
    await openDownloadedUpdate();

    expect(queryButton('Install 1.2.21')).toBeDisabled();
  });

  it('says why nothing was sent', async () => {
    const app = await openDownloadedUpdate();
    app.simulatedDevice.serial = 'R4-00002';

    await startInstall(app, 'Install 1.2.21');

    expect(screen.getByText(/^A different device answered/)).toBeOnTheScreen();
  });
});

describe('leaving during an install', () => {
  it("asks after the system's way back", async () => {
    const app = await startSlowInstall();

    // A swipe on iOS dispatches the same action as the header's button.
    await (Platform.OS === 'android' ? pressAndroidBackButton() : pressButton(app, 'Back'));

    expect(screen.getByText(LEAVE_QUESTION)).toBeOnTheScreen();
  });

  it('leaves logs and the Web Interface unavailable', async () => {
    const app = await startSlowInstall();

    await pressButton(app, 'Back');
    await pressButton(app, 'Leave');

    expect(queryButton(/Web Interface/)).toBeDisabled();
    expect(queryButton(/Logs/)).toBeDisabled();
  });

  it('leaves a way back to the progress on the Device Hub', async () => {
    const app = await startSlowInstall();
    await pressButton(app, 'Back');
    await pressButton(app, 'Leave');

    await pressButton(app, 'View progress');

    expect(screen.getByText('Verify the version')).toBeOnTheScreen();
  });

  it('does not abort it', async () => {
    const app = await startSlowInstall();

    await pressButton(app, 'Back');
    await pressButton(app, 'Leave');
    await advanceTime(35_000);

    expect(queryButton(/Firmware Update/)).toHaveTextContent(/Up to date/);
  });
});
