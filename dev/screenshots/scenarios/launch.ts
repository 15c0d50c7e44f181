import { CONFIG_ERROR_PATH } from '../../preview/previewOptions';
import { failSettingsRender, restartWithLaunchFault } from '../phoneFaults';
import type { Scenario } from '../scenario';

export const launchScenarios: Scenario[] = [
  {
    name: 'launch-failures',
    async run(app) {
      await app.waitForText('Roundout');
      await failSettingsRender(app.page);
      await app.tapTab('Settings');
      await app.captureMainState('recovery', 'Something went wrong');

      await restartWithLaunchFault(app.page, 'rejected');
      await app.captureState('storage-unreadable', 'Could not open your saved data');

      const url = new URL(app.page.url());
      url.pathname = CONFIG_ERROR_PATH;
      await app.page.goto(url.href);
      await app.captureMainState('invalid-config', 'Roundout can’t start');
    },
  },
  {
    name: 'launch-loading',
    async run(app) {
      await restartWithLaunchFault(app.page, 'pending');
      await app.tapTab('Logs');
      await app.captureState('local-logs', 'Loading');
      await app.tapTab('Settings');
      await app.captureState('settings', 'Help and privacy');
    },
  },
];
