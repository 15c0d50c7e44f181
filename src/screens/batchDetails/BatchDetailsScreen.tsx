import { useTranslation } from 'react-i18next';
import { GroupedList, type ListGroup } from '../../components/GroupedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDateFormatter } from '../../context/DateFormatterContext';
import { useCloseWhenMissing } from '../../hooks/useCloseWhenMissing';
import { useAppSelector } from '../../hooks/useRedux';
import { sumSizeBytes } from '../../lib/collections';
import { formatSize } from '../../lib/formatting';
import { selectBatchSummary, type BatchFile } from '../../redux/uploadSelectors';
import type { RootScreenProps } from '../../types/navigation';
import type { UploadBatch } from '../../types/uploads';
import { BatchActions } from './components/BatchActions';
import { BatchFileRow } from './components/BatchFileRow';
import { BatchOverview } from './components/BatchOverview';
import { MessageRow, type MessageField } from './components/MessageRow';

type Row = BatchFile | MessageField;

const getRowKey = (row: Row) => ('fileId' in row ? row.fileId : row.name);
const renderRow = (row: Row) =>
  'fileId' in row ? <BatchFileRow {...row} /> : <MessageRow {...row} />;

function getMessageFields({ contact, note }: UploadBatch): MessageField[] {
  const fields: MessageField[] = [
    { name: 'note', value: note.trim() },
    { name: 'contact', value: contact ?? '' },
  ];
  return fields.filter(field => field.value !== '');
}

export const BatchDetailsScreen = ({ route }: RootScreenProps<'BatchDetails'>) => {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const summary = useAppSelector(state => selectBatchSummary(state, route.params.batchId));
  useCloseWhenMissing(summary);

  if (!summary) {
    return <Screen />;
  }
  const { batch, files } = summary;
  const messageFields = getMessageFields(batch);
  const groups: ListGroup<Row>[] = [
    {
      key: 'files',
      title: t('support.fileCount', { count: files.length }),
      detail: formatSize(sumSizeBytes(files)),
      items: files,
    },
    { key: 'message', title: t('support.batch.sentText'), items: messageFields },
  ].filter(group => group.items.length > 0);

  return (
    <Screen
      header={
        <ScreenHeader title={t('support.batch.title')} subtitle={formatDateTime(batch.createdAt)} />
      }
      footer={<BatchActions summary={summary} />}
    >
      <GroupedList
        groups={groups}
        getKey={getRowKey}
        renderRow={renderRow}
        ListHeaderComponent={<BatchOverview summary={summary} />}
      />
    </Screen>
  );
};
