import type { PlatformModules } from '../../../src/types/platformModules';
import { recordPlatformCall } from './platformCalls';

export const clipboard: PlatformModules['clipboard'] = {
  setString(text) {
    recordPlatformCall({ method: 'clipboard.setString', text });
    // A browser refuses the write while the page has no focus, and the library reports no failure.
    navigator.clipboard.writeText(text).catch(console.warn);
  },
};
