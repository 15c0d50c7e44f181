// npm run screenshots -- [--all-displays] [NAME...]
//   Writes screenshots/DISPLAY/. A NAME selects the scenarios whose name contains it.
//   --all-displays shows every state, and not only the main ones, on every display.
// npm run screenshots -- --readme
//   Writes docs/images/screens.png.
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import pLimit from 'p-limit';
import { startHarness, type Harness } from '../preview/harness/startHarness';
import { createDisplaySwitch, DARK_PHONE, LAYOUT_DISPLAYS, LIGHT_PHONE } from './displays';
import { writeReadmeImage } from './readmeImage';
import { runScenario } from './runScenario';
import type { Scenario } from './scenario';
import { SCENARIOS } from './scenarios';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const CONCURRENT_SCENARIO_COUNT = 3;

/** The preview's notice of an opened link would cover the app. */
const HIDDEN_SYSTEM_UI = '.system-notice { display: none; }';

const { values: options, positionals: nameFilters } = parseArgs({
  allowPositionals: true,
  options: { 'all-displays': { type: 'boolean' }, readme: { type: 'boolean' } },
});

async function captureScenario(harness: Harness, scenario: Scenario): Promise<void> {
  let stateCount = 0;
  try {
    await runScenario(harness, scenario, async (page, { name, isMain }) => {
      const fileName = `${scenario.name}.${++stateCount}-${name}.png`;
      const layoutDisplays = isMain || options['all-displays'] ? LAYOUT_DISPLAYS : [];
      const switchDisplay = createDisplaySwitch(page);
      for (const display of [LIGHT_PHONE, DARK_PHONE, ...layoutDisplays]) {
        await switchDisplay(display);
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, display.name, fileName),
          style: HIDDEN_SYSTEM_UI,
        });
      }
      await switchDisplay(LIGHT_PHONE);
    });
    console.log(`${scenario.name}: ${stateCount} states`);
  } catch (error) {
    console.error(`${scenario.name} failed after ${stateCount} states: ${error}`);
    process.exitCode = 1;
  }
}

async function captureScenarios(harness: Harness): Promise<void> {
  const scenarios = SCENARIOS.filter(
    ({ name }) => nameFilters.length === 0 || nameFilters.some(filter => name.includes(filter)),
  );
  if (scenarios.length === 0) {
    const names = SCENARIOS.map(({ name }) => name).join(', ');
    throw new Error(`No scenario matches "${nameFilters.join(' ')}", expected part of: ${names}`);
  }
  if (nameFilters.length === 0) {
    await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  }

  const runLimited = pLimit(CONCURRENT_SCENARIO_COUNT);
  await Promise.all(scenarios.map(scenario => runLimited(captureScenario, harness, scenario)));
}

async function takeScreenshots(): Promise<void> {
  const harness = await startHarness();
  try {
    await (options.readme ? writeReadmeImage(harness) : captureScenarios(harness));
  } finally {
    await harness.close();
  }
}

takeScreenshots().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
