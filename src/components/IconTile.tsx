import { StyleSheet, View } from 'react-native';
import { radii, TONE_COLORS, type Tone } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { useColor } from './Text';

export const IconTile = ({ icon, tone = 'accent' }: { icon: IconName; tone?: Tone }) => (
  <View style={[styles.tile, { backgroundColor: useColor(TONE_COLORS[tone].tint) }]}>
    <Icon name={icon} color={TONE_COLORS[tone].text} />
  </View>
);

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    borderRadius: radii.control,
    height: 42,
    justifyContent: 'center',
    width: 42,
  },
});
