import { openFirmwareUpdate, restartWithRecords, startInstall } from '../commonSteps';
import { corruptRecord, failRecordWrites, restartWithLaunchFault } from '../phoneFaults';
import { HISTORY_ENTRIES, RADAR_DEVICE, UNVERIFIED_INSTALL } from '../sampleRecords';
import type { Scenario } from '../scenario';

export const doNotFlyScenarios: Scenario[] = [
  {
    name: 'firmware-do-not-fly',
    simulatorPatch: { network: 'radar400', installBehavior: 'refused' },
    async run(app) {
      await openFirmwareUpdate(app);
      await app.tapButton(/^Download update/);
      await startInstall(app, 'Install 1.2.21');
      await app.captureMainState('update', 'Do not fly');
      await app.tapButton('Contact support');
      await app.captureState('contact-support', 'Details for support');
      await app.tapButton('Close');
      await app.tapButton(/^Cleared by support/);
      await app.captureMainState('clearance', 'Has support cleared this device?');
      await app.tapButton('Cancel');

      await app.tapButton('Back');
      await app.captureState('hub', 'Last checked');
      await app.tapButton('Device options');
      await app.tapButton(/^Forget device/);
      await app.captureState('forget-refused', 'cannot be forgotten yet');
    },
  },
  {
    name: 'firmware-interrupted',
    simulatorPatch: { network: 'radar400', installBehavior: 'versionUnchanged' },
    async run(app) {
      await openFirmwareUpdate(app);
      await app.tapButton(/^Download update/);
      await startInstall(app, 'Install 1.2.21');
      await app.captureState('old-version', 'Waiting for the new version');
      await app.patchWorld({ network: 'home' });
      await app.page.reload();
      await app.captureState('relaunched', 'This warning stays until');

      await app.tapButton('View progress');
      await failRecordWrites(app.page);
      await app.patchWorld({
        network: 'radar400',
        devices: { radar400: { firmwareVersion: '1.2.21' } },
      });
      await app.captureState('result-not-saved', 'this phone could not save that');
    },
  },
  {
    name: 'firmware-warnings',
    simulatorPatch: { network: 'home' },
    async run(app) {
      const finding = { type: 'otherDevice', serial: 'R4-20988' } as const;
      await restartWithRecords(app, {
        device: [{ ...RADAR_DEVICE, firmwareVersion: '1.1.0' }],
        unverifiedInstall: [{ ...UNVERIFIED_INSTALL, finding }],
        installHistoryEntry: HISTORY_ENTRIES.slice(0, 1),
      });
      await app.captureState('other-device', 'answered in its place');
      await app.tapButton('Retry update');
      await app.captureState('no-retry', 'No update to retry');

      await corruptRecord(app.page, `unverifiedInstall:${RADAR_DEVICE.id}`);
      await corruptRecord(app.page, `device:${RADAR_DEVICE.id}`);
      await app.page.reload();
      await app.captureState('unreadable', 'its details could not be read');
      await restartWithLaunchFault(app.page, 'rejected');
      await app.captureState('launch-failed', 'Tap Retry to see which device');
    },
  },
];
