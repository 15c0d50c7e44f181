import { expect, test } from './support/fixtures';

const getButton = (page, name) => page.getByRole('button', { name });

async function checkConnection(page, model) {
  await getButton(page, `Connect ${model}`).click();
  await getButton(page, 'Check connection').click();
}

async function downloadLogs(page, ...names) {
  for (const name of names) {
    await page.getByRole('checkbox', { name }).click();
  }
  await getButton(page, /^Download \d+ logs? ·/).click();
}

test('acceptance check 2: home Wi-Fi is not a device', async ({ page, openApp, simulator }) => {
  await simulator.updateState({ network: 'home' });
  await openApp();

  await checkConnection(page, 'Announcer 1000');

  await expect(page.getByText('Not connected to a device network')).toBeVisible();
});

test('acceptance check 3: a device is saved and its Hub opens', async ({ page, openApp }) => {
  await openApp();

  await checkConnection(page, 'Announcer 1000');

  await expect(getButton(page, 'Web Interface')).toBeEnabled();
  await page.reload();
  await expect(getButton(page, 'A10-30951')).toContainText('Announcer 1000 · 3.1.0');
});

test.describe('connected to the annunciator', () => {
  const openDeviceLogs = async (page, openApp) => {
    await openApp();
    await checkConnection(page, 'Radar Annunciator 400');
    await getButton(page, /^Logs/).click();
  };

  test.beforeEach(({ simulator }) => simulator.updateState({ network: 'radar400' }));

  test('acceptance check 5: logs keep the second type', async ({ page, openApp }) => {
    await openDeviceLogs(page, openApp);
    await page.getByRole('radio', { name: 'Radar' }).click();

    await downloadLogs(page, 'radar_0214.bin', 'radar_0211.bin');
    await getButton(page, 'View logs').click();

    await expect(getButton(page, 'radar_0214.bin')).toContainText('Radar · 3.8 MB');
    await expect(getButton(page, 'radar_0211.bin')).toContainText('Radar · 1.2 MB');
  });

  test('acceptance check 6: a second download adds no log', async ({ page, openApp }) => {
    await openDeviceLogs(page, openApp);
    await downloadLogs(page, 'flight_0214.log');
    await expect(getButton(page, 'View logs')).toBeVisible();

    await downloadLogs(page, 'flight_0214.log');

    const row = page.getByRole('checkbox', { name: 'flight_0214.log' });
    await expect(row).toContainText('Already downloaded');
    await getButton(page, 'View logs').click();
    await expect(getButton(page, 'flight_0214.log')).toHaveCount(1);
  });

  test('logs with awkward names download over HTTP', async ({ page, openApp, simulator }) => {
    await simulator.updateState({ devices: { radar400: { logSet: 'awkwardNames' } } });
    await openApp();
    await checkConnection(page, 'Radar Annunciator 400');

    await getButton(page, 'Download 15 new logs').click();

    await expect(page.getByText('15 logs saved')).toBeVisible();
  });
});
