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

const Subtitle = ({ text, isCentered }: { text?: string; isCentered?: boolean }) =>
  text ? (
    <Text variant="caption" color="textMuted" isCentered={isCentered} numberOfLines={1}>
      {text}
    </Text>
  ) : null;

/** The header of a screen on the stack. `leading` replaces the back button. */
export const ScreenHeader = ({ title, subtitle, leading, trailing }: HeaderProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sideStyle = [styles.side, !useLayoutClass().isCompact && styles.balancedSide];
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
        <Text role="heading" variant="subheading" isCentered numberOfLines={2}>
          {title}
        </Text>
        <Subtitle text={subtitle} isCentered />
      </View>
      <View style={[sideStyle, styles.trailing]}>{trailing}</View>
    </Column>
  );
};

/** The large header of a tab. */
export const TabHeader = ({ title, subtitle, leading, trailing }: HeaderProps) => (
  <Column style={[styles.header, styles.tabHeader]}>
    {leading}
    <View style={styles.tabTitle}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Subtitle text={subtitle} />
    </View>
    {trailing}
  </Column>
);

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', minHeight: sizes.button },
  side: { flexDirection: 'row', minWidth: spacing.xxl },
  // Equal sides keep the title centred, where there is room for them.
  balancedSide: { minWidth: 84 },
  leading: { flexDirection: 'row', marginLeft: -spacing.md },
  trailing: { justifyContent: 'flex-end' },
  title: { flex: 1 },
  tabHeader: { gap: spacing.md, minHeight: 64, paddingVertical: spacing.xs },
  tabTitle: { flex: 1 },
});
