/* A phone's scroll indicators take no layout space. */
* {
  scrollbar-width: none;
}

#root {
  overflow: hidden;
}

/*
 * In a browser, SafeAreaProvider measures an element that is padded by env(safe-area-inset-*), and
 * that replaces its initialMetrics. A page cannot set env(), so this rule sets the padding.
 */
body > [style*='safe-area-inset-top'] {
  padding: var(--safe-area-insets) !important;
}

/* The app's values of maxFontSizeMultiplier, for display.setFontScale. */
body {
  --max-font-scale: 2;
}

[role='tab'] {
  --max-font-scale: 1.4;
}

/* The count on a tab. */
[role='tab'] > * > [dir] {
  --max-font-scale: 1;
}

/* The progress ring. */
[role='img'] {
  --max-font-scale: 1.3;
}
