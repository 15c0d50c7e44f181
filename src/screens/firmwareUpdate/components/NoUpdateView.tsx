import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { EmptyState } from '../../../components/EmptyState';
import { ContactSupportButton } from '../../../components/firmware/ContactSupportButton';
import { STATUS_STYLES } from '../../../components/firmware/updateDescriptions';
import { useCheckDescription } from '../../../components/firmware/useCheckDescription';
import { SkeletonList } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { radii } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../../hooks/useRedux';
import { describeModel } from '../../../i18n/descriptions';
import {
  selectManifestCheckedAt,
  selectUpdateStatus,
  type UpdateStatus,
} from '../../../redux/firmwareSelectors';
import {
  selectIsCheckingManifest,
  selectManifestCheckFailure,
  type ManifestCheckFailure,
} from '../../../redux/firmwareSlice';
import { checkManifest } from '../../../services/firmware/checkManifest';
import type { Device } from '../../../types/devices';
import { UpdateLayout } from './UpdateLayout';

function describeState(
  status: UpdateStatus,
  failure: ManifestCheckFailure | null,
  device: Device,
  t: TFunction,
) {
  const values = { version: device.firmwareVersion, model: describeModel(device.family) };
  if (failure) {
    return {
      ...STATUS_STYLES.checkFailed,
      title: t(failure === 'offline' ? 'common.internetNeeded' : 'firmware.check.failed'),
      message: t(`firmware.check.${failure}Message`),
    };
  }
  if (status === 'unverified') {
    return {
      ...STATUS_STYLES.noPath,
      title: t('firmware.noUpdate.unverifiedTitle'),
      message: t('firmware.noUpdate.unverified', values),
    };
  }
  const name = status === 'upToDate' || status === 'noPath' ? status : 'notChecked';
  return {
    ...STATUS_STYLES[name],
    title: t(`firmware.status.${name}`),
    message: t(`firmware.noUpdate.${name}`, values),
  };
}

const PlanSkeleton = () => (
  <>
    <View style={[styles.heroSkeleton, { backgroundColor: useTheme().colors.border }]} />
    <SkeletonList />
  </>
);

/** There is nothing to install, or it is not known yet whether there is. */
export const NoUpdateView = ({ device }: { device: Device }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => selectUpdateStatus(state, device.id));
  const failure = useAppSelector(selectManifestCheckFailure);
  const isChecking = useAppSelector(selectIsCheckingManifest);
  const hasManifest = useAppSelector(selectManifestCheckedAt) !== null;
  const checkDescription = useCheckDescription();
  const description = describeState(status, failure, device, t);
  useAnnouncement(isChecking ? null : description.title);

  const actions = (
    <>
      <Text variant="caption" color="textMuted" isCentered>
        {checkDescription}
      </Text>
      <ButtonRow>
        <Button
          icon="refresh"
          label={t(hasManifest ? 'firmware.check.again' : 'firmware.check.action')}
          variant={status === 'noPath' || status === 'upToDate' ? 'secondary' : 'primary'}
          isLoading={isChecking}
          onPress={() => dispatch(checkManifest())}
        />
        {status === 'noPath' && (
          <ContactSupportButton device={device} problem={description.message} />
        )}
      </ButtonRow>
    </>
  );
  return (
    <UpdateLayout device={device} actions={actions}>
      {isChecking && !hasManifest ? <PlanSkeleton /> : <EmptyState {...description} />}
    </UpdateLayout>
  );
};

const styles = StyleSheet.create({
  heroSkeleton: { borderRadius: radii.hero, height: 122 },
});
