import fc from 'fast-check';
import { findUpdatePath } from './updatePath';

const RADAR_MANIFEST = { '1.2.21': ['1.2.2'], '1.2.3': ['1.2.21'] };

const createPackages = (manifest, family = 'radar400') =>
  Object.entries(manifest).map(([version, fromVersions]) => ({ family, version, fromVersions }));

const findVersions = (manifest, currentVersion) =>
  findUpdatePath(createPackages(manifest), 'radar400', currentVersion)?.map(step => step.version) ??
  null;

describe('findUpdatePath', () => {
  it('leads the annunciator from 1.2.2 through 1.2.21 to 1.2.3', () => {
    expect(findVersions(RADAR_MANIFEST, '1.2.2')).toEqual(['1.2.21', '1.2.3']);
  });

  it('is empty at the latest version', () => {
    expect(findVersions(RADAR_MANIFEST, '1.2.3')).toEqual([]);
  });

  it('ignores a direct step from 1.2.2 to 1.2.3', () => {
    const manifest = { ...RADAR_MANIFEST, '1.2.3': ['1.2.2', '1.2.21'] };

    expect(findVersions(manifest, '1.2.2')).toEqual(['1.2.21', '1.2.3']);
  });

  it('has no path if the direct step from 1.2.2 to 1.2.3 is the only one', () => {
    expect(findVersions({ '1.2.3': ['1.2.2'] }, '1.2.2')).toBeNull();
  });

  it('never offers a rollback package', () => {
    expect(findVersions({ ...RADAR_MANIFEST, '1.1.9': ['1.2.3'] }, '1.2.3')).toEqual([]);
  });

  it('does not take 1.2.21 as the latest when 1.2.3 is withdrawn', () => {
    expect(findVersions({ '1.2.21': ['1.2.2'] }, '1.2.21')).toBeNull();
  });

  it('does not offer 1.2.21 when it leads nowhere', () => {
    expect(findVersions({ '1.2.21': ['1.2.2'] }, '1.2.2')).toBeNull();
  });

  it('does not offer a prerelease', () => {
    expect(findVersions({ ...RADAR_MANIFEST, '1.3.0-beta': ['1.2.3'] }, '1.2.3')).toEqual([]);
  });

  it('offers no downgrade to a device above the latest', () => {
    expect(findVersions({ '1.2.3': ['1.2.21', '1.3.0'] }, '1.3.0')).toBeNull();
  });

  it('extends the path to a later 1.2.4', () => {
    const manifest = { ...RADAR_MANIFEST, '1.2.4': ['1.2.3'] };

    expect(findVersions(manifest, '1.2.2')).toEqual(['1.2.21', '1.2.3', '1.2.4']);
  });

  it('takes the higher first step of two equally short paths', () => {
    const manifest = { '2.1.0': ['2.0.0'], '2.2.0': ['2.0.0'], '3.0.0': ['2.1.0', '2.2.0'] };

    expect(findVersions(manifest, '2.0.0')).toEqual(['2.2.0', '3.0.0']);
  });

  it('ignores the packages of other families', () => {
    const packages = createPackages({ '2.0.0': ['1.2.2'] }, 'announcer500');

    expect(findUpdatePath(packages, 'radar400', '1.2.2')).toBeNull();
  });
});

describe('findUpdatePath over random manifests', () => {
  /** In install order, so that an index is an independent measure of order. */
  const VERSIONS = ['1.1.9', '1.2.2', '1.2.21', '1.2.3', '1.2.4', '1.3.0-beta', '1.3.0', '1.10.0'];
  const versionArbitrary = fc.constantFrom(...VERSIONS);
  const manifestArbitrary = fc.dictionary(versionArbitrary, fc.subarray(VERSIONS), { minKeys: 3 });

  const assertProperty = predicate =>
    fc.assert(fc.property(manifestArbitrary, versionArbitrary, predicate), {
      seed: 400,
      numRuns: 1_000,
    });

  function findSteps(manifest, currentVersion) {
    const versions = [currentVersion, ...(findVersions(manifest, currentVersion) ?? [])];
    return versions.slice(1).map((to, index) => ({ from: versions[index], to }));
  }

  /** Tries every path. Infinity means that there is none. */
  function countFewestSteps(manifest, from) {
    const releases = VERSIONS.filter(version => manifest[version] && version !== '1.3.0-beta');
    if (from === releases.filter(version => version !== '1.2.21').at(-1)) {
      return 0;
    }
    const nextVersions = releases
      .filter(to => manifest[to].includes(from) && VERSIONS.indexOf(to) > VERSIONS.indexOf(from))
      .filter(to => from !== '1.2.2' || to !== '1.2.3');
    return 1 + Math.min(...nextVersions.map(to => countFewestSteps(manifest, to)));
  }

  it('takes only steps that are in fromVersions', () => {
    assertProperty((manifest, currentVersion) =>
      findSteps(manifest, currentVersion).forEach(({ from, to }) =>
        expect(manifest[to]).toContain(from),
      ),
    );
  });

  it('never descends', () => {
    assertProperty((manifest, currentVersion) =>
      findSteps(manifest, currentVersion).forEach(({ from, to }) =>
        expect(VERSIONS.indexOf(to)).toBeGreaterThan(VERSIONS.indexOf(from)),
      ),
    );
  });

  it('finds a shortest path whenever one exists', () => {
    assertProperty((manifest, currentVersion) => {
      const stepCount = findVersions(manifest, currentVersion)?.length ?? Infinity;
      expect(stepCount).toBe(countFewestSteps(manifest, currentVersion));
    });
  });

  it('does not depend on the order of the manifest', () => {
    assertProperty((manifest, currentVersion) => {
      const reversed = Object.fromEntries(Object.entries(manifest).reverse());
      expect(findVersions(reversed, currentVersion)).toEqual(
        findVersions(manifest, currentVersion),
      );
    });
  });

  it('keeps the rest of the path after the first step', () => {
    assertProperty((manifest, currentVersion) => {
      const [firstVersion, ...laterVersions] = findVersions(manifest, currentVersion) ?? [];
      fc.pre(firstVersion !== undefined);
      expect(findVersions(manifest, firstVersion)).toEqual(laterVersions);
    });
  });
});
