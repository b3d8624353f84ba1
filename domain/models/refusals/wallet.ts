export const walletRefusals = {
  MEDICAL_NOT_SHARED: 403,
  MEDICAL_NOT_CONFIRMED: 403,
  MEDICAL_NOT_DIVING: 403,
  MEDICAL_CENTRE_SUSPENDED: 403,
  /** With `limit`. */
  TOO_MANY_CERTIFICATIONS: 409,
  /** With `megabytes` and `files`. */
  WALLET_FULL: 409,
  WALLET_FILE_TYPE: 422,
  DAMAGED_PDF: 422,
} as const;
