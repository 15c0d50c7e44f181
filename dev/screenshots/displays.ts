import type { Page } from '@playwright/test';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { PHONE_SAFE_AREA_INSETS, PHONE_VIEWPORT } from '../preview/previewOptions';

export interface Display {
  name: string;
  viewport: { width: number; height: number };
  insets: EdgeInsets;
  colorScheme: 'light' | 'dark';
  fontScale: number;
}

export const LIGHT_PHONE: Display = {
  name: 'light',
  viewport: PHONE_VIEWPORT,
  insets: PHONE_SAFE_AREA_INSETS,
  colorScheme: 'light',
  fontScale: 1,
};

export const DARK_PHONE: Display = { ...LIGHT_PHONE, name: 'dark', colorScheme: 'dark' };

export const LAYOUT_DISPLAYS: Display[] = [
  {
    ...LIGHT_PHONE,
    name: 'small',
    viewport: { width: 320, height: 568 },
    insets: { top: 20, right: 0, bottom: 0, left: 0 },
  },
  {
    ...LIGHT_PHONE,
    name: 'landscape',
    viewport: { width: 844, height: 390 },
    insets: { top: 0, right: 47, bottom: 21, left: 47 },
  },
  {
    ...LIGHT_PHONE,
    name: 'tablet',
    viewport: { width: 1024, height: 1366 },
    insets: { top: 24, right: 0, bottom: 20, left: 0 },
  },
  { ...LIGHT_PHONE, name: 'large-text', fontScale: 2 },
  // No phone is this tall. It shows the content that large text moves out of view.
  { ...LIGHT_PHONE, name: 'large-text-tall', fontScale: 2, viewport: { width: 390, height: 1700 } },
];

/** Lists measure their rows in several passes, and the insets arrive after a CSS transition. */
const LAYOUT_DURATION_MS = 350;

/** Returns a function that changes the display of `page` and leaves the app's state as it is. */
export function createDisplaySwitch(page: Page): (display: Display) => Promise<void> {
  let current = LIGHT_PHONE;
  return async display => {
    const { colorScheme, fontScale, insets, viewport } = display;
    await page.emulateMedia({ colorScheme });
    if (viewport !== current.viewport || fontScale !== current.fontScale) {
      await page.evaluate(value => window.display.setSafeAreaInsets(value), insets);
      await page.evaluate(value => window.display.setFontScale(value), fontScale);
      await page.setViewportSize(viewport);
      await page.waitForTimeout(LAYOUT_DURATION_MS);
    }
    await page.evaluate(() => new Promise(requestAnimationFrame));
    current = display;
  };
}
