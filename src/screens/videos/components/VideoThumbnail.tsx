import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { FamilyThumbnail } from '../../../components/artwork/FamilyThumbnail';
import { Text } from '../../../components/Text';
import { fixedColors, radii, spacing } from '../../../constants/theme';
import { useAppSelector } from '../../../hooks/useRedux';
import { formatDuration } from '../../../lib/formatting';
import { selectIsOffline } from '../../../redux/networkSlice';
import type { CatalogVideo } from '../../../types/videos';

export const ROW_THUMBNAIL_STYLE = { borderRadius: radii.control, height: 70, width: 124 };

interface VideoThumbnailProps {
  video: CatalogVideo;
  /** Gives the size. */
  style: StyleProp<ViewStyle>;
}

/** The family's artwork lies under the image, so it shows while that is loading or missing. */
export const VideoThumbnail = ({ video, style }: VideoThumbnailProps) => {
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <FamilyThumbnail
        family={video.family === 'all' ? 'announcer500' : video.family}
        style={StyleSheet.absoluteFill}
      />
      <Image
        // A new key drops the image of a recycled row, and loads a failed image again once online.
        key={`${isOffline}:${video.thumbUrl}`}
        source={{ uri: video.thumbUrl }}
        accessibilityIgnoresInvertColors
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.duration}>
        <Text variant="label" color="white" isTabular>
          {formatDuration(video.durationSec)}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { borderRadius: radii.control, overflow: 'hidden' },
  duration: {
    backgroundColor: fixedColors.black,
    borderRadius: 6,
    bottom: 5,
    opacity: 0.85,
    paddingHorizontal: spacing.xs + 1,
    paddingVertical: 1,
    position: 'absolute',
    right: 5,
  },
});
