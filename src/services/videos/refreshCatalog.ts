import { REQUEST_TIMEOUT_MS } from '../../constants/timeouts';
import { AppError, getErrorCode } from '../../lib/AppError';
import {
  catalogRefreshFailed,
  catalogRefreshStarted,
  catalogRefreshSucceeded,
} from '../../redux/videosSlice';
import type { VideoListing } from '../../types/apiClients';
import type { CatalogSnapshot } from '../../types/videos';
import type { AppThunk } from '../appDependencies';
import { waitUntilLaunched } from '../lifecycle/waitUntilLaunched';
import { runVendorRequest } from '../runtime/runVendorRequest';
import { storeCatalog } from './storeCatalog';

const TASK_NAME = 'refreshCatalog';

/** Android cannot read back a record over 2 MB, and that would fail every later launch. */
const MAX_VIDEO_JSON_LENGTH = 32_000;

function createSnapshot(listing: VideoListing): CatalogSnapshot {
  const videos = listing.videos.filter(
    video => JSON.stringify(video).length <= MAX_VIDEO_JSON_LENGTH,
  );
  const unreadableCount = listing.unreadableCount + listing.videos.length - videos.length;
  if (videos.length === 0 && unreadableCount > 0) {
    throw new AppError('invalidResponse', `All ${unreadableCount} catalog entries are malformed`);
  }
  return { videos, unreadableCount, cachedAt: new Date().toISOString() };
}

const fetchCatalog =
  (signal: AbortSignal): AppThunk<Promise<VideoListing>> =>
  (_dispatch, _getState, { runWithTimeout, videoCatalog, wifiBinding }) =>
    runVendorRequest(wifiBinding, () =>
      runWithTimeout({ timeoutMs: REQUEST_TIMEOUT_MS, signal }, requestSignal =>
        videoCatalog.fetchVideos({ signal: requestSignal }),
      ),
    );

/** Fetches and stores the catalog. A failure goes to the store and keeps the previous catalog. */
export const refreshCatalog =
  (): AppThunk =>
  async (dispatch, _getState, { tasks }) => {
    // A running request may be waiting on a network that the phone has left.
    await tasks.abortTask(TASK_NAME);
    await tasks.runOnce(TASK_NAME, async signal => {
      dispatch(catalogRefreshStarted());
      try {
        await dispatch(waitUntilLaunched());
        const catalog = createSnapshot(await dispatch(fetchCatalog(signal)));
        // Storing comes first, so that a list that was shown is there offline. A full disk must
        // not hide the videos, and the next refresh stores them again.
        await Promise.allSettled([dispatch(storeCatalog(catalog))]);
        dispatch(catalogRefreshSucceeded(catalog));
      } catch (error) {
        if (!signal.aborted) {
          dispatch(catalogRefreshFailed(getErrorCode(error)));
        }
      }
    });
  };
