import { displayName } from '../../app.json';
import { INFO_PLIST_PATH, readPlistFile } from '../../scripts/nativeProjectFiles';
import { EXAMPLE_DEVICE_HOST } from './projectFiles';

const infoPlist = readPlistFile(INFO_PLIST_PATH);
const privacyManifest = readPlistFile('ios/Roundout/PrivacyInfo.xcprivacy');

describe('Info.plist', () => {
  it('has the display name of app.json', () => {
    expect(infoPlist.CFBundleDisplayName).toBe(displayName);
  });

  it('has a transport security exception only for the host of DEVICE_BASE_URL', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: { [EXAMPLE_DEVICE_HOST]: { NSExceptionAllowsInsecureHTTPLoads: true } },
    });
  });

  it('describes only the local network and photo library permissions', () => {
    const descriptions = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(descriptions)).toEqual({
      NSLocalNetworkUsageDescription: expect.stringContaining(displayName),
      NSPhotoLibraryUsageDescription: expect.stringContaining(displayName),
    });
  });

  it('supports all four orientations on iPad', () => {
    expect(new Set(infoPlist['UISupportedInterfaceOrientations~ipad']).size).toBe(4);
  });
});

describe('privacy manifest', () => {
  it('declares no tracking', () => {
    expect(privacyManifest.NSPrivacyTracking).toBe(false);
  });

  it('declares no collected data', () => {
    expect(privacyManifest.NSPrivacyCollectedDataTypes).toEqual([]);
  });

  it.each([
    ['DiskSpace', 'E174.1'],
    ['FileTimestamp', 'C617.1'],
    ['SystemBootTime', '35F9.1'],
    ['UserDefaults', 'CA92.1'],
  ])('gives the %s API the reason %s', (category, reason) => {
    // `pod install` adds the reasons that the pods declare.
    expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([reason]),
    });
  });
});
