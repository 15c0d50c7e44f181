import { screen } from '@testing-library/react-native';
import { pressButton, waitForText } from '../support/deviceScreens';
import {
  deleteSelectedLogs,
  openLogsTab,
  openSendToSupport,
  selectAllLogs,
} from '../support/logScreens';
import { advanceTime } from '../support/renderApp';
import { OFFLINE, SLOW_LOG, SLOW_RATE } from '../support/uploads';

async function sendLogs(logs, options?) {
  const app = await openSendToSupport(logs, options);
  await pressButton(app, 'Send');
  return app;
}

const getReferenceCode = ({ world }) => world.vendor.receivedUploads[0].referenceCode;

const showSentBatches = ({ user }) =>
  user.press(screen.getByRole('radio', { name: 'Sent to support' }));

describe('Batch Details', () => {
  it('copies the reference code', async () => {
    const app = await sendLogs(2);

    await pressButton(app, 'Copy');

    expect(app.system.clipboardText).toBe(getReferenceCode(app));
  });

  it('names a log whose record is unreadable as such', async () => {
    const app = await sendLogs(1, OFFLINE);
    const storageKey = [...app.system.storedValues.keys()].find(key => key.startsWith('logFile:'));
    app.system.storedValues.set(storageKey, '{');
    await app.restartApp();

    await openLogsTab(app);
    await showSentBatches(app);
    await pressButton(app, /No reference code yet/);

    expect(screen.getByText('Unreadable log')).toBeOnTheScreen();
  });

  it('shows the progress of the file in flight', async () => {
    await sendLogs([SLOW_LOG], SLOW_RATE);

    await advanceTime(5_000);

    expect(screen.getByText(/^1\d\d of 200 kB$/)).toBeOnTheScreen();
  });

  it('counts down to a retry', async () => {
    await sendLogs(1, { uploadFault: 'serverError' });
    await waitForText('Trying again in 8 s');

    await advanceTime(3_000);

    expect(screen.getByText('Trying again in 5 s')).toBeOnTheScreen();
  });

  it('gives the cause of a failed file', async () => {
    await sendLogs(3, { uploadFault: 'partialBatch' });

    expect(screen.getByText('Support’s server refused this file')).toBeOnTheScreen();
  });

  it('completes a partial batch on Resend failed files', async () => {
    const app = await sendLogs(3, { uploadFault: 'partialBatch' });
    await app.patchWorld({ uploadFault: 'none' });

    await pressButton(app, 'Resend failed files');

    expect(screen.getAllByText('Uploaded')).toHaveLength(3);
  });

  it('returns to the unsent logs when a queued batch is cancelled', async () => {
    const app = await sendLogs(2, OFFLINE);

    await pressButton(app, 'Cancel sending');
    await pressButton(app, 'Don’t send');

    expect(screen.getAllByText('Not sent')).toHaveLength(2);
  });

  it('offers no Cancel for a finished batch', async () => {
    await sendLogs(1);

    expect(screen.getByText('Sent to support')).toBeOnTheScreen();
    expect(screen.queryByText('Cancel sending')).not.toBeOnTheScreen();
  });
});

describe('Sent to support', () => {
  it('keeps the reference code reachable after the last log is deleted', async () => {
    const app = await sendLogs(1);
    await pressButton(app, 'Done');
    await selectAllLogs(app);
    await deleteSelectedLogs(app);

    await showSentBatches(app);
    await pressButton(app, new RegExp(getReferenceCode(app)));

    expect(screen.getByText('stored_1.log')).toBeOnTheScreen();
  });

  it('lists a queued batch with its date and state', async () => {
    const app = await sendLogs(2, OFFLINE);
    await pressButton(app, 'Done');

    await showSentBatches(app);

    expect(screen.getByText('Today')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^2 logs · / })).toHaveTextContent(/Queued/);
  });

  it('counts queued logs on the tab and on Home', async () => {
    const app = await sendLogs(2, OFFLINE);
    await pressButton(app, 'Done');

    await app.user.press(screen.getByRole('tab', { name: 'Home' }));

    expect(screen.getByRole('tab', { name: 'Logs, 2 logs not sent yet' })).toBeOnTheScreen();
    expect(screen.getByText('2 logs queued')).toBeOnTheScreen();
  });
});
