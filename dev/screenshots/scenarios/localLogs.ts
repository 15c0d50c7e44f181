import { createLog } from '../../simulator/sampleLogs';
import { downloadRadarLogs, restartWithRecords } from '../commonSteps';
import { failFileReads } from '../phoneFaults';
import { createLogRecords, FLEET_DEVICES } from '../sampleRecords';
import type { AppDriver, Scenario } from '../scenario';

const LONG_LOG_NAME = 'touch_and_go_circuits_with_crosswind_at_the_north_field_0214.log';

async function openOtherLog(app: AppDriver, name: RegExp): Promise<void> {
  await app.tapButton('Back');
  await app.tapButton(name);
}

export const localLogsScenarios: Scenario[] = [
  {
    name: 'local-logs',
    simulatorPatch: { network: 'home' },
    async run(app) {
      await app.tapTab('Logs');
      await app.captureMainState('empty', 'No logs yet');
      await app.tapRadio('Sent to support');
      await app.captureState('nothing-sent', 'Nothing sent yet');

      await restartWithRecords(app, {
        device: FLEET_DEVICES,
        logFile: FLEET_DEVICES.flatMap((device, index) => createLogRecords(device, 3 + index * 20)),
      });
      await app.tapTab('Logs');
      await app.captureMainState('ten-devices', 'flight_0900.log');
      await app.tapButton('Select');
      await app.captureState('nothing-selected', 'Select logs');
      await app.tapButton('Select all');
      await app.captureMainState('selected', /Send \d+ to support/);
      await app.tapButton('Delete');
      await app.captureState('delete', /Delete \d+ logs\?/);
      await app.tapButton('Delete');
      await app.captureState('deleted', 'logs deleted');
    },
  },
  {
    name: 'log-viewer',
    os: 'android',
    simulatorPatch: { network: 'radar400' },
    async run(app) {
      app.world.devices.radar400.logs = [
        createLog({ name: 'flight_0214.log', type: 'flight', sizeBytes: 412_000 }),
        createLog({ name: 'radar_0214.bin', type: 'radar' }),
        createLog({ name: 'boot.log', type: 'flight', date: null, content: '' }),
        createLog({ name: LONG_LOG_NAME, type: 'flight' }),
      ];
      await downloadRadarLogs(app);
      await app.tapButton(/^flight_0214/);
      await app.captureMainState('text', 'Page 1 of');
      await app.tapButton('Jump to the end');
      await app.captureState('last-page', /Page (\d+) of \1$/);

      await openOtherLog(app, /^radar_0214/);
      await app.captureState('binary', 'This file cannot be previewed');
      await openOtherLog(app, /^boot/);
      await app.captureState('empty', 'This log is empty');
      await openOtherLog(app, /^touch_and_go/);
      await app.captureMainState('long-name', 'Page 1 of 1');

      await failFileReads(app.page, 'rejected');
      await openOtherLog(app, /^flight_0214/);
      await app.captureState('read-failed', 'Could not read this log');
      await failFileReads(app.page, 'pending');
      await openOtherLog(app, /^flight_0214/);
      await app.captureState('loading', 'Loading');
    },
  },
];
