import { z } from 'zod/v3';
import { DEVICE_FAMILIES } from '../constants/deviceFamilies';
import { timestampSchema } from './timestamp';

export const VIDEO_CATEGORIES = ['installation', 'operation'] as const;

export type VideoCategory = (typeof VIDEO_CATEGORIES)[number];

const catalogVideoSchema = z.object({
  id: z.string(),
  title: z.string(),
  family: z.enum([...DEVICE_FAMILIES, 'all']),
  category: z.enum(VIDEO_CATEGORIES),
  durationSec: z.number(),
  streamUrl: z.string(),
  thumbUrl: z.string(),
});

/** A video as the vendor's catalog lists it. */
export type CatalogVideo = z.infer<typeof catalogVideoSchema>;

/** The catalog as it was at `cachedAt`, in the vendor's order. */
export interface CatalogSnapshot {
  videos: CatalogVideo[];
  unreadableCount: number;
  cachedAt: string;
}

/** One record per video, because a whole catalog can exceed Android's 2 MB per record. */
const videoItemSchema = z.object({
  id: z.string(),
  revision: z.string(),
  catalogIndex: z.number(),
  video: catalogVideoSchema,
});

/** Names the revision of `videoItem` records that is complete. Any other revision is ignored. */
const videoCacheSchema = z.object({
  id: z.literal('current'),
  revision: z.string(),
  unreadableCount: z.number(),
  cachedAt: timestampSchema,
});

/** Records are written in this order, so `videoCache` never names an incomplete revision. */
export const videoRecordSchemas = { videoItem: videoItemSchema, videoCache: videoCacheSchema };
