import { advanceTime } from '../../../test/support/advanceTime';
import { readStoredRecords } from '../../../test/support/seedPhone';
import { launchAppWithStoredLogs, OFFLINE } from '../../../test/support/uploads';

/** Interrupts the operation with this ordinal, relaunches cleanly and waits for the queue. */
async function sendWithFault(logCount, faultName, ordinal) {
  const app = await launchAppWithStoredLogs(logCount);
  const { operations } = app.phone;
  const initialOperationCount = operations.log.length;
  operations[faultName](ordinal);
  await app.phone.runUntilKilled(app.sendLogs());
  await advanceTime(1_000);
  const wasInterrupted = operations.log.length - initialOperationCount >= ordinal;
  operations.clearFaults();
  await app.relaunchApp();
  await app.waitUntilSent();
  return { ...app, wasInterrupted };
}

function expectAllOrNothingSent(app) {
  const isQueued = app.getBatches().length > 0;
  const expectedNames = isQueued ? app.logFiles.map(logFile => logFile.remoteName) : [];
  expect(app.getReceivedNames()).toEqual(expectedNames);
  expect(new Set(app.getUploadStates())).toEqual(new Set([isQueued ? 'uploaded' : 'none']));
  expect(app.getBatches().map(batch => batch.state)).toEqual(isQueued ? ['done'] : []);
}

describe.each(['killAfter', 'failAt'])('with the fault %s', faultName => {
  it('a batch arrives whole or is never queued, whichever operation has the fault', async () => {
    let app;
    let ordinal = 0;
    do {
      ordinal += 1;
      app = await sendWithFault(2, faultName, ordinal);
      expectAllOrNothingSent(app);
    } while (app.wasInterrupted);

    expect(ordinal).toBeGreaterThan(5);
  });

  it('a batch that needs several transactions arrives whole', async () => {
    const app = await sendWithFault(501, faultName, faultName === 'failAt' ? 4 : 3);

    expectAllOrNothingSent(app);
    expect(app.getReceivedNames()).toHaveLength(501);
  });
});

describe('an unreadable batch', () => {
  async function relaunchWithCorruptBatch(app, batchId) {
    app.phone.system.storedValues.set(`uploadBatch:${batchId}`, '{');
    await app.relaunchApp();
  }

  it('frees its queued logs to be sent again', async () => {
    const app = await launchAppWithStoredLogs(1, OFFLINE);

    await relaunchWithCorruptBatch(app, await app.sendLogs());

    expect(app.getUploadStates()).toEqual(['none']);
  });

  it('keeps its results in storage', async () => {
    const app = await launchAppWithStoredLogs(1);

    await relaunchWithCorruptBatch(app, await app.sendAndWait());

    expect((await readStoredRecords(app.phone)).uploadResult).toHaveLength(1);
  });
});
