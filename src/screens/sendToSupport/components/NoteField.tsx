import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { SectionLabel } from '../../../components/SectionLabel';
import { TextField } from '../../../components/TextField';
import { MAX_NOTE_LENGTH } from '../../../constants/limits';
import { spacing } from '../../../constants/theme';
import { useShowToast } from '../../../context/ToastContext';
import { useAppSelector } from '../../../hooks/useRedux';
import { selectDevices } from '../../../redux/deviceSelectors';
import type { LogFile } from '../../../types/logs';
import { describeDeviceDetails } from '../describeDeviceDetails';
import type { FieldHandlers } from '../useFieldScrolling';

interface NoteFieldProps {
  note: string;
  /** The chip inserts the details of their devices. */
  logFiles: LogFile[];
  handlers: FieldHandlers;
  onChange: (note: string) => void;
}

export const NoteField = ({ note, logFiles, handlers, onChange }: NoteFieldProps) => {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const deviceIds = new Set(logFiles.map(logFile => logFile.deviceId));
  const missingLines = useAppSelector(selectDevices)
    .filter(device => deviceIds.has(device.id))
    .map(describeDeviceDetails)
    .filter(line => !note.includes(line));

  const insertDeviceDetails = () => {
    const separator = note === '' || note.endsWith('\n') ? '' : '\n';
    const extendedNote = note + separator + missingLines.join('\n');
    if (extendedNote.length > MAX_NOTE_LENGTH) {
      showToast(t('support.noRoomForDetails'), 'danger');
    } else {
      onChange(extendedNote);
    }
  };

  return (
    <View style={styles.field} onLayout={handlers.onLayout}>
      <SectionLabel
        title={t('support.note')}
        detail={t('support.noteCounter', { length: note.length, limit: MAX_NOTE_LENGTH })}
      />
      <TextField
        multiline
        label={t('support.note')}
        placeholder={t('support.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={onChange}
        onFocus={handlers.onFocus}
        onBlur={handlers.onBlur}
        style={styles.input}
      />
      {missingLines.length > 0 && (
        <Chip icon="add" label={t('support.addDeviceDetails')} onPress={insertDeviceDetails} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  // A long note scrolls inside the field, so the cursor stays above the keyboard.
  input: { maxHeight: 140 },
});
