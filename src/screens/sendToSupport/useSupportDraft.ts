import { useMemo, useState } from 'react';
import { useAppSelector } from '../../hooks/useRedux';
import { selectSettings } from '../../redux/settingsSelectors';
import { selectQueuedFileIds } from '../../redux/uploadSelectors';
import { getExclusionReason, type ExclusionReason } from '../../services/uploads/sendToSupport';
import type { Device } from '../../types/devices';
import type { LogFile } from '../../types/logs';
import { describeDeviceDetails } from './describeDeviceDetails';

export interface DraftFile {
  logFile: LogFile;
  exclusionReason: ExclusionReason | null;
}

/** What the user has entered on Send to Support. */
export function useSupportDraft(logFiles: LogFile[], problemDevice: Device | undefined) {
  const queuedFileIds = useAppSelector(selectQueuedFileIds);
  const savedContact = useAppSelector(state => selectSettings(state).supportContact);
  const [initialNote] = useState(problemDevice ? `${describeDeviceDetails(problemDevice)}\n` : '');
  const [note, setNote] = useState(initialNote);
  const [contact, setContact] = useState(savedContact);
  const [removedIds, setRemovedIds] = useState<string[]>([]);

  const files = useMemo(
    () =>
      logFiles
        .filter(logFile => !removedIds.includes(logFile.id))
        .map(logFile => ({ logFile, exclusionReason: getExclusionReason(logFile, queuedFileIds) })),
    [logFiles, queuedFileIds, removedIds],
  );

  return {
    files,
    removeFile: (logFileId: string) => setRemovedIds(ids => [...ids, logFileId]),
    note,
    setNote,
    contact,
    setContact,
    hasTypedText:
      (note !== initialNote && note.trim() !== '') ||
      (contact !== savedContact && contact.trim() !== ''),
  };
}

export const getIncludedLogFiles = (files: DraftFile[]) =>
  files.filter(file => !file.exclusionReason).map(file => file.logFile);
