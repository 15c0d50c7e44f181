import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/Dialog';
import { useAppSelector } from '../../../hooks/useRedux';
import { selectDeviceInstall } from '../../../redux/firmwareSlice';

const LeaveGuard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  // This covers the header, Android's back button and the iOS swipe, after which the card returns.
  usePreventRemove(true, ({ data }) => setLeaveAction(data.action));

  if (!leaveAction) {
    return null;
  }
  const leaveScreen = () => {
    setLeaveAction(null);
    navigation.dispatch(leaveAction);
  };
  return (
    <Dialog
      icon="flash"
      tone="warning"
      title={t('firmware.leave.title')}
      message={t('firmware.leave.message')}
      confirm={{ label: t('firmware.leave.confirm'), onPress: leaveScreen }}
      cancelLabel={t('firmware.leave.stay')}
      onCancel={() => setLeaveAction(null)}
    />
  );
};

/** Asks before the screen closes during an install. The question goes when the install ends. */
export const LeaveConfirmation = ({ deviceId }: { deviceId: string }) =>
  useAppSelector(state => selectDeviceInstall(state, deviceId)) ? <LeaveGuard /> : null;
