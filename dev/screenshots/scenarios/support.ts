import { MAX_BATCH_FILE_COUNT } from '../../../src/services/uploads/sendToSupport';
import { downloadRadarLogs, openRadarHub, restartWithRecords } from '../commonSteps';
import { failRecordWrites } from '../phoneFaults';
import { createLogRecords, RADAR_DEVICE } from '../sampleRecords';
import type { AppDriver, Scenario } from '../scenario';

const NOTE = 'No callouts below 20 ft on glassy water. Second landing this morning.';

async function openForm(app: AppDriver, logNames: RegExp[]): Promise<void> {
  await app.tapButton('Select');
  for (const name of logNames) {
    await app.tapCheckbox(name);
  }
  await app.tapButton(/^Send \d+ to support/);
}

export const supportScenarios: Scenario[] = [
  {
    name: 'support-form',
    simulatorPatch: { network: 'radar400' },
    async run(app) {
      await openRadarHub(app);
      await app.tapButton(/Report a problem/);
      await app.captureState('no-logs', 'No logs to send yet');

      const logFile = createLogRecords(RADAR_DEVICE, 40).map((record, index) =>
        index === 0 ? { ...record, sizeBytes: 140_000_000 } : record,
      );
      await openRadarHub(app, { logFile });
      await app.tapButton(/Report a problem/);
      await app.captureState('problem-report', 'Note (optional)');

      await app.page.reload();
      await app.tapTab('Logs');
      await app.tapButton('Select');
      await app.tapButton('Select all');
      await app.tapButton(/^Send \d+ to support/);
      await app.captureState('many-files', 'Over 100 MB');
      await failRecordWrites(app.page);
      await app.tapButton('Send');
      await app.captureState('save-failed', 'Could not save on this phone');
    },
  },
  {
    name: 'support-limit',
    simulatorPatch: { network: 'home' },
    async run(app) {
      const logFile = createLogRecords(RADAR_DEVICE, MAX_BATCH_FILE_COUNT + 1);
      await restartWithRecords(app, { logFile });
      await app.tapTab('Logs');
      await app.captureState('unknown-device', 'Unknown device');
      await app.tapButton('Select');
      await app.tapButton('Select all');
      await app.tapButton(/^Send [\d,]+ to support/);
      await app.captureState('too-many-files', 'Send at most');
    },
  },
  {
    name: 'support-batch',
    simulatorPatch: { network: 'radar400', isMobileDataOn: false },
    async run(app) {
      await downloadRadarLogs(app);
      await openForm(app, [/radar_0214/, /flight_0214/, /flight_0213/]);
      await app.page.getByRole('textbox', { name: 'Note' }).fill(NOTE);
      await app.captureMainState('offline-form', 'Internet needed');
      await app.tapButton('Back');
      await app.captureState('discard', 'Discard what you typed?');
      await app.tapButton('Keep editing');

      await app.tapButton('Send');
      await app.captureMainState('queued', 'Queued to send');
      await app.tapButton('Cancel sending');
      await app.captureState('cancel', 'Cancel sending?');
      await app.tapButton('Keep');

      await app.patchWorld({
        network: 'home',
        transferRateBitsPerSecond: 2_000_000,
        uploadFault: 'partialBatch',
      });
      await app.captureState('sending', /Sending \d of 3/);
      await app.patchWorld({ transferRateBitsPerSecond: null });
      await app.captureMainState('partial', 'Some logs were not sent');

      await app.patchWorld({ uploadFault: 'serverError' });
      await app.tapButton('Resend failed files');
      await app.captureState('retry-countdown', 'Trying again in');
      await app.patchWorld({ uploadFault: 'none' });
      await app.captureMainState('done', 'Quote this code');
    },
  },
  {
    name: 'support-queued-logs',
    simulatorPatch: { network: 'radar400', isMobileDataOn: false },
    async run(app) {
      await downloadRadarLogs(app);
      await openForm(app, [/flight_0214/, /flight_0213/]);
      await app.tapButton('Send');
      await app.tapButton('Done');
      await openForm(app, [/radar_0214/, /flight_0214/, /flight_0213/]);
      await app.captureState('form', 'Already queued');
      await app.tapButton('Back');
      await app.tapButton('Delete');
      await app.captureState('delete', 'will not be sent');
    },
  },
  {
    name: 'support-failures',
    simulatorPatch: { network: 'radar400' },
    async run(app) {
      await downloadRadarLogs(app);
      await openForm(app, [/flight_0214/]);
      await app.tapButton('Send');
      await app.waitForText('Quote this code');
      await app.tapButton('Done');

      await app.patchWorld({ uploadFault: 'clientError' });
      await openForm(app, [/radar_0214/]);
      await app.tapButton('Send');
      await app.captureState('refused', 'Nothing was sent');
      await app.tapButton('Back');

      await app.patchWorld({ uploadFault: 'none', isMobileDataOn: false });
      await openForm(app, [/flight_0213/]);
      await app.tapButton('Send');
      await app.waitForText('Queued to send');
      await failRecordWrites(app.page);
      await app.patchWorld({ isMobileDataOn: true });
      await app.captureState('storage-failed', 'Could not save on this phone');

      await app.tapButton('Done');
      await app.captureState('log-badges', 'Uploaded');
      await app.tapRadio('Sent to support');
      await app.captureMainState('batch-list', '3 batches');
      await app.tapTab('Home');
      await app.captureState('home-badges', 'failed to send');
    },
  },
];
