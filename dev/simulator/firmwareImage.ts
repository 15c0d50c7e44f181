import type { DeviceFamily } from '../../src/constants/deviceFamilies';
import { createBinarySource, readAllBytes } from './byteSource';

const HEADER_PATTERN = /^FIRMWARE \S+ (\S+) /;
const MAX_HEADER_BYTES = 100;

export function createFirmwareImage(
  family: DeviceFamily,
  version: string,
  sizeBytes: number,
): Buffer {
  const header = `FIRMWARE ${family} ${version} ${sizeBytes}\n`;
  const image = readAllBytes(createBinarySource(header, sizeBytes));
  image.write(header);
  return image;
}

/** Returns null unless `image` is an intact image for `family`. */
export function readImageVersion(image: Buffer, family: DeviceFamily): string | null {
  const version = HEADER_PATTERN.exec(image.toString('latin1', 0, MAX_HEADER_BYTES))?.[1];
  return version && image.equals(createFirmwareImage(family, version, image.length))
    ? version
    : null;
}
