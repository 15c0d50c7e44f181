import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { name as componentName } from '../../app.json';
import { version } from '../../package.json';
import { INFO_PLIST_PATH, readPlistFile, readXmlFile } from '../../scripts/nativeProjectFiles';
import { readTextFile, resolveRepositoryPath } from '../../scripts/repository';
import { darkColors, lightColors } from '../../src/constants/theme';
import { listFiles, readPngHeader, THEME_FONT_FILE_NAMES } from './projectFiles';

const ASSET_CATALOG_DIRECTORY = 'ios/Roundout/Images.xcassets';
const IONICONS_POD_FONT_DIRECTORY = 'node_modules/@react-native-vector-icons/ionicons/fonts';

const { objects } = parseXcodeProject(readTextFile('ios/Roundout.xcodeproj/project.pbxproj'));
const target = Object.values(objects).find(({ isa }) => isa === 'PBXNativeTarget');
const buildPhases = target.buildPhases.map(id => objects[id]);
const resourcePaths = buildPhases
  .find(({ isa }) => isa === 'PBXResourcesBuildPhase')
  .files.map(id => resolveRepositoryPath('ios', objects[objects[id].fileRef].path));
const { UIAppFonts } = readPlistFile(INFO_PLIST_PATH);

const readAssetContents = assetName =>
  JSON.parse(readTextFile(`${ASSET_CATALOG_DIRECTORY}/${assetName}/Contents.json`));

describe('target', () => {
  it.each(['Debug', 'Release'])('builds %s as com.roundout.app for iPhone and iPad', name => {
    const { buildSettings } = objects[target.buildConfigurationList].buildConfigurations
      .map(id => objects[id])
      .find(configuration => configuration.name === name);

    expect(buildSettings).toMatchObject({
      MARKETING_VERSION: version,
      PRODUCT_BUNDLE_IDENTIFIER: 'com.roundout.app',
      TARGETED_DEVICE_FAMILY: '1,2',
    });
  });

  it('starts the component that index.js registers', () => {
    expect(readTextFile('ios/Roundout/AppDelegate.swift')).toContain(
      `withModuleName: "${componentName}"`,
    );
  });

  it('checks the release configuration', () => {
    expect(buildPhases.map(({ shellScript }) => shellScript)).toContainEqual(
      expect.stringContaining('scripts/checkReleaseConfig.ts'),
    );
  });

  it('copies only resources that exist', () => {
    expect(resourcePaths.filter(resourcePath => !existsSync(resourcePath))).toEqual([]);
  });

  it('copies the privacy manifest', () => {
    expect(resourcePaths).toContain(resolveRepositoryPath('ios/Roundout/PrivacyInfo.xcprivacy'));
  });
});

describe('fonts', () => {
  it('registers the fonts of the theme and Ionicons', () => {
    expect(new Set(UIAppFonts)).toEqual(new Set([...THEME_FONT_FILE_NAMES, 'Ionicons.ttf']));
  });

  it('copies every registered font', () => {
    const copiedPaths = [...resourcePaths, ...listFiles(IONICONS_POD_FONT_DIRECTORY)];

    expect(copiedPaths.map(filePath => path.basename(filePath))).toEqual(
      expect.arrayContaining(UIAppFonts),
    );
  });
});

describe('asset catalog', () => {
  it('has the opaque 1024 px icon that App Store Connect requires', () => {
    const [{ filename }] = readAssetContents('AppIcon.appiconset').images;

    expect(readPngHeader(`${ASSET_CATALOG_DIRECTORY}/AppIcon.appiconset/${filename}`)).toEqual({
      widthPx: 1024,
      heightPx: 1024,
      hasAlphaChannel: false,
    });
  });

  it('has the launch screen’s image at 2x and 3x', () => {
    const [resources] = readXmlFile('ios/Roundout/LaunchScreen.storyboard').document[0].resources;
    const [{ name, width }] = resources.image;

    const widthsPx = readAssetContents(`${name}.imageset`).images.map(
      ({ filename }) =>
        readPngHeader(`${ASSET_CATALOG_DIRECTORY}/${name}.imageset/${filename}`).widthPx,
    );

    expect(widthsPx).toEqual([width * 2, width * 3]);
  });

  it('has the background colours of both themes', () => {
    const colors = readAssetContents('Background.colorset').colors.map(({ appearances, color }) => {
      const { red, green, blue } = color.components;
      return [appearances?.[0].value ?? 'any', `#${red}${green}${blue}`.replaceAll('0x', '')];
    });

    expect(Object.fromEntries(colors)).toEqual({
      any: lightColors.background,
      dark: darkColors.background,
    });
  });
});
