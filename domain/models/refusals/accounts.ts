export const accountsRefusals = {
  WRONG_PASSWORD: 401,
  PROFILE_REQUIRED: 422,
} as const;
