import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { SkeletonList } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { spacing } from '../../../constants/theme';
import { splitIntoChunks } from '../../../lib/collections';
import type { LoadedPage } from '../useLogPage';

/** A text view is drawn as one bitmap on iOS, so a page is split into several. */
const LINES_PER_BLOCK = 40;

interface PageContentProps {
  /** Undefined until the first read ends. */
  content: LoadedPage['content'] | undefined;
  onRetry: () => void;
}

export const PageContent = ({ content, onRetry }: PageContentProps) => {
  const { t } = useTranslation();
  switch (content?.kind) {
    case undefined:
      return <SkeletonList leadingStyle={styles.hidden} />;
    case 'failed':
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('logViewer.readFailed')}
          message={content.message}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
        />
      );
    case 'binary':
    case 'empty':
      return (
        <EmptyState
          icon={content.kind === 'binary' ? 'eye-off-outline' : 'document-outline'}
          title={t(`logViewer.${content.kind}.title`)}
          message={t(`logViewer.${content.kind}.message`)}
        />
      );
    case 'text':
      return (
        <Card style={styles.page}>
          {splitIntoChunks(content.lines, LINES_PER_BLOCK).map((lines, blockIndex) => (
            <Text key={blockIndex} selectable style={styles.block}>
              {lines.join('\n')}
            </Text>
          ))}
        </Card>
      );
  }
};

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  page: { padding: spacing.md },
  block: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 12,
    lineHeight: 18,
  },
});
