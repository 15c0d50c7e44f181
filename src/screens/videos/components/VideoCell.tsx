import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../constants/theme';
import { formatDuration } from '../../../lib/formatting';
import type { CatalogVideo } from '../../../types/videos';
import { describeVideo } from '../describeVideo';
import { ROW_THUMBNAIL_STYLE, VideoThumbnail } from './VideoThumbnail';

interface VideoCellProps {
  video: CatalogVideo;
  /** Puts the thumbnail above the text instead of beside it. */
  isStacked: boolean;
}

export const VideoCell = ({ video, isStacked }: VideoCellProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, durationSec } = video;
  const details = describeVideo(video);
  return (
    <Touchable
      aria-label={t('videos.videoLabel', { title, details, duration: formatDuration(durationSec) })}
      onPress={() => navigation.navigate('VideoPlayer', { videoId: video.id })}
      style={[styles.cell, !isStacked && styles.row]}
    >
      <VideoThumbnail video={video} style={isStacked ? styles.poster : ROW_THUMBNAIL_STYLE} />
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  cell: { gap: spacing.md, paddingVertical: spacing.md },
  row: { alignItems: 'center', flexDirection: 'row' },
  poster: { aspectRatio: 16 / 9, width: '100%' },
  text: { flexShrink: 1 },
});
