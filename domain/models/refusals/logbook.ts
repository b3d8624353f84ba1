export const logbookRefusals = {} as const;
