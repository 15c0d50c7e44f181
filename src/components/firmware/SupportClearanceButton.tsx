import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAppDispatch } from '../../hooks/useRedux';
import { confirmSupportClearance } from '../../services/firmware/confirmSupportClearance';
import { Dialog } from '../Dialog';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The link at the foot of a "Do not fly" banner that ends it, after a confirmation. */
export const SupportClearanceButton = ({ warningId }: { warningId: string }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <Touchable onPress={() => setIsDialogOpen(true)} style={styles.link}>
        <Text variant="captionStrong" color="white" isCentered style={styles.label}>
          {t('doNotFly.clearance.action')}
        </Text>
      </Touchable>
      {isDialogOpen && (
        <Dialog
          icon="warning"
          tone="danger"
          title={t('doNotFly.clearance.title')}
          message={t('doNotFly.clearance.message')}
          confirm={{
            label: t('doNotFly.clearance.confirm'),
            variant: 'danger',
            onPress: () => dispatch(confirmSupportClearance(warningId)),
          }}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  link: {
    justifyContent: 'center',
    marginBottom: -spacing.md,
    marginTop: -spacing.sm,
    paddingVertical: spacing.md,
  },
  label: { textDecorationLine: 'underline' },
});
