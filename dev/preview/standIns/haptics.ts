import type { PlatformModules } from '../../../src/types/platformModules';
import { recordPlatformCall } from './platformCalls';

export const haptics: PlatformModules['haptics'] = {
  trigger: (type = 'selection') => recordPlatformCall({ method: 'haptics.trigger', type }),
};
