import type { EdgeInsets } from 'react-native-safe-area-context';
import type { PlatformModules } from '../../src/types/platformModules';
import { getSimulatorPorts, isLoopbackUrl, LOOPBACK_ADDRESS, LOOPBACK_HOSTS } from './loopback';

/** Each field is a query parameter of the same name. */
export interface PreviewOptions {
  deviceBaseUrl: string;
  vendorApiBaseUrl: string;
  controlBaseUrl: string;
  /**
   * 'android' shows the Android-only UI. A browser then logs that it refuses the Connection
   * header, and upload progress ends at half, because only Android counts each byte twice.
   */
  os: PlatformModules['operatingSystem'];
  /** In the query: top,right,bottom,left. */
  safeAreaInsets: EdgeInsets;
}

/** Shows the screen of a build whose .env is invalid. */
export const CONFIG_ERROR_PATH = '/config-error';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export const PHONE_SAFE_AREA_INSETS: EdgeInsets = { top: 47, right: 0, bottom: 34, left: 0 };

function parseBaseUrl(query: URLSearchParams, name: string, defaultPort: number): string {
  const url = query.get(name) ?? `http://${LOOPBACK_ADDRESS}:${defaultPort}`;
  if (!isLoopbackUrl(url)) {
    throw new Error(`${name} is "${url}", expected an http URL on ${LOOPBACK_HOSTS.join(' or ')}`);
  }
  return url.replace(/\/+$/, '');
}

function parseOperatingSystem(text: string): PreviewOptions['os'] {
  if (text !== 'ios' && text !== 'android') {
    throw new Error(`os is "${text}", expected ios or android`);
  }
  return text;
}

function parseSafeAreaInsets(text: string): EdgeInsets {
  const match = /^(\d+),(\d+),(\d+),(\d+)$/.exec(text);
  if (!match) {
    throw new Error(`safeAreaInsets is "${text}", expected four integers: top,right,bottom,left`);
  }
  const [top = 0, right = 0, bottom = 0, left = 0] = match.slice(1).map(Number);
  return { top, right, bottom, left };
}

export function parsePreviewOptions(pageUrl: string): PreviewOptions {
  const { port, searchParams: query } = new URL(pageUrl);
  const { devicePort, vendorPort, controlPort } = getSimulatorPorts(Number(port));
  return {
    deviceBaseUrl: parseBaseUrl(query, 'deviceBaseUrl', devicePort),
    vendorApiBaseUrl: parseBaseUrl(query, 'vendorApiBaseUrl', vendorPort),
    controlBaseUrl: parseBaseUrl(query, 'controlBaseUrl', controlPort),
    os: parseOperatingSystem(query.get('os') ?? 'ios'),
    safeAreaInsets: parseSafeAreaInsets(query.get('safeAreaInsets') ?? '0,0,0,0'),
  };
}

export function formatPreviewQuery({ safeAreaInsets, ...textOptions }: PreviewOptions): string {
  const { top, right, bottom, left } = safeAreaInsets;
  const query = { ...textOptions, safeAreaInsets: [top, right, bottom, left].join(',') };
  return `?${new URLSearchParams(query)}`;
}
