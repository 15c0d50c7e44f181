import { openRadarHub, restartWithRecords } from '../commonSteps';
import { restartWithLaunchFault, resumeLaunch } from '../phoneFaults';
import { HISTORY_ENTRIES, RADAR_DEVICE, UNVERIFIED_INSTALL } from '../sampleRecords';
import type { Scenario } from '../scenario';

export const webInterfaceScenarios: Scenario[] = [
  {
    name: 'web-interface',
    os: 'android',
    simulatorPatch: { network: 'radar400' },
    async run(app) {
      await openRadarHub(app);
      await app.waitForText(/Download \d+ new logs/);
      await app.patchWorld({ latencyMs: 1_500 });
      await app.tapButton(/^Web Interface/);
      await app.captureState('loading', 'Loading');
      await app.patchWorld({ latencyMs: 10 });
      await app.page.frameLocator('iframe').getByText('Save settings').waitFor();
      await app.captureMainState('page', 'Reload');

      // The probe requests the same URL as JSON, and has to succeed.
      await app.page.route(
        () => true,
        route =>
          route.request().headers().accept === 'text/html' ? route.abort() : route.continue(),
      );
      await app.tapButton('Reload');
      await app.captureState('load-failed', 'The page did not load');

      await app.patchWorld({ network: 'none' });
      await app.captureMainState('disconnected', 'Not connected to a device network');
      await app.patchWorld({ network: 'announcer500' });
      await app.captureState('different-device', 'to open its page');
    },
  },
  {
    // Only a slow launch lets the user open the page before the wait for an interrupted install resumes.
    name: 'web-interface-install',
    simulatorPatch: { network: 'radar400' },
    async run(app) {
      await restartWithLaunchFault(app.page, 'pending');
      await restartWithRecords(app, {
        device: [RADAR_DEVICE],
        installHistoryEntry: HISTORY_ENTRIES,
        unverifiedInstall: [
          {
            ...UNVERIFIED_INSTALL,
            startedAt: new Date().toISOString(),
            finding: { type: 'interrupted' },
          },
        ],
      });
      await app.tapButton(/^N123AB/);
      await app.tapButton(/^Web Interface/);
      await resumeLaunch(app.page);
      await app.captureState('update-in-progress', 'The page opens again');
    },
  },
];
