import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { Text } from './Text';

interface SectionLabelProps {
  title: string;
  /** At the right edge, such as a total or a counter. */
  detail?: string;
  /** Adds the gap that a ScrollContent would, for a heading in a virtualized list. */
  isInList?: boolean;
}

export const SectionLabel = ({ title, detail, isInList }: SectionLabelProps) => (
  <View style={[styles.row, isInList && styles.inList]}>
    <Text role="heading" variant="label" color="textMuted" style={styles.title}>
      {title}
    </Text>
    {detail ? (
      <Text variant="label" color="textMuted" isTabular>
        {detail}
      </Text>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
  },
  inList: { paddingBottom: 10, paddingTop: spacing.lg },
  title: { flex: 1, letterSpacing: 0.6, textTransform: 'uppercase' },
});
