import { describeModel } from '../../i18n/descriptions';
import { i18n } from '../../i18n/i18n';
import type { Device } from '../../types/devices';

/** One line of the note. It omits the nickname, which is usually a tail number. */
export function describeDeviceDetails({ family, serial, firmwareVersion }: Device): string {
  return i18n.t('support.deviceDetails', {
    model: describeModel(family),
    serial,
    version: firmwareVersion,
  });
}
