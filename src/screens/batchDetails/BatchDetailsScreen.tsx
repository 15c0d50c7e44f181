export const BatchDetailsScreen = () => null;
