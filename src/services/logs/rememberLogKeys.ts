import { splitIntoChunks } from '../../lib/collections';
import { getLogKey } from '../../lib/logIdentity';
import { selectDownloadedLogKeyRecords, selectRememberedLogKeys } from '../../redux/logSelectors';
import type { RemoteLog } from '../../types/logs';
import type { AppThunk } from '../appDependencies';
import { commitRecordChanges } from '../commitRecordChanges';

/** Android cannot read back a record of over 2 MB. */
const MAX_KEYS_PER_RECORD = 500;

/** Keeps `logs` from counting as new although no LogFile carries their keys. */
export const rememberLogKeys =
  (deviceId: string, logs: RemoteLog[]): AppThunk =>
  (dispatch, _getState, { platformModules }) =>
    dispatch(
      commitRecordChanges(state => {
        const rememberedKeys = selectRememberedLogKeys(state, deviceId);
        const newKeys = logs.map(getLogKey).filter(logKey => !rememberedKeys.has(logKey));
        const downloadedLogKeys = splitIntoChunks(newKeys, MAX_KEYS_PER_RECORD).map(logKeys => ({
          id: platformModules.crypto.randomUUID(),
          deviceId,
          logKeys,
        }));
        return { save: { downloadedLogKeys } };
      }),
    );

/** Drops the keys of logs that the device no longer lists. */
export const pruneLogKeys = (deviceId: string, listedLogs: RemoteLog[]): AppThunk =>
  commitRecordChanges(state => {
    const listedKeys = new Set(listedLogs.map(getLogKey));
    const prunedRecords = selectDownloadedLogKeyRecords(state, deviceId).flatMap(record => {
      const logKeys = record.logKeys.filter(logKey => listedKeys.has(logKey));
      return logKeys.length < record.logKeys.length ? [{ ...record, logKeys }] : [];
    });
    const emptyRecords = prunedRecords.filter(record => record.logKeys.length === 0);
    return {
      save: { downloadedLogKeys: prunedRecords.filter(record => record.logKeys.length > 0) },
      remove: { downloadedLogKeys: emptyRecords.map(record => record.id) },
    };
  });
