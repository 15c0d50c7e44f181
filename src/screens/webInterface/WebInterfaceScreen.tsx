export const WebInterfaceScreen = () => null;
