import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Text } from '../../../components/Text';
import { WIFI_NAME_PATTERNS, type DeviceFamily } from '../../../constants/deviceFamilies';
import { REJOIN_HINT_DELAY_MS, VERIFY_TIMEOUT_MS } from '../../../constants/firmware';
import { spacing } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLayoutClass } from '../../../hooks/useLayout';
import { useAppSelector } from '../../../hooks/useRedux';
import { formatDuration } from '../../../lib/formatting';
import { selectUploadedBytes, selectVerificationWait } from '../../../redux/firmwareSlice';
import { ProgressRing } from './ProgressRing';

const TICK_INTERVAL_MS = 1_000;

const Status = ({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>) => {
  useAnnouncement(title);
  const { isShort } = useLayoutClass();
  return (
    <View style={[styles.status, isShort && styles.row]}>
      {children}
      <View style={styles.text}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      </View>
    </View>
  );
};

export const PreparingStatus = () => {
  const { t } = useTranslation();
  const title = t('firmware.install.preparingTitle');
  return (
    <Status title={title} message={t('firmware.install.preparingMessage')}>
      <ProgressRing fraction={0} label={t('common.loading')} />
    </Status>
  );
};

export const UploadingStatus = ({ sizeBytes }: { sizeBytes: number }) => {
  const { t } = useTranslation();
  const fraction = useAppSelector(selectUploadedBytes) / sizeBytes;
  const value = t('firmware.install.uploadedPercent', { percent: Math.floor(fraction * 100) });
  return (
    <Status
      title={t('firmware.install.uploadingTitle')}
      message={t('firmware.install.uploadingMessage')}
    >
      <ProgressRing
        fraction={fraction}
        label={value}
        value={value}
        caption={t('firmware.install.sent')}
      />
    </Status>
  );
};

function useMonotonicTimeMs(): number {
  const [timeMs, setTimeMs] = useState(() => performance.now());
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(performance.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return timeMs;
}

export const VerifyingStatus = ({ family }: { family: DeviceFamily }) => {
  const { t } = useTranslation();
  const wait = useAppSelector(selectVerificationWait);
  const timeMs = useMonotonicTimeMs();
  const remainingMs = Math.min(
    Math.max((wait?.deadlineMs ?? Infinity) - timeMs, 0),
    VERIFY_TIMEOUT_MS,
  );
  const time = formatDuration(remainingMs / 1000);
  // A restart and a change of network look the same to the app, so the duration has to tell.
  const mayHaveLeftWifi =
    wait?.isDeviceSilent && VERIFY_TIMEOUT_MS - remainingMs >= REJOIN_HINT_DELAY_MS;

  return (
    <>
      <Status
        title={t(
          wait?.isDeviceSilent ? 'firmware.install.silentTitle' : 'firmware.install.answeringTitle',
        )}
        message={t('firmware.install.waitMessage')}
      >
        <ProgressRing
          fraction={remainingMs / VERIFY_TIMEOUT_MS}
          label={t('firmware.install.timeLeft', { time })}
          value={time}
          caption={t('firmware.install.atMost')}
        />
      </Status>
      {mayHaveLeftWifi && (
        <Banner
          tone="accent"
          icon="wifi"
          title={t('firmware.install.rejoin', { network: WIFI_NAME_PATTERNS[family] })}
          message={t('firmware.install.rejoinMessage')}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.xxl, justifyContent: 'center' },
  text: { flexShrink: 1, gap: spacing.xs, maxWidth: 330 },
});
