import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ActionBar, Screen, ScrollContent } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useShowToast } from '../../../context/ToastContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useLayoutClass } from '../../../hooks/useLayout';
import { useAppDispatch, useAppSelector } from '../../../hooks/useRedux';
import { selectIsOffline } from '../../../redux/networkSlice';
import { MAX_BATCH_FILE_COUNT, sendToSupport } from '../../../services/uploads/sendToSupport';
import type { Device } from '../../../types/devices';
import type { LogFile } from '../../../types/logs';
import { useFieldScrolling } from '../useFieldScrolling';
import { getIncludedLogFiles, useSupportDraft, type DraftFile } from '../useSupportDraft';
import { ContactField } from './ContactField';
import { DiscardGuard } from './DiscardGuard';
import { DraftFileList } from './DraftFileList';
import { NoteField } from './NoteField';

interface SupportFormProps {
  logFiles: LogFile[];
  problemDevice: Device | undefined;
}

export const SupportForm = ({ logFiles, problemDevice }: SupportFormProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const isOffline = useAppSelector(selectIsOffline);
  const { isShort } = useLayoutClass();
  const draft = useSupportDraft(logFiles, problemDevice);
  const { scrollViewProps, getFieldHandlers } = useFieldScrolling();
  const [batchId, setBatchId] = useState<string | null>(null);
  // Without this snapshot, the files would turn to "Already queued" as the screen leaves.
  const [submittedFiles, setSubmittedFiles] = useState<DraftFile[]>([]);

  const { runAction: submitDraft, isPending } = useAsyncAction(async () => {
    setSubmittedFiles(draft.files);
    const logFileIds = getIncludedLogFiles(draft.files).map(logFile => logFile.id);
    const createdBatchId = await dispatch(
      sendToSupport({ logFileIds, note: draft.note, contact: draft.contact }),
    );
    setBatchId(createdBatchId);
    if (!createdBatchId) {
      showToast(t('support.nothingToSend'), 'danger');
    }
  });

  // An effect, so that DiscardGuard is off by the time this screen is replaced.
  useEffect(() => {
    if (batchId) {
      navigation.dispatch(StackActions.replace('BatchDetails', { batchId }));
    }
  }, [batchId, navigation]);

  const isSubmitted = isPending || batchId !== null;
  const files = isSubmitted ? submittedFiles : draft.files;
  const includedLogFiles = getIncludedLogFiles(files);
  const hasTooManyFiles = includedLogFiles.length > MAX_BATCH_FILE_COUNT;

  const sendButton = (
    <Button
      label={t('support.send')}
      icon="paper-plane-outline"
      isLoading={isSubmitted}
      isDisabled={includedLogFiles.length === 0 || hasTooManyFiles}
      onPress={submitDraft}
    />
  );

  // In a short window, a fixed bar and the keyboard would leave no room for the field.
  return (
    <Screen
      header={<ScreenHeader title={t('support.title')} />}
      footer={!isShort && <ActionBar>{sendButton}</ActionBar>}
    >
      <ScrollContent {...scrollViewProps}>
        {isOffline && (
          <Banner
            tone="warning"
            icon="cloud-offline-outline"
            title={t('common.internetNeeded')}
            message={t('support.offlineMessage')}
          />
        )}
        {hasTooManyFiles && (
          <Banner
            tone="danger"
            title={t('support.tooManyFiles', { limit: MAX_BATCH_FILE_COUNT })}
          />
        )}
        <DraftFileList files={files} onRemove={draft.removeFile} />
        <NoteField
          note={draft.note}
          logFiles={includedLogFiles}
          handlers={getFieldHandlers('note')}
          onChange={draft.setNote}
        />
        <ContactField
          contact={draft.contact}
          handlers={getFieldHandlers('contact')}
          onChange={draft.setContact}
        />
        {isShort && sendButton}
      </ScrollContent>
      <DiscardGuard isEnabled={draft.hasTypedText && batchId === null} />
    </Screen>
  );
};
