import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { SectionLabel } from '../../../components/SectionLabel';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { spacing } from '../../../constants/theme';
import type { FieldHandlers } from '../useFieldScrolling';

/** The longest valid email address. */
const MAX_CONTACT_LENGTH = 254;

interface ContactFieldProps {
  contact: string;
  handlers: FieldHandlers;
  onChange: (contact: string) => void;
}

export const ContactField = ({ contact, handlers, onChange }: ContactFieldProps) => {
  const { t } = useTranslation();
  return (
    <View style={styles.field} onLayout={handlers.onLayout}>
      <SectionLabel title={t('support.contact')} />
      <TextField
        label={t('support.contact')}
        placeholder={t('support.contactPlaceholder')}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="done"
        maxLength={MAX_CONTACT_LENGTH}
        value={contact}
        onChangeText={onChange}
        onFocus={handlers.onFocus}
        onBlur={handlers.onBlur}
      />
      <View style={styles.privacy}>
        <Icon name="lock-closed-outline" color="textMuted" size={16} />
        <Text variant="caption" color="textMuted" style={styles.privacyText}>
          {t('support.privacy')}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  privacy: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, padding: spacing.xs },
  privacyText: { flex: 1 },
});
