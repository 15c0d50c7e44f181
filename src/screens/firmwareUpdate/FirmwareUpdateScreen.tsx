import { useEffect } from 'react';
import { Screen } from '../../components/Screen';
import { usePeriodicProbe } from '../../hooks/usePeriodicProbe';
import { useAppDispatch, useAppSelector } from '../../hooks/useRedux';
import { useRouteDevice } from '../../hooks/useRouteDevice';
import { selectUpdatePlan } from '../../redux/firmwareSelectors';
import {
  installNoticeChanged,
  selectDeviceInstall,
  selectInstallNotice,
} from '../../redux/firmwareSlice';
import { refreshManifest } from '../../services/firmware/checkManifest';
import type { Device } from '../../types/devices';
import type { RootScreenProps } from '../../types/navigation';
import { InstallView } from './components/InstallView';
import { LeaveConfirmation } from './components/LeaveConfirmation';
import { NoUpdateView } from './components/NoUpdateView';
import { PlanView } from './components/PlanView';
import { VerifiedView } from './components/VerifiedView';

const CurrentView = ({ device }: { device: Device }) => {
  const install = useAppSelector(state => selectDeviceInstall(state, device.id));
  const notice = useAppSelector(state => selectInstallNotice(state, device.id));
  const plan = useAppSelector(state => selectUpdatePlan(state, device.id));

  if (install) {
    return <InstallView device={device} install={install} />;
  }
  if (notice?.type === 'verified' && notice.version === device.firmwareVersion) {
    return <VerifiedView device={device} plan={plan} />;
  }
  return plan ? <PlanView device={device} plan={plan} /> : <NoUpdateView device={device} />;
};

export const FirmwareUpdateScreen = ({ route }: RootScreenProps<'FirmwareUpdate'>) => {
  const { deviceId } = route.params;
  const dispatch = useAppDispatch();
  const device = useRouteDevice(deviceId);
  usePeriodicProbe();

  useEffect(() => {
    void dispatch(refreshManifest());
    return () => {
      dispatch(installNoticeChanged({ deviceId, notice: null }));
    };
  }, [deviceId, dispatch]);

  if (!device) {
    return <Screen />;
  }
  return (
    <>
      <CurrentView device={device} />
      <LeaveConfirmation deviceId={deviceId} />
    </>
  );
};
