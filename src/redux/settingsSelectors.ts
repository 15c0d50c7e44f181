import { DEFAULT_SETTINGS, type Settings } from '../types/settings';
import type { RootState } from './store';

export const selectSettings = (state: RootState): Settings =>
  state.records.settings[DEFAULT_SETTINGS.id] ?? DEFAULT_SETTINGS;
