export const paymentsMessages = ['refund_made'] as const;
