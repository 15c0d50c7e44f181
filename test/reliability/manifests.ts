import { createPackage } from '../fakes/samplePackages';

const createRadarPackage = (version: string, fromVersions: string[], sizeBytes = 10_000) =>
  createPackage({ family: 'radar400', version, fromVersions, sizeBytes });

const ANNOUNCER_UPDATE = createPackage({
  family: 'announcer1000',
  version: '3.2.0',
  fromVersions: ['3.1.0'],
  sizeBytes: 10_000,
});
const FIRST_STEP = createRadarPackage('1.2.21', ['1.2.2']);
const SECOND_STEP = createRadarPackage('1.2.3', ['1.2.21']);

/** What the vendor can publish. */
export const MANIFESTS = {
  original: [ANNOUNCER_UPDATE, FIRST_STEP, SECOND_STEP],
  withdrawnStep: [ANNOUNCER_UPDATE, FIRST_STEP],
  otherChecksum: [ANNOUNCER_UPDATE, createRadarPackage('1.2.21', ['1.2.2'], 11_000), SECOND_STEP],
  forbiddenShortcut: [
    ANNOUNCER_UPDATE,
    FIRST_STEP,
    createRadarPackage('1.2.3', ['1.2.2', '1.2.21'], 12_000),
  ],
  laterVersion: [ANNOUNCER_UPDATE, FIRST_STEP, SECOND_STEP, createRadarPackage('1.2.4', ['1.2.3'])],
};

export const MANIFEST_NAMES = Object.keys(MANIFESTS) as (keyof typeof MANIFESTS)[];
