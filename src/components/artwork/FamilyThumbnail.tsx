import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { DeviceFamily } from '../../constants/deviceFamilies';
import { radii, spacing } from '../../constants/theme';
import { FamilyArtwork } from './FamilyArtwork';
import { GradientFill } from './GradientFill';

interface FamilyThumbnailProps {
  family: DeviceFamily;
  /** Gives the size. */
  style: StyleProp<ViewStyle>;
}

export const FamilyThumbnail = ({ family, style }: FamilyThumbnailProps) => (
  <View style={[styles.thumbnail, style]}>
    <GradientFill gradient={family} />
    <FamilyArtwork family={family} style={styles.artwork} />
  </View>
);

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.control, overflow: 'hidden' },
  artwork: { inset: spacing.xs, position: 'absolute' },
});
