import { isDeviceFamily } from '../constants/deviceFamilies';
import { getErrorCode } from '../lib/AppError';
import { formatPartialSize, formatSize } from '../lib/formatting';
import type { Device } from '../types/devices';
import { i18n } from './i18n';

/** The product name, or the device's own word for a model that the app does not know. */
export function describeModel(model: string): string {
  return isDeviceFamily(model) ? i18n.t(`families.${model}.name`) : model;
}

/** The nickname, or else the serial, which tells two devices of one model apart. */
export function getDeviceName(device: Device): string {
  return device.nickname ?? device.serial;
}

export function describeError(error: unknown): string {
  return i18n.t(`errors.${getErrorCode(error)}`);
}

/** "11.2 of 18.4 MB" */
export function describeSizeProgress(transferredBytes: number, totalBytes: number): string {
  return i18n.t('common.sizeProgress', {
    transferred: formatPartialSize(transferredBytes, totalBytes),
    total: formatSize(totalBytes),
  });
}

/** "9 s left", "3 min left" */
export function describeTimeLeft(remainingMs: number): string {
  const seconds = Math.max(1, Math.ceil(remainingMs / 1000));
  return seconds < 90
    ? i18n.t('common.secondsLeft', { count: seconds })
    : i18n.t('common.minutesLeft', { count: Math.round(seconds / 60) });
}
