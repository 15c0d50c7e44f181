import { computeSha256, readAllBytes } from '../../dev/simulator/byteSource';
import { expect, test } from './support/fixtures';

const EMPTY_MESSAGE = 'No logs yet – connect a device to download logs.';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/** Downloads every log of the announcer 1000, and ends in Local Logs. */
async function storeLogs({ page, openApp, simulator }, logSet) {
  await simulator.updateState({ devices: { announcer1000: { logSet } } });
  await openApp();
  await page.getByRole('button', { name: 'Connect Announcer 1000' }).click();
  await getButton(page, 'Check connection').click();
  await getButton(page, /^Download \d+ new log/).click();
  await getButton(page, 'View logs').click();
}

async function selectAllLogs(page) {
  await getButton(page, 'Select').click();
  await getButton(page, 'Select all').click();
}

test('acceptance check 1: Local Logs starts empty', async ({ page, openApp }) => {
  await openApp();

  await page.getByRole('tab', { name: 'Logs' }).click();

  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
});

test('acceptance check 7: a queued batch is sent once online', async ({
  page,
  openApp,
  simulator,
}) => {
  await storeLogs({ page, openApp, simulator }, { logCount: 3, sizeBytes: 300_000 });
  await simulator.updateState({ isMobileDataOn: false });
  await selectAllLogs(page);
  await getButton(page, 'Send 3 to support').click();
  await expect(page.getByText('Internet needed – switch networks')).toBeVisible();
  await getButton(page, 'Send').click();
  await expect(page.getByText('Queued to send')).toBeVisible();
  await getButton(page, 'Done').click();

  await simulator.updateState({ network: 'home' });

  await expect(getButton(page, /Uploaded/)).toHaveCount(3);
  const { receivedUploads } = await simulator.getState();
  expect(receivedUploads.map(upload => upload.sha256)).toEqual(
    simulator.world.devices.announcer1000.logs.map(log => computeSha256(readAllBytes(log.content))),
  );
});

test('acceptance check 11: a deleted log is gone', async ({ page, openApp, simulator }) => {
  await storeLogs({ page, openApp, simulator }, { logCount: 1, sizeBytes: 1_000 });
  await selectAllLogs(page);

  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();

  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  await expect
    .poll(() =>
      page.evaluate(async () => {
        const documents = await (
          await navigator.storage.getDirectory()
        ).getDirectoryHandle('Documents');
        return Array.fromAsync((await documents.getDirectoryHandle('logs')).keys());
      }),
    )
    .toEqual([]);
});

test('file names and the note arrive unchanged over HTTP', async ({ page, openApp, simulator }) => {
  const note = 'Late "fifty" call 🛬\nПривет';
  await storeLogs({ page, openApp, simulator }, 'awkwardNames');
  await selectAllLogs(page);
  await getButton(page, 'Send 15 to support').click();
  await page.getByLabel('Note (optional)').fill(note);

  await getButton(page, 'Send').click();

  await expect(page.getByRole('heading', { name: 'Sent to support' })).toBeVisible();
  expect((await simulator.getState()).receivedUploads).toMatchObject(
    simulator.world.devices.announcer1000.logs.map(log => ({ fileName: log.name, note })),
  );
});

test('the viewer scrolls to the last line on a jump to the end', async ({
  page,
  openApp,
  simulator,
}) => {
  await storeLogs({ page, openApp, simulator }, { logCount: 1, sizeBytes: 400_000 });
  const content = readAllBytes(simulator.world.devices.announcer1000.logs[0].content);
  const lastLine = String(content).trimEnd().split('\n').at(-1);
  await getButton(page, /flight_0001/).click();

  await getButton(page, 'Jump to the end').click();

  await expect(page.getByText('Page 13 of 13')).toBeVisible();
  await expect(page.getByText(lastLine).last()).toBeInViewport();
});
