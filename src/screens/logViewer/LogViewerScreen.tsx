export const LogViewerScreen = () => null;
