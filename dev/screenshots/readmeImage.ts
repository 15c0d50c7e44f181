import path from 'node:path';
import type { Harness } from '../preview/harness/startHarness';
import { PHONE_VIEWPORT } from '../preview/previewOptions';
import { restartWithRecords, startInstall } from './commonSteps';
import { runScenario } from './runScenario';
import { FLEET_DEVICES } from './sampleRecords';
import type { Scenario } from './scenario';

const OUTPUT_PATH = path.join(__dirname, '../../docs/images/screens.png');
const DEVICE_SCALE_FACTOR = 1.5;

const README_SCENARIO: Scenario = {
  name: 'readme',
  simulatorPatch: { network: 'radar400' },
  async run(app) {
    await restartWithRecords(app, { device: FLEET_DEVICES.slice(0, 2) });
    await app.captureState('home', 'Update available');
    await app.tapButton(/^N123AB/);
    await app.captureState('device-hub', /Download \d+ new logs/);

    await app.tapButton(/^Logs/);
    for (const name of [/flight_0214/, /radar_0214/, /flight_0213/]) {
      await app.tapCheckbox(name);
    }
    await app.patchWorld({ transferRateBitsPerSecond: 6_000_000 });
    await app.tapButton(/^Download 3/);
    await app.captureState('device-logs', /2\.\d of 3\.8/);
    await app.patchWorld({ transferRateBitsPerSecond: null });

    await app.tapButton('Back');
    await app.tapButton(/^Firmware Update/);
    await app.tapButton(/^Download update/);
    await app.waitForText('Install 1.2.21');
    await app.patchWorld({ transferRateBitsPerSecond: 10_000_000 });
    await app.page.emulateMedia({ colorScheme: 'dark' });
    await startInstall(app, 'Install 1.2.21');
    await app.captureState('firmware-update', /^[6-9]\d%$/);
  },
};

function createSheetHtml(screenshots: Buffer[]): string {
  const images = screenshots.map(
    png => `<img src="data:image/png;base64,${png.toString('base64')}">`,
  );
  return `<!doctype html>
    <style>
      body { margin: 0 }
      main { display: flex; gap: 24px; padding: 24px; width: max-content; background: #dde3ef }
      img { width: ${PHONE_VIEWPORT.width}px; border-radius: 44px }
    </style>
    <main>${images.join('')}</main>`;
}

/** Writes four screens side by side to docs/images/screens.png. */
export async function writeReadmeImage(harness: Harness): Promise<void> {
  const contextOptions = { deviceScaleFactor: DEVICE_SCALE_FACTOR };
  const screenshots: Buffer[] = [];
  await runScenario(
    harness,
    README_SCENARIO,
    async page => {
      screenshots.push(await page.screenshot());
    },
    contextOptions,
  );

  const { page } = await harness.openApp({ contextOptions });
  await page.goto('about:blank');
  await page.setContent(createSheetHtml(screenshots));
  await page.locator('main').screenshot({ path: OUTPUT_PATH });
}
