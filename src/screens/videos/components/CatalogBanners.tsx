import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { IconButton } from '../../../components/IconButton';
import { MAX_VIDEO_COUNT } from '../../../constants/limits';
import { useDateFormatter } from '../../../context/DateFormatterContext';
import { useAppDispatch, useAppSelector } from '../../../hooks/useRedux';
import {
  selectCatalog,
  selectCatalogProblem,
  selectIsRefreshingCatalog,
} from '../../../redux/videoSelectors';
import { refreshCatalog } from '../../../services/videos/refreshCatalog';

/** What is wrong with the catalog that is on screen. */
export const CatalogBanners = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatInlineDateTime } = useDateFormatter();
  const catalog = useAppSelector(selectCatalog);
  const problem = useAppSelector(selectCatalogProblem);
  const isRefreshing = useAppSelector(selectIsRefreshingCatalog);

  if (!catalog?.videos.length) {
    return null;
  }
  return (
    <>
      {problem && (
        <Banner
          tone="accent"
          icon="cloud-offline-outline"
          title={t('videos.savedList')}
          message={t(`videos.savedListMessages.${problem}`, {
            date: formatInlineDateTime(catalog.cachedAt),
            limit: MAX_VIDEO_COUNT,
          })}
          trailing={
            problem !== 'offline' && (
              <IconButton
                icon="refresh"
                color="accent"
                label={t('common.retry')}
                isDisabled={isRefreshing}
                onPress={() => dispatch(refreshCatalog())}
              />
            )
          }
        />
      )}
      {catalog.unreadableCount > 0 && (
        <Banner
          tone="warning"
          title={t('videos.unreadableEntries', { count: catalog.unreadableCount })}
        />
      )}
    </>
  );
};
