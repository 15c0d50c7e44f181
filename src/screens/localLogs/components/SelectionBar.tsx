import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ShareLogsButton } from '../../../components/logs/ShareLogsButton';
import { ActionBar } from '../../../components/Screen';
import { spacing } from '../../../constants/theme';
import { useLayoutClass } from '../../../hooks/useLayout';
import { useSelectedKeys, type Selection } from '../../../hooks/useSelection';
import type { ListedLog } from '../../../redux/localLogSelectors';

interface SelectionBarProps {
  /** The logs that the filter shows. An action never touches a log that it hides. */
  logFiles: ListedLog[];
  selection: Selection;
  onDelete: (logFiles: ListedLog[]) => void;
}

export const SelectionBar = ({ logFiles, selection, onDelete }: SelectionBarProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const logFilesById = useMemo(() => new Map(logFiles.map(log => [log.id, log])), [logFiles]);
  const selectedIds = useSelectedKeys(selection);
  const selectedLogs = useMemo(
    () => [...selectedIds].flatMap(id => logFilesById.get(id) ?? []),
    [logFilesById, selectedIds],
  );
  const logFileIds = selectedLogs.map(log => log.id);
  const count = selectedLogs.length;
  const sendLabelKey = useLayoutClass().isCompact ? 'localLogs.sendShort' : 'localLogs.send';

  const sendSelection = () => navigation.navigate('SendToSupport', { logFileIds });

  return (
    <ActionBar>
      <View style={styles.actions}>
        <IconButton
          isFilled
          icon="trash-outline"
          color="danger"
          label={t('localLogs.delete')}
          isDisabled={count === 0}
          onPress={() => onDelete(selectedLogs)}
        />
        <ShareLogsButton isFilled logFileIds={logFileIds} />
        <Button
          label={count > 0 ? t(sendLabelKey, { count }) : t('localLogs.selectPrompt')}
          isDisabled={count === 0}
          onPress={sendSelection}
          style={styles.send}
        />
      </View>
    </ActionBar>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  send: { flex: 1 },
});
