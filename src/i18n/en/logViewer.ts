export const logViewer = {} as const;
