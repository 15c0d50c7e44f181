import { validate } from 'compare-versions';
import { z } from 'zod/v3';
import { DEVICE_FAMILIES, type DeviceFamily } from '../constants/deviceFamilies';
import { timestampSchema } from './timestamp';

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

export const MANIFEST_ID = 'latest';

/** Comparing an invalid version throws, so a record with one counts as unreadable. */
const versionSchema = z.string().refine(validate);

/** An id always stands for the same bytes: a package that gets another checksum gets another id. */
const firmwarePackageSchema = z.object({
  id: z.string(),
  family: z.enum(DEVICE_FAMILIES),
  version: versionSchema,
  fromVersions: z.array(versionSchema),
  sha256: z.string(),
  sizeBytes: z.number(),
  releaseNotes: z.string(),
  url: z.string(),
  localPath: z.string().nullable(),
  validated: z.boolean(),
  downloadedAt: timestampSchema.nullable(),
});

/** The last manifest that was read. A package that it does not list is never offered or sent. */
const firmwareManifestSchema = z.object({
  id: z.literal(MANIFEST_ID),
  checkedAt: timestampSchema,
  packageIds: z.array(z.string()),
});

/** A device has one run, whose `id` is the device's. */
const updateRunSchema = z.object({
  id: z.string(),
  deviceId: z.string(),
  steps: z.array(z.string()),
  /** The index into `steps`, which is also the number of verified steps. */
  currentStep: z.number().int().nonnegative(),
  state: z.enum([
    'idle',
    'downloading',
    'validating',
    'ready',
    'installing',
    'verifying',
    'done',
    'failed',
  ]),
  error: z.string().nullable(),
});

/** Why an install is not verified. It is `interrupted` until a wait or a read has ended. */
const installFindingSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('interrupted') }),
  z.object({ type: z.literal('noAnswer') }),
  z.object({ type: z.literal('otherDevice'), serial: z.string() }),
  z.object({ type: z.literal('otherVersion'), version: z.string() }),
]);

/**
 * The "Do not fly" warning. `id` is the device's, so the storage key names the device even if the
 * record is unreadable. It repeats the device's identity in case the Device record is.
 */
const unverifiedInstallSchema = z.object({
  id: z.string(),
  historyEntryId: z.string(),
  family: z.enum(DEVICE_FAMILIES),
  serial: z.string(),
  fromVersion: z.string(),
  targetVersion: versionSchema,
  sha256: z.string(),
  startedAt: timestampSchema,
  finding: installFindingSchema,
  /** Saved in one transaction with the result that ends the warning. The removal comes later. */
  isCleared: z.boolean(),
});

/** The versions and the checksum are null only if support cleared an unreadable warning. */
const installHistoryEntrySchema = z.object({
  id: z.string(),
  deviceId: z.string(),
  createdAt: timestampSchema,
  fromVersion: z.string().nullable(),
  toVersion: z.string().nullable(),
  sha256: z.string().nullable(),
  result: z.enum(['unverified', 'done', 'failed', 'laterVersion', 'clearedBySupport']),
  reportedVersion: z.string().nullable(),
});

export type FirmwarePackage = z.infer<typeof firmwarePackageSchema>;
export type UpdateRun = z.infer<typeof updateRunSchema>;
export type InstallFinding = z.infer<typeof installFindingSchema>;
export type UnverifiedInstall = z.infer<typeof unverifiedInstallSchema>;
export type InstallHistoryEntry = z.infer<typeof installHistoryEntrySchema>;

/** Records are written in this order, so a manifest never lands before its packages. */
export const firmwareRecordSchemas = {
  firmwarePackage: firmwarePackageSchema,
  firmwareManifest: firmwareManifestSchema,
  updateRun: updateRunSchema,
  unverifiedInstall: unverifiedInstallSchema,
  installHistoryEntry: installHistoryEntrySchema,
};
