import type { Tone } from '../../constants/theme';
import { i18n } from '../../i18n/i18n';
import type { UpdatePlan, UpdateStatus } from '../../redux/firmwareSelectors';
import type { InstallWarning } from '../../redux/firmwareWarningSelectors';
import type { IconName } from '../Icon';

export const STATUS_STYLES: Record<UpdateStatus, { icon: IconName; tone: Tone }> = {
  installing: { icon: 'sync-outline', tone: 'warning' },
  unverified: { icon: 'warning-outline', tone: 'danger' },
  downloading: { icon: 'cloud-download-outline', tone: 'accent' },
  available: { icon: 'cloud-download-outline', tone: 'accent' },
  downloaded: { icon: 'hardware-chip-outline', tone: 'accent' },
  checkFailed: { icon: 'cloud-offline-outline', tone: 'warning' },
  notChecked: { icon: 'refresh-outline', tone: 'accent' },
  noPath: { icon: 'help-buoy-outline', tone: 'warning' },
  upToDate: { icon: 'checkmark-circle-outline', tone: 'success' },
};

/** "Step 1 of 2: 1.2.21", or "Update to 3.2.0" */
export function describeStep(number: number, total: number, version: string): string {
  return total > 1
    ? i18n.t('firmware.step', { number, total, version })
    : i18n.t('firmware.singleStep', { version });
}

/** "Step 2 of 2 remains", or null before the first step. */
export function describeRemainingStep({ stepNumber, stepCount }: UpdatePlan): string | null {
  return stepNumber > 1
    ? i18n.t('firmware.summary.stepRemains', { number: stepNumber, total: stepCount })
    : null;
}

/** "2 steps to 1.2.3" */
export function describePath(plan: UpdatePlan): string {
  return (
    describeRemainingStep(plan) ??
    i18n.t('firmware.summary.path', { count: plan.stepCount, version: plan.latestVersion })
  );
}

/** "2 steps to 1.2.3, downloaded" */
export function describePlan(plan: UpdatePlan): string {
  const path = describePath(plan);
  return plan.missingPackages.length === 0
    ? i18n.t('firmware.summary.downloaded', { path })
    : i18n.t('firmware.summary.notDownloaded', { path });
}

/** What the device reported, or that it never came back. */
export function describeFinding({ record }: InstallWarning): string {
  if (!record) {
    return i18n.t('doNotFly.findings.unreadable');
  }
  const { finding, targetVersion: target } = record;
  switch (finding.type) {
    case 'otherVersion':
      return i18n.t('doNotFly.findings.otherVersion', { target, version: finding.version });
    case 'otherDevice':
      return i18n.t('doNotFly.findings.otherDevice', { serial: finding.serial });
    default:
      return i18n.t(`doNotFly.findings.${finding.type}`, { target });
  }
}
