import { getDeviceName } from '../../i18n/descriptions';
import { i18n } from '../../i18n/i18n';
import { joinDetails } from '../../lib/formatting';
import type { Device } from '../../types/devices';

/** "N123AB". A log outlives a device record that became unreadable. */
export function getLogSourceName(device: Device | undefined): string {
  return device ? getDeviceName(device) : i18n.t('localLogs.unknownDevice');
}

/** "N123AB · Radar Annunciator" */
export function describeLogSource(device: Device | undefined): string {
  return joinDetails(
    getLogSourceName(device),
    device && i18n.t(`families.${device.family}.shortName`),
  );
}
