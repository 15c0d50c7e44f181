export const aboutDevice = {} as const;
