export const UpdateHistoryScreen = () => null;
