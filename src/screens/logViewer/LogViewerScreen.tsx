import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppSelector } from '../../hooks/useRedux';
import { selectLogFile } from '../../redux/logSelectors';
import type { RootScreenProps } from '../../types/navigation';
import { LogReader } from './components/LogReader';

export const LogViewerScreen = ({ route }: RootScreenProps<'LogViewer'>) => {
  const { t } = useTranslation();
  const logFile = useAppSelector(state => selectLogFile(state, route.params.logFileId));
  return logFile ? (
    <LogReader key={logFile.id} logFile={logFile} />
  ) : (
    <Screen header={<ScreenHeader title={t('errors.fileMissing')} />} />
  );
};
