import { selectStoredCatalog } from '../../redux/videoSelectors';
import type { CatalogSnapshot } from '../../types/videos';
import type { AppThunk } from '../appDependencies';
import { commitRecordChanges } from '../commitRecordChanges';

/**
 * Writes the videos as a new revision, switches to it, and then removes the other revisions.
 * An interruption therefore leaves either the old catalog or the new one, never a mixture.
 */
export const storeCatalog =
  ({ videos, unreadableCount, cachedAt }: CatalogSnapshot): AppThunk =>
  (dispatch, _getState, { platformModules }) =>
    dispatch(
      commitRecordChanges(state => {
        const isUnchanged =
          JSON.stringify(selectStoredCatalog(state)?.videos) === JSON.stringify(videos);
        const reusableCache = isUnchanged ? state.records.videoCache.current : undefined;
        const revision = reusableCache?.revision ?? platformModules.crypto.randomUUID();

        const newItems = (reusableCache ? [] : videos).map((video, catalogIndex) => ({
          id: `${revision}:${catalogIndex}`,
          revision,
          catalogIndex,
          video,
        }));
        const obsoleteIds = Object.values(state.records.videoItem)
          .filter(item => item.revision !== revision)
          .map(item => item.id);
        return {
          save: {
            videoItem: newItems,
            videoCache: [{ id: 'current', revision, unreadableCount, cachedAt }],
          },
          remove: { videoItem: [...obsoleteIds, ...(state.launch.unreadableIds.videoItem ?? [])] },
        };
      }),
    );
