import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useCopyText } from '../../hooks/useCopyText';
import { Button } from '../Button';
import { Text, useColor } from '../Text';

export const ReferenceCode = ({ code, isLarge }: { code: string; isLarge?: boolean }) => {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return (
    <View style={[styles.container, { backgroundColor: useColor('background') }]}>
      <View style={styles.text}>
        <Text variant="caption" color="textMuted">
          {t('support.batch.referenceCode')}
        </Text>
        <Text selectable variant={isLarge ? 'title' : 'subheading'}>
          {code}
        </Text>
      </View>
      <Button
        isSmall
        variant="tinted"
        icon="copy-outline"
        label={t('common.copy')}
        onPress={() => copyText(code)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    alignSelf: 'stretch',
    borderRadius: radii.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.md,
  },
  text: { flexGrow: 1, maxWidth: '100%' },
});
