import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../../components/Card';
import {
  describePath,
  describePlan,
  STATUS_STYLES,
} from '../../../components/firmware/updateDescriptions';
import { useCheckDescription } from '../../../components/firmware/useCheckDescription';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useAppSelector } from '../../../hooks/useRedux';
import { joinDetails } from '../../../lib/formatting';
import { selectUpdatePlan, selectUpdateStatus } from '../../../redux/firmwareSelectors';
import { selectManifestCheckFailure } from '../../../redux/firmwareSlice';

/** Opens Firmware Update while disconnected: many phones never have the device and the internet. */
export const UpdateCard = ({ deviceId }: { deviceId: string }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useAppSelector(state => selectUpdateStatus(state, deviceId));
  const plan = useAppSelector(state => selectUpdatePlan(state, deviceId));
  const hasCheckFailed = useAppSelector(selectManifestCheckFailure) !== null;
  const checkDescription = useCheckDescription();
  const describeSteps = status === 'downloaded' ? describePath : describePlan;
  const failureNote = hasCheckFailed && status !== 'checkFailed' && t('firmware.check.failed');

  return (
    <RowCard>
      <ListRow
        {...STATUS_STYLES[status]}
        title={t(`firmware.status.${status}`)}
        subtitle={plan ? describeSteps(plan) : undefined}
        onPress={() => navigation.navigate('FirmwareUpdate', { deviceId })}
      >
        <Text variant="caption" color="textMuted">
          {joinDetails(failureNote, checkDescription)}
        </Text>
      </ListRow>
    </RowCard>
  );
};
