import { screen } from '@testing-library/react-native';
import { darkColors } from '../../src/constants/theme';
import { downloadPackages } from '../../src/services/firmware/downloadPackages';
import { advanceTime as advanceClock, advanceUntilSettled } from '../support/advanceTime';
import { TEST_APP_CONFIG } from '../support/createTestPhone';
import { pressButton } from '../support/deviceScreens';
import { advanceTime, createPlatformPhone, renderApp } from '../support/renderApp';
import { readStoredRecords, seedDevice, seedLogs, seedRecords } from '../support/seedPhone';
import { openTab } from '../support/tabScreens';

const UPLOADED = { uploadState: 'uploaded', uploadRef: 'RO-7K3M9Q' } as const;

async function openSettings(phone = createPlatformPhone({ network: 'home' })) {
  const app = await renderApp(phone);
  await openTab(app, 'Settings');
  return app;
}

/** Two uploaded logs and one that is not, of 1 kB each. */
async function openSettingsWithLogs() {
  const phone = createPlatformPhone({ network: 'home' });
  const logFiles = await seedLogs(phone, await seedDevice(phone), [UPLOADED, UPLOADED, {}]);
  return { ...(await openSettings(phone)), logFiles };
}

/** Both packages of the annunciator's update are stored, and it has installed the first. */
async function openSettingsWithPackages() {
  const phone = createPlatformPhone({ network: 'home' });
  const device = await seedDevice(phone, 'radar400');
  const { store } = await phone.launchApp();
  await advanceClock(15_000);
  await advanceUntilSettled(store.dispatch(downloadPackages(device.id)));
  await seedRecords(phone, { device: [{ ...device, firmwareVersion: '1.2.21' }] });
  return openSettings(phone);
}

async function chooseTheme(app, name) {
  await pressButton(app, /Theme/);
  await app.user.press(screen.getByRole('radio', { name }));
  await advanceTime(600);
}

describe('the theme', () => {
  it('stays dark after a restart', async () => {
    const app = await openSettings();
    await chooseTheme(app, /Dark/);

    await app.restartApp();

    expect(screen.getByText('Roundout')).toHaveStyle({ color: darkColors.text });
  });

  it('reports a choice that could not be saved', async () => {
    const app = await openSettings();
    app.phone.operations.failWhen('keyValueStorage.setMany');

    await chooseTheme(app, /Dark/);

    expect(screen.getByText('Could not save on this phone')).toBeOnTheScreen();
  });
});

describe('storage', () => {
  it('shows what the logs use', async () => {
    await openSettingsWithLogs();

    expect(screen.getByText('3 kB used on this phone')).toBeOnTheScreen();
  });

  it('shows what the packages use', async () => {
    await openSettingsWithPackages();

    expect(screen.getByText('2.4 MB used on this phone')).toBeOnTheScreen();
  });

  it('offers no removal when there is nothing to remove', async () => {
    await openSettings();

    expect(screen.getByRole('button', { name: /Remove uploaded logs/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: /Remove unneeded packages/ })).toBeDisabled();
  });

  it('removes only the uploaded logs', async () => {
    const app = await openSettingsWithLogs();
    await pressButton(app, /Remove uploaded logs/);

    await pressButton(app, 'Remove');

    expect((await readStoredRecords(app.phone)).logFile).toEqual([app.logFiles[2]]);
    expect(screen.getByText('2 kB freed')).toBeOnTheScreen();
  });

  it('removes nothing on Cancel', async () => {
    const app = await openSettingsWithLogs();
    await pressButton(app, /Remove uploaded logs/);

    await pressButton(app, 'Cancel');

    expect((await readStoredRecords(app.phone)).logFile).toHaveLength(3);
  });

  it('removes only the package that no saved device needs', async () => {
    const app = await openSettingsWithPackages();
    await pressButton(app, /Remove unneeded packages/);

    await pressButton(app, 'Remove');

    const { firmwarePackage } = await readStoredRecords(app.phone);
    const storedVersions = firmwarePackage
      .filter(entry => entry.localPath)
      .map(entry => entry.version);
    expect(storedVersions).toEqual(['1.2.3']);
  });
});

describe('help and privacy', () => {
  it('opens an email to support', async () => {
    const app = await openSettings();

    await pressButton(app, /Contact support/);

    expect(app.system.openedUrls).toEqual([
      `mailto:${TEST_APP_CONFIG.supportEmail}?subject=Roundout%201.0.0&body=`,
    ]);
  });

  it('shows the version of the app', async () => {
    await openSettings();

    expect(screen.getByText('Version 1.0.0 (1)')).toBeOnTheScreen();
  });

  it('lists the requests that the user does not start', async () => {
    const app = await openSettings();

    await pressButton(app, /Privacy/);

    for (const title of ['Internet check', 'Update list', 'Video thumbnails', 'Connection check']) {
      expect(screen.getByText(title)).toBeOnTheScreen();
    }
  });
});
