import { screen } from '@testing-library/react-native';
import type { SimulatedDeviceId } from '../../dev/simulator/simulatorControl';
import type { TestPhoneOptions } from './createTestPhone';
import {
  advanceTime,
  advanceUntil,
  createPlatformPhone,
  renderApp,
  type RenderedApp,
} from './renderApp';
import { seedDevice } from './seedPhone';

const TRANSITION_MS = 600;

/** Presses a button and lets the navigation or the sheet that it starts finish. */
export async function pressButton({ user }: RenderedApp, name: string | RegExp): Promise<void> {
  await user.press(screen.getByRole('button', { name }));
  await advanceTime(TRANSITION_MS);
}

export const waitForText = (text: string | RegExp) =>
  advanceUntil(() => screen.queryAllByText(text).length > 0, 60_000);

/** Renders the app on the Wi-Fi of a saved device named N123AB, and opens its Device Hub. */
export async function openDeviceHub(
  simulatedDeviceId: SimulatedDeviceId = 'radar400',
  options: TestPhoneOptions = {},
) {
  const phone = createPlatformPhone({ network: simulatedDeviceId, ...options });
  const device = await seedDevice(phone, simulatedDeviceId, { nickname: 'N123AB' });
  const app = await renderApp(phone);
  await pressButton(app, /N123AB/);
  return { ...app, device, simulatedDevice: phone.world.devices[simulatedDeviceId] };
}
