export const UpdateBadge = (_props: { deviceId: string }) => null;
