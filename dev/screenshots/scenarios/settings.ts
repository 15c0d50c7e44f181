import { restartWithRecords } from '../commonSteps';
import { createLogRecords, RADAR_DEVICE } from '../sampleRecords';
import type { Scenario } from '../scenario';

export const settingsScenarios: Scenario[] = [
  {
    name: 'settings',
    simulatorPatch: { network: 'home' },
    async run(app) {
      await app.tapTab('Settings');
      await app.captureState('empty', 'Nothing to remove');

      const logFile = createLogRecords(RADAR_DEVICE, 60);
      await restartWithRecords(app, { device: [RADAR_DEVICE], logFile });
      await app.tapTab('Settings');
      await app.captureMainState('with-logs', '60 logs');
      await app.tapButton(/^Theme/);
      await app.captureMainState('theme', 'Follows your phone');
      await app.tapButton('Close');
      await app.tapButton(/^Remove uploaded logs/);
      await app.captureState('remove-logs', 'uploaded logs?');
      await app.tapButton('Cancel');

      await app.tapButton(/^Privacy/);
      await app.captureMainState('privacy', 'No accounts, analytics or location');
    },
  },
];
