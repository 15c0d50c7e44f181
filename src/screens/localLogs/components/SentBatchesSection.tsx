import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { GroupedList } from '../../../components/GroupedList';
import { Column, Screen, ScrollContent } from '../../../components/Screen';
import { TabHeader } from '../../../components/ScreenHeader';
import { useDateFormatter } from '../../../context/DateFormatterContext';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { groupByKey } from '../../../lib/collections';
import { selectBatchSummaries, type BatchSummary } from '../../../redux/uploadSelectors';
import { BatchRow } from './BatchRow';

const getBatchId = (summary: BatchSummary) => summary.batch.id;
const renderRow = (summary: BatchSummary) => <BatchRow summary={summary} />;

interface SentBatchesSectionProps {
  sectionSwitch: ReactNode;
  onChooseLogs: () => void;
}

/** Every batch by day, newest first. */
export const SentBatchesSection = ({ sectionSwitch, onChooseLogs }: SentBatchesSectionProps) => {
  const { t } = useTranslation();
  const { formatDayHeading } = useDateFormatter();
  const summaries = useFocusedSelector(selectBatchSummaries);
  const count = summaries.length;
  const groups = useMemo(
    () =>
      [...groupByKey(summaries, ({ batch }) => formatDayHeading(batch.createdAt))].map(
        ([title, items]) => ({ key: title, title, items }),
      ),
    [formatDayHeading, summaries],
  );

  return (
    <Screen
      header={
        <TabHeader
          title={t('localLogs.title')}
          subtitle={count > 0 ? t('support.sent.summary', { count }) : undefined}
        />
      }
    >
      <Column>{sectionSwitch}</Column>
      {count > 0 ? (
        <GroupedList groups={groups} getKey={getBatchId} renderRow={renderRow} />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="paper-plane-outline"
            title={t('support.sent.emptyTitle')}
            message={t('support.sent.emptyMessage')}
            action={{ label: t('support.sent.chooseLogs'), onPress: onChooseLogs }}
          />
        </ScrollContent>
      )}
    </Screen>
  );
};
