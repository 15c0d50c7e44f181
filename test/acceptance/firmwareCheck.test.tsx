import { screen } from '@testing-library/react-native';
import { createPackage } from '../fakes/samplePackages';
import { openDeviceHub, pressButton, waitForText } from '../support/deviceScreens';
import { openDownloadedUpdate, openFirmwareUpdate } from '../support/firmwareScreens';

const INTERNET_NEEDED = 'Internet needed – switch networks';
const LATER_STEP_MISSING = 'A later step is not downloaded yet';
const UP_TO_DATE_DEVICES = { radar400: { firmwareVersion: '1.2.3' } };

const getButton = name => screen.getByRole('button', { name });

describe('Home', () => {
  it('shows that a device has an update', async () => {
    const app = await openDeviceHub();

    await pressButton(app, 'Back');

    expect(getButton(/N123AB/)).toHaveTextContent(/Update available/);
  });

  it('shows that the update is downloaded', async () => {
    const app = await openDownloadedUpdate();

    await app.restartApp();

    expect(getButton(/N123AB/)).toHaveTextContent(/Update ready to install/);
  });
});

describe('the update card of a disconnected device', () => {
  it('opens Firmware Update while the three actions are disabled', async () => {
    const app = await openDeviceHub('radar400', { network: 'home' });
    expect(getButton(/Firmware Update/)).toBeDisabled();

    await pressButton(app, /Update available/);

    expect(getButton(/^Download update/)).toBeEnabled();
  });

  it('says when the manifest was checked', async () => {
    await openDeviceHub('radar400', { network: 'home' });

    expect(getButton(/Update available/)).toHaveTextContent(/Checked today/);
  });

  it('says that it never was', async () => {
    await openDeviceHub('radar400', { network: 'none', isMobileDataOn: false });

    expect(screen.getByText('Never checked')).toBeOnTheScreen();
  });

  it('says that the check failed', async () => {
    await openDeviceHub('radar400', { network: 'home', manifestFault: 'serverError' });

    expect(screen.getByText('Could not check')).toBeOnTheScreen();
  });
});

describe('Firmware Update', () => {
  it('says that the latest version is up to date', async () => {
    await openFirmwareUpdate('radar400', { devices: UP_TO_DATE_DEVICES });

    expect(screen.getByRole('heading', { name: 'Up to date' })).toBeOnTheScreen();
  });

  it('does not say "Up to date" after a failed check', async () => {
    const app = await openFirmwareUpdate('radar400', { devices: UP_TO_DATE_DEVICES });
    await app.patchWorld({ manifestFault: 'serverError' });

    await pressButton(app, 'Check again');

    expect(screen.getByRole('heading', { name: 'Could not check' })).toBeOnTheScreen();
    expect(screen.queryByText('Up to date')).not.toBeOnTheScreen();
  });

  it('offers support when there is no path', async () => {
    await openFirmwareUpdate('radar400', { devices: { radar400: { firmwareVersion: '1.0.0' } } });

    expect(screen.getByText('No supported update path – contact support')).toBeOnTheScreen();
    expect(getButton('Contact support')).toBeEnabled();
  });

  it('needs internet for its first check', async () => {
    await openFirmwareUpdate('radar400', { isMobileDataOn: false });

    await waitForText(INTERNET_NEEDED);

    expect(getButton('Check for updates')).toBeEnabled();
  });

  it('keeps a stored package usable after a check without internet', async () => {
    const app = await openDownloadedUpdate();
    await app.patchWorld({ isMobileDataOn: false });

    await pressButton(app, 'Check again');
    await waitForText(INTERNET_NEEDED);

    expect(getButton('Install 1.2.21')).toBeOnTheScreen();
  });

  it('refuses a download without enough storage', async () => {
    const app = await openFirmwareUpdate('radar400', { freeStorageBytes: 1_000 });

    await pressButton(app, /^Download update/);

    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  });
});

describe('a path whose second package was replaced after the download', () => {
  async function openIncompleteUpdate() {
    const app = await openDeviceHub();
    const { vendor } = app.phone.world;
    const firstStep = { family: 'radar400', version: '1.2.21', fromVersions: ['1.2.2'] } as const;
    const secondStep = { family: 'radar400', version: '1.2.3', fromVersions: ['1.2.21'] } as const;
    vendor.packages = [createPackage(firstStep), createPackage(secondStep)];
    await pressButton(app, /Firmware Update/);
    await pressButton(app, /^Download update/);
    await waitForText('Install 1.2.21');
    vendor.packages[1] = createPackage({ ...secondStep, sizeBytes: 200_000 });
    await pressButton(app, 'Check again');
    await waitForText(LATER_STEP_MISSING);
    return app;
  }

  it('shows how much of the path is stored', async () => {
    await openIncompleteUpdate();

    expect(screen.getByText('100 of 300 kB')).toBeOnTheScreen();
  });

  it('downloads the missing package from the banner', async () => {
    const app = await openIncompleteUpdate();

    await pressButton(app, 'Download');
    await waitForText('Install 1.2.21');

    expect(screen.queryByText(LATER_STEP_MISSING)).not.toBeOnTheScreen();
  });
});
