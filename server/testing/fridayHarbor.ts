import {readTideTable} from '@dive/domain/rules/tideTable';

// NOAA station 9449880, Friday Harbor, Washington. Public domain data of the US
// National Oceanic and Atmospheric Administration: metres above MLLW, in UTC.
const table = readTideTable(`
  K1 0.76 280.4
  M2 0.557 10.6
  O1 0.434 258.7
  P1 0.235 278
  S2 0.132 35.7
  N2 0.12 343
  SA 0.076 274.5
  Q1 0.073 250.7
  J1 0.042 315.1
  K2 0.035 44
  OO1 0.03 325.7
  M1 0.025 298
  NU2 0.024 350.1
  S1 0.024 26.8
  SSA 0.022 227.5
  MF 0.021 156.4
  L2 0.021 52.4
  MU2 0.017 266.6
  M4 0.016 124.6
  2N2 0.013 309.4
  RHO 0.013 245.9
  MK3 0.012 27.5
  T2 0.011 39.9
  MS4 0.01 134
  MM 0.009 168.8
  2MK3 0.009 19.5
  LAM2 0.008 60
  2Q1 0.008 253.5
  MN4 0.007 92
  MSF 0.007 265.1
  M6 0.005 237.2
  S4 0.002 157
  R2 0.002 313.6
  2SM2 0.002 289.1
  S6 0.001 255.9
  M3 0.001 127.1
  M8 0.001 105.2
`);

export const FRIDAY_HARBOR = {
  datumOffsetM: 1.387,
  constituents: table.ok ? table.constituents : [],
};

/** NOAA's own predictions. */
export const NOAA_TURNS = [
  ['2026-07-15T02:52:00Z', 'high', 2.568],
  ['2026-07-15T06:58:00Z', 'low', 2.128],
  ['2026-07-15T10:47:00Z', 'high', 2.353],
  ['2026-07-15T19:02:00Z', 'low', -0.891],
  ['2026-07-16T03:24:00Z', 'high', 2.551],
  ['2026-07-16T08:07:00Z', 'low', 1.925],
  ['2026-07-16T11:55:00Z', 'high', 2.163],
  ['2026-07-16T19:48:00Z', 'low', -0.682],
  ['2026-07-17T03:55:00Z', 'high', 2.519],
  ['2026-07-17T09:15:00Z', 'low', 1.66],
  ['2026-07-17T13:09:00Z', 'high', 1.926],
  ['2026-07-17T20:30:00Z', 'low', -0.373],
] as const;
