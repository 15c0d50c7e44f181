// The vendor's paths and response schemas. See docs/protocol.md.
import { z } from 'zod/v3';
import { DEVICE_FAMILIES } from '../constants/deviceFamilies';
import { MAX_PACKAGE_COUNT, MAX_VIDEO_COUNT } from '../constants/limits';
import { AppError } from '../lib/AppError';
import { hasSameOrigin, parseOrigin } from '../lib/urlOrigin';
import type { VideoListing } from '../types/apiClients';
import type { ManifestPackage } from '../types/firmware';
import { VIDEO_CATEGORIES } from '../types/videos';
import {
  byteCountSchema,
  lowercaseTextSchema,
  parseEntryList,
  parseResponse,
  parseValidEntries,
  quantitySchema,
  trimmedTextSchema,
  versionSchema,
} from './responseParsing';

export const VENDOR_PATHS = {
  manifest: '/firmware/manifest.json',
  catalog: '/videos/catalog.json',
  uploads: '/support/uploads',
  health: '/health',
} as const;

/** A captive portal answers with 200, so only this status proves internet access. */
export const HEALTH_STATUS_CODE = 204;

/** Android cannot read back a record of over 2 MB, and that would fail every later launch. */
const MAX_PACKAGE_JSON_LENGTH = 200_000;

const VIDEO_FAMILIES = [...DEVICE_FAMILIES, 'all'] as const;

const familyFieldSchema = z.object({ family: lowercaseTextSchema });

const uploadReceiptSchema = z.object({
  referenceCode: trimmedTextSchema.regex(/^[a-z\d][\w-]{0,63}$/i),
});

function createUrlSchema(vendorApiBaseUrl: string) {
  return trimmedTextSchema.refine(
    url => parseOrigin(url)?.scheme === 'https' || hasSameOrigin(url, vendorApiBaseUrl),
    'Expected an HTTPS URL or one with the origin of VENDOR_API_BASE_URL',
  );
}

/** An entry with no readable family stays in, so that its schema reports it as malformed. */
function omitUnknownFamilies(entries: unknown[], knownFamilies: readonly string[]): unknown[] {
  return entries.filter(entry => {
    const result = familyFieldSchema.safeParse(entry);
    return !result.success || knownFamilies.includes(result.data.family);
  });
}

/** One malformed package refuses the manifest, since a missing package changes the update path. */
export function parseManifest(body: unknown, vendorApiBaseUrl: string): ManifestPackage[] {
  const packageSchema = z
    .object({
      family: lowercaseTextSchema.pipe(z.enum(DEVICE_FAMILIES)),
      version: versionSchema,
      fromVersions: z.array(versionSchema),
      sha256: lowercaseTextSchema.regex(/^[\da-f]{64}$/),
      size: byteCountSchema.pipe(z.number().positive()),
      notes: z.string().nullish(),
      url: createUrlSchema(vendorApiBaseUrl),
    })
    .refine(
      fields => JSON.stringify(fields).length <= MAX_PACKAGE_JSON_LENGTH,
      `Expected a package of at most ${MAX_PACKAGE_JSON_LENGTH} characters`,
    )
    .transform(({ size, notes, ...fields }) => ({
      ...fields,
      sizeBytes: size,
      releaseNotes: notes ?? '',
    }));

  const entries = parseEntryList(body, 'packages', MAX_PACKAGE_COUNT);
  const knownEntries = omitUnknownFamilies(entries, DEVICE_FAMILIES);
  const packages = parseResponse(z.array(packageSchema), knownEntries, 'manifest');

  const packageNames = packages.map(({ family, version }) => `${family} ${version}`);
  const repeatedName = packageNames.find((name, index) => packageNames.indexOf(name) !== index);
  if (repeatedName) {
    throw new AppError('invalidResponse', `Manifest lists ${repeatedName} more than once`);
  }
  return packages;
}

/** Of several videos with one id, the last is used. */
export function parseVideoCatalog(body: unknown, vendorApiBaseUrl: string): VideoListing {
  const urlSchema = createUrlSchema(vendorApiBaseUrl);
  const videoSchema = z
    .object({
      id: z.union([trimmedTextSchema, z.number().transform(String)]),
      title: trimmedTextSchema,
      family: lowercaseTextSchema.pipe(z.enum(VIDEO_FAMILIES)),
      category: lowercaseTextSchema.pipe(z.enum(VIDEO_CATEGORIES)),
      duration: quantitySchema,
      streamUrl: urlSchema,
      thumbUrl: urlSchema,
    })
    .transform(({ duration, ...fields }) => ({ ...fields, durationSec: duration }));

  const entries = parseEntryList(body, 'videos', MAX_VIDEO_COUNT);
  const knownEntries = omitUnknownFamilies(entries, VIDEO_FAMILIES);
  const { validEntries, unreadableCount } = parseValidEntries(videoSchema, knownEntries);
  const videosById = new Map(validEntries.map(video => [video.id, video]));
  return { videos: [...videosById.values()], unreadableCount };
}

export function parseUploadReceipt(body: unknown): { referenceCode: string } {
  return parseResponse(uploadReceiptSchema, body, 'upload response');
}
