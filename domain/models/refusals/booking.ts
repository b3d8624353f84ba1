export const bookingRefusals = {} as const;
