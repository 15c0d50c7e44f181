import { fireEvent, screen } from '@testing-library/react-native';
import { computeSha256 } from '../../dev/simulator/byteSource';
import { pressButton, waitForText } from '../support/deviceScreens';
import { openLocalLogs, openSendToSupport, selectAllLogs } from '../support/logScreens';
import { advanceTime } from '../support/renderApp';
import { OFFLINE } from '../support/uploads';

const DEVICE_DETAILS = 'Radar Annunciator 400, serial R4-20417, firmware 1.2.2';
const OVERSIZED_LOG = { remoteName: 'huge.bin', sizeBytes: 100_000_001, content: 'data' };

const getNoteField = () => screen.getByLabelText('Note (optional)');
const getContactField = () => screen.getByLabelText('Contact (optional)');

describe('acceptance check 7: offline upload queue', () => {
  it('says that internet is needed', async () => {
    await openSendToSupport(3, OFFLINE);

    expect(screen.getByText('Internet needed – switch networks')).toBeOnTheScreen();
  });

  it('queues the batch', async () => {
    const app = await openSendToSupport(3, OFFLINE);

    await pressButton(app, 'Send');

    expect(screen.getByText('Queued to send')).toBeOnTheScreen();
    expect(screen.getAllByText('Queued')).toHaveLength(3);
  });

  it('sends the bytes of each file once online, and shows each as uploaded', async () => {
    const app = await openSendToSupport(3, OFFLINE);
    await pressButton(app, 'Send');
    await pressButton(app, 'Done');

    await app.patchWorld({ network: 'home' });
    await advanceTime(1_000);

    expect(screen.getAllByText('Uploaded')).toHaveLength(3);
    expect(app.world.vendor.receivedUploads.map(upload => upload.sha256)).toEqual(
      app.logFiles.map(logFile => computeSha256(app.phone.readLocalFile(logFile.localPath))),
    );
  });
});

describe('Send to Support', () => {
  it('sends a selection in two taps from Local Logs', async () => {
    const app = await openLocalLogs(2);
    await selectAllLogs(app);

    await pressButton(app, 'Send 2 to support');
    await pressButton(app, 'Send');

    expect(app.world.vendor.receivedUploads).toHaveLength(2);
  });

  it('shows the number of files and their total size', async () => {
    await openSendToSupport(3);

    expect(screen.getByText('3 files')).toBeOnTheScreen();
    expect(screen.getByText('3 kB')).toBeOnTheScreen();
  });

  it('shows the rest of a long selection on request', async () => {
    const app = await openSendToSupport(7);

    await pressButton(app, 'Show 2 more');

    expect(screen.getByText('stored_7.log')).toBeOnTheScreen();
  });

  it('counts the characters of the note', async () => {
    const app = await openSendToSupport(1);

    await app.user.type(getNoteField(), 'Late call');

    expect(screen.getByText('9 / 1,000')).toBeOnTheScreen();
  });

  it('sends the note and the contact', async () => {
    const app = await openSendToSupport(1);
    fireEvent.changeText(getNoteField(), 'Late call');
    fireEvent.changeText(getContactField(), '555 0100');

    await pressButton(app, 'Send');
    await waitForText('Sent to support');

    expect(app.world.vendor.receivedUploads).toMatchObject([
      { note: 'Late call', contact: '555 0100' },
    ]);
  });

  it('fills in the contact of the last batch', async () => {
    const app = await openSendToSupport(1);
    fireEvent.changeText(getContactField(), '555 0100');
    await pressButton(app, 'Send');
    await pressButton(app, 'Done');

    await selectAllLogs(app);
    await pressButton(app, 'Send 1 to support');

    expect(getContactField()).toHaveDisplayValue('555 0100');
  });

  it('inserts the device details after the typed text', async () => {
    const app = await openSendToSupport(2);
    fireEvent.changeText(getNoteField(), 'Late call');

    await pressButton(app, 'Add device details');

    expect(getNoteField().props.value).toBe(`Late call\n${DEVICE_DETAILS}`);
  });

  it('says so when the device details would not fit', async () => {
    const app = await openSendToSupport(1);
    fireEvent.changeText(getNoteField(), 'a'.repeat(990));

    await pressButton(app, 'Add device details');

    expect(screen.getByText('The note is too long to add the details')).toBeOnTheScreen();
  });

  it('marks a file over 100 MB and offers to share it', async () => {
    const app = await openSendToSupport([OVERSIZED_LOG, {}]);

    await pressButton(app, 'Share huge.bin');

    expect(screen.getByText(/^Over 100 MB/)).toBeOnTheScreen();
    expect(app.system.shares).toMatchObject([{ files: [{ name: 'huge.bin' }] }]);
  });

  it('disables Send when every file is left out', async () => {
    await openSendToSupport([OVERSIZED_LOG]);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('keeps the note when the batch cannot be saved', async () => {
    const app = await openSendToSupport(1);
    fireEvent.changeText(getNoteField(), 'Late call');
    app.phone.operations.failWhen('keyValueStorage.setMany');

    await pressButton(app, 'Send');

    expect(screen.getByText('Could not save on this phone')).toBeOnTheScreen();
    expect(getNoteField()).toHaveDisplayValue('Late call');
  });
});

describe('leaving Send to Support', () => {
  async function leaveWithNote() {
    const app = await openSendToSupport(1);
    fireEvent.changeText(getNoteField(), 'Late call');
    await pressButton(app, 'Back');
    return app;
  }

  it('keeps the selection, and asks nothing if nothing was typed', async () => {
    const app = await openSendToSupport(1);

    await pressButton(app, 'Back');

    expect(screen.getByRole('checkbox', { name: /stored_1/ })).toBeChecked();
  });

  it('keeps the note on Keep editing', async () => {
    await pressButton(await leaveWithNote(), 'Keep editing');

    expect(getNoteField()).toHaveDisplayValue('Late call');
  });

  it('closes on Discard', async () => {
    await pressButton(await leaveWithNote(), 'Discard');

    expect(screen.queryByText('Send to Support')).not.toBeOnTheScreen();
  });
});

describe('Report a problem', () => {
  async function reportProblem(logCount) {
    const app = await openLocalLogs(logCount);
    await app.user.press(screen.getByRole('tab', { name: 'Home' }));
    await pressButton(app, /N123AB/);
    await pressButton(app, /Report a problem/);
    return app;
  }

  it('selects the latest logs of a device that is not connected', async () => {
    await reportProblem(6);

    const names = screen.getAllByText(/^stored_/).map(text => text.props.children);
    expect(names).toEqual(['stored_1.log', 'stored_2.log', 'stored_3.log', 'stored_4.log']);
  });

  it('puts the device details in the note', async () => {
    await reportProblem(1);

    expect(getNoteField().props.value).toBe(`${DEVICE_DETAILS}\n`);
  });

  it('sends neither a removed log nor removed details', async () => {
    const app = await reportProblem(2);
    await pressButton(app, 'Remove stored_1.log');
    await app.user.clear(getNoteField());

    await pressButton(app, 'Send');
    await waitForText('Sent to support');

    expect(app.world.vendor.receivedUploads).toMatchObject([
      { fileName: 'stored_2.log', note: '' },
    ]);
  });

  it('offers an email with the details for a device without logs', async () => {
    const app = await reportProblem(0);

    await pressButton(app, 'Email support');

    expect(app.system.openedUrls).toEqual([expect.stringContaining('R4-20417')]);
  });
});
