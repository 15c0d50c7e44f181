import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Screen, ScrollContent } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SkeletonList } from '../../components/Skeleton';
import { spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useRedux';
import { selectLaunchStatus } from '../../redux/launchSlice';
import type { TabParamList } from '../../types/navigation';
import { SentBatchesSection } from './components/SentBatchesSection';
import { StoredLogsSection } from './components/StoredLogsSection';

const SECTIONS = ['local', 'sent'] as const;

export const LocalLogsScreen = ({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Logs'>) => {
  const { section = 'local', deviceId } = route.params ?? {};
  const { t } = useTranslation();
  const isLoaded = useAppSelector(state => selectLaunchStatus(state) === 'ready');

  const sectionSwitch = (
    <SegmentedControl
      label={t('localLogs.sections')}
      options={SECTIONS.map(value => ({ value, label: t(`localLogs.section.${value}`) }))}
      selectedValue={section}
      onSelect={value => navigation.setParams({ section: value })}
    />
  );

  if (!isLoaded) {
    return (
      <Screen header={<TabHeader title={t('localLogs.title')} />}>
        <Column>{sectionSwitch}</Column>
        <ScrollContent contentContainerStyle={styles.skeleton}>
          <SkeletonList />
        </ScrollContent>
      </Screen>
    );
  }
  return section === 'sent' ? (
    <SentBatchesSection
      sectionSwitch={sectionSwitch}
      onChooseLogs={() => navigation.setParams({ section: 'local' })}
    />
  ) : (
    <StoredLogsSection
      sectionSwitch={sectionSwitch}
      deviceId={deviceId}
      onSelectDevice={value => navigation.setParams({ deviceId: value })}
    />
  );
};

const styles = StyleSheet.create({
  skeleton: { paddingTop: spacing.lg },
});
