export const DEVICE_FAMILIES = ['announcer500', 'announcer1000', 'radar400'] as const;

export type DeviceFamily = (typeof DEVICE_FAMILIES)[number];

export const WIFI_NAME_PATTERNS: Record<DeviceFamily, string> = {
  announcer500: 'Announcer500-XXXX',
  announcer1000: 'Announcer1000-XXXX',
  radar400: 'Radar400-XXXX',
};

export function isDeviceFamily(value: string): value is DeviceFamily {
  return DEVICE_FAMILIES.some(family => family === value);
}
