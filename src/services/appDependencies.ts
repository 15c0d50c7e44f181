import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import type { RootState } from '../redux/store';
import { createFileStorage } from '../storage/fileStorage';
import { createRecordStorage } from '../storage/recordStorage';
import type { ApiClients } from '../types/apiClients';
import type { AppConfig } from '../types/config';
import type { PlatformModules } from '../types/platformModules';
import { createDeviceQueue } from './runtime/deviceQueue';
import { createKeepAwakeRunner } from './runtime/keepAwake';
import { createTaskRegistry } from './runtime/taskRegistry';
import { createTimeoutRunner } from './runtime/timeouts';
import { createWifiBinding } from './runtime/wifiBinding';

interface EntryPointInputs {
  platformModules: PlatformModules;
  apiClients: ApiClients;
  appConfig: AppConfig;
}

/** Builds the thunks' extra argument. It holds all mutable state outside the store. */
export function createAppDependencies({
  platformModules,
  apiClients,
  appConfig,
}: EntryPointInputs) {
  const wifiBinding = createWifiBinding(platformModules.wifiBinding);
  return {
    ...apiClients,
    appConfig,
    platformModules,
    wifiBinding,
    deviceQueue: createDeviceQueue(wifiBinding),
    fileStorage: createFileStorage(platformModules),
    recordStorage: createRecordStorage(platformModules.keyValueStorage),
    runAwake: createKeepAwakeRunner(platformModules.keepAwake),
    runRecordWrite: pLimit(1),
    runWithTimeout: createTimeoutRunner(platformModules.appState),
    tasks: createTaskRegistry(),
  };
}

export type AppDependencies = ReturnType<typeof createAppDependencies>;

export type AppDispatch = ThunkDispatch<RootState, AppDependencies, UnknownAction>;

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  AppDependencies,
  UnknownAction
>;
