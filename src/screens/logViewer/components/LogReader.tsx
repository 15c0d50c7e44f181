import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { ShareLogsButton } from '../../../components/logs/ShareLogsButton';
import { Screen, ScrollContent } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { LogFile } from '../../../types/logs';
import { useLogPage } from '../useLogPage';
import { LogDetails } from './LogDetails';
import { PageBar } from './PageBar';
import { PageContent } from './PageContent';

export const LogReader = ({ logFile }: { logFile: LogFile }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollViewRef = useRef<ScrollView>(null);
  const { page, retryRead, showPosition } = useLogPage(logFile.localPath);
  const logFileIds = [logFile.id];

  const scrollToRequestedEdge = () => {
    if (page?.position.edge === 'end') {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
  };

  const headerActions = (
    <>
      <ShareLogsButton logFileIds={logFileIds} />
      <IconButton
        icon="paper-plane-outline"
        label={t('logViewer.send')}
        onPress={() => navigation.navigate('SendToSupport', { logFileIds })}
      />
    </>
  );
  return (
    <Screen
      header={<ScreenHeader title={logFile.remoteName} iconButtons={headerActions} />}
      footer={
        page?.content.kind === 'text' && (
          <PageBar
            pageIndex={page.content.pageIndex}
            pageCount={page.content.pageCount}
            onJump={showPosition}
          />
        )
      }
    >
      {/* A new scroll view for each read starts at the top and reports its content size. */}
      <ScrollContent
        key={page?.readCount}
        ref={scrollViewRef}
        // It may hold no controls, so a hardware keyboard needs the view itself to take focus.
        tabIndex={0}
        onContentSizeChange={scrollToRequestedEdge}
      >
        {(page?.position.pageIndex ?? 0) === 0 && <LogDetails logFile={logFile} />}
        <PageContent content={page?.content} onRetry={retryRead} />
      </ScrollContent>
    </Screen>
  );
};
