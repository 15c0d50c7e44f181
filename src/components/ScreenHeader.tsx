import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../constants/theme';
import { useLayoutClass } from '../hooks/useLayout';
import { IconButton } from './IconButton';
import { Column } from './Screen';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

interface ScreenHeaderProps extends HeaderProps {
  /** In place of `trailing`. Their icons line up with the content's edge, as the back arrow does. */
  iconButtons?: ReactNode;
}

/** The header of a screen on the stack. `leading` replaces the back button. */
export const ScreenHeader = ({
  title,
  subtitle,
  leading,
  trailing,
  iconButtons,
}: ScreenHeaderProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCompact } = useLayoutClass();
  const sideStyle = [styles.side, !isCompact && styles.balancedSide];
  return (
    <Column style={styles.header}>
      <View style={sideStyle}>
        <View style={styles.leading}>
          {leading ?? (
            <IconButton
              icon="chevron-back"
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          )}
        </View>
      </View>
      <View style={styles.title}>
        <Text
          role="heading"
          variant={isCompact ? 'rowTitle' : 'subheading'}
          isCentered
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" isCentered numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={[sideStyle, styles.trailing]}>
        {iconButtons ? <View style={styles.iconButtons}>{iconButtons}</View> : trailing}
      </View>
    </Column>
  );
};

/** The large header of a tab. In a short window, it is one line. */
export const TabHeader = ({ title, subtitle, leading, trailing }: HeaderProps) => {
  const { hasLargeText, isShort } = useLayoutClass();
  return (
    <Column style={[styles.header, styles.tabHeader, !isShort && styles.tallTabHeader]}>
      {leading}
      <View style={[styles.title, isShort && styles.inlineTitle]}>
        <Text role="heading" variant={isShort || hasLargeText ? 'heading' : 'title'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Column>
  );
};

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', minHeight: sizes.button },
  side: { flexDirection: 'row', minWidth: spacing.xxl },
  // Equal sides keep the title centred, where there is room for them.
  balancedSide: { minWidth: 84 },
  leading: { flexDirection: 'row', marginLeft: -spacing.md },
  trailing: { justifyContent: 'flex-end' },
  title: { flex: 1 },
  inlineTitle: {
    alignItems: 'baseline',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  iconButtons: { flexDirection: 'row', marginRight: -spacing.md },
  tabHeader: { gap: spacing.md },
  tallTabHeader: { minHeight: 64, paddingVertical: spacing.xs },
});
