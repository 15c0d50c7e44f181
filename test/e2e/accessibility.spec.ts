import AxeBuilder from '@axe-core/playwright';
import { createDisplaySwitch, DARK_PHONE, LIGHT_PHONE } from '../../dev/screenshots/displays';
import { BASE_SIMULATOR_PATCH, createAppDriver } from '../../dev/screenshots/scenario';
import { SCENARIOS } from '../../dev/screenshots/scenarios';
import { sizes } from '../../src/constants/theme';
import { expect, test } from './support/fixtures';

const CONTROL_SELECTOR = ['button', 'checkbox', 'radio', 'tab']
  .map(role => `[role=${role}]`)
  .concat('input', 'textarea')
  .join(', ');

async function findSeriousViolations(page, axeOptions = {}) {
  // The device's page and the preview's own notices are not part of the app.
  const { violations } = await new AxeBuilder({ page })
    .options({ iframes: false, resultTypes: ['violations'], ...axeOptions })
    .exclude('iframe')
    .exclude('.system-notice')
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`));
}

function findSmallControls(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(control => control.ariaLabel ?? control.textContent),
      sizes.touchTarget,
    );
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const { name, os = 'ios', simulatorPatch, run } of SCENARIOS) {
  test(`every state of ${name} is accessible`, async ({ page, openApp, simulator }) => {
    test.slow();
    await simulator.updateState({ ...BASE_SIMULATOR_PATCH, ...simulatorPatch });
    await openApp({ os });
    const switchDisplay = createDisplaySwitch(page);

    await run(
      createAppDriver(page, simulator, async state => {
        expect.soft(await findSmallControls(page), `${state.name}: touch targets`).toEqual([]);
        expect.soft(await findSeriousViolations(page), `${state.name}: light`).toEqual([]);

        // The dark theme differs only in its colours.
        await switchDisplay(DARK_PHONE);
        const darkViolations = await findSeriousViolations(page, { runOnly: 'color-contrast' });
        expect.soft(darkViolations, `${state.name}: dark`).toEqual([]);
        await switchDisplay(LIGHT_PHONE);
      }),
    );
  });
}

for (const [reducedMotion, animationCount] of [
  ['no-preference', 1],
  ['reduce', 0],
] as const) {
  test(`a skeleton runs ${animationCount} animations with reducedMotion ${reducedMotion}`, async ({
    page,
    openApp,
    simulator,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await simulator.updateState({ catalogFault: 'timeout' });
    await openApp();

    await page.getByRole('tab', { name: 'Videos' }).click();

    const skeleton = page.getByRole('progressbar', { name: 'Loading' });
    await expect
      .poll(() => skeleton.evaluate(node => node.getAnimations().length))
      .toBe(animationCount);
  });
}
