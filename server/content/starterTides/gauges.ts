import type {TideConstants, TideConstituent} from '@dive/domain/models/tide';

const NEAPS =
  'Neaps tide database (https://github.com/openwatersio/tide-database)';
const NOAA_CREDIT = `US National Oceanic and Atmospheric Administration (public domain), through the ${NEAPS}.`;
const TICON_CREDIT = `${NEAPS}. Source: Hart-Davis, M., Dettmering, D., Seitz, F. (2025), TICON-4: TIdal CONstants based on GESLA-4 sea-level records, SEANOE, https://doi.org/10.17882/109129. Licensed CC BY 4.0 (https://creativecommons.org/licenses/by/4.0/). Modified: see https://github.com/openwatersio/tide-database#modifications-to-source-data; the smallest constituents are left out, and the datum is derived, not official.`;

/** Reads "name amplitude phase" triples that are separated by commas. */
function constituents(table: string): TideConstituent[] {
  return table.split(',').map(entry => {
    const [name = '', amplitude, phase] = entry.trim().split(' ');
    return {name, amplitude: Number(amplitude), phase: Number(phase)};
  });
}

/**
 * By the starter guide's destination key; from @neaps/tide-database
 * 0.10.20260924. The other destinations have no gauge within 100 km.
 */
export const STARTER_TIDES: Readonly<Record<string, TideConstants>> = {
  bonaire: {
    gaugeName: 'Bullen Bay',
    gaugeLat: 12.187,
    gaugeLon: -69.02,
    credit: TICON_CREDIT,
    datumOffsetM: 0.281,
    constituents: constituents(`
      K1 0.0964 236.81, O1 0.065 231.91, SA 0.0596 190.79, M2 0.0421 152.48,
      SSA 0.0344 61.67, P1 0.0293 237.79, MF 0.0156 356.87, N2 0.0144 133.45,
      Q1 0.0116 218.31, MM 0.0088 348.67, S1 0.0087 187.57, J1 0.0057 234.77`),
  },
  cozumel: {
    gaugeName: 'Puerto Morelos',
    gaugeLat: 20.868,
    gaugeLon: -86.867,
    credit: TICON_CREDIT,
    datumOffsetM: 0.22,
    constituents: constituents(`
      M2 0.0715 73.25, SA 0.0531 188.11, SSA 0.0378 47.55, O1 0.0266 13.85,
      S2 0.0264 39.04, N2 0.0228 60.94, MF 0.0127 334.99, MM 0.012 313.36,
      Q1 0.0077 0.18, K1 0.0067 274.16, K2 0.0066 28.29, NU2 0.0052 70.05`),
  },
  'key-largo': {
    gaugeName: 'Government Cut',
    gaugeLat: 25.7633,
    gaugeLon: -80.13,
    credit: NOAA_CREDIT,
    datumOffsetM: 0.396,
    // Nearer gauges lie on the bay side, whose tide is hours later than the reefs'.
    correction: {
      place: 'Carysfort Reef',
      highMinutes: 19,
      lowMinutes: 39,
      highRatio: 1.03,
      lowRatio: 1.36,
    },
    constituents: constituents(`
      M2 0.343 25.8, SA 0.083 190.6, N2 0.079 7.4, S2 0.065 53.3,
      SSA 0.055 58.3, K1 0.037 250.5, O1 0.032 277.6, K2 0.018 54,
      M4 0.016 143.3, NU2 0.015 3.7, P1 0.011 248.4, L2 0.011 8.1,
      MU2 0.01 10.3, 2N2 0.01 346.5, Q1 0.008 276.3, MS4 0.008 166.9,
      MN4 0.007 143.1, T2 0.006 35.2`),
  },
  kona: {
    gaugeName: 'Kawaihae',
    gaugeLat: 20.0366,
    gaugeLon: -155.8294,
    credit: NOAA_CREDIT,
    datumOffsetM: 0.278,
    constituents: constituents(`
      M2 0.198 57.6, K1 0.158 226.2, O1 0.087 213.4, S2 0.066 64.6,
      SA 0.049 174.4, P1 0.049 223.2, N2 0.04 45.8, K2 0.017 53.3,
      Q1 0.014 204.9, J1 0.01 242.4, NU2 0.009 53.7, MF 0.007 38.8,
      OO1 0.006 255, MU2 0.005 16.6, 2N2 0.005 36.7, M1 0.005 230.3`),
  },
  bali: {
    gaugeName: 'Benoa',
    gaugeLat: -8.745,
    gaugeLon: 115.21,
    credit: TICON_CREDIT,
    datumOffsetM: 1.633,
    constituents: constituents(`
      M2 0.644 51.84, S2 0.3667 106.43, K1 0.2554 176.46, O1 0.1617 163.34,
      SA 0.1408 325.93, N2 0.1143 26.31, K2 0.103 104.43, P1 0.0719 172.86,
      SSA 0.0599 161.64, Q1 0.0367 154.91, NU2 0.0222 25.85, L2 0.0209 64.72,
      T2 0.0189 105.41, MU2 0.0186 29.63, S1 0.0177 331.6, MF 0.0151 6.18,
      J1 0.0135 197.18, MSF 0.0118 270, 2N2 0.0115 354.71, MA2 0.0105 290.56,
      M1 0.0103 80.96, OO1 0.0099 223.3, MB2 0.0094 198.1, M4 0.0091 205.51,
      MS4 0.0088 257.13, R2 0.0081 137.78, MKS2 0.008 112.06, LAMBDA2 0.007 37.11,
      MM 0.007 0.64, RHO1 0.0069 151.49, SGM 0.0065 334.67, 2Q1 0.006 133.3,
      2MS6 0.0052 178.55`),
  },
  cairns: {
    gaugeName: 'Cairns',
    gaugeLat: -16.9267,
    gaugeLon: 145.78,
    credit: TICON_CREDIT,
    datumOffsetM: 1.675,
    constituents: constituents(`
      M2 0.5806 346.76, S2 0.3415 307.68, K1 0.3138 40.67, N2 0.1918 331.57,
      O1 0.1536 14.32, K2 0.0949 304.15, P1 0.0947 37.54, SA 0.0909 356.56,
      MU2 0.0385 306.99, NU2 0.0334 338.18, Q1 0.0278 355.16, 2N2 0.0269 321.33,
      2MS6 0.0241 309.25, T2 0.0227 290.97, J1 0.0176 61.41, OO1 0.0153 88.18,
      SSA 0.015 5.84, M6 0.0146 331.42, 3L2 0.0146 141.02, 3N2 0.0145 85.6,
      MF 0.0126 10.63, M1 0.0103 310.14, S1 0.0101 280.51, M3 0.0098 332.91,
      EP2 0.0093 303.48, MA2 0.0086 264.15, M4 0.0079 93.57, MB2 0.0078 294.48,
      LAMBDA2 0.0068 139.19, MS4 0.006 28.85, RHO1 0.0056 358.5, MM 0.0056 34.21,
      MN4 0.005 64.85`),
  },
  okinawa: {
    gaugeName: 'Naha',
    gaugeLat: 26.217,
    gaugeLon: 127.667,
    credit: TICON_CREDIT,
    datumOffsetM: 1.182,
    constituents: constituents(`
      M2 0.5748 303.1, S2 0.2416 327.37, K1 0.2073 82.95, O1 0.158 63.42,
      SA 0.1439 146.07, N2 0.1111 294.51, K2 0.0676 322.69, P1 0.0675 81.61,
      Q1 0.033 52.22, NU2 0.0216 295.59, L2 0.017 310.9, T2 0.0154 319.21,
      2N2 0.015 283.91, MU2 0.0145 296.23, SSA 0.0133 308.49, J1 0.0106 102.22,
      M1 0.0096 343.19, M3 0.0076 185.1, OO1 0.0064 123.28, SGM 0.0064 219.53,
      RHO1 0.0061 53.22, LAMBDA2 0.0056 309.72`),
  },
  palau: {
    gaugeName: 'Malakal',
    gaugeLat: 7.33,
    gaugeLon: 134.463,
    credit: TICON_CREDIT,
    datumOffsetM: 0.788,
    constituents: constituents(`
      M2 0.52 301.21, S2 0.2066 332.05, K1 0.1978 85.02, O1 0.1459 68.5,
      N2 0.1008 286.53, SA 0.072 141.22, P1 0.0637 86.27, K2 0.0586 324.97,
      Q1 0.0269 57.73, SSA 0.0243 45.15, M4 0.0204 143.76, NU2 0.0202 287.43,
      L2 0.0176 307.32, MS4 0.0175 174.47, T2 0.0144 333.77, MU2 0.0143 325.94,
      2N2 0.0119 269.76, MF 0.0109 17.21, J1 0.0101 106.31, M1 0.0091 350.89,
      MN4 0.0083 131.79, MM 0.0073 3.49, LAMBDA2 0.0067 288.45, OO1 0.0063 119.34,
      SGM 0.0062 252.45, R3 0.0052 215.76, RHO1 0.005 57`),
  },
};
