import { openRadarHub } from '../commonSteps';
import { failRecordWrites } from '../phoneFaults';
import type { Scenario } from '../scenario';

export const deviceHubScenarios: Scenario[] = [
  {
    name: 'device-hub-logs',
    simulatorPatch: { network: 'radar400', listingFault: 'serverError' },
    async run(app) {
      await openRadarHub(app);
      await app.captureState('listing-failed', 'Could not read the list of logs');

      await app.patchWorld({ listingFault: 'none' });
      await app.tapButton('Retry');
      await app.captureMainState('connected', /Download \d+ new logs/);

      await app.patchWorld({ transferRateBitsPerSecond: 4_000_000 });
      await app.tapButton(/^Download \d+ new/);
      await app.captureMainState('downloading', /Downloading [2-9] of/);
      await app.patchWorld({ transferRateBitsPerSecond: null });
      await app.captureState('downloaded', 'logs saved');
      await app.tapButton('Dismiss');
      await app.captureState('no-new-logs', 'No new logs');
      await app.tapButton('Device options');
      await app.tapButton(/^Forget device/);
      await app.captureState('forget-with-logs', 'logs on this phone and its update history');
    },
  },
  {
    name: 'device-hub-lost',
    simulatorPatch: { network: 'radar400', transferRateBitsPerSecond: 4_000_000 },
    async run(app) {
      await openRadarHub(app);
      await app.tapButton(/^Download \d+ new/);
      await app.waitForText(/Downloading [2-9] of/);
      await app.patchWorld({ network: 'none' });
      await app.captureMainState('download', 'Lost the connection to the device');
      await app.patchWorld({ network: 'radar400' });
      await app.captureState('reconnected', 'Retry');
    },
  },
  {
    name: 'device-hub-connection',
    os: 'android',
    simulatorPatch: { network: 'radar400', listingFault: 'timeout' },
    async run(app) {
      await openRadarHub(app);
      await app.captureState('loading', 'Checking for new logs…');
      await app.patchWorld({ network: 'none' });
      await openRadarHub(app);
      await app.captureMainState('disconnected', 'Reconnect');
      await app.patchWorld({ network: 'home' });
      await app.captureState('probing', 'Looking for');
    },
  },
  {
    name: 'device-hub-menu',
    simulatorPatch: { network: 'radar400' },
    async run(app) {
      await openRadarHub(app);
      await app.tapButton('Device options');
      await app.captureMainState('sheet', 'Forget device');
      await app.tapButton(/^Forget device/);
      await app.captureMainState('forget', 'Forget N123AB?');
      await app.tapButton('Cancel');

      await app.tapButton('Device options');
      await app.tapButton(/^Rename/);
      await app.captureMainState('rename', 'Rename device');
      await failRecordWrites(app.page);
      await app.page.getByRole('textbox').fill('N321BA');
      await app.tapButton('Save');
      await app.captureState('rename-failed', 'Could not save on this phone');
    },
  },
];
