import { MAX_LISTED_LOG_COUNT } from '../../../src/constants/limits';
import { createLog } from '../../simulator/sampleLogs';
import { openRadarHub } from '../commonSteps';
import type { AppDriver, Scenario } from '../scenario';
import type { SimulatorPatch } from '../../simulator/simulatorControl';

async function reopenDeviceLogs(app: AppDriver, patch: SimulatorPatch): Promise<void> {
  await app.tapButton('Back');
  await app.patchWorld(patch);
  await app.tapButton(/^Logs/);
}

export const deviceLogsScenarios: Scenario[] = [
  {
    name: 'device-logs-listing',
    os: 'android',
    simulatorPatch: { network: 'radar400', listingFault: 'timeout' },
    async run(app) {
      await openRadarHub(app);
      await app.tapButton(/^Logs/);
      await app.captureState('loading', 'Loading');

      await app.patchWorld({ listingFault: 'serverError' });
      await openRadarHub(app);
      await app.tapButton(/^Logs/);
      await app.captureState('failed', 'The request was refused');

      app.world.devices.radar400.logs = Array(MAX_LISTED_LOG_COUNT + 1).fill(
        createLog({ name: 'flight.log' }),
      );
      await app.patchWorld({ listingFault: 'none' });
      await app.tapButton('Retry');
      await app.captureState('too-many', 'The device lists more than');

      await app.patchWorld({ devices: { radar400: { logSet: 'none' } } });
      await app.tapButton('Retry');
      await app.captureState('empty', 'No logs on this device');

      await app.patchWorld({ devices: { radar400: { logSet: 'awkwardNames' } } });
      await app.tapButton('Refresh');
      await app.waitForText('run#3.log');
      await app.page.mouse.wheel(0, 2_000);
      await app.captureState('long-names', 'touch_and_go');

      await reopenDeviceLogs(app, {
        listingFault: 'malformedEntries',
        devices: { radar400: { logSet: { logCount: 2_000, sizeBytes: 50_000 } } },
      });
      await app.captureState('many-rows', 'entries could not be read');
      await reopenDeviceLogs(app, { listingFault: 'serverError' });
      await app.captureMainState('refresh-failed', 'Could not refresh the list');
      await app.patchWorld({ network: 'none' });
      await app.captureState('disconnected', 'Reconnect');
    },
  },
  {
    name: 'device-logs-download',
    simulatorPatch: { network: 'radar400' },
    async run(app) {
      await openRadarHub(app);
      await app.tapButton(/^Logs/);
      await app.captureState('list', 'flight_0214.log');
      for (const name of [/flight_0214/, /radar_0214/, /flight_0213/]) {
        await app.tapCheckbox(name);
      }
      await app.captureMainState('selected', 'Download 3 logs');

      await app.patchWorld({
        transferRateBitsPerSecond: 2_000_000,
        logFault: 'notFound',
        faultyFileName: 'flight_0213.log',
      });
      await app.tapButton(/^Download 3/);
      await app.captureMainState('downloading', /of 3.8.MB/);
      await app.patchWorld({ transferRateBitsPerSecond: null });
      await app.captureMainState('one-failed', '1 log failed');

      await app.patchWorld({ logFault: 'none' });
      await app.tapButton('Retry');
      await app.captureState('done', /logs? saved/);
      await app.tapCheckbox(/flight_0214/);
      await app.tapButton(/^Download 1/);
      await app.captureState('duplicate', 'Nothing new to save');

      await app.patchWorld({ transferRateBitsPerSecond: 2_000_000 });
      await app.tapCheckbox(/radar_0212/);
      await app.tapButton(/^Download 1/);
      await app.tapButton('Cancel');
      await app.captureState('cancelled', 'Download cancelled');

      await app.patchWorld({ freeStorageBytes: 1_000 });
      await app.tapCheckbox(/flight_0212/);
      await app.tapButton(/^Download 1/);
      await app.captureState('not-enough-storage', '1 log failed');
    },
  },
];
