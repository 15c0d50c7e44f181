import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/Screen';
import { SkeletonList } from '../../../components/Skeleton';
import { MAX_LISTED_LOG_COUNT } from '../../../constants/limits';
import { spacing } from '../../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../../hooks/useRedux';
import { selectDeviceConnectionStatus } from '../../../redux/deviceSelectors';
import { selectDeviceLogs } from '../../../redux/logSelectors';
import { refreshDeviceLogs } from '../../../services/logs/refreshDeviceLogs';

function useListingStatus(deviceId: string) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const deviceLogs = useAppSelector(state => selectDeviceLogs(state, deviceId));
  const { errorCode } = deviceLogs;
  const errorMessage =
    errorCode === 'limitExceeded'
      ? t('deviceLogs.tooManyLogs', { limit: MAX_LISTED_LOG_COUNT })
      : errorCode && t(`errors.${errorCode}`);
  return { ...deviceLogs, errorMessage, refreshList: () => dispatch(refreshDeviceLogs(deviceId)) };
}

/** What is wrong with the listing that is on screen. */
export const ListingBanners = ({ deviceId }: { deviceId: string }) => {
  const { t } = useTranslation();
  const { errorMessage, listing, refreshList } = useListingStatus(deviceId);
  const isConnected = useAppSelector(
    state => selectDeviceConnectionStatus(state, deviceId) === 'connected',
  );
  const unreadableCount = listing?.unreadableCount ?? 0;
  const refreshError = isConnected && listing?.logs.length ? errorMessage : null;
  if (!refreshError && unreadableCount === 0) {
    return null;
  }
  return (
    <View style={styles.banners}>
      {refreshError && (
        <Banner
          tone="warning"
          title={t('deviceLogs.refreshFailed')}
          message={refreshError}
          action={{ label: t('common.retry'), onPress: refreshList }}
        />
      )}
      {unreadableCount > 0 && (
        <Banner
          tone="warning"
          title={t('deviceLogs.unreadableEntries', { count: unreadableCount })}
        />
      )}
    </View>
  );
};

/** The loading, error and empty states, for when there are no rows. */
export const ListingPlaceholder = ({ deviceId }: { deviceId: string }) => {
  const { t } = useTranslation();
  const { errorMessage, isLoading, listing, refreshList } = useListingStatus(deviceId);
  return (
    <ScrollContent>
      <ListingBanners deviceId={deviceId} />
      {errorMessage && (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('deviceLogs.listFailed')}
          message={errorMessage}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: refreshList }}
        />
      )}
      {!errorMessage && listing && (
        <EmptyState
          icon="documents-outline"
          title={t('deviceLogs.emptyTitle')}
          message={t('deviceLogs.emptyMessage')}
          action={{
            label: t('deviceLogs.refresh'),
            icon: 'refresh',
            isLoading,
            onPress: refreshList,
          }}
        />
      )}
      {!errorMessage && !listing && <SkeletonList />}
    </ScrollContent>
  );
};

const styles = StyleSheet.create({
  banners: { gap: spacing.sm, paddingTop: spacing.sm },
});
