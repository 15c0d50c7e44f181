import { test as baseTest, expect } from '@playwright/test';
import { collectPageProblems } from '../../../dev/preview/harness/pageProblems';
import { openPreviewPage, type PreviewPageOptions } from '../../../dev/preview/harness/previewPage';
import { startTestSimulator, type TestSimulator } from '../../../dev/preview/harness/testSimulator';

interface Fixtures {
  /** A simulator for this test alone, in its initial state. */
  simulator: TestSimulator;
  /** Opens the app in `page`, against `simulator`. `page.reload()` then restarts the app. */
  openApp(options?: PreviewPageOptions): Promise<void>;
  /** Uncaught errors and requests outside loopback. Any that remain at the end fail the test. */
  pageProblems: string[];
}

export const test = baseTest.extend<Fixtures>({
  simulator: async ({}, provide) => {
    const simulator = await startTestSimulator();
    await provide(simulator);
    await simulator.close();
  },

  openApp: async ({ page, simulator }, provide) => {
    const previewUrl = String(process.env.E2E_PREVIEW_URL);
    await provide(options => openPreviewPage(page, previewUrl, simulator, options));
  },

  pageProblems: [
    async ({ context }, provide) => {
      const problems = collectPageProblems(context);
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
export { getPlatformCalls } from '../../../dev/preview/harness/previewPage';
