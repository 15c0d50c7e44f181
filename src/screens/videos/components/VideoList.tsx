import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, CardSegment } from '../../../components/Card';
import { useScrollPadding } from '../../../components/Screen';
import type { DeviceFamily } from '../../../constants/deviceFamilies';
import { spacing } from '../../../constants/theme';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useLayoutClass } from '../../../hooks/useLayout';
import { useAppDispatch } from '../../../hooks/useRedux';
import { refreshCatalog } from '../../../services/videos/refreshCatalog';
import type { CatalogVideo } from '../../../types/videos';
import { VideoCell } from './VideoCell';

const GRID_COLUMN_COUNT = 3;
const GRID_GAP = spacing.md;

const getVideoKey = (video: CatalogVideo) => video.id;

/** FlashList has no column gap, so each cell takes its share, and all cards are equally wide. */
function getGridCellPadding(index: number) {
  const columnIndex = index % GRID_COLUMN_COUNT;
  return {
    paddingLeft: (GRID_GAP * columnIndex) / GRID_COLUMN_COUNT,
    paddingRight: (GRID_GAP * (GRID_COLUMN_COUNT - 1 - columnIndex)) / GRID_COLUMN_COUNT,
  };
}

const renderGridCell = ({ item, index }: ListRenderItemInfo<CatalogVideo>) => (
  <View style={[styles.gridCell, getGridCellPadding(index)]}>
    <Card style={styles.gridCard}>
      <VideoCell video={item} isStacked />
    </Card>
  </View>
);

interface VideoListProps {
  videos: CatalogVideo[];
  /** Another screen can change it, and the list then returns to the filters at its top. */
  family: DeviceFamily | undefined;
  header: ReactElement;
  placeholder: ReactElement;
}

/** A card of rows on a phone, and a grid in a wide window. */
export const VideoList = ({ videos, family, header, placeholder }: VideoListProps) => {
  const dispatch = useAppDispatch();
  const { isCompact, isWide } = useLayoutClass();
  const { runAction: refreshList, isPending } = useAsyncAction(() => dispatch(refreshCatalog()));
  const listRef = useRef<FlashListRef<CatalogVideo>>(null);
  const columnCount = isWide ? GRID_COLUMN_COUNT : 1;
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [family]);

  const renderRow = useCallback(
    ({ item, index }: ListRenderItemInfo<CatalogVideo>) => (
      <CardSegment isFirst={index === 0} isLast={index === videos.length - 1}>
        <VideoCell video={item} isStacked={isCompact} />
      </CardSegment>
    ),
    [isCompact, videos.length],
  );

  return (
    <FlashList
      // The rows would keep the heights that they had in the grid.
      key={columnCount}
      ref={listRef}
      data={videos}
      keyExtractor={getVideoKey}
      numColumns={columnCount}
      renderItem={isWide ? renderGridCell : renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder}
      refreshing={isPending}
      onRefresh={refreshList}
      contentContainerStyle={useScrollPadding()}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
};

const styles = StyleSheet.create({
  gridCell: { flexGrow: 1, paddingBottom: GRID_GAP },
  gridCard: { flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: 0 },
});
