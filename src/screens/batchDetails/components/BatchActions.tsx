import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { ActionBar } from '../../../components/Screen';
import { spacing } from '../../../constants/theme';
import { useShowToast } from '../../../context/ToastContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../hooks/useRedux';
import { selectResendableFiles, type BatchSummary } from '../../../redux/uploadSelectors';
import { cancelBatch, resendFailedFiles } from '../../../services/uploads/changeBatch';

export const BatchActions = ({ summary }: { summary: BatchSummary }) => {
  const { batch, failedCount, queuedCount } = summary;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const canResend = useAppSelector(
    state => queuedCount === 0 && selectResendableFiles(state, batch.id).length > 0,
  );
  const resend = useAsyncAction(() => dispatch(resendFailedFiles(batch.id)));
  const unsentCount = queuedCount + failedCount;

  const confirmCancellation = async () => {
    await dispatch(cancelBatch(batch.id));
    showToast(t('support.batch.cancelled'));
    setIsConfirming(false);
  };

  return (
    <ActionBar>
      <View style={styles.actions}>
        {unsentCount > 0 && (
          <Button
            label={t('support.batch.cancel')}
            variant="secondary"
            onPress={() => setIsConfirming(true)}
            style={styles.action}
          />
        )}
        {canResend ? (
          <Button
            label={t('support.batch.resend')}
            isLoading={resend.isPending}
            onPress={resend.runAction}
            style={styles.action}
          />
        ) : (
          <Button
            label={t('common.done')}
            onPress={() => navigation.goBack()}
            style={styles.action}
          />
        )}
      </View>
      {isConfirming && unsentCount > 0 && (
        <Dialog
          title={t('support.batch.cancelTitle')}
          message={t('support.batch.cancelMessage', { count: unsentCount })}
          confirm={{
            label: t('support.batch.cancelConfirm'),
            variant: 'danger',
            onPress: confirmCancellation,
          }}
          cancelLabel={t('support.batch.keep')}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ActionBar>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
