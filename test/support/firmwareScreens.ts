import { screen } from '@testing-library/react-native';
import type { SimulatedDeviceId } from '../../dev/simulator/simulatorControl';
import type { TestPhoneOptions } from './createTestPhone';
import { openDeviceHub, pressButton, waitForText } from './deviceScreens';
import { type RenderedApp } from './renderApp';

export const DO_NOT_FLY = 'Do not fly; retry update or contact support';
export const CONFIRMATION = 'Aircraft on ground, power stable';

export async function openFirmwareUpdate(
  simulatedDeviceId: SimulatedDeviceId = 'radar400',
  options: TestPhoneOptions = {},
) {
  const app = await openDeviceHub(simulatedDeviceId, options);
  await pressButton(app, /Firmware Update/);
  return app;
}

/** Opens Firmware Update and downloads the whole path. */
export async function openDownloadedUpdate(
  simulatedDeviceId: SimulatedDeviceId = 'radar400',
  options: TestPhoneOptions = {},
) {
  const app = await openFirmwareUpdate(simulatedDeviceId, options);
  await pressButton(app, /^Download update/);
  await waitForText(CONFIRMATION);
  return app;
}

export async function startInstall(app: RenderedApp, buttonName: string): Promise<void> {
  await app.user.press(screen.getByRole('checkbox', { name: CONFIRMATION }));
  await pressButton(app, buttonName);
}

/** The annunciator has refused 1.2.21, and would accept a retry. */
export async function openFailedUpdate() {
  const app = await openDownloadedUpdate('radar400', { installBehavior: 'refused' });
  await startInstall(app, 'Install 1.2.21');
  await waitForText(DO_NOT_FLY);
  await app.patchWorld({ installBehavior: 'normal' });
  return app;
}
