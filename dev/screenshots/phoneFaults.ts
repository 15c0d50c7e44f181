// Faults of the phone itself, which the simulator does not model. Each lasts until a reload.
import type { Page } from '@playwright/test';
import type { AppDependencies } from '../../src/services/appDependencies';

/** A `pending` call does not settle, which holds a loading state on screen. */
type FaultMode = 'rejected' | 'pending';

export function failRecordWrites(page: Page): Promise<void> {
  return page.evaluate(() => {
    const { keyValueStorage } = window.appDependencies.platformModules;
    keyValueStorage.setMany = () => Promise.reject(new Error('Injected setMany failure'));
  });
}

/** The record stays unreadable across reloads. */
export function corruptRecord(page: Page, storageKey: string): Promise<void> {
  return page.evaluate(
    key => window.appDependencies.platformModules.keyValueStorage.setMany({ [key]: '{' }),
    storageKey,
  );
}

export function failFileReads(page: Page, mode: FaultMode): Promise<void> {
  return page.evaluate(isPending => {
    const { fileSystem } = window.appDependencies.platformModules;
    fileSystem.read = () =>
      isPending ? new Promise(() => {}) : Promise.reject(new Error('Injected read failure'));
  }, mode === 'pending');
}

/** Makes the next render of Settings throw. */
export function failSettingsRender(page: Page): Promise<void> {
  return page.evaluate(() => {
    window.appDependencies.platformModules.deviceInfo.getVersion = () => {
      throw new Error('Injected getVersion failure');
    };
  });
}

/** Restarts the app with a fault in the last step of its launch. This one outlasts reloads. */
export async function restartWithLaunchFault(page: Page, mode: FaultMode): Promise<void> {
  await page.addInitScript(isPending => {
    Object.defineProperty(window, 'appDependencies', {
      configurable: true,
      set(dependencies: AppDependencies) {
        Object.defineProperty(window, 'appDependencies', { value: dependencies });
        dependencies.fileStorage.createDirectories = () =>
          isPending
            ? new Promise(resolve => window.addEventListener('resumelaunch', () => resolve()))
            : Promise.reject(new Error('Injected mkdir failure'));
      },
    });
  }, mode === 'pending');
  await page.reload();
}

/** Ends a `pending` launch fault. */
export async function resumeLaunch(page: Page): Promise<void> {
  await page.evaluate(() => window.dispatchEvent(new Event('resumelaunch')));
}
