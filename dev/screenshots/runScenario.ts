import type { BrowserContextOptions, Page } from '@playwright/test';
import type { Harness } from '../preview/harness/startHarness';
import { BASE_SIMULATOR_PATCH, createAppDriver, type Scenario, type ScreenState } from './scenario';

/** Runs `scenario` in a fresh installation. Rejects if the page had an uncaught error. */
export async function runScenario(
  harness: Harness,
  { os = 'ios', simulatorPatch, run }: Scenario,
  onState: (page: Page, state: ScreenState) => Promise<void>,
  contextOptions?: BrowserContextOptions,
): Promise<void> {
  const { page, simulator, problems } = await harness.openApp({
    os,
    simulatorPatch: { ...BASE_SIMULATOR_PATCH, ...simulatorPatch },
    contextOptions: { reducedMotion: 'reduce', ...contextOptions },
  });
  try {
    await run(createAppDriver(page, simulator, state => onState(page, state)));
  } finally {
    await page.context().close();
  }
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
}
