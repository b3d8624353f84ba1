export const gearMessages = [] as const;
