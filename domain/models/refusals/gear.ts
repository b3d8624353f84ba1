export const gearRefusals = {} as const;
