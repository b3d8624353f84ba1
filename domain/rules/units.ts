export const MEGABYTE = 2 ** 20;

export const METRES_PER_FOOT = 0.3048;

/** A depth limit as it is taught in feet (40, 60, 100 or 130), given in metres. */
export function imperialLimitM(limitM: number): number {
  const tenFeet = 10 * METRES_PER_FOOT;
  return Math.round(limitM / tenFeet) * tenFeet;
}
