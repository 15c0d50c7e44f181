export const DoNotFlyBanners = (_props: { deviceId?: string }) => null;
