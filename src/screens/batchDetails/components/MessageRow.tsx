import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { spacing } from '../../../constants/theme';

export interface MessageField {
  name: 'note' | 'contact';
  value: string;
}

export const MessageRow = ({ name, value }: MessageField) => {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Text variant="caption" color="textMuted">
        {t(`support.batch.${name}`)}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: spacing.md },
});
