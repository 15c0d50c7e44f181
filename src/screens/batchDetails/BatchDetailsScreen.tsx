import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedList } from '../../components/GroupedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDateFormatter } from '../../context/DateFormatterContext';
import { useAppSelector } from '../../hooks/useRedux';
import { sumSizeBytes } from '../../lib/collections';
import { formatSize } from '../../lib/formatting';
import { selectBatchSummary, type BatchFile } from '../../redux/uploadSelectors';
import type { RootScreenProps } from '../../types/navigation';
import { BatchActions } from './components/BatchActions';
import { BatchFileRow } from './components/BatchFileRow';
import { BatchOverview } from './components/BatchOverview';

const getFileId = (file: BatchFile) => file.fileId;
const renderRow = (file: BatchFile) => <BatchFileRow {...file} />;

export const BatchDetailsScreen = ({ navigation, route }: RootScreenProps<'BatchDetails'>) => {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const summary = useAppSelector(state => selectBatchSummary(state, route.params.batchId));
  const isRemoved = summary === undefined;
  useFocusEffect(
    useCallback(() => {
      if (isRemoved) {
        navigation.goBack();
      }
    }, [isRemoved, navigation]),
  );

  if (!summary) {
    return <Screen />;
  }
  const { batch, files } = summary;
  const fileGroup = {
    key: batch.id,
    title: t('support.fileCount', { count: files.length }),
    detail: formatSize(sumSizeBytes(files)),
    items: files,
  };
  return (
    <Screen
      header={
        <ScreenHeader title={t('support.batch.title')} subtitle={formatDateTime(batch.createdAt)} />
      }
      footer={<BatchActions summary={summary} />}
    >
      <GroupedList
        groups={[fileGroup]}
        getKey={getFileId}
        renderRow={renderRow}
        ListHeaderComponent={<BatchOverview summary={summary} />}
      />
    </Screen>
  );
};
