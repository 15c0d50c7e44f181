import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createLog } from '../../dev/simulator/sampleLogs';
import { openDeviceHub, pressButton, waitForText } from '../support/deviceScreens';
import { advanceTime } from '../support/renderApp';
import { readStoredRecords } from '../support/seedPhone';

const LOGS = [
  { name: 'flight_1.log', type: 'flight' },
  { name: 'radar_1.bin', type: 'radar' },
  { name: 'radar_2.bin', type: 'radar' },
];

/** Takes 10 s at `SLOW_RATE`. */
const SLOW_LOG = { name: 'slow.log', type: 'flight', sizeBytes: 2_000_000 };
const SLOW_RATE = { transferRateBitsPerSecond: 1_600_000 };

async function openDeviceLogs(logs = LOGS, patch = {}, simulatedDeviceId = 'radar400') {
  const app = await openDeviceHub(simulatedDeviceId);
  app.simulatedDevice.logs = logs.map(createLog);
  await app.patchWorld(patch);
  await pressButton(app, /^\W*Logs/);
  return app;
}

async function downloadLogs(app, ...names) {
  for (const name of names) {
    await app.user.press(screen.getByRole('checkbox', { name: new RegExp(name) }));
  }
  await pressButton(app, /^Download \d+ logs? ·/);
}

const getStoredLogs = async ({ phone }) => (await readStoredRecords(phone)).logFile;

describe('acceptance check 5: annunciator log types', () => {
  it('shows only the logs of the chosen type', async () => {
    const app = await openDeviceLogs();

    await app.user.press(screen.getByRole('radio', { name: 'Radar 2' }));

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });

  it('brings two logs of the second type into Local Logs with that type', async () => {
    const app = await openDeviceLogs();
    await app.user.press(screen.getByRole('radio', { name: 'Radar 2' }));

    await downloadLogs(app, 'radar_1', 'radar_2');
    await pressButton(app, 'View logs');

    expect(screen.getByRole('button', { name: /radar_1\.bin/ })).toHaveTextContent(/Radar · 1 kB/);
    expect(screen.getByRole('button', { name: /radar_2\.bin/ })).toHaveTextContent(/Radar · 1 kB/);
  });
});

describe('acceptance check 6: duplicate download', () => {
  async function downloadTwice() {
    const app = await openDeviceLogs();
    await downloadLogs(app, 'flight_1');
    await downloadLogs(app, 'flight_1');
    return app;
  }

  it('says that the log is already downloaded', async () => {
    await downloadTwice();

    const row = screen.getByRole('checkbox', { name: /flight_1/ });
    expect(row).toHaveTextContent(/Already downloaded/);
  });

  it('adds no second record', async () => {
    const app = await downloadTwice();

    expect(await getStoredLogs(app)).toHaveLength(1);
  });
});

describe('Device Logs', () => {
  it('has no type filter for an announcer', async () => {
    await openDeviceLogs(LOGS, {}, 'announcer500');

    expect(screen.queryAllByRole('radio')).toEqual([]);
  });

  it('selects only the filtered logs on Select all', async () => {
    const app = await openDeviceLogs();
    await app.user.press(screen.getByRole('radio', { name: 'Radar 2' }));

    await pressButton(app, 'Select all');

    expect(screen.getByRole('button', { name: 'Download 2 logs · 2 kB' })).toBeEnabled();
  });

  it('shows the bytes and the time left of a transfer', async () => {
    const app = await openDeviceLogs([SLOW_LOG], SLOW_RATE);

    await downloadLogs(app, 'slow');
    await advanceTime(4_000);

    expect(screen.getByText(/^Flight · 0\.\d of 2\.0 MB · \d s left$/)).toBeOnTheScreen();
  });

  it('goes on downloading after the user leaves', async () => {
    const app = await openDeviceLogs([SLOW_LOG], SLOW_RATE);
    await downloadLogs(app, 'slow');

    await pressButton(app, 'Back');
    await advanceTime(11_000);

    expect(await getStoredLogs(app)).toHaveLength(1);
  });

  it('stops on Cancel', async () => {
    const app = await openDeviceLogs([SLOW_LOG], SLOW_RATE);
    await downloadLogs(app, 'slow');

    await pressButton(app, 'Cancel');

    expect(screen.getByText('Download cancelled')).toBeOnTheScreen();
  });

  it('downloads a failed log on Retry', async () => {
    const app = await openDeviceLogs(LOGS, { logFault: 'serverError' });
    await downloadLogs(app, 'flight_1');
    await app.patchWorld({ logFault: 'none' });

    await pressButton(app, 'Retry');

    expect(screen.getByText('1 log saved')).toBeOnTheScreen();
  });

  it('says "Not enough storage" on the row', async () => {
    const app = await openDeviceLogs(LOGS, { freeStorageBytes: 1_999 });

    await downloadLogs(app, 'flight_1');

    const row = screen.getByRole('checkbox', { name: /flight_1/ });
    expect(row).toHaveTextContent(/Not enough storage/);
  });

  it('shows one message for a lost device', async () => {
    const app = await openDeviceLogs(LOGS, { logFault: 'deviceDropped' });

    await downloadLogs(app, 'flight_1', 'radar_1', 'radar_2');
    await waitForText('Lost the connection to the device');

    expect(screen.queryByText('Failed')).not.toBeOnTheScreen();
  });

  it('reads the list again on pull to refresh', async () => {
    const app = await openDeviceLogs();
    app.simulatedDevice.logs.push(createLog({ name: 'added.log' }));

    await act(async () => {
      void screen.UNSAFE_getByType(RefreshControl).props.onRefresh();
    });
    await advanceTime(500);

    expect(screen.getByText('added.log')).toBeOnTheScreen();
  });

  it('says how many entries could not be read', async () => {
    await openDeviceLogs(LOGS, { listingFault: 'malformedEntries' });

    expect(screen.getByText('2 entries could not be read')).toBeOnTheScreen();
  });

  it('names the limit of a listing that is too long', async () => {
    await openDeviceLogs(Array(20_001).fill({ name: 'a.log', content: '' }), {
      transferRateBitsPerSecond: null,
    });

    expect(screen.getByText(/more than 20,000 logs/)).toBeOnTheScreen();
  });

  it('has an empty state', async () => {
    await openDeviceLogs([]);

    expect(screen.getByText('No logs on this device')).toBeOnTheScreen();
  });
});
