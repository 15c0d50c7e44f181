import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Dialog } from '../../../components/Dialog';
import { ActionBar } from '../../../components/Screen';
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
      <ButtonRow>
        {unsentCount > 0 && (
          <Button
            label={t('support.batch.cancel')}
            variant="secondary"
            onPress={() => setIsConfirming(true)}
          />
        )}
        {canResend ? (
          <Button
            label={t('support.batch.resend')}
            isLoading={resend.isPending}
            onPress={resend.runAction}
          />
        ) : (
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        )}
      </ButtonRow>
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
