import type { BrowserContextOptions, Page } from '@playwright/test';
import {
  formatPreviewQuery,
  PHONE_SAFE_AREA_INSETS,
  PHONE_VIEWPORT,
  type PreviewOptions,
} from '../previewOptions';
import type { PlatformCall } from '../standIns/platformCalls';
import type { TestSimulator } from './testSimulator';

/** The locale and time zone are fixed, so that dates read the same on every computer. */
export const PHONE_CONTEXT_OPTIONS = {
  viewport: PHONE_VIEWPORT,
  locale: 'en-US',
  timezoneId: 'UTC',
} satisfies BrowserContextOptions;

export interface PreviewPageOptions extends Partial<PreviewOptions> {
  /** "/app" is the app alone, "/simulator" is the panel alone, and "/" depends on the viewport. */
  path?: '/' | '/app' | '/simulator';
}

/** Resolves when the page has rendered. The app may still be loading its records. */
export async function openPreviewPage(
  page: Page,
  previewUrl: string,
  simulator: TestSimulator,
  { path = '/app', ...options }: PreviewPageOptions = {},
): Promise<void> {
  const query = formatPreviewQuery({
    ...simulator.baseUrls,
    os: 'ios',
    safeAreaInsets: PHONE_SAFE_AREA_INSETS,
    ...options,
  });
  await page.goto(previewUrl + path + query);
  await page.locator('#root > *').first().waitFor({ state: 'attached' });
}

/** Returns the app's calls to linking, share, clipboard, haptics and keep-awake since it loaded. */
export function getPlatformCalls(page: Page): Promise<PlatformCall[]> {
  return page.evaluate(() => window.platformCalls);
}
