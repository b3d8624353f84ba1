export const guideRefusals = {
  /** One report for each diver, site and day. */
  REPORT_EXISTS: 409,
  /** With `max`. */
  WISH_LIST_FULL: 409,
  /** With `max`: that many of the diver's corrections are still waiting. */
  CORRECTIONS_WAITING: 409,
  /** With `centres`, the names of some that still sell there. */
  DESTINATION_IN_USE: 409,
  DESTINATION_HIDDEN: 409,
  /** With the `importOutcome`'s fields. Nothing was saved. */
  SITE_ROWS: 422,
} as const;
