import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/deviceScreens';
import {
  deleteSelectedLogs,
  openLocalLogs,
  openLogsTab,
  selectAllLogs,
} from '../support/logScreens';
import { renderApp } from '../support/renderApp';
import { readStoredRecords, seedDevice, seedLogs } from '../support/seedPhone';

const EMPTY_MESSAGE = 'No logs yet – connect a device to download logs.';

async function openLogsOfTwoDevices() {
  const app = await openLocalLogs([{ remoteName: 'radar.log' }]);
  const otherDevice = await seedDevice(app.phone, 'announcer500', { nickname: 'N456CD' });
  await seedLogs(app.phone, otherDevice, [{ remoteName: 'announcer.log' }]);
  await app.restartApp();
  await openLogsTab(app);
  return app;
}

describe('acceptance check 1: empty start', () => {
  it('shows the empty message in Local Logs', async () => {
    await openLogsTab(await renderApp());

    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  it('leads from the empty message to the device families', async () => {
    const app = await renderApp();
    await openLogsTab(app);

    await pressButton(app, 'Connect a device');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('acceptance check 11: delete log', () => {
  it('removes the row and shows the empty state', async () => {
    const app = await openLocalLogs(1);
    await selectAllLogs(app);

    await deleteSelectedLogs(app);

    expect(screen.queryByText('stored_1.log')).not.toBeOnTheScreen();
    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  it('removes the file and the record', async () => {
    const app = await openLocalLogs(1);
    await selectAllLogs(app);

    await deleteSelectedLogs(app);

    expect(app.phone.disk.listFiles()).toEqual([]);
    expect((await readStoredRecords(app.phone)).logFile).toEqual([]);
  });

  it('keeps the log when the user does not confirm', async () => {
    const app = await openLocalLogs(1);
    await selectAllLogs(app);

    await pressButton(app, 'Delete');
    await pressButton(app, 'Cancel');

    expect(app.phone.disk.listFiles()).toHaveLength(1);
  });
});

describe('Local Logs', () => {
  it('shows the type, size, date, time and upload state of a log', async () => {
    await openLocalLogs([{ recordedAt: new Date(2027, 0, 3, 8, 52).toISOString() }]);

    expect(screen.getByText(/^Log · 1 kB · Jan 3, 8:52\sAM$/)).toBeOnTheScreen();
    expect(screen.getByText('Not sent')).toBeOnTheScreen();
  });

  it("follows the phone's locale and clock format after they change", async () => {
    const app = await openLocalLogs([{ recordedAt: new Date(2027, 0, 3, 16, 20).toISOString() }]);
    await app.setAppState('background');
    app.system.languageTag = 'en-GB';
    app.system.uses24HourClock = true;

    await app.setAppState('active');

    expect(screen.getByText(/3 Jan, 16:20$/)).toBeOnTheScreen();
  });

  it('lists the newest log first and an undated one last', async () => {
    await openLocalLogs([{ recordedAt: null }, {}, {}]);

    const names = screen.getAllByText(/^stored_/).map(text => text.props.children);
    expect(names).toEqual(['stored_2.log', 'stored_3.log', 'stored_1.log']);
  });

  it('groups the logs by device', async () => {
    await openLogsOfTwoDevices();

    expect(screen.getByText('N123AB · Radar Annunciator')).toBeOnTheScreen();
    expect(screen.getByText('N456CD · Announcer 500')).toBeOnTheScreen();
  });

  it('filters by device', async () => {
    const app = await openLogsOfTwoDevices();

    await app.user.press(screen.getByRole('radio', { name: 'N456CD' }));

    expect(screen.queryByText('radar.log')).not.toBeOnTheScreen();
    expect(screen.getByText('announcer.log')).toBeOnTheScreen();
  });

  it('never deletes a selected log that the filter hides', async () => {
    const app = await openLogsOfTwoDevices();
    await selectAllLogs(app);
    await app.user.press(screen.getByRole('radio', { name: 'N456CD' }));

    await deleteSelectedLogs(app);

    expect(app.phone.disk.listFiles()).toEqual([app.logFiles[0].localPath]);
  });

  it('lists a log whose device record is unreadable', async () => {
    const app = await openLocalLogs(1);
    app.system.storedValues.set(`device:${app.device.id}`, '{');

    await app.restartApp();
    await openLogsTab(app);

    expect(screen.getByText('Unknown device')).toBeOnTheScreen();
    expect(screen.getByText('stored_1.log')).toBeOnTheScreen();
  });

  it('starts a selection on a long press', async () => {
    const app = await openLocalLogs(2);

    await app.user.longPress(screen.getByText('stored_2.log'));

    expect(screen.getByRole('checkbox', { name: /stored_2/ })).toBeChecked();
  });

  it('shares the selection', async () => {
    const app = await openLocalLogs(2);
    await selectAllLogs(app);

    await pressButton(app, 'Share');

    expect(app.system.shares).toMatchObject([
      { files: [{ name: 'stored_1.log' }, { name: 'stored_2.log' }] },
    ]);
  });
});
