import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../constants/theme';
import { useLayoutClass } from '../hooks/useLayout';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<
  TouchableProps,
  'aria-checked' | 'aria-label' | 'onLongPress' | 'role'
> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of `icon`. */
  leading?: ReactNode;
  /** A badge or a value. It moves under the text when the layout is compact. */
  accessory?: ReactNode;
  /** Beside the title, the accessory leaves a long subtitle the full width. */
  accessoryPosition?: 'besideRow' | 'besideTitle';
  /** In place of the chevron of a pressable row. Null shows nothing. */
  trailing?: ReactNode;
  /** Under the subtitle, such as a progress bar. */
  children?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

/** A row of a RowCard or a CardSegment. */
export const ListRow = ({
  title,
  subtitle,
  icon,
  tone,
  leading,
  accessory,
  accessoryPosition = 'besideRow',
  trailing,
  children,
  onPress,
  isDisabled,
  ...touchableProps
}: ListRowProps) => {
  const position = useLayoutClass().isCompact ? 'belowText' : accessoryPosition;
  const titleText = <Text variant="rowTitle">{title}</Text>;
  const chevron = onPress && <Icon name="chevron-forward" color="textMuted" size={20} />;
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        {position === 'besideTitle' ? (
          <View style={styles.titleLine}>
            <View style={styles.text}>{titleText}</View>
            {accessory}
          </View>
        ) : (
          titleText
        )}
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {children}
        {position === 'belowText' && accessory ? (
          <View style={styles.stackedAccessory}>{accessory}</View>
        ) : null}
      </View>
      {position === 'besideRow' && accessory}
      {trailing === undefined ? chevron : trailing}
    </>
  );
  return onPress ? (
    <Touchable {...touchableProps} disabled={isDisabled} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
  titleLine: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, minHeight: 24 },
  stackedAccessory: { alignItems: 'flex-start', marginTop: spacing.xs },
});
