import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';

const DO_NOT_FLY = 'Do not fly; retry update or contact support';

const getButton = (page, name) => page.getByRole('button', { name });
const getHeading = (page, name) => page.getByRole('heading', { name });

async function startDownload(page, openApp, model) {
  await openApp();
  await getButton(page, `Connect ${model}`).click();
  await getButton(page, 'Check connection').click();
  await getButton(page, 'Firmware Update').click();
  await getButton(page, 'Download update').click();
}

async function startInstall(page, version) {
  await page.getByRole('checkbox', { name: 'Aircraft on ground, power stable' }).click();
  await getButton(page, `Install ${version}`).click();
}

const listStoredFiles = page =>
  page.evaluate(async () => {
    const listFiles = async directory => {
      const paths = [];
      for await (const [name, entry] of directory.entries()) {
        const children = entry.kind === 'directory' ? await listFiles(entry) : [''];
        paths.push(...children.map(child => `/${name}${child}`));
      }
      return paths;
    };
    return listFiles(await navigator.storage.getDirectory());
  });

const listReceivedVersions = async simulator =>
  (await simulator.getState()).receivedFirmware.map(firmware => firmware.version);

test.describe('with the annunciator', () => {
  const MODEL = 'Radar Annunciator 400';

  test.beforeEach(({ simulator }) => simulator.updateState({ network: 'radar400' }));

  test('acceptance check 8: 1.2.3 follows 1.2.21, offline', async ({
    page,
    openApp,
    simulator,
  }) => {
    test.slow();
    await startDownload(page, openApp, MODEL);
    await expect(getButton(page, 'Install 1.2.21')).toBeVisible();
    await expect(page.getByText('Step 1 of 2: 1.2.21')).toBeVisible();
    await expect(getButton(page, 'Install 1.2.3')).toBeHidden();
    await simulator.updateState({ isMobileDataOn: false });

    await startInstall(page, '1.2.21');
    await getButton(page, 'Continue to 1.2.3').click();
    await startInstall(page, '1.2.3');

    await expect(getHeading(page, 'Update verified')).toBeVisible();
    expect(await listReceivedVersions(simulator)).toEqual(['1.2.21', '1.2.3']);
  });

  test('acceptance check 9: a wrong checksum shows Retry', async ({ page, openApp, simulator }) => {
    await simulator.updateState({ packageFault: 'badHash' });

    await startDownload(page, openApp, MODEL);

    await expect(page.getByText('Validation failed')).toBeVisible();
    await expect(getButton(page, 'Retry')).toBeEnabled();
    expect(await listStoredFiles(page)).toEqual([]);
  });

  test('a failed download scrolls to its cause', async ({ page, openApp, simulator }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await simulator.updateState({ packageFault: 'badHash', transferRateBitsPerSecond: 1_000_000 });
    await startDownload(page, openApp, MODEL);
    await getButton(page, 'Check again').scrollIntoViewIfNeeded();

    await simulator.updateState({ transferRateBitsPerSecond: null });

    await expect(page.getByText('Validation failed')).toBeInViewport();
  });

  test('acceptance check 10: 30 s of silence ends in done', async ({
    page,
    openApp,
    simulator,
  }) => {
    test.slow();
    await simulator.updateState({ installBehavior: 'silentFor30Seconds' });
    await startDownload(page, openApp, MODEL);

    await startInstall(page, '1.2.21');

    await expect(getHeading(page, 'The device is restarting')).toBeVisible();
    await expect(getHeading(page, 'Step 1 of 2 verified')).toBeVisible({ timeout: 45_000 });
  });

  test('a kill during the wait leaves "Do not fly" on Home', async ({
    page,
    openApp,
    simulator,
  }) => {
    await simulator.updateState({ installBehavior: 'neverReturns' });
    await startDownload(page, openApp, MODEL);
    await startInstall(page, '1.2.21');
    await getHeading(page, 'The device is restarting').waitFor();

    await page.reload();

    await expect(getHeading(page, DO_NOT_FLY)).toBeVisible();
  });

  test('a package corrupted from the panel is not sent', async ({ page, openApp, simulator }) => {
    await startDownload(page, openApp, MODEL);
    await getButton(page, 'Install 1.2.21').waitFor();
    expect(await listStoredFiles(page)).toHaveLength(2);
    const panelPage = await page.context().newPage();
    await panelPage.goto(page.url().replace('/app', '/simulator'));
    await getButton(panelPage, 'Corrupt stored packages').click();
    await page.bringToFront();

    await startInstall(page, '1.2.21');

    await expect(page.getByText(/^The stored package was damaged/)).toBeVisible();
    expect(await listReceivedVersions(simulator)).toEqual([]);
  });

  test('a failed step has no accessibility violation', async ({ page, openApp, simulator }) => {
    await simulator.updateState({ installBehavior: 'refused' });
    await startDownload(page, openApp, MODEL);
    await startInstall(page, '1.2.21');
    await getHeading(page, DO_NOT_FLY).waitFor();

    const { violations } = await new AxeBuilder({ page }).analyze();

    expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);
  });
});

for (const [network, model, version] of [
  ['announcer500', 'Announcer 500', '2.1.0'],
  ['announcer1000', 'Announcer 1000', '3.2.0'],
]) {
  test(`the ${model} updates to ${version}`, async ({ page, openApp, simulator }) => {
    await simulator.updateState({ network });
    await startDownload(page, openApp, model);

    await startInstall(page, version);

    await expect(getHeading(page, 'Update verified')).toBeVisible();
    expect(await listReceivedVersions(simulator)).toEqual([version]);
  });
}
