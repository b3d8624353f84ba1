export const conditionsRefusals = {} as const;
