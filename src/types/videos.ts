import { z } from 'zod/v3';
import { DEVICE_FAMILIES } from '../constants/deviceFamilies';

export const VIDEO_CATEGORIES = ['installation', 'operation'] as const;

const videoItemSchema = z.object({
  id: z.string(),
  title: z.string(),
  family: z.enum([...DEVICE_FAMILIES, 'all']),
  category: z.enum(VIDEO_CATEGORIES),
  durationSec: z.number(),
  streamUrl: z.string(),
  thumbUrl: z.string(),
  cachedAt: z.string().datetime(),
});

export type VideoItem = z.infer<typeof videoItemSchema>;

/** A video as the vendor's catalog lists it. */
export type CatalogVideo = Omit<VideoItem, 'cachedAt'>;

export const videoRecordSchemas = { videoItem: videoItemSchema };
