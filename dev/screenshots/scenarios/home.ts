import { restartWithRecords } from '../commonSteps';
import { corruptRecord } from '../phoneFaults';
import {
  FLEET_DEVICES,
  HISTORY_ENTRIES,
  LONG_NICKNAME,
  UNVERIFIED_INSTALL,
} from '../sampleRecords';
import type { Scenario } from '../scenario';

export const homeScenarios: Scenario[] = [
  {
    name: 'home',
    simulatorPatch: { network: 'radar400' },
    async run(app) {
      await app.captureMainState('empty', 'Which device is in your aircraft?');

      await restartWithRecords(app, { device: FLEET_DEVICES.slice(0, 2) });
      await app.captureMainState('two-devices', 'Connected now');

      await restartWithRecords(app, { device: FLEET_DEVICES });
      await app.captureMainState('ten-devices', 'Connected now');
      await app.page.getByText('N88TW').scrollIntoViewIfNeeded();
      await app.captureState('ten-devices-scrolled', 'N88TW');
      await app.tapButton(new RegExp(`^${LONG_NICKNAME}`));
      await app.captureMainState('long-name-hub', 'A different device is connected');

      await app.patchWorld({ network: 'home' });
      await corruptRecord(app.page, 'device:corrupt');
      await restartWithRecords(app, {
        unverifiedInstall: [UNVERIFIED_INSTALL],
        installHistoryEntry: HISTORY_ENTRIES,
      });
      await app.captureMainState('do-not-fly-and-unreadable-record', 'could not be read');
    },
  },
];
