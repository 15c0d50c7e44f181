import { screen } from '@testing-library/react-native';
import type { TestPhoneOptions } from './createTestPhone';
import { pressButton } from './deviceScreens';
import { advanceTime, createPlatformPhone, renderApp, type RenderedApp } from './renderApp';
import { seedDevice, seedLogs, type SeededLogOptions } from './seedPhone';
import { openTab } from './tabScreens';

/** The tab's name also has the count of unsent logs. */
export const openLogsTab = (app: RenderedApp) => openTab(app, /^Logs/);

/** Renders the app on home Wi-Fi with logs of a device named N123AB, and opens Local Logs. */
export async function openLocalLogs(
  logs: number | SeededLogOptions[],
  options: TestPhoneOptions = {},
) {
  const phone = createPlatformPhone({ network: 'home', ...options });
  const device = await seedDevice(phone, 'radar400', { nickname: 'N123AB' });
  const logFiles = await seedLogs(phone, device, logs);
  const app = await renderApp(phone);
  await openLogsTab(app);
  return { ...app, device, logFiles };
}

export async function selectAllLogs(app: RenderedApp): Promise<void> {
  await pressButton(app, 'Select');
  await pressButton(app, 'Select all');
}

export async function deleteSelectedLogs(app: RenderedApp): Promise<void> {
  await pressButton(app, 'Delete');
  // The dialog's button shows this text, and the action bar's only an icon.
  await app.user.press(screen.getByText('Delete'));
  await advanceTime(100);
}

export async function openSendToSupport(
  logs: number | SeededLogOptions[],
  options?: TestPhoneOptions,
) {
  const app = await openLocalLogs(logs, options);
  await selectAllLogs(app);
  await pressButton(app, /^Send \d+ to support/);
  return app;
}
