export const SendToSupportScreen = () => null;
