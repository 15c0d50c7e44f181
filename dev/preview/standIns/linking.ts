import type { PlatformModules } from '../../../src/types/platformModules';
import { recordPlatformCall } from './platformCalls';
import { showSystemNotice } from './systemUi';

const NOTICE_TITLE = 'A phone would open this outside the app';

/** Shows and records each destination, and opens none. */
export const linking: PlatformModules['linking'] = {
  async openSettings() {
    recordPlatformCall({ method: 'linking.openSettings' });
    showSystemNotice(NOTICE_TITLE, "The app's page in Settings");
  },

  async openURL(url) {
    recordPlatformCall({ method: 'linking.openURL', url });
    showSystemNotice(NOTICE_TITLE, url);
  },

  async sendIntent(action) {
    recordPlatformCall({ method: 'linking.sendIntent', action });
    showSystemNotice(NOTICE_TITLE, action);
  },
};
