import { createPackage } from '../../../test/fakes/samplePackages';
import { openFirmwareUpdate, openRadarHub, startInstall } from '../commonSteps';
import { failFileReads } from '../phoneFaults';
import { HISTORY_ENTRIES } from '../sampleRecords';
import type { Scenario } from '../scenario';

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
    name: 'firmware-announcer',
    async run(app) {
      await app.tapButton('Connect Announcer 1000');
      await app.tapButton('Check connection');
      await app.tapButton(/^Firmware Update/);
      await app.captureMainState('single-step', 'Update to 3.2.0');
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
      await app.tapButton('Back');
      await app.tapButton('Connect Announcer 1000');
      await app.tapButton('Check connection');
      await app.captureState('connect', 'Wait for it to finish');
    },
  },
  {
    name: 'firmware-stored-packages',
    simulatorPatch: { network: 'radar400' },
    async run(app) {
      await openFirmwareUpdate(app);
      await app.tapButton(/^Download update/);
      await app.waitForText('Install 1.2.21');
      const { vendor } = app.world;
      const replacement = { family: 'radar400', version: '1.2.3', notes: '' } as const;
      vendor.packages = [
        ...vendor.packages.filter(({ version }) => version !== replacement.version),
        createPackage({ ...replacement, fromVersions: ['1.2.21'] }),
      ];
      await app.tapButton('Check again');
      await app.captureState('later-step-missing', 'A later step is not downloaded yet');

      await app.patchWorld({ packageFault: 'truncated' });
      await app.tapButton('Download');
      await app.captureState('later-step-failed', 'Download failed');
      await app.patchWorld({ isMobileDataOn: false });
      await app.tapButton('Check again');
      await app.captureState('saved-check', 'This is the update from the last check');

      await app.patchWorld({ devices: { radar400: { firmwareVersion: '1.2.3' } } });
      await app.page.reload();
      await app.tapTab('Settings');
      await app.tapButton(/^Remove unneeded packages/);
      await app.captureState('remove', 'Packages that a saved device needs');
      await app.tapButton('Remove');
      await app.captureState('removed', 'freed');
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
