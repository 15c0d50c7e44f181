import { parseAppConfig } from '../src/lib/parseAppConfig';
import { parseOrigin } from '../src/lib/urlOrigin';
import { readCleartextHosts } from './nativeProjectFiles';

const PLACEHOLDER_DOMAIN_PATTERN = /[/.@]example\.com([:/]|$)/i;

/** Returns a message for each reason why `environment` cannot go into a release build. */
export function findReleaseConfigErrors(environment: Partial<Record<string, string>>): string[] {
  const result = parseAppConfig(environment, { isDebugBuild: false });
  if (!result.isValid) {
    return result.invalidKeys.map(key => `${key} is missing or invalid; see docs/release.md`);
  }

  const placeholderErrors = Object.entries(environment)
    .filter(([, value = '']) => PLACEHOLDER_DOMAIN_PATTERN.test(value))
    .map(([key, value]) => `${key} is the placeholder ${value}, expected the vendor's value`);

  const deviceHost = parseOrigin(result.appConfig.deviceBaseUrl)?.host;
  const hostErrors = Object.entries(readCleartextHosts())
    .filter(([, hosts]) => hosts.join() !== deviceHost)
    .map(
      ([filePath, hosts]) =>
        `${filePath} allows cleartext to [${hosts}], expected only ${deviceHost} from DEVICE_BASE_URL`,
    );

  return [...placeholderErrors, ...hostErrors];
}
