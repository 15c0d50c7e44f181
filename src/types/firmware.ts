import { z } from 'zod/v3';
import { DEVICE_FAMILIES, type DeviceFamily } from '../constants/deviceFamilies';

/** A package as the vendor's manifest lists it. */
export interface ManifestPackage {
  family: DeviceFamily;
  version: string;
  fromVersions: string[];
  /** Lowercase hexadecimal. */
  sha256: string;
  sizeBytes: number;
  releaseNotes: string;
  url: string;
}

const firmwarePackageSchema = z.object({
  id: z.string(),
  family: z.enum(DEVICE_FAMILIES),
  version: z.string(),
  fromVersions: z.array(z.string()),
  sha256: z.string(),
  sizeBytes: z.number(),
  releaseNotes: z.string(),
  url: z.string(),
  localPath: z.string().nullable(),
  validated: z.boolean(),
  downloadedAt: z.string().datetime().nullable(),
});

export type FirmwarePackage = z.infer<typeof firmwarePackageSchema>;

export const firmwareRecordSchemas = { firmwarePackage: firmwarePackageSchema };
