export type Suit = 'thin' | 'medium' | 'thick' | 'dry';

/** A rule of thumb: 3 mm, 5 mm, 7 mm, or a drysuit. */
export function suitFor(waterTempC: number): Suit {
  if (waterTempC >= 26) {
    return 'thin';
  }
  if (waterTempC >= 21) {
    return 'medium';
  }
  return waterTempC >= 16 ? 'thick' : 'dry';
}
