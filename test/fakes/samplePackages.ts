import { computeSha256 } from '../../dev/simulator/byteSource';
import { createFirmwareImage } from '../../dev/simulator/firmwareImage';
import type { DeviceFamily } from '../../src/constants/deviceFamilies';

export interface SimulatedPackage {
  family: DeviceFamily;
  version: string;
  fromVersions: string[];
  notes: string;
  /** What the manifest lists. */
  sha256: string;
  /** A device that receives these bytes boots `version`. */
  content: Buffer;
}

export interface PackageOptions {
  family: DeviceFamily;
  version: string;
  fromVersions: string[];
  notes?: string;
  /** Another size gives the same version another checksum. */
  sizeBytes?: number;
}

export function createPackage({
  family,
  version,
  fromVersions,
  notes = `Changes in ${version}.`,
  sizeBytes = 100_000,
}: PackageOptions): SimulatedPackage {
  const content = createFirmwareImage(family, version, sizeBytes);
  return { family, version, fromVersions, notes, sha256: computeSha256(content), content };
}

const SAMPLE_PACKAGES: PackageOptions[] = [
  {
    family: 'announcer500',
    version: '2.1.0',
    fromVersions: ['2.0.3', '2.0.4'],
    notes: 'Steadier callouts over wet runways.\nBluetooth headsets reconnect sooner.',
  },
  {
    family: 'announcer1000',
    version: '3.2.0',
    fromVersions: ['3.0.2', '3.1.0'],
    notes:
      'The gear warning no longer interrupts a height callout.\nThe head-up display is easier to read at night.\nRaw logs take less space.',
  },
  {
    family: 'radar400',
    version: '1.2.21',
    fromVersions: ['1.2.2'],
    notes: 'Prepares the device for version 1.2.3.\nYour settings and logs are kept.',
  },
  {
    family: 'radar400',
    version: '1.2.3',
    fromVersions: ['1.2.21'],
    notes:
      'More accurate heights over calm water.\nGear reminders keep their heights after a restart.\nLonger battery life in the portable version.',
  },
];

export function createSamplePackages(sizeBytes: number): SimulatedPackage[] {
  return SAMPLE_PACKAGES.map(options => createPackage({ ...options, sizeBytes }));
}
