import { openRadarHub, startInstall } from '../commonSteps';
import { failFileReads } from '../phoneFaults';
import { HISTORY_ENTRIES } from '../sampleRecords';
import type { AppDriver, Scenario } from '../scenario';

async function openFirmwareUpdate(app: AppDriver): Promise<void> {
  await openRadarHub(app);
  await app.tapButton(/^Firmware Update/);
}

export const firmwareScenarios: Scenario[] = [
  {
    name: 'firmware-check',
    simulatorPatch: { network: 'radar400', manifestFault: 'timeout' },
    async run(app) {
      await openFirmwareUpdate(app);
      await app.captureState('loading', 'Checking for updates…');

      await app.patchWorld({ manifestFault: 'none', isMobileDataOn: false });
      await openFirmwareUpdate(app);
      await app.captureState('offline', 'Internet needed');
      await app.patchWorld({ manifestFault: 'serverError', isMobileDataOn: true });
      await app.captureState('failed', 'The update service is not available');

      await app.patchWorld({
        manifestFault: 'none',
        devices: { radar400: { firmwareVersion: '1.1.0' } },
      });
      await openFirmwareUpdate(app);
      await app.captureMainState('no-path', 'No released update');
      await app.patchWorld({ devices: { radar400: { firmwareVersion: '1.2.3' } } });
      await openFirmwareUpdate(app);
      await app.captureState('up-to-date', 'is the latest');
    },
  },
  {
    name: 'firmware-download',
    os: 'android',
    simulatorPatch: { network: 'radar400', packageFault: 'badHash' },
    async run(app) {
      await openFirmwareUpdate(app);
      await app.captureMainState('plan', 'Step 1 of 2: 1.2.21');
      await app.tapButton(/^Download update/);
      await app.captureState('checksum-mismatch', 'Validation failed');

      await app.patchWorld({ isMobileDataOn: false });
      await app.tapButton('Retry');
      await app.captureState('offline', 'Download on a network with internet');

      await app.patchWorld({ isMobileDataOn: true, packageFault: 'none', freeStorageBytes: 1_000 });
      await app.tapButton('Retry');
      await app.captureState('not-enough-storage', 'Not enough storage');

      await app.patchWorld({ freeStorageBytes: 1e10, transferRateBitsPerSecond: 4_000_000 });
      await app.tapButton('Retry');
      await app.captureState('downloading', /[1-9] of [\d.]+.MB/);
      await app.patchWorld({ transferRateBitsPerSecond: null });
      await app.tapCheckbox('Aircraft on ground, power stable');
      await app.captureMainState('confirmed', 'Install 1.2.21');

      await app.patchWorld({ network: 'secondRadar400' });
      await app.tapButton('Install 1.2.21');
      await app.captureState('refused', 'Nothing was sent');
      await app.patchWorld({ network: 'none' });
      await app.captureState('disconnected', 'Reconnect');

      await app.patchWorld({ network: 'radar400' });
      await failFileReads(app.page, 'pending');
      await startInstall(app, 'Install 1.2.21');
      await app.captureState('preparing', 'Nothing is sent unless both match');
    },
  },
  {
    name: 'firmware-install',
    simulatorPatch: { network: 'radar400' },
    async run(app) {
      await openFirmwareUpdate(app);
      await app.tapButton(/^Download update/);
      await app.waitForText('Install 1.2.21');
      await app.patchWorld({ transferRateBitsPerSecond: 2_000_000 });
      await startInstall(app, 'Install 1.2.21');
      await app.captureMainState('sending', /^[1-9]\d?%$/);
      await app.patchWorld({ transferRateBitsPerSecond: null });
      await app.captureMainState('step-verified', 'Step 1 of 2 verified');

      await app.tapButton('Continue to 1.2.3');
      await startInstall(app, 'Install 1.2.3');
      await app.captureState('verified', 'Update verified');
    },
  },
  {
    name: 'firmware-restart',
    simulatorPatch: { network: 'radar400', installBehavior: 'neverReturns' },
    async run(app) {
      await openFirmwareUpdate(app);
      await app.tapButton(/^Download update/);
      await startInstall(app, 'Install 1.2.21');
      await app.captureMainState('waiting', 'The device is restarting');
      await app.captureState('rejoin', 'Rejoin');
      await app.tapButton('Back');
      await app.captureState('leave', 'Leave during the update?');
      await app.tapButton('Leave');
      await app.captureState('hub', 'Unavailable during the update');
    },
  },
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
    name: 'update-history',
    simulatorPatch: { network: 'radar400' },
    async run(app) {
      await openRadarHub(app);
      await app.tapButton(/Update history/);
      await app.captureState('empty', 'No updates yet');
      await openRadarHub(app, { installHistoryEntry: HISTORY_ENTRIES });
      await app.tapButton(/Update history/);
      await app.captureMainState('entries', 'SHA-256');
    },
  },
];
