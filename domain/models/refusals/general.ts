export const generalRefusals = {
  UNAUTHENTICATED: 401,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  /** The record is not in a status that allows this step. */
  STATUS: 409,
  /** Someone else changed the record since it was read. */
  STALE: 409,
  TOO_LARGE: 413,
  /** With `issues: [{path, message}]`. */
  INVALID: 422,
  KEY_REUSED: 422,
  RATE_LIMIT: 429,
  INTERNAL: 500,
  UNAVAILABLE: 503,
} as const;
