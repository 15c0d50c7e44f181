import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { SkeletonList } from '../../../components/Skeleton';
import { MAX_VIDEO_COUNT } from '../../../constants/limits';
import { useAppDispatch, useAppSelector } from '../../../hooks/useRedux';
import { selectLaunchStatus } from '../../../redux/launchSlice';
import {
  selectCatalog,
  selectCatalogProblem,
  selectIsRefreshingCatalog,
} from '../../../redux/videoSelectors';
import { refreshCatalog } from '../../../services/videos/refreshCatalog';
import { ROW_THUMBNAIL_STYLE } from './VideoThumbnail';

/** The share of the window's height that is left between the filters and the tab bar. */
const MESSAGE_HEIGHT_FRACTION = 0.55;

/** FlashList does not stretch its empty component, so the message has a height of its own. */
const ListMessage = (props: ComponentProps<typeof EmptyState>) => (
  <View style={{ minHeight: useWindowDimensions().height * MESSAGE_HEIGHT_FRACTION }}>
    <EmptyState {...props} />
  </View>
);

/** The loading, offline, error and empty states, for when there are no rows. */
export const CatalogPlaceholder = ({ onClearFilter }: { onClearFilter: () => void }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const catalog = useAppSelector(selectCatalog);
  const problem = useAppSelector(selectCatalogProblem);
  const isLoading = useAppSelector(selectIsRefreshingCatalog);
  const areRecordsLoaded = useAppSelector(state => selectLaunchStatus(state) === 'ready');
  const refreshAction = {
    icon: 'refresh',
    isLoading,
    onPress: () => dispatch(refreshCatalog()),
  } as const;

  if (catalog?.videos.length) {
    return (
      <ListMessage
        icon="funnel-outline"
        title={t('videos.noMatchTitle')}
        message={t('videos.noMatchMessage')}
        action={{ label: t('videos.clearFilters'), onPress: onClearFilter }}
      />
    );
  }
  if (problem && areRecordsLoaded) {
    return (
      <ListMessage
        icon={problem === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
        tone={problem === 'offline' ? 'accent' : 'danger'}
        title={t(`videos.problemTitles.${problem}`)}
        message={t(`videos.problemMessages.${problem}`, { limit: MAX_VIDEO_COUNT })}
        action={{ ...refreshAction, label: t('common.retry') }}
      />
    );
  }
  if (catalog) {
    return (
      <ListMessage
        icon="play-circle-outline"
        title={t('videos.emptyTitle')}
        message={t('videos.emptyMessage')}
        action={{ ...refreshAction, label: t('videos.refresh') }}
      />
    );
  }
  return <SkeletonList rowCount={5} leadingStyle={ROW_THUMBNAIL_STYLE} />;
};
