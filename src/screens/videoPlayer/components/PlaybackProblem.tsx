import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { fixedColors, radii, spacing } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

interface PlaybackProblemProps {
  isOffline: boolean;
  onRetry: () => void;
}

/** Covers the player. It is black in both themes. */
export const PlaybackProblem = ({ isOffline, onRetry }: PlaybackProblemProps) => {
  const { t } = useTranslation();
  const title = t(isOffline ? 'videos.player.offlineTitle' : 'videos.player.failedTitle');
  useAnnouncement(title);
  return (
    <ScrollView style={styles.overlay} contentContainerStyle={styles.content}>
      <View style={styles.halo}>
        <Icon
          name={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
          color="white"
          size={40}
        />
      </View>
      <Text role="heading" variant="heading" color="white" isCentered>
        {title}
      </Text>
      <Text color="onHeroMuted" isCentered style={styles.message}>
        {t(`videos.problemMessages.${isOffline ? 'offline' : 'refreshFailed'}`)}
      </Text>
      <Button
        label={t('common.retry')}
        icon="refresh"
        variant="onDarkSecondary"
        onPress={onRetry}
        style={styles.action}
      />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  overlay: { backgroundColor: fixedColors.black, inset: 0, position: 'absolute' },
  content: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: 'center',
    padding: spacing.xl,
  },
  halo: {
    alignItems: 'center',
    backgroundColor: fixedColors.onHeroTint,
    borderRadius: radii.round,
    height: 88,
    justifyContent: 'center',
    marginBottom: spacing.md,
    width: 88,
  },
  message: { maxWidth: 340 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
