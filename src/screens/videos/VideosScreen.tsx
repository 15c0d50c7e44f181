import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { spacing } from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/useRedux';
import { filterVideos, type VideoFilter } from '../../lib/filterVideos';
import { selectIsOffline } from '../../redux/networkSlice';
import { selectCatalog } from '../../redux/videoSelectors';
import { refreshCatalog } from '../../services/videos/refreshCatalog';
import type { TabParamList } from '../../types/navigation';
import type { VideoCategory } from '../../types/videos';
import { CatalogBanners } from './components/CatalogBanners';
import { CatalogPlaceholder } from './components/CatalogPlaceholder';
import { VideoFilters } from './components/VideoFilters';
import { VideoList } from './components/VideoList';

export const VideosScreen = ({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Videos'>) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const videos = useAppSelector(state => selectCatalog(state)?.videos);
  const isOffline = useAppSelector(selectIsOffline);
  const family = route.params?.family;
  const [category, setCategory] = useState<VideoCategory>();

  useFocusEffect(
    useCallback(() => {
      void dispatch(refreshCatalog());
      // eslint-disable-next-line react-hooks/exhaustive-deps -- a network change is a trigger
    }, [dispatch, isOffline]),
  );

  const visibleVideos = useMemo(
    () => filterVideos(videos ?? [], { family, category }),
    [category, family, videos],
  );
  const changeFilter = (filter: VideoFilter) => {
    navigation.setParams({ family: filter.family });
    setCategory(filter.category);
  };

  return (
    <Screen header={<TabHeader title={t('videos.title')} />}>
      <VideoList
        videos={visibleVideos}
        family={family}
        header={
          <View style={styles.header}>
            <VideoFilters filter={{ family, category }} onChange={changeFilter} />
            <CatalogBanners />
          </View>
        }
        placeholder={<CatalogPlaceholder onClearFilter={() => changeFilter({})} />}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
