import { Dimensions } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

const SCALED_PROPERTIES = ['font-size', 'line-height'];

let fontScale = 1;

// react-native-web builds new metrics with a fontScale of 1 on each resize. This listener is
// registered before the app's, so they receive the corrected metrics.
Dimensions.addEventListener('change', metrics => {
  metrics.window.fontScale = fontScale;
});

/** Icons have inline sizes, so they keep their size, as they do on a phone. */
function makeTextRulesScalable(): void {
  const rules = [...document.styleSheets].flatMap(sheet => [...sheet.cssRules]);
  for (const { style } of rules.filter(rule => rule instanceof CSSStyleRule)) {
    for (const property of SCALED_PROPERTIES) {
      const value = style.getPropertyValue(property);
      if (value.endsWith('px')) {
        const scale = 'min(var(--font-scale), var(--max-font-scale))';
        style.setProperty(property, `calc(${value} * ${scale})`);
      }
    }
  }
}

/** The display properties of a phone that a browser lacks. */
export const display = {
  /**
   * Multiplies the font size and line height of the app's text, and reports `scale` through
   * Dimensions. Android's non-linear scaling and each system's line breaking are not reproduced.
   * react-native-web drops `maxFontSizeMultiplier`, so app.css repeats the limits.
   */
  setFontScale(scale: number): void {
    fontScale = scale;
    makeTextRulesScalable();
    document.body.style.setProperty('--font-scale', String(scale));
    window.visualViewport?.dispatchEvent(new Event('resize'));
  },

  setSafeAreaInsets({ top, right, bottom, left }: EdgeInsets): void {
    const padding = `${top}px ${right}px ${bottom}px ${left}px`;
    document.body.style.setProperty('--safe-area-insets', padding);
  },
};
