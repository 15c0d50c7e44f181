import { screen } from '@testing-library/react-native';
import { openDeviceHub, pressButton } from '../support/deviceScreens';
import { openLocalLogs, openSendToSupport, selectAllLogs } from '../support/logScreens';
import { advanceTime, pressAndroidBackButton, renderApp } from '../support/renderApp';
import { openTab, openVideos } from '../support/tabScreens';

async function pressBack() {
  await pressAndroidBackButton();
  await advanceTime(600);
}

const queryHeading = name => screen.queryByRole('heading', { name });

describe("Android's back button", () => {
  it.each([/^Logs/, /^Firmware Update/, 'Report a problem', 'Update history', 'About this device'])(
    'returns from %s to the Device Hub',
    async buttonName => {
      await pressButton(await openDeviceHub(), buttonName);

      await pressBack();

      expect(queryHeading('Device')).toBeOnTheScreen();
    },
  );

  it('closes the Log Viewer', async () => {
    await pressButton(await openLocalLogs(1), /stored_1/);

    await pressBack();

    expect(queryHeading('Local Logs')).toBeOnTheScreen();
  });

  it('ends the selection mode of Local Logs', async () => {
    await selectAllLogs(await openLocalLogs(1));

    await pressBack();

    expect(screen.getByRole('button', { name: 'Select' })).toBeOnTheScreen();
  });

  it('asks before it discards a note', async () => {
    const { user } = await openSendToSupport(1);
    await user.type(screen.getByLabelText('Note (optional)'), 'No callouts');

    await pressBack();

    expect(queryHeading('Discard what you typed?')).toBeOnTheScreen();
  });

  it('returns from Batch Details to Local Logs, not to the form', async () => {
    await pressButton(await openSendToSupport(1), 'Send');

    await pressBack();

    expect(queryHeading('Local Logs')).toBeOnTheScreen();
  });

  it('closes the player', async () => {
    await pressButton(await openVideos(), /^Mounting the LiDAR/);

    await pressBack();

    expect(queryHeading('Videos')).toBeOnTheScreen();
  });

  it.each([/^Theme/, /^Privacy/])('returns from %s to Settings', async buttonName => {
    const app = await renderApp();
    await openTab(app, 'Settings');
    await pressButton(app, buttonName);

    await pressBack();

    expect(queryHeading('Settings')).toBeOnTheScreen();
  });

  it('leaves the app from Home', async () => {
    await renderApp();

    expect(await pressAndroidBackButton()).toBe(false);
  });
});
