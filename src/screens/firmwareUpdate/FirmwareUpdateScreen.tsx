export const FirmwareUpdateScreen = () => null;
