import { act, render, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Modal, Platform } from 'react-native';
import App from '../../App';
import type { SimulatorPatch } from '../../dev/simulator/simulatorControl';
import type { PlatformModules } from '../../src/types/platformModules';
import { advanceTime as advanceClock } from './advanceTime';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from './createTestPhone';
import { createNativeComponents } from './nativeComponents';

/** React defers effects until an `act` ends, so a long wait is split into many. */
const STEP_MS = 100;
const MAX_WAIT_MS = 5 * 60_000;

/** Advances the fake clock and renders what changes meanwhile. */
export async function advanceTime(durationMs = 0): Promise<void> {
  let remainingMs = durationMs;
  do {
    const stepMs = Math.min(remainingMs, STEP_MS);
    await act(() => advanceClock(stepMs));
    remainingMs -= stepMs;
  } while (remainingMs > 0);
}

/** Advances the fake clock until `isDone` returns a truthy value. */
export async function advanceUntil(isDone: () => unknown, maxWaitMs = MAX_WAIT_MS): Promise<void> {
  for (let elapsedMs = 0; !isDone(); elapsedMs += STEP_MS) {
    if (elapsedMs >= maxWaitMs) {
      throw new Error(`${isDone} stayed false for ${maxWaitMs} ms`);
    }
    await advanceTime(STEP_MS);
  }
}

/** Resolves to false if no handler took the press, in which case Android would close the app. */
export async function pressAndroidBackButton(): Promise<boolean> {
  // An open Modal has its own window, and its press never reaches BackHandler.
  const openModal = screen
    .UNSAFE_queryAllByType(Modal)
    .filter(modal => modal.props.visible !== false)
    .at(-1);
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  await act(async () =>
    openModal ? openModal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
  );
  const wasHandled = exitApp.mock.calls.length === 0;
  exitApp.mockRestore();
  return wasHandled;
}

/** A test phone with the operating system of the running Jest project. Seed it, then render. */
export function createPlatformPhone(options: TestPhoneOptions = {}): TestPhone {
  const operatingSystem = Platform.OS as PlatformModules['operatingSystem'];
  return createTestPhone({ ...options, operatingSystem });
}

/** Renders the whole app and resolves when it has launched. Query it through `screen`. */
export async function renderApp(phone: TestPhone = createPlatformPhone()) {
  const { components, webViewHandle } = createNativeComponents();

  const launchApp = async () => {
    render(<App dependencies={phone.startProcess(components)} />);
    await advanceTime();
  };

  await launchApp();

  return {
    phone,
    world: phone.world,
    system: phone.system,
    user: userEvent.setup({ advanceTimers: advanceClock }),
    webViewHandle,

    /** `world.applyPatch`, with the rendering that a network change causes. */
    patchWorld: (patch: SimulatorPatch) => act(async () => phone.world.applyPatch(patch)),

    setAppState: (status: 'active' | 'background' | 'inactive') =>
      act(async () => phone.system.setAppState(status)),

    /** Kills the app, so that no cleanup of it takes effect, and launches it again. */
    async restartApp(): Promise<void> {
      phone.killApp();
      screen.unmount();
      await launchApp();
    },
  };
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;
