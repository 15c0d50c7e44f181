import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CARD_SHADOW, radii, spacing } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

export const Divider = () => (
  <View style={[styles.divider, { backgroundColor: useTheme().colors.border }]} />
);

export const Card = ({ style, ...props }: ViewProps) => (
  <View {...props} style={[styles.card, { backgroundColor: useTheme().colors.card }, style]} />
);

/** A card of rows, with a divider between each two. */
export const RowCard = ({ children, style, ...props }: ViewProps) => (
  <Card {...props} style={[styles.rowCard, style]}>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={isValidElement(child) ? child.key : index}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ))}
  </Card>
);

export interface CardSegmentPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list. Consecutive segments look like one RowCard. */
export const CardSegment = ({ isFirst, isLast, children }: CardSegmentPosition & ViewProps) => (
  <View
    style={[
      styles.segment,
      { backgroundColor: useTheme().colors.card },
      isFirst && styles.firstSegment,
      isLast && styles.lastSegment,
    ]}
  >
    {!isFirst && <Divider />}
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, boxShadow: CARD_SHADOW, padding: spacing.lg },
  rowCard: { paddingVertical: 0 },
  divider: { height: 1 },
  segment: { paddingHorizontal: spacing.lg },
  firstSegment: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastSegment: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
