import { createSelector } from '@reduxjs/toolkit';
import type { CatalogSnapshot } from '../types/videos';
import { selectLaunchStatus } from './launchSlice';
import { selectIsOffline } from './networkSlice';
import type { RootState } from './store';

/** Null until a catalog has been stored and its records are loaded. */
export const selectStoredCatalog = createSelector(
  [
    (state: RootState) => state.records.videoCache.current,
    (state: RootState) => state.records.videoItem,
    selectLaunchStatus,
  ],
  (cache, videoItems, launchStatus): CatalogSnapshot | null => {
    if (!cache || launchStatus !== 'ready') {
      return null;
    }
    const videos = Object.values(videoItems)
      .filter(item => item.revision === cache.revision)
      .sort((left, right) => left.catalogIndex - right.catalogIndex)
      .map(item => item.video);
    return { videos, unreadableCount: cache.unreadableCount, cachedAt: cache.cachedAt };
  },
);

export const selectCatalog = (state: RootState) =>
  state.videos.fetchedCatalog ?? selectStoredCatalog(state);

export const selectVideo = (state: RootState, videoId: string) =>
  selectCatalog(state)?.videos.find(video => video.id === videoId);

export const selectIsRefreshingCatalog = (state: RootState) => state.videos.isRefreshing;

export type CatalogProblem = 'offline' | 'refreshFailed' | 'tooManyVideos';

/** Why the catalog is not current. NetInfo's hint counts only until a refresh proves it wrong. */
export function selectCatalogProblem(state: RootState): CatalogProblem | null {
  const { errorCode, isRefreshing } = state.videos;
  if (selectIsOffline(state) && (errorCode || isRefreshing)) {
    return 'offline';
  }
  if (errorCode) {
    return errorCode === 'limitExceeded' ? 'tooManyVideos' : 'refreshFailed';
  }
  return null;
}
