import type { DeviceFamily } from '../constants/deviceFamilies';
import type { CatalogVideo, VideoCategory } from '../types/videos';

/** An absent field matches every video. */
export interface VideoFilter {
  family?: DeviceFamily;
  category?: VideoCategory;
}

export function filterVideos(videos: CatalogVideo[], { family, category }: VideoFilter) {
  return videos.filter(
    video =>
      (!family || video.family === family || video.family === 'all') &&
      (!category || video.category === category),
  );
}
