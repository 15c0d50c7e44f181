import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { EmptyState } from '../../../components/EmptyState';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppDispatch } from '../../../hooks/useRedux';
import { getDeviceName } from '../../../i18n/descriptions';
import type { UpdatePlan } from '../../../redux/firmwareSelectors';
import { installNoticeChanged } from '../../../redux/firmwareSlice';
import type { Device } from '../../../types/devices';
import { UpdateLayout } from './UpdateLayout';

/** The device has reported the version of a step. `plan` is what remains. */
export const VerifiedView = ({ device, plan }: { device: Device; plan: UpdatePlan | null }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const title =
    plan && plan.stepNumber > 1
      ? t('firmware.verified.stepTitle', { number: plan.stepNumber - 1, total: plan.stepCount })
      : t('firmware.verified.title');
  useAnnouncement(title);

  const actions = plan ? (
    <Button
      label={t('firmware.verified.continue', { version: plan.nextPackage.version })}
      onPress={() => dispatch(installNoticeChanged({ deviceId: device.id, notice: null }))}
    />
  ) : (
    <ButtonRow>
      <Button
        label={t('firmware.verified.viewHistory')}
        variant="secondary"
        onPress={() => navigation.navigate('UpdateHistory', { deviceId: device.id })}
      />
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    </ButtonRow>
  );
  return (
    <UpdateLayout device={device} actions={actions}>
      <EmptyState
        icon="checkmark-circle"
        tone="success"
        title={title}
        message={t('firmware.verified.message', {
          device: getDeviceName(device),
          version: device.firmwareVersion,
        })}
      >
        {plan && (
          <Banner
            tone="accent"
            icon="layers"
            title={t('firmware.verified.remains', { version: plan.nextPackage.version })}
          />
        )}
      </EmptyState>
    </UpdateLayout>
  );
};
