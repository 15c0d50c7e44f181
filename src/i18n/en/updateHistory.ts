export const updateHistory = {} as const;
