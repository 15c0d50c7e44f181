import { parseAppConfig } from './parseAppConfig';

const VALID_ENVIRONMENT = {
  DEVICE_BASE_URL: 'http://192.168.20.1',
  VENDOR_API_BASE_URL: 'https://api.example.com/v1',
  SUPPORT_EMAIL: 'support@example.com',
};

const parseWithOverrides = (overrides, { isDebugBuild = false } = {}) =>
  parseAppConfig({ ...VALID_ENVIRONMENT, ...overrides }, { isDebugBuild });

it('returns the values of a valid environment', () => {
  expect(parseWithOverrides({})).toEqual({
    isValid: true,
    appConfig: {
      deviceBaseUrl: 'http://192.168.20.1',
      vendorApiBaseUrl: 'https://api.example.com/v1',
      supportEmail: 'support@example.com',
    },
  });
});

it('removes surrounding whitespace and trailing slashes from a URL', () => {
  const { appConfig } = parseWithOverrides({ DEVICE_BASE_URL: ' http://192.168.20.1:8080/ ' });

  expect(appConfig.deviceBaseUrl).toBe('http://192.168.20.1:8080');
});

it('ignores the BuildConfig fields that Android adds to the environment', () => {
  expect(parseWithOverrides({ DEBUG: false, VERSION_CODE: 1 }).isValid).toBe(true);
});

it('names every key when the environment is empty', () => {
  expect(parseAppConfig({}, { isDebugBuild: false })).toEqual({
    isValid: false,
    invalidKeys: ['DEVICE_BASE_URL', 'VENDOR_API_BASE_URL', 'SUPPORT_EMAIL'],
  });
});

it.each([
  ['DEVICE_BASE_URL', ''],
  ['DEVICE_BASE_URL', '192.168.20.1'],
  ['DEVICE_BASE_URL', 'ftp://192.168.20.1'],
  ['DEVICE_BASE_URL', 'http://192.168.20.1/api'],
  ['DEVICE_BASE_URL', 'http://user@192.168.20.1'],
  ['VENDOR_API_BASE_URL', 'http://api.example.com'],
  ['VENDOR_API_BASE_URL', 'http://127.0.0.1:8080'],
  ['VENDOR_API_BASE_URL', 'https://api.example.com?key=1'],
  ['VENDOR_API_BASE_URL', 'https://api.example.com/v1 # production'],
  ['SUPPORT_EMAIL', 'support'],
])('names only %s when its value is "%s"', (key, value) => {
  expect(parseWithOverrides({ [key]: value })).toEqual({ isValid: false, invalidKeys: [key] });
});

it('accepts a loopback HTTP vendor URL in a debug build', () => {
  const overrides = { VENDOR_API_BASE_URL: 'http://127.0.0.1:8080' };

  expect(parseWithOverrides(overrides, { isDebugBuild: true }).isValid).toBe(true);
});

it('rejects a remote HTTP vendor URL in a debug build', () => {
  const overrides = { VENDOR_API_BASE_URL: 'http://localhost.example.com' };

  expect(parseWithOverrides(overrides, { isDebugBuild: true }).isValid).toBe(false);
});
