export const UpdateCard = (_props: { deviceId: string }) => null;
