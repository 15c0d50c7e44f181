import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import type { IconName } from '../../../components/Icon';
import { ScrollContent } from '../../../components/Screen';
import { WIFI_NAME_PATTERNS } from '../../../constants/deviceFamilies';
import type { Tone } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { getDeviceName } from '../../../i18n/descriptions';
import type { Device } from '../../../types/devices';
import type { PageProblem } from '../usePageLifecycle';

const APPEARANCES: Record<PageProblem, { icon: IconName; tone: Tone }> = {
  unreachable: { icon: 'wifi', tone: 'warning' },
  differentDevice: { icon: 'swap-horizontal', tone: 'warning' },
  installing: { icon: 'hardware-chip-outline', tone: 'accent' },
  loadFailed: { icon: 'alert-circle-outline', tone: 'danger' },
};

interface PageProblemCoverProps {
  device: Device;
  problem: PageProblem;
  onRetry: () => unknown;
}

export const PageProblemCover = ({ device, problem, onRetry }: PageProblemCoverProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { runAction, isPending } = useAsyncAction(onRetry);
  const title = t(`webInterface.problems.${problem}.title`);
  useAnnouncement(title);

  const retryAction = {
    label: t('common.retry'),
    icon: 'refresh',
    isLoading: isPending,
    onPress: runAction,
  } as const;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      <ScrollContent>
        <EmptyState
          {...APPEARANCES[problem]}
          title={title}
          message={t(`webInterface.problems.${problem}.message`, {
            device: getDeviceName(device),
            network: WIFI_NAME_PATTERNS[device.family],
          })}
          action={problem === 'installing' ? undefined : retryAction}
        />
      </ScrollContent>
    </View>
  );
};
