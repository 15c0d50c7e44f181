import { StyleSheet, View } from 'react-native';
import { radii, spacing, TONE_COLORS, type Tone } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { useColor } from './Text';

/** The round icon above a centred heading. */
export const StatusIcon = ({ icon, tone }: { icon: IconName; tone: Tone }) => (
  <View style={[styles.circle, { backgroundColor: useColor(TONE_COLORS[tone].tint) }]}>
    <Icon name={icon} color={TONE_COLORS[tone].text} size={32} />
  </View>
);

const styles = StyleSheet.create({
  circle: { alignSelf: 'center', borderRadius: radii.round, padding: spacing.md },
});
