import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radii, spacing } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip one choice of a ChipRow. Without it, the chip is a button. */
  isSelected?: boolean;
  icon?: IconName;
}

export const Chip = ({ label, onPress, isSelected, icon }: ChipProps) => {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'white' : 'text';
  const fill = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, fill]}>
        {icon && <Icon name={icon} color={contentColor} size={16} />}
        <Text variant="captionStrong" color={contentColor} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
};

/** A set of choices that scrolls sideways, out to the edges of the content column. */
export const ChipRow = ({ label, children }: PropsWithChildren<{ label: string }>) => (
  <ScrollView
    horizontal
    role="radiogroup"
    aria-label={label}
    showsHorizontalScrollIndicator={false}
    style={styles.row}
    contentContainerStyle={styles.rowContent}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  target: { alignSelf: 'flex-start', justifyContent: 'center' },
  chip: {
    alignItems: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 9,
  },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
