export const doNotFly = {} as const;
