import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { fixedColors } from '../../../constants/theme';
import { useDependencies } from '../../../context/DependenciesContext';
import type { CatalogVideo } from '../../../types/videos';
import { usePlayback } from '../usePlayback';
import { PlaybackProblem } from './PlaybackProblem';

export const Player = ({ video }: { video: CatalogVideo }) => {
  const { t } = useTranslation();
  const { Video } = useDependencies().platformModules;
  const { attemptKey, hasFailed, retryPlayback, status, videoProps } = usePlayback(video.streamUrl);
  const hasProblem = status === 'offline' || status === 'failed';

  return (
    <View style={styles.fill}>
      {/* If this view were flattened, a change of `aria-hidden` would detach the native player. */}
      <View aria-hidden={hasProblem} collapsable={false} style={styles.fill}>
        {/* After a timeout, the stream must not start to play behind the error. */}
        {!hasFailed && (
          <Video
            key={attemptKey}
            {...videoProps}
            controls
            resizeMode="contain"
            ignoreSilentSwitch="ignore"
            style={styles.fill}
          />
        )}
      </View>
      {status === 'buffering' && (
        <View style={styles.spinnerOverlay}>
          <ActivityIndicator
            accessible
            role="progressbar"
            aria-label={t('videos.player.buffering')}
            color={fixedColors.white}
            size="large"
          />
        </View>
      )}
      {hasProblem && <PlaybackProblem isOffline={status === 'offline'} onRetry={retryPlayback} />}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  spinnerOverlay: {
    alignItems: 'center',
    inset: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
    position: 'absolute',
  },
});
