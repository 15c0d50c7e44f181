import { i18n } from '../../i18n/i18n';
import { joinDetails } from '../../lib/formatting';
import type { CatalogVideo } from '../../types/videos';

/** "Installation · Announcer 500" */
export function describeVideo({ category, family }: CatalogVideo): string {
  return joinDetails(i18n.t(`videos.categories.${category}`), i18n.t(`videos.families.${family}`));
}
