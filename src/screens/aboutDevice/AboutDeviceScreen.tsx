export const AboutDeviceScreen = () => null;
