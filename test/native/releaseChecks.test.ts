import { findDevelopmentSources } from '../../scripts/findDevelopmentSources';
import { findReleaseConfigErrors } from '../../scripts/findReleaseConfigErrors';
import { resolveRepositoryPath } from '../../scripts/repository';
import { EXAMPLE_ENVIRONMENT } from './projectFiles';

const RELEASE_ENVIRONMENT = {
  ...EXAMPLE_ENVIRONMENT,
  VENDOR_API_BASE_URL: 'https://api.vendor.test',
  SUPPORT_EMAIL: 'support@vendor.test',
};

describe('findReleaseConfigErrors', () => {
  it('accepts the example device address with the vendor’s values', () => {
    expect(findReleaseConfigErrors(RELEASE_ENVIRONMENT)).toEqual([]);
  });

  it('names both projects when they allow cleartext to another host', () => {
    const environment = { ...RELEASE_ENVIRONMENT, DEVICE_BASE_URL: 'http://127.0.0.1:8080' };

    expect(findReleaseConfigErrors(environment)).toEqual([
      expect.stringMatching(/network_security_config\.xml .* expected only 127\.0\.0\.1/),
      expect.stringMatching(/Info\.plist .* expected only 127\.0\.0\.1/),
    ]);
  });

  it('rejects the simulator as the vendor', () => {
    const environment = { ...RELEASE_ENVIRONMENT, VENDOR_API_BASE_URL: 'http://127.0.0.1:8080' };

    expect(findReleaseConfigErrors(environment)).toEqual([
      expect.stringContaining('VENDOR_API_BASE_URL is missing or invalid'),
    ]);
  });

  it.each(['VENDOR_API_BASE_URL', 'SUPPORT_EMAIL'])('rejects the placeholder for %s', key => {
    const environment = { ...RELEASE_ENVIRONMENT, [key]: EXAMPLE_ENVIRONMENT[key] };

    expect(findReleaseConfigErrors(environment)).toEqual([
      expect.stringContaining(`${key} is the placeholder`),
    ]);
  });
});

describe('findDevelopmentSources', () => {
  it.each([
    'dev/simulator/SimulatedDevice.ts',
    'test/fakes/fileSystem.ts',
    'src/lib/parseAppConfig.test.ts',
    'node_modules/react-native-web/dist/index.js',
  ])('reports %s', source => {
    expect(findDevelopmentSources([resolveRepositoryPath(source)])).toEqual([source]);
  });

  it.each([
    'src/lib/parseAppConfig.ts',
    'node_modules/react-native-webview/src/index.ts',
    'node_modules/library/dev/index.js',
  ])('accepts %s', source => {
    expect(findDevelopmentSources([resolveRepositoryPath(source)])).toEqual([]);
  });
});
