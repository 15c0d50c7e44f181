import { Screen } from '../../components/Screen';
import { useCloseWhenMissing } from '../../hooks/useCloseWhenMissing';
import { useAppSelector } from '../../hooks/useRedux';
import { selectLogFile } from '../../redux/logSelectors';
import type { RootScreenProps } from '../../types/navigation';
import { LogReader } from './components/LogReader';

export const LogViewerScreen = ({ route }: RootScreenProps<'LogViewer'>) => {
  const logFile = useAppSelector(state => selectLogFile(state, route.params.logFileId));
  useCloseWhenMissing(logFile);

  return logFile ? <LogReader key={logFile.id} logFile={logFile} /> : <Screen />;
};
