import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { BATCH_APPEARANCE } from '../../../components/logs/batchAppearance';
import { Text } from '../../../components/Text';
import { useDateFormatter } from '../../../context/DateFormatterContext';
import { sumSizeBytes } from '../../../lib/collections';
import { formatSize, joinDetails } from '../../../lib/formatting';
import type { BatchSummary } from '../../../redux/uploadSelectors';

export const BatchRow = ({ summary: { batch, files, state } }: { summary: BatchSummary }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useDateFormatter();
  const { icon, tone } = BATCH_APPEARANCE[state];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={batch.referenceCode ?? t('support.sent.noCode')}
      subtitle={joinDetails(
        t('common.logCount', { count: files.length }),
        formatSize(sumSizeBytes(files)),
        formatTime(batch.createdAt),
      )}
      accessory={<Badge tone={tone} label={t(`support.batchState.${state}`)} />}
      trailing={null}
      onPress={() => navigation.navigate('BatchDetails', { batchId: batch.id })}
    >
      {batch.note ? (
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {batch.note}
        </Text>
      ) : null}
    </ListRow>
  );
};
