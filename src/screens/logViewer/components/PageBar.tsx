import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { ActionBar } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { spacing } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { PagePosition } from '../useLogPage';

interface PageBarProps {
  pageIndex: number;
  pageCount: number;
  onJump: (position: PagePosition) => void;
}

export const PageBar = ({ pageIndex, pageCount, onJump }: PageBarProps) => {
  const { t } = useTranslation();
  const lastPageIndex = pageCount - 1;
  const positionText = t('logViewer.pagePosition', { position: pageIndex + 1, total: pageCount });
  useAnnouncement(positionText);
  return (
    <ActionBar>
      <View style={styles.controls}>
        <IconButton
          isFilled
          icon="play-skip-back-outline"
          label={t('logViewer.jumpToStart')}
          onPress={() => onJump({ pageIndex: 0, edge: 'start' })}
        />
        <IconButton
          icon="chevron-back"
          label={t('logViewer.previousPage')}
          isDisabled={pageIndex === 0}
          onPress={() => onJump({ pageIndex: pageIndex - 1, edge: 'end' })}
        />
        <Text variant="captionStrong" isCentered isTabular style={styles.position}>
          {positionText}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('logViewer.nextPage')}
          isDisabled={pageIndex === lastPageIndex}
          onPress={() => onJump({ pageIndex: pageIndex + 1, edge: 'start' })}
        />
        <IconButton
          isFilled
          icon="play-skip-forward-outline"
          label={t('logViewer.jumpToEnd')}
          onPress={() => onJump({ pageIndex: lastPageIndex, edge: 'end' })}
        />
      </View>
    </ActionBar>
  );
};

const styles = StyleSheet.create({
  controls: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  position: { flex: 1 },
});
