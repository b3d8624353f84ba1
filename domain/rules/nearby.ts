import type {SitePage} from '../models/site';
import {distanceKm, type Position} from './distance';

const NEARBY_KM = 50;
const MAX_NEARBY = 4;

export function nearest<Site extends Position & {id: string}>(
  from: Position & {id: string},
  sites: readonly Site[],
): (Site & {distanceKm: number})[] {
  return sites
    .map(site => ({...site, distanceKm: distanceKm(from, site)}))
    .filter(site => site.id !== from.id && site.distanceKm <= NEARBY_KM)
    .sort((a, b) => a.distanceKm - b.distanceKm)
    .slice(0, MAX_NEARBY);
}

export function turnAmong(sites: {id: string}[], id: string): SitePage['turn'] {
  const at = sites.findIndex(site => site.id === id);
  return at < 0
    ? null
    : {
        number: at + 1,
        total: sites.length,
        previousId: sites[at - 1]?.id ?? null,
        nextId: sites[at + 1]?.id ?? null,
      };
}
