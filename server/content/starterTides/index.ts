export {STARTER_TIDES} from './gauges';

interface Position {
  lat: number;
}

/** By destination key: the sites that its gauge says nothing about. */
const OUT_OF_REACH: Readonly<Record<string, (site: Position) => boolean>> = {
  // Tulamben faces the Bali Sea, whose tide is not that of Benoa and Nusa Penida.
  bali: site => site.lat > -8.5,
  // The Ribbon Reefs are 160 to 250 km north of the harbour's gauge.
  cairns: site => site.lat > -16,
};

/** False for a starter site that must show no tide, not its destination's. */
export function gaugeServes(destinationKey: string, site: Position): boolean {
  return !OUT_OF_REACH[destinationKey]?.(site);
}
