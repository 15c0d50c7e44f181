import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { fixedColors, sizes, spacing } from '../../constants/theme';
import { useAppStore } from '../../hooks/useRedux';
import { selectVideo } from '../../redux/videoSelectors';
import type { RootScreenProps } from '../../types/navigation';
import { describeVideo } from '../videos/describeVideo';
import { Player } from './components/Player';

export const VideoPlayerScreen = ({ navigation, route }: RootScreenProps<'VideoPlayer'>) => {
  const { t } = useTranslation();
  const store = useAppStore();
  const { width, height } = useWindowDimensions();
  // Read once, so that a catalog refresh does not interrupt playback.
  const [video] = useState(() => selectVideo(store.getState(), route.params.videoId));
  const isLandscape = width > height;

  // The close button is never over the video, where the native controls have their own buttons.
  return (
    <SafeAreaView style={[styles.screen, isLandscape && styles.landscapeScreen]}>
      <StatusBar barStyle="light-content" hidden={isLandscape} />
      <View style={styles.header}>
        <IconButton
          icon="close"
          color="white"
          label={t('videos.player.close')}
          onPress={() => navigation.goBack()}
        />
        {video && !isLandscape && (
          <View style={styles.title}>
            <Text role="heading" variant="subheading" color="white" numberOfLines={2}>
              {video.title}
            </Text>
            <Text variant="caption" color="onHeroMuted">
              {describeVideo(video)}
            </Text>
          </View>
        )}
      </View>
      {video && <Player video={video} />}
      {isLandscape && <View style={styles.centeringMargin} />}
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  screen: { backgroundColor: fixedColors.black, flex: 1 },
  landscapeScreen: { flexDirection: 'row' },
  header: { alignItems: 'flex-start', flexDirection: 'row', gap: spacing.xs, padding: spacing.xs },
  title: { flex: 1, paddingRight: spacing.md, paddingTop: 2 },
  centeringMargin: { width: sizes.touchTarget + 2 * spacing.xs },
});
