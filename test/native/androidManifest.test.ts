import { existsSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { NETWORK_SECURITY_CONFIG_PATH, readXmlFile } from '../../scripts/nativeProjectFiles';
import { resolveRepositoryPath } from '../../scripts/repository';
import { EXAMPLE_DEVICE_HOST } from './projectFiles';

const [manifest] = readXmlFile('android/app/src/main/AndroidManifest.xml').manifest;
const [application] = manifest.application;

const listLibraryPermissions = () =>
  Object.keys(dependencies)
    .map(name =>
      resolveRepositoryPath('node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync)
    .flatMap(manifestPath => readXmlFile(manifestPath).manifest[0]['uses-permission'] ?? []);

const readNetworkSecurityConfig = filePath => readXmlFile(filePath)['network-security-config'][0];

describe('permissions', () => {
  it('leaves only network and vibration access after merging the libraries’ manifests', () => {
    const permissions = [...manifest['uses-permission'], ...listLibraryPermissions()];
    const removedNames = permissions
      .filter(({ node }) => node === 'remove')
      .map(({ name }) => name);

    const mergedNames = permissions
      .map(({ name }) => name)
      .filter(name => !removedNames.includes(name));

    expect(new Set(mergedNames)).toEqual(
      new Set([
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.INTERNET',
        'android.permission.VIBRATE',
      ]),
    );
  });

  it('removes the read permission that the merger derives from WRITE_EXTERNAL_STORAGE', () => {
    expect(manifest['uses-permission']).toContainEqual(
      expect.objectContaining({ name: 'android.permission.READ_EXTERNAL_STORAGE', node: 'remove' }),
    );
  });
});

describe('backup', () => {
  it('is off', () => {
    expect(application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes every domain from %s', section => {
    const [rules] = readXmlFile('android/app/src/main/res/xml/data_extraction_rules.xml')[
      'data-extraction-rules'
    ];

    expect(rules[section][0].exclude).toMatchObject(
      ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({ domain, path: '.' })),
    );
  });
});

describe('cleartext', () => {
  it('follows the network security configuration', () => {
    expect(application.networkSecurityConfig).toBe('@xml/network_security_config');
  });

  it('is forbidden by default', () => {
    const config = readNetworkSecurityConfig(NETWORK_SECURITY_CONFIG_PATH);

    expect(config['base-config']).toMatchObject([{ cleartextTrafficPermitted: 'false' }]);
  });

  it('is allowed only to the host of DEVICE_BASE_URL', () => {
    const config = readNetworkSecurityConfig(NETWORK_SECURITY_CONFIG_PATH);

    expect(config['domain-config']).toMatchObject([
      {
        cleartextTrafficPermitted: 'true',
        domain: [{ '#text': EXAMPLE_DEVICE_HOST, includeSubdomains: 'false' }],
      },
    ]);
  });

  it('is allowed in a debug build', () => {
    const config = readNetworkSecurityConfig(
      'android/app/src/debug/res/xml/network_security_config.xml',
    );

    expect(config['base-config']).toMatchObject([{ cleartextTrafficPermitted: 'true' }]);
  });
});

it.each([
  ['android.webkit.WebView.MetricsOptOut', 'true'],
  ['android.webkit.WebView.EnableSafeBrowsing', 'false'],
])('sets %s to %s', (name, value) => {
  expect(application['meta-data']).toContainEqual(expect.objectContaining({ name, value }));
});

it('declares the intents that the app opens', () => {
  const intents = manifest.queries[0].intent.map(({ action, data }) => [
    action[0].name,
    data?.[0].scheme,
  ]);

  expect(intents).toEqual([
    ['android.settings.WIFI_SETTINGS', undefined],
    ['android.intent.action.VIEW', 'https'],
    ['android.intent.action.VIEW', 'http'],
    ['android.intent.action.VIEW', 'mailto'],
  ]);
});
