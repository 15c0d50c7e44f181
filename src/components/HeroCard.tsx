import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { DeviceFamily } from '../constants/deviceFamilies';
import { radii, spacing } from '../constants/theme';
import { useLayoutClass } from '../hooks/useLayout';
import { FamilyArtwork } from './artwork/FamilyArtwork';
import { GradientFill, type GradientName } from './artwork/GradientFill';

/** A gradient card. Text on it is `white` or `onHeroMuted`. */
export const HeroCard = ({
  gradient,
  style,
  children,
  ...props
}: ViewProps & { gradient: GradientName }) => (
  <View {...props} style={[styles.card, style]}>
    <GradientFill gradient={gradient} />
    {children}
  </View>
);

/** The top of a HeroCard: text beside the family's illustration, which gives way to large text. */
export const HeroArtworkRow = ({
  family,
  children,
}: PropsWithChildren<{ family: DeviceFamily }>) => {
  const { hasLargeText, isCompact } = useLayoutClass();
  return (
    <View style={styles.row}>
      <View style={styles.text}>{children}</View>
      {!(hasLargeText && isCompact) && (
        <FamilyArtwork family={family} style={isCompact ? styles.compactArtwork : styles.artwork} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero, gap: spacing.md, overflow: 'hidden', padding: 18 },
  row: { flexDirection: 'row', gap: spacing.xs },
  text: { flex: 1, gap: spacing.md, justifyContent: 'space-between' },
  artwork: { alignSelf: 'center', height: 120, margin: -spacing.sm, marginLeft: 0, width: 150 },
  compactArtwork: { alignSelf: 'center', height: 80, marginRight: -spacing.sm, width: 100 },
});
