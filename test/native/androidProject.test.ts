import path from 'node:path';
import { name as componentName, displayName } from '../../app.json';
import { version } from '../../package.json';
import { readXmlFile } from '../../scripts/nativeProjectFiles';
import { readTextFile } from '../../scripts/repository';
import { darkColors, lightColors } from '../../src/constants/theme';
import { listFiles, readPngHeader, THEME_FONT_FILE_NAMES } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;

const buildScript = readTextFile('android/app/build.gradle');

const readValues = filePath => readXmlFile(`${RESOURCE_DIRECTORY}/${filePath}`).resources[0];

/** Returns the `type/name` of each resource that a file defines. */
function listDefinedResources(filePath) {
  const [directoryType] = path.basename(path.dirname(filePath)).split('-');
  if (directoryType !== 'values') {
    return [`${directoryType}/${path.parse(filePath).name}`];
  }
  return Object.entries(readXmlFile(filePath).resources[0]).flatMap(([type, elements]) =>
    elements.map(({ name }) => `${type}/${name}`),
  );
}

describe('resources', () => {
  it('defines every resource that an XML file references', () => {
    const definedResources = listFiles(RESOURCE_DIRECTORY).flatMap(listDefinedResources);

    // AppCompat defines the abc_ resources.
    const references = listFiles(MAIN_DIRECTORY)
      .filter(filePath => filePath.endsWith('.xml'))
      .flatMap(
        filePath => JSON.stringify(readXmlFile(filePath)).match(/(?<=@)\w+\/(?!abc_)\w+/g) ?? [],
      );

    expect(definedResources).toEqual(expect.arrayContaining(references));
  });

  describe.each(['ic_launcher', 'ic_launcher_round'])('%s', iconName => {
    it.each([
      ['mdpi', 48],
      ['hdpi', 72],
      ['xhdpi', 96],
      ['xxhdpi', 144],
      ['xxxhdpi', 192],
    ])('has a %s bitmap of %i px', (density, sizePx) => {
      const header = readPngHeader(`${RESOURCE_DIRECTORY}/mipmap-${density}/${iconName}.png`);

      expect(header).toMatchObject({ widthPx: sizePx, heightPx: sizePx });
    });

    it('has an adaptive version with a monochrome layer', () => {
      const document = readXmlFile(`${RESOURCE_DIRECTORY}/mipmap-anydpi-v26/${iconName}.xml`);

      expect(Object.keys(document['adaptive-icon'][0])).toEqual([
        'background',
        'foreground',
        'monochrome',
      ]);
    });
  });

  it.each([
    ['values', lightColors],
    ['values-night', darkColors],
  ])('has the theme’s colours in %s', (directory, themeColors) => {
    expect(readValues(`${directory}/colors.xml`).color).toEqual([
      { name: 'background', '#text': themeColors.background },
      { name: 'accent', '#text': themeColors.accent },
    ]);
  });

  it('packages every font of the theme', () => {
    const [, assetsDirectory] = buildScript.match(/main\.assets\.srcDir "(.+)"/);

    const fontPaths = listFiles(path.join('android/app', assetsDirectory, 'fonts'));

    expect(fontPaths.map(fontPath => path.basename(fontPath))).toEqual(
      expect.arrayContaining(THEME_FONT_FILE_NAMES),
    );
  });
});

describe('identity', () => {
  it('has the display name of app.json', () => {
    expect(readValues('values/strings.xml').string).toEqual([
      { name: 'app_name', '#text': displayName },
    ]);
  });

  it('starts the component that index.js registers', () => {
    expect(readTextFile(`${MAIN_DIRECTORY}/java/com/roundout/app/MainActivity.kt`)).toContain(
      `getMainComponentName(): String = "${componentName}"`,
    );
  });

  it('has the version of package.json', () => {
    expect(buildScript).toContain(`versionName "${version}"`);
  });
});

describe('build script', () => {
  it('excludes the install referrer library', () => {
    expect(buildScript).toContain('exclude group: "com.android.installreferrer"');
  });

  it('signs only the debug build with the debug key', () => {
    expect(buildScript.match(/\w+(?= \{[^{}]*signingConfigs\.debug)/g)).toEqual(['debug']);
  });
});
