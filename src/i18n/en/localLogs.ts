export const localLogs = {} as const;
