import type { Page } from '@playwright/test';
import type { TestSimulator } from '../preview/harness/testSimulator';
import type { PreviewOptions } from '../preview/previewOptions';
import type { SimulatorPatch } from '../simulator/simulatorControl';

type TextPattern = string | RegExp;

export interface ScreenState {
  name: string;
  /** A main state is also shown on a small phone, in landscape, on a tablet and with large text. */
  isMain: boolean;
}

/** Lets the lists, sheets and images of a new state finish rendering. */
const RENDER_DURATION_MS = 300;

/** Transfers take no time unless a scenario sets a rate. */
export const BASE_SIMULATOR_PATCH: SimulatorPatch = { transferRateBitsPerSecond: null };

/** The user's actions, for scenarios. `onState` receives each state that a scenario reaches. */
export function createAppDriver(
  page: Page,
  simulator: TestSimulator,
  onState: (state: ScreenState) => Promise<void>,
) {
  // The last match belongs to the top screen or dialog.
  const tapControl = (role: 'button' | 'checkbox' | 'radio' | 'tab') => (name: TextPattern) =>
    page.getByRole(role, { name, exact: true }).last().click();

  const waitForText = (text: TextPattern) =>
    page.getByText(text).or(page.getByLabel(text)).filter({ visible: true }).last().waitFor();

  const createCapture = (isMain: boolean) => async (name: string, expectedText: TextPattern) => {
    await waitForText(expectedText);
    await page.waitForTimeout(RENDER_DURATION_MS);
    await onState({ name, isMain });
  };

  return {
    page,
    world: simulator.world,
    patchWorld: simulator.updateState,
    tapButton: tapControl('button'),
    tapCheckbox: tapControl('checkbox'),
    tapRadio: tapControl('radio'),
    tapTab: tapControl('tab'),
    waitForText,
    captureState: createCapture(false),
    captureMainState: createCapture(true),
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;

/** One run of a fresh installation through some states. Screenshots and access checks share it. */
export interface Scenario {
  name: string;
  os?: PreviewOptions['os'];
  simulatorPatch?: SimulatorPatch;
  run(app: AppDriver): Promise<void>;
}
