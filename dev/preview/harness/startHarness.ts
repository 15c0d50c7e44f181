import type { BrowserContextOptions } from '@playwright/test';
import type { SimulatorPatch } from '../../simulator/simulatorControl';
import { launchChromium } from './chromium';
import { collectPageProblems } from './pageProblems';
import { openPreviewPage, PHONE_CONTEXT_OPTIONS, type PreviewPageOptions } from './previewPage';
import { startProductionPreview } from './previewServer';
import { startTestSimulator, type TestSimulator } from './testSimulator';

export interface OpenAppOptions extends PreviewPageOptions {
  /** Such as `viewport`, `colorScheme` and `deviceScaleFactor`. */
  contextOptions?: BrowserContextOptions;
  /** Applied before the app launches. */
  simulatorPatch?: SimulatorPatch;
}

/** Builds and serves the preview and launches Chromium, for scripts outside the test runner. */
export async function startHarness() {
  const previewServer = await startProductionPreview();
  const browser = await launchChromium();
  const simulators: TestSimulator[] = [];

  return {
    /** Opens a fresh installation of the app, with a simulator of its own. */
    async openApp({ contextOptions, simulatorPatch = {}, ...pageOptions }: OpenAppOptions = {}) {
      const simulator = await startTestSimulator();
      simulators.push(simulator);
      await simulator.updateState(simulatorPatch);

      const context = await browser.newContext({ ...PHONE_CONTEXT_OPTIONS, ...contextOptions });
      const problems = collectPageProblems(context);
      const page = await context.newPage();
      await openPreviewPage(page, previewServer.url, simulator, pageOptions);
      return { page, simulator, problems };
    },

    async close(): Promise<void> {
      await browser.close();
      await Promise.all([previewServer, ...simulators].map(server => server.close()));
    },
  };
}

export type Harness = Awaited<ReturnType<typeof startHarness>>;
