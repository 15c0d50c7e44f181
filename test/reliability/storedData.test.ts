import { posix } from 'node:path';
import { selectUpdatePlan } from '../../src/redux/firmwareSelectors';
import { selectDoNotFlyWarnings } from '../../src/redux/firmwareWarningSelectors';
import { selectUnreadableRecordCount } from '../../src/redux/launchSlice';
import { selectDeviceLogGroups } from '../../src/redux/localLogSelectors';
import { selectBatchSummaries } from '../../src/redux/uploadSelectors';
import { selectStoredCatalog } from '../../src/redux/videoSelectors';
import { RECORD_TYPES } from '../../src/types/records';
import fixture from '../fixtures/schemaVersion1.json';
import { advanceTime } from '../support/advanceTime';
import { createTestPhone } from '../support/createTestPhone';
import { OFFLINE } from '../support/uploads';

const STORAGE_KEYS = Object.keys(fixture.storedValues);

const FIXTURE_RECORDS = Object.fromEntries(
  Object.entries(fixture.storedValues).map(([key, { record }]) => [key, record]),
);

/** Launches offline, and lets the repairs and the upload queue run. */
async function launchWithFixture(replacedValues = {}) {
  const phone = createTestPhone(OFFLINE);
  for (const [key, value] of Object.entries(fixture.storedValues)) {
    phone.system.storedValues.set(key, replacedValues[key] ?? JSON.stringify(value));
  }
  for (const [localPath, content] of Object.entries(fixture.files)) {
    phone.disk.createDirectory(`${phone.disk.documentsPath}/${posix.dirname(localPath)}`);
    phone.writeLocalFile(localPath, content);
  }
  const { store } = await phone.launchApp();
  await advanceTime(60_000);
  return { phone, state: store.getState() };
}

const getRecordsByKey = ({ records }) =>
  Object.fromEntries(
    RECORD_TYPES.flatMap(type =>
      Object.values(records[type]).map(record => [`${type}:${record.id}`, record]),
    ),
  );

describe('stored data at schemaVersion 1', () => {
  it('has every record type', () => {
    expect(new Set(STORAGE_KEYS.map(key => key.split(':')[0]))).toEqual(new Set(RECORD_TYPES));
  });

  it('loads every field of every record', async () => {
    const { state } = await launchWithFixture();

    expect(getRecordsByKey(state)).toEqual(FIXTURE_RECORDS);
  });

  it('keeps every file', async () => {
    const { phone } = await launchWithFixture();

    expect(phone.disk.listFiles()).toEqual(Object.keys(fixture.files).sort());
  });

  it('shows its "Do not fly"', async () => {
    const { state } = await launchWithFixture();

    expect(selectDoNotFlyWarnings(state)).toMatchObject([{ device: { serial: 'R4-20417' } }]);
  });

  it('offers the second step of its update, already downloaded', async () => {
    const { state } = await launchWithFixture();

    const plan = selectUpdatePlan(state, selectDoNotFlyWarnings(state)[0].id);
    expect(plan).toMatchObject({ stepNumber: 2, latestVersion: '1.2.3', missingPackages: [] });
  });

  it('shows its batches', async () => {
    const { state } = await launchWithFixture();

    expect(selectBatchSummaries(state)).toMatchObject([
      { state: 'queued', queuedCount: 1 },
      { state: 'partial', uploadedCount: 2, failedCount: 1 },
    ]);
  });

  it('shows its videos', async () => {
    const { state } = await launchWithFixture();

    expect(selectStoredCatalog(state).videos).toHaveLength(2);
  });
});

/** A corrupt record can rightly change the states that the upload queue derives. */
const DERIVED_FIELDS = { logFile: ['uploadState'], uploadBatch: ['state'] };

function omitDerivedFields(key, record) {
  const derivedFields = DERIVED_FIELDS[key.split(':')[0]] ?? [];
  return Object.fromEntries(
    Object.entries(record).filter(([field]) => !derivedFields.includes(field)),
  );
}

describe.each(STORAGE_KEYS)('with %s corrupt', corruptKey => {
  const corruptText = JSON.stringify(fixture.storedValues[corruptKey]).slice(0, 40);
  const launchWithCorruptRecord = () => launchWithFixture({ [corruptKey]: corruptText });

  it('every other record loads unchanged', async () => {
    const { state } = await launchWithCorruptRecord();

    const expectedEntries = STORAGE_KEYS.filter(key => key !== corruptKey).map(key => [
      key,
      omitDerivedFields(key, FIXTURE_RECORDS[key]),
    ]);
    expect(getRecordsByKey(state)).toMatchObject(Object.fromEntries(expectedEntries));
  });

  it('it is reported and stays in storage', async () => {
    const { phone, state } = await launchWithCorruptRecord();

    expect(selectUnreadableRecordCount(state)).toBe(1);
    expect(phone.system.storedValues.get(corruptKey)).toBe(corruptText);
  });

  it('no file is deleted', async () => {
    const { phone } = await launchWithCorruptRecord();

    expect(phone.disk.listFiles()).toEqual(Object.keys(fixture.files).sort());
  });

  it('every other log is listed', async () => {
    const { state } = await launchWithCorruptRecord();

    expect(selectDeviceLogGroups(state).flatMap(group => group.logFiles)).toHaveLength(
      STORAGE_KEYS.filter(key => key.startsWith('logFile:') && key !== corruptKey).length,
    );
  });

  it('"Do not fly" shows', async () => {
    const { state } = await launchWithCorruptRecord();

    expect(selectDoNotFlyWarnings(state)).toHaveLength(1);
  });
});
