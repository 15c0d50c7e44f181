import type { PlatformModules } from '../../../src/types/platformModules';
import { recordPlatformCall } from './platformCalls';

export const keepAwake: PlatformModules['keepAwake'] = {
  activateKeepAwake: () => recordPlatformCall({ method: 'keepAwake.activate' }),
  deactivateKeepAwake: () => recordPlatformCall({ method: 'keepAwake.deactivate' }),
};
