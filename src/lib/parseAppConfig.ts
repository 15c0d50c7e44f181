import { z } from 'zod/v3';
import type { AppConfig } from '../types/config';
import { parseOrigin } from './urlOrigin';

const CONFIG_KEYS = ['DEVICE_BASE_URL', 'VENDOR_API_BASE_URL', 'SUPPORT_EMAIL'] as const;

export type ConfigKey = (typeof CONFIG_KEYS)[number];

export type AppConfigResult =
  { isValid: true; appConfig: AppConfig } | { isValid: false; invalidKeys: ConfigKey[] };

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

const NO_PATH_PATTERN = /^[^/]+\/\/[^/]+$/;

/** Request paths are appended to a base URL, so it cannot have a query or a fragment. */
const baseUrlSchema = z
  .string()
  .trim()
  .regex(/^[^\s?#]+$/)
  .transform(url => url.replace(/\/+$/, ''))
  .refine(url => parseOrigin(url) !== null);

function isAllowedVendorUrl(url: string, isDebugBuild: boolean): boolean {
  const { scheme, host = '' } = parseOrigin(url) ?? {};
  return scheme === 'https' || (isDebugBuild && LOOPBACK_HOSTS.includes(host));
}

/** Validates the keys of `.env`. A missing file gives an empty `environment`. */
export function parseAppConfig(
  environment: Partial<Record<string, string>>,
  { isDebugBuild }: { isDebugBuild: boolean },
): AppConfigResult {
  const { data, error } = z
    .object({
      DEVICE_BASE_URL: baseUrlSchema.refine(url => NO_PATH_PATTERN.test(url)),
      VENDOR_API_BASE_URL: baseUrlSchema.refine(url => isAllowedVendorUrl(url, isDebugBuild)),
      SUPPORT_EMAIL: z.string().trim().email(),
    })
    .safeParse(environment);

  if (error) {
    const { fieldErrors } = error.flatten();
    return { isValid: false, invalidKeys: CONFIG_KEYS.filter(key => key in fieldErrors) };
  }
  return {
    isValid: true,
    appConfig: {
      deviceBaseUrl: data.DEVICE_BASE_URL,
      vendorApiBaseUrl: data.VENDOR_API_BASE_URL,
      supportEmail: data.SUPPORT_EMAIL,
    },
  };
}
