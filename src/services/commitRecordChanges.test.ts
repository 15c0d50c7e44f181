import { readStoredRecords } from '../../test/support/seedPhone';
import { launchAppWithStoredLogs } from '../../test/support/uploads';
import { commitRecordChanges } from './commitRecordChanges';

describe('a removal that fails in its second transaction', () => {
  async function failSecondTransaction() {
    const app = await launchAppWithStoredLogs(501);
    app.phone.operations.failAt(2);
    const [outcome] = await Promise.allSettled([
      app.dispatch(commitRecordChanges(() => ({ remove: { logFile: app.logFileIds } }))),
    ]);
    return { ...app, outcome };
  }

  it('rejects', async () => {
    const { outcome } = await failSecondTransaction();

    expect(outcome).toMatchObject({ reason: { code: 'storageFailed' } });
  });

  it('leaves the store with the records that storage has', async () => {
    const { getState, phone } = await failSecondTransaction();

    expect(Object.values(getState().records.logFile)).toEqual(
      (await readStoredRecords(phone)).logFile,
    );
  });
});
