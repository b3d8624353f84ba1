export const conditionsRefusals = {STATION_LIMIT: 409} as const;
