import { PROGRESS_INTERVAL_MS } from '../constants/timeouts';
import { getLogKey } from '../lib/logIdentity';
import {
  logDownloadRunStatusChanged,
  logDownloadsRequested,
  logDownloadsSettled,
} from './logDownloadsSlice';
import { recordsChanged } from './recordsSlice';
import { createAppStore } from './store';
import { batchStarted } from './uploadsSlice';

const DOWNLOAD_STARTED = logDownloadsRequested({ deviceId: 'device', logs: [] });

function subscribeAfter(...actions) {
  const store = createAppStore({});
  actions.forEach(action => store.dispatch(action));
  const listener = jest.fn();
  store.subscribe(listener);
  return { listener, store };
}

beforeEach(() => jest.useFakeTimers());

it.each([
  ['a download', DOWNLOAD_STARTED],
  ['an upload', batchStarted('batch')],
])('notifies once for the record changes of one interval during %s', (_name, startAction) => {
  const { listener, store } = subscribeAfter(startAction);

  store.dispatch(recordsChanged({}));
  store.dispatch(recordsChanged({}));
  jest.advanceTimersByTime(PROGRESS_INTERVAL_MS);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('changes the state before it notifies', () => {
  const { store } = subscribeAfter(DOWNLOAD_STARTED);
  const log = { name: 'a.log' };

  store.dispatch(logDownloadsSettled([{ log, status: 'saved' }]));

  expect(store.getState().logDownloads.run.outcomes).toEqual({
    [getLogKey(log)]: { status: 'saved' },
  });
});

it('notifies at once when a download ends', () => {
  const { listener, store } = subscribeAfter(DOWNLOAD_STARTED);

  store.dispatch(logDownloadRunStatusChanged('finished'));

  expect(listener).toHaveBeenCalledTimes(1);
});

it('notifies at once of a record change outside a transfer', () => {
  const { listener, store } = subscribeAfter();

  store.dispatch(recordsChanged({}));

  expect(listener).toHaveBeenCalledTimes(1);
});
