import { StyleSheet, View } from 'react-native';
import { CARD_SHADOW, radii, spacing } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_INSET = 3;

interface SegmentedControlProps<Value> {
  /** For screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** One choice among a few. With large text, the segments wrap. */
export const SegmentedControl = <Value,>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) => {
  const { colors, isDark } = useTheme();
  // The selected segment is the lighter surface in both themes.
  const trackFill = { backgroundColor: isDark ? colors.card : colors.border };
  const selectedFill = { backgroundColor: isDark ? colors.border : colors.card };
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, trackFill]}>
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && [styles.selected, selectedFill]]}>
              <Text variant="captionStrong" color={isSelected ? 'text' : 'textMuted'} isCentered>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { borderRadius: radii.control, flexDirection: 'row', flexWrap: 'wrap' },
  target: { flexGrow: 1, minWidth: '33%', padding: TRACK_INSET },
  segment: {
    borderRadius: radii.control - TRACK_INSET,
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
  },
  selected: { boxShadow: CARD_SHADOW },
});
