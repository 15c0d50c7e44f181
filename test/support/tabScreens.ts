import { screen } from '@testing-library/react-native';
import type { TestPhoneOptions } from './createTestPhone';
import { advanceTime, createPlatformPhone, renderApp, type RenderedApp } from './renderApp';

const TAB_LOAD_MS = 500;

export async function openTab({ user }: RenderedApp, name: string | RegExp): Promise<void> {
  await user.press(screen.getByRole('tab', { name }));
  await advanceTime(TAB_LOAD_MS);
}

/** Renders the app on home Wi-Fi and opens Videos. */
export async function openVideos(options: TestPhoneOptions = {}) {
  const app = await renderApp(createPlatformPhone({ network: 'home', ...options }));
  await openTab(app, 'Videos');
  return app;
}
