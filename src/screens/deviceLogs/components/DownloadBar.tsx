import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { LogDownloadProgress } from '../../../components/device/LogDownloadProgress';
import { LogDownloadResult } from '../../../components/device/LogDownloadResult';
import { ActionBar } from '../../../components/Screen';
import { useAppDispatch, useAppSelector } from '../../../hooks/useRedux';
import { useSelectedKeys, type Selection } from '../../../hooks/useSelection';
import { sumSizeBytes } from '../../../lib/collections';
import { formatSize } from '../../../lib/formatting';
import { compareRemoteLogs, getLogKey } from '../../../lib/logIdentity';
import { selectLogDownloadSummary } from '../../../redux/logDownloadSelectors';
import { downloadLogs } from '../../../services/logs/downloadLogs';
import type { Device } from '../../../types/devices';
import type { RemoteLog } from '../../../types/logs';

interface DownloadBarProps {
  device: Device;
  logs: RemoteLog[];
  selection: Selection;
  isConnected: boolean;
}

export const DownloadBar = ({ device, logs, selection, isConnected }: DownloadBarProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const summary = useAppSelector(state => selectLogDownloadSummary(state, device.id));
  const logsByKey = useMemo(() => new Map(logs.map(log => [getLogKey(log), log])), [logs]);
  const selectedLogs = [...useSelectedKeys(selection)].flatMap(key => logsByKey.get(key) ?? []);
  const count = selectedLogs.length;

  const downloadSelection = () => {
    selection.replaceKeys([]);
    void dispatch(downloadLogs(device, [...selectedLogs].sort(compareRemoteLogs)));
  };

  return (
    <ActionBar>
      {summary?.isActive && <LogDownloadProgress deviceId={device.id} summary={summary} />}
      {summary && !summary.isActive && count === 0 && (
        <LogDownloadResult device={device} summary={summary} />
      )}
      {(count > 0 || !summary) && (
        <Button
          label={
            count > 0
              ? t('deviceLogs.download', { count, size: formatSize(sumSizeBytes(selectedLogs)) })
              : t('deviceLogs.selectPrompt')
          }
          icon={count > 0 ? 'download-outline' : undefined}
          isDisabled={count === 0 || !isConnected}
          onPress={downloadSelection}
        />
      )}
    </ActionBar>
  );
};
