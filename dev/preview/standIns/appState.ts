import type { AppStateModule } from '../../../src/types/platformModules';

const getStatus = () => (document.visibilityState === 'visible' ? 'active' : 'background');

export const appState: AppStateModule = {
  get currentState() {
    return getStatus();
  },

  addEventListener(_type, listener) {
    const notifyListener = () => listener(getStatus());
    document.addEventListener('visibilitychange', notifyListener);
    return { remove: () => document.removeEventListener('visibilitychange', notifyListener) };
  },
};
