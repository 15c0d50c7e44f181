import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '../../../components/device/ConnectionBanner';
import { SectionLabel } from '../../../components/SectionLabel';
import { useAppSelector } from '../../../hooks/useRedux';
import { isStoredPackage, type UpdatePlan } from '../../../redux/firmwareSelectors';
import { selectPackageDownload } from '../../../redux/firmwareSlice';
import type { Device } from '../../../types/devices';
import { CheckRow } from './CheckRow';
import { DownloadButton, DownloadProgress } from './DownloadActions';
import { DownloadBanner } from './DownloadBanner';
import { InstallActions } from './InstallActions';
import { PathHero } from './PathHero';
import { PlanStages } from './PlanStages';
import { ReleaseNotes } from './ReleaseNotes';
import { UpdateLayout } from './UpdateLayout';

/** An update that is available: its path, its release notes, and the next thing to do. */
export const PlanView = ({ device, plan }: { device: Device; plan: UpdatePlan }) => {
  const { t } = useTranslation();
  const hasDownload = useAppSelector(state => selectPackageDownload(state, device.family) !== null);
  const isIncomplete = plan.missingPackages.length > 0;
  const isDownloading = hasDownload && isIncomplete;
  const needsDownload = isIncomplete && !isDownloading;
  const canInstall = isStoredPackage(plan.nextPackage) && !isDownloading;
  const laterPackages = plan.packages.slice(1);

  const renderActions = () => {
    if (isDownloading) {
      return <DownloadProgress family={device.family} />;
    }
    return canInstall ? (
      <InstallActions device={device} firmwarePackage={plan.nextPackage} />
    ) : (
      <DownloadButton deviceId={device.id} plan={plan} />
    );
  };

  return (
    <UpdateLayout device={device} actions={renderActions()} shouldScrollToTop={needsDownload}>
      {needsDownload && <DownloadBanner deviceId={device.id} plan={plan} />}
      {canInstall && <ConnectionBanner device={device} />}
      <PathHero device={device} plan={plan} />
      <ReleaseNotes firmwarePackage={plan.nextPackage} />
      <PlanStages device={device} plan={plan} />
      {laterPackages.length > 0 && <SectionLabel title={t('firmware.laterSteps')} />}
      {laterPackages.map(entry => (
        <ReleaseNotes key={entry.id} firmwarePackage={entry} />
      ))}
      <CheckRow />
    </UpdateLayout>
  );
};
