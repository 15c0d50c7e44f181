import { selectSettings } from '../redux/settingsSelectors';
import type { Settings } from '../types/settings';
import type { AppThunk } from './appDependencies';
import { commitRecordChanges } from './commitRecordChanges';

export const updateSettings = (changes: Partial<Omit<Settings, 'id'>>): AppThunk =>
  commitRecordChanges(state => ({
    save: { settings: [{ ...selectSettings(state), ...changes }] },
  }));
