import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { useLayoutClass } from '../hooks/useLayout';
import { Button } from './Button';
import { Text } from './Text';

interface TransferStatusProps {
  title: string;
  detail: string;
  isCancelling?: boolean;
  onCancel: () => void;
}

/** What a running transfer is doing, with Cancel. */
export const TransferStatus = ({ title, detail, isCancelling, onCancel }: TransferStatusProps) => {
  const { t } = useTranslation();
  const { hasLargeText, isShort } = useLayoutClass();
  const isInRow = !hasLargeText || isShort;
  return (
    <View style={[styles.container, isInRow && styles.row]}>
      <View style={isInRow && styles.rowText}>
        <Text variant="subheading" isTabular>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" isTabular>
          {detail}
        </Text>
      </View>
      <Button
        label={t('common.cancel')}
        variant="secondary"
        isDisabled={isCancelling}
        onPress={onCancel}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  row: { alignItems: 'center', flexDirection: 'row' },
  rowText: { flex: 1 },
});
