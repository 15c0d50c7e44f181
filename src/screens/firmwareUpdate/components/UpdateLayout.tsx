import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { DoNotFlyBanners } from '../../../components/firmware/DoNotFlyBanners';
import { ActionBar, Screen, ScrollContent } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { getDeviceName } from '../../../i18n/descriptions';
import type { Device } from '../../../types/devices';
import { InstallNoticeBanner } from './InstallNoticeBanner';

interface UpdateLayoutProps {
  device: Device;
  actions?: ReactNode;
  /** When this turns true, the content scrolls to its banners. */
  shouldScrollToTop?: boolean;
}

/** The frame of every view of Firmware Update, so that none of them can omit a "Do not fly". */
export const UpdateLayout = ({
  device,
  actions,
  shouldScrollToTop,
  children,
}: PropsWithChildren<UpdateLayoutProps>) => {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (shouldScrollToTop) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [shouldScrollToTop]);

  return (
    <Screen
      header={<ScreenHeader title={t('firmware.title')} subtitle={getDeviceName(device)} />}
      footer={actions && <ActionBar>{actions}</ActionBar>}
    >
      <ScrollContent ref={scrollRef}>
        <DoNotFlyBanners deviceId={device.id} isOnUpdateScreen />
        <InstallNoticeBanner deviceId={device.id} />
        {children}
      </ScrollContent>
    </Screen>
  );
};
