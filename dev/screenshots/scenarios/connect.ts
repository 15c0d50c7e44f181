import { failRecordWrites } from '../phoneFaults';
import type { Scenario } from '../scenario';

export const connectScenarios: Scenario[] = [
  {
    name: 'connect',
    simulatorPatch: { network: 'home' },
    async run(app) {
      await app.tapButton('Connect Announcer 1000');
      await app.captureMainState('steps', 'Look for a network named');
      await app.tapButton('Check connection');
      await app.captureState('checking', 'Checking…');
      await app.captureState('not-connected', 'Not connected to a device network');

      await app.patchWorld({ network: 'radar400' });
      await app.tapButton('Retry');
      await app.captureMainState('wrong-model', 'This device is model');

      await app.patchWorld({ network: 'announcer1000', deviceFault: 'unsupportedModel' });
      await app.tapButton('Retry');
      await app.captureState('unsupported-model', 'does not support it');

      await app.patchWorld({ deviceFault: 'none' });
      await failRecordWrites(app.page);
      await app.tapButton('Retry');
      await app.captureState('save-failed', 'Could not save this device');
    },
  },
  {
    name: 'connect-android',
    os: 'android',
    simulatorPatch: { network: 'none' },
    async run(app) {
      await app.tapButton('Connect Radar Annunciator 400');
      await app.captureMainState('steps', 'Open Wi-Fi settings');
      await app.tapButton('Check connection');
      await app.captureState('mobile-data', 'Your phone is on mobile data');
      await app.patchWorld({ isMobileDataOn: false });
      await app.tapButton('Retry');
      await app.captureState('no-network', 'Your phone is not on Wi-Fi');
    },
  },
  {
    name: 'about-device',
    async run(app) {
      await app.tapButton('Connect Announcer 1000');
      await app.tapButton('About this device');
      await app.captureMainState('announcer', 'LiDAR range');
      await app.page.reload();
      await app.tapButton('Connect Radar Annunciator 400');
      await app.tapButton('About this device');
      await app.captureMainState('annunciator', 'Land and water');
    },
  },
];
