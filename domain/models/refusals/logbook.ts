export const logbookRefusals = {LOGBOOK_FULL: 409} as const;
