import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { Column } from '../components/Screen';
import { Text, useColor } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { radii, spacing } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useLayoutClass } from '../hooks/useLayout';
import { useAppSelector } from '../hooks/useRedux';
import { selectUploadCounts } from '../redux/logSelectors';
import type { TabParamList } from '../types/navigation';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, { active: IconName; inactive: IconName }> = {
  Home: { active: 'home', inactive: 'home-outline' },
  Logs: { active: 'documents', inactive: 'documents-outline' },
  Videos: { active: 'play-circle', inactive: 'play-circle-outline' },
  Settings: { active: 'settings', inactive: 'settings-outline' },
};

const MAX_BADGE_COUNT = 99;
/** Four labels share the width, so they grow less than other text. */
const MAX_LABEL_SCALE = 1.4;

const TabItem = (props: { name: TabName; isActive: boolean; onPress: () => void }) => {
  const { name, isActive, onPress } = props;
  const { t } = useTranslation();
  const unsentCount = useAppSelector(state => {
    const { queuedCount, failedCount } = selectUploadCounts(state);
    return name === 'Logs' ? queuedCount + failedCount : 0;
  });
  const hasFailures = useAppSelector(state => selectUploadCounts(state).failedCount > 0);
  const badgeColor = useColor(hasFailures ? 'danger' : 'warning');
  const indicatorColor = useColor('accent');
  const { isShort } = useLayoutClass();
  const color = isActive ? 'accent' : 'textMuted';
  const label = t(`common.tabs.${name}`);

  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={
        unsentCount > 0 ? `${label}, ${t('common.unsentLogs', { count: unsentCount })}` : label
      }
      onPress={onPress}
      style={[styles.tab, isShort ? styles.inlineTab : styles.stackedTab]}
    >
      {isActive && <View style={[styles.indicator, { backgroundColor: indicatorColor }]} />}
      <Icon name={TAB_ICONS[name][isActive ? 'active' : 'inactive']} color={color} size={24} />
      <Text variant="label" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {label}
      </Text>
      {unsentCount > 0 && (
        <View
          style={[styles.badge, !isShort && styles.badgeOverIcon, { backgroundColor: badgeColor }]}
        >
          <Text variant="label" color="card" allowFontScaling={false} isCentered>
            {unsentCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unsentCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
};

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const { colors } = useTheme();
  const themedStyle = {
    backgroundColor: colors.card,
    borderTopColor: colors.border,
    paddingBottom: insets.bottom,
  };
  return (
    <Column role="tablist" style={[styles.bar, themedStyle]}>
      {state.routes.map((route, index) => (
        <TabItem
          key={route.key}
          name={route.name as TabName}
          isActive={index === state.index}
          onPress={() => {
            // A list listens for this event to scroll to its top.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(route.name, route.params);
          }}
        />
      ))}
    </Column>
  );
};

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, flexDirection: 'row', gap: 0 },
  tab: { alignItems: 'center', flex: 1 },
  stackedTab: { gap: 2, paddingBottom: 6, paddingTop: spacing.sm },
  inlineTab: { flexDirection: 'row', gap: spacing.sm, justifyContent: 'center' },
  indicator: { borderRadius: radii.round, height: 3, position: 'absolute', top: -1, width: 24 },
  badge: { borderRadius: radii.round, minWidth: 18, paddingHorizontal: 5, paddingVertical: 1 },
  badgeOverIcon: { left: '54%', position: 'absolute', top: spacing.xs },
});
