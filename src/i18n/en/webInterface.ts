export const webInterface = {} as const;
