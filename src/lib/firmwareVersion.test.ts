import { compareFirmwareVersions, hasReachedVersion } from './firmwareVersion';

const sortVersions = (family, versions) =>
  [...versions].sort((left, right) => compareFirmwareVersions(family, left, right));

describe('compareFirmwareVersions', () => {
  it("orders the annunciator's 1.2.21 between 1.2.2 and 1.2.3", () => {
    const versions = ['1.2.2', '1.2.21-rc.1', '1.2.21', '1.2.3-beta', '1.2.3', '1.2.20', '1.2.210'];

    expect(sortVersions('radar400', [...versions].reverse())).toEqual(versions);
  });

  it("orders an announcer's 1.2.21 by semver", () => {
    expect(sortVersions('announcer500', ['1.2.21', '1.2.3'])).toEqual(['1.2.3', '1.2.21']);
  });
});

describe('hasReachedVersion', () => {
  it.each([
    ['1.2.3', '1.2.3', true],
    ['1.2.3', '1.2.21', true],
    ['1.2.21', '1.2.3', false],
    ['1.2.3-beta', '1.2.3', false],
    ['1.2.3+other', '1.2.3', false],
  ])('for version %s and target %s is %s', (version, targetVersion, expected) => {
    expect(hasReachedVersion('radar400', version, targetVersion)).toBe(expected);
  });
});
