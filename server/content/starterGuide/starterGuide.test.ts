import {newDestination} from '@dive/domain/models/destination';
import {newSite} from '@dive/domain/models/site';
import {animalKey} from '@dive/domain/rules/animals';
import {distanceKm} from '@dive/domain/rules/distance';
import {describe, expect, it} from 'vitest';
import {zoneNamed} from '../../adapters/zones';
import {STARTER_DESTINATIONS} from './destinations';

const SOURCE = /^https?:\/\/\S+$/;
const ANY_ID = '00000000-0000-4000-8000-000000000000';

it('has 12 destinations and 63 sites, each under a key of its own', () => {
  const keys = STARTER_DESTINATIONS.flatMap(({key, sites}) =>
    sites.map(site => `${key}/${site.key}`),
  );
  expect(new Set(STARTER_DESTINATIONS.map(({key}) => key)).size).toBe(12);
  expect(new Set(keys).size).toBe(63);
});

describe.each(STARTER_DESTINATIONS)('$name', destination => {
  it('is valid, unchecked, and in a real time zone', () => {
    expect(newDestination.safeParse(destination).error).toBeUndefined();
    expect(zoneNamed(destination.timeZone.toLowerCase())).toBe(
      destination.timeZone,
    );
    expect(destination.overview).toBeTruthy();
    expect(destination.checkedOn).toBeUndefined();
  });

  it('gives each rule and hazard a source, or marks it as unsourced', () => {
    const hazards = destination.sites.flatMap(site => site.hazards!);
    expect(destination.rules!.length).toBeGreaterThan(3);
    for (const {source} of [...destination.rules!, ...hazards]) {
      expect(source === null || SOURCE.test(source!)).toBe(true);
    }
  });

  it('has complete sites close by, with their depths in order', () => {
    // The Ribbon Reefs are a liveaboard's journey from Cairns.
    const reachKm = destination.key === 'cairns' ? 260 : 60;
    for (const site of destination.sites) {
      const parsed = newSite.safeParse({...site, destinationId: ANY_ID});
      expect(parsed.error, site.name).toBeUndefined();
      expect(site.minDepthM).toBeLessThan(site.maxDepthM);
      expect(distanceKm(destination, site), site.name).toBeLessThan(reachKm);
      expect(site.description && site.typicalConditions).toBeTruthy();
      expect(Object.keys(site.sources)).toHaveLength(4);
      for (const {animal} of site.seasons ?? []) {
        expect(site.marineLife!.map(animalKey)).toContain(animalKey(animal));
      }
    }
  });

  it('calls no cave, and nothing deeper than Open Water allows, easy', () => {
    for (const site of destination.sites) {
      if (site.kind === 'cave' || site.minDepthM >= 18) {
        expect(site.difficulty, site.name).toBe('advanced');
      }
      if (site.maxDepthM > 18) {
        expect(site.difficulty, site.name).not.toBe('easy');
      }
    }
  });
});
