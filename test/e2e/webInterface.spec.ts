import { expect, getPlatformCalls, test } from './support/fixtures';

const NOT_CONNECTED = 'Not connected to a device network';

const getDevicePage = page => page.frameLocator('iframe');

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  for (const name of ['Connect Announcer 1000', 'Check connection', 'Web Interface']) {
    await page.getByRole('button', { name }).click();
  }
  await expect(getDevicePage(page).getByText('Serial A10-30951')).toBeVisible();
});

test('acceptance check 4: an outside link opens outside the app', async ({ page, simulator }) => {
  await getDevicePage(page).getByRole('link', { name: 'Online manual' }).click();

  expect(await getPlatformCalls(page)).toContainEqual({
    method: 'linking.openURL',
    url: `${simulator.baseUrls.vendorApiBaseUrl}/manual`,
  });
  await expect(getDevicePage(page).getByText('Serial A10-30951')).toBeVisible();
});

test('Previous page returns from the second page', async ({ page }) => {
  await getDevicePage(page).getByRole('link', { name: 'Device information' }).click();
  await expect(getDevicePage(page).getByText('Stored logs')).toBeVisible();

  await page.getByRole('button', { name: 'Previous page' }).click();

  await expect(getDevicePage(page).getByText('Save settings')).toBeVisible();
});

test('an edited form survives a lost connection', async ({ page, simulator }) => {
  await getDevicePage(page).getByLabel('Oxygen').check();
  await simulator.updateState({ network: 'none', isMobileDataOn: false });
  await expect(page.getByText(NOT_CONNECTED)).toBeVisible();

  await simulator.updateState({ network: 'announcer1000' });

  await expect(page.getByText(NOT_CONNECTED)).toBeHidden();
  await expect(getDevicePage(page).getByLabel('Oxygen')).toBeChecked();
});

test('the page closes when another device answers', async ({ page, simulator }) => {
  await simulator.updateState({ network: 'radar400' });

  await expect(
    page.getByRole('heading', { name: 'A different device is connected' }),
  ).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(0);
});
