export const LocalLogsScreen = () => null;
