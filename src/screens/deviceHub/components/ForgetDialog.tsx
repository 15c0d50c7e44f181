import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/Dialog';
import { useShowToast } from '../../../context/ToastContext';
import { useAppDispatch, useAppSelector } from '../../../hooks/useRedux';
import { getDeviceName } from '../../../i18n/descriptions';
import { selectHasUnverifiedInstall } from '../../../redux/firmwareSelectors';
import { selectDeviceLogFiles } from '../../../redux/logSelectors';
import { forgetDevice } from '../../../services/devices/forgetDevice';
import type { Device } from '../../../types/devices';

export const ForgetDialog = ({ device, onClose }: { device: Device; onClose: () => void }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const logCount = useAppSelector(state => selectDeviceLogFiles(state, device.id).length);
  const isRefused = useAppSelector(state => selectHasUnverifiedInstall(state, device.id));
  const name = getDeviceName(device);

  if (isRefused) {
    return (
      <Dialog
        icon="warning"
        tone="danger"
        title={t('deviceHub.forgetRefusedTitle')}
        message={t('deviceHub.forgetRefusedMessage')}
        cancelLabel={t('common.close')}
        onCancel={onClose}
      />
    );
  }

  const confirmForget = async () => {
    await dispatch(forgetDevice(device.id));
    showToast(t('deviceHub.forgotten', { device: name }));
  };

  return (
    <Dialog
      icon="trash-outline"
      tone="danger"
      title={t('deviceHub.forgetTitle', { device: name })}
      message={t('deviceHub.forgetMessage', { count: logCount })}
      confirm={{ label: t('deviceHub.forgetConfirm'), variant: 'danger', onPress: confirmForget }}
      onCancel={onClose}
    />
  );
};
