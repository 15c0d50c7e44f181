import AxeBuilder from '@axe-core/playwright';
import { FAULT_GROUP_NAMES, FAULT_GROUPS } from '../../dev/simulator/simulatorControl';
import { expect, test } from './support/fixtures';

const getPanelHeading = page => page.getByRole('heading', { name: 'Simulator' });

const getSettingsTab = pageOrFrame => pageOrFrame.getByRole('tab', { name: 'Settings' });

test.describe('at a phone-sized viewport', () => {
  test('the app fills the window, without the panel', async ({ page, openApp }) => {
    await openApp({ path: '/' });

    await expect(getSettingsTab(page)).toBeVisible();
    await expect(getPanelHeading(page)).toBeHidden();
    const appBox = await page.locator('#root > *').boundingBox();
    expect(appBox).toEqual({ x: 0, y: 0, ...page.viewportSize() });
  });

  test('the tab bar stays above the bottom safe-area inset', async ({ page, openApp }) => {
    await openApp({ safeAreaInsets: { top: 0, right: 0, bottom: 100, left: 0 } });

    const { y, height } = await getSettingsTab(page).boundingBox();

    expect(y + height).toBeLessThanOrEqual(page.viewportSize().height - 100);
  });

  test('an invalid deviceBaseUrl shows an error', async ({ page, openApp, pageProblems }) => {
    await openApp({ deviceBaseUrl: 'not-a-url' });

    await expect(page.getByRole('alert')).toContainText('deviceBaseUrl is "not-a-url"');
    expect(pageProblems.splice(0)).toEqual([expect.stringContaining('deviceBaseUrl')]);
  });
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1440, height: 900 } });

  const getAppFrame = page => page.frameLocator('iframe[title="Roundout app"]');

  const evaluateInApp = (page, callback) => getAppFrame(page).locator('#root').evaluate(callback);

  async function openAppBesidePanel(page, openApp) {
    await openApp({ path: '/' });
    await getSettingsTab(getAppFrame(page)).waitFor();
  }

  test("the app has a phone's window size, beside the panel", async ({ page, openApp }) => {
    await openAppBesidePanel(page, openApp);

    await expect(getPanelHeading(page)).toBeVisible();
    expect(await evaluateInApp(page, () => [innerWidth, innerHeight])).toEqual([390, 844]);
  });

  test('/app shows the app alone', async ({ page, openApp }) => {
    await openApp({ path: '/app' });

    await expect(getSettingsTab(page)).toBeVisible();
    await expect(getPanelHeading(page)).toBeHidden();
  });

  test('/simulator shows the panel alone', async ({ page, openApp }) => {
    await openApp({ path: '/simulator' });

    await expect(getPanelHeading(page)).toBeVisible();
    await expect(page.locator('iframe')).toHaveCount(0);
  });

  test('a network change in the panel reaches the app', async ({ page, openApp }) => {
    await openAppBesidePanel(page, openApp);

    await page.getByRole('radio', { name: 'No Wi-Fi' }).check();
    await page.getByRole('switch', { name: 'Mobile data' }).uncheck();

    await expect
      .poll(() => evaluateInApp(page, () => appDependencies.platformModules.netInfo.refresh()))
      .toEqual({ type: 'none', isInternetReachable: false });
  });

  test("Erase app data deletes the app's records and files", async ({ page, openApp }) => {
    await openAppBesidePanel(page, openApp);
    await evaluateInApp(page, async () => {
      await appDependencies.platformModules.keyValueStorage.setMany({ sample: 'value' });
      await appDependencies.platformModules.fileSystem.mkdir('/Documents/sample');
    });
    page.on('dialog', dialog => dialog.accept());

    const appRestart = page.waitForEvent('framenavigated');
    await page.getByRole('button', { name: 'Erase app data' }).click();
    await appRestart;
    await getSettingsTab(getAppFrame(page)).waitFor();

    const storedData = await evaluateInApp(page, async () => ({
      keys: await appDependencies.platformModules.keyValueStorage.getAllKeys(),
      names: await appDependencies.platformModules.fileSystem.readdir('/Documents'),
    }));
    expect([...storedData.keys, ...storedData.names]).not.toContain('sample');
  });
});

test.describe('the control panel', () => {
  test.beforeEach(({ openApp }) => openApp({ path: '/simulator' }));

  test('switches the device that answers', async ({ page, request, simulator }) => {
    const readModel = async () => {
      const headers = { Accept: 'application/json' };
      const response = await request.get(simulator.baseUrls.deviceBaseUrl, { headers });
      return (await response.json()).model;
    };

    await page.getByRole('radio', { name: 'Radar 400', exact: true }).check();

    await expect.poll(readModel).toBe('radar400');
  });

  test('injects a fault of each group', async ({ page, simulator }) => {
    for (const name of FAULT_GROUP_NAMES) {
      const { label, options } = FAULT_GROUPS[name];

      await page.getByRole('combobox', { name: label, exact: true }).selectOption({ index: 1 });

      await expect.poll(simulator.getState).toMatchObject({ [name]: Object.keys(options)[1] });
    }
  });

  test('resets the simulator', async ({ page, simulator }) => {
    await simulator.updateState({ network: 'home' });
    await expect(page.getByRole('radio', { name: 'Home Wi-Fi' })).toBeChecked();

    await page.getByRole('button', { name: 'Reset simulator' }).click();

    await expect(page.getByRole('radio', { name: 'Announcer 1000' })).toBeChecked();
  });

  test('lists a file that support received', async ({ page, request, simulator }) => {
    const file = { name: 'flight.log', mimeType: 'text/plain', buffer: Buffer.from('500 ft') };

    await request.post(`${simulator.baseUrls.vendorApiBaseUrl}/support/uploads`, {
      headers: { 'Idempotency-Key': 'batch:file' },
      multipart: { fileName: file.name, batchId: 'batch', note: 'Late callout', contact: '', file },
    });

    await expect(page.getByRole('row', { name: 'flight.log' })).toContainText('Late callout');
  });

  test('has no accessibility violations', async ({ page }) => {
    await page.getByRole('radiogroup').waitFor();

    const { violations } = await new AxeBuilder({ page }).analyze();

    expect(violations).toEqual([]);
  });
});
