import type {SiteKind, SiteSummary} from '@dive/domain/models/site';

/** The geometry of a site's cross-section. Only its depths are to scale. */

const SURFACE_Y = 10;
export const SECTION_HEIGHT = 200;

const FLOOR_Y = SECTION_HEIGHT - 22;
const SHALLOWEST_SCALE_M = 20;
const DEEPEST_SCALE_M = 60;
const WAVE_LENGTH = 46;

type Drawn = Pick<SiteSummary, 'kind' | 'minDepthM'> & {floorM: number};

/** Across the width, and down from the top of the site to its bottom. */
type Profile = readonly (readonly [across: number, down: number])[];

const SLOPE: Profile = [
  [0, 0],
  [0.16, 0.03],
  [0.33, 0.2],
  [0.62, 1],
  [1, 1],
];
const WALL: Profile = [
  [0, 0],
  [0.3, 0.02],
  [0.34, 0.16],
  [0.35, 0.5],
  [0.39, 0.88],
  [0.45, 1],
  [1, 1],
];
const EVEN: Profile = [
  [0, 0],
  [0.14, 0.04],
  [0.62, 1],
  [1, 1],
];
const FLAT: Profile = [
  [0, 1],
  [1, 1],
];

const PROFILES: Partial<Record<SiteKind, Profile>> = {
  wall: WALL,
  cave: WALL,
  drift: EVEN,
  muck: EVEN,
};

// A hull with a deckhouse and a funnel, resting on the bottom.
const WRECK: Profile = [
  [0.2, 1],
  [0.16, 0.5],
  [0.25, 0.55],
  [0.25, 0.26],
  [0.29, 0.26],
  [0.295, 0],
  [0.325, 0],
  [0.33, 0.26],
  [0.37, 0.26],
  [0.38, 0.55],
  [0.56, 0.44],
  [0.5, 1],
];

// A hull that lies down the `SLOPE`.
const WRECK_ON_SLOPE: Profile = [
  [0.24, 0.11],
  [0.25, -0.02],
  [0.36, 0.12],
  [0.39, 0.04],
  [0.45, 0.18],
  [0.43, 0.28],
  [0.62, 0.76],
  [0.6, 0.95],
  [0.33, 0.2],
];

/** A wreck that spans most of the water is drawn on a slope, not as a tower. */
function outlinesOf({kind, minDepthM, floorM}: Drawn): {
  seabed: Profile;
  wreck?: Profile;
} {
  if (kind !== 'wreck') {
    return {seabed: (kind && PROFILES[kind]) ?? SLOPE};
  }
  return floorM > 3 * minDepthM
    ? {seabed: SLOPE, wreck: WRECK_ON_SLOPE}
    : {seabed: FLAT, wreck: WRECK};
}

export interface CrossSection {
  yOf: (depthM: number) => number;
  scaleM: number;
  seabed: string;
  water: string;
  wreck?: string;
  /** The site's shallowest point is a wreck's top, not the seabed's edge. */
  topIsInWater: boolean;
}

export function crossSection(site: Drawn, width: number): CrossSection {
  const scaleM = Math.min(
    Math.max(site.floorM, SHALLOWEST_SCALE_M),
    DEEPEST_SCALE_M,
  );
  const yOf = (depthM: number): number =>
    SURFACE_Y + (Math.min(depthM, scaleM) / scaleM) * (FLOOR_Y - SURFACE_Y);
  const [top, bottom] = [yOf(site.minDepthM), yOf(site.floorM)];
  const line = (profile: Profile): string =>
    `M${profile
      .map(
        ([across, down]) => `${across * width} ${top + down * (bottom - top)}`,
      )
      .join('L')}`;
  const outlines = outlinesOf(site);
  const seabed = line(outlines.seabed);
  const waves = Math.max(1, Math.round(width / WAVE_LENGTH));
  const half = width / waves / 2;
  const wave = `q${-half / 2} -8 ${-half} 0t${-half} 0`;
  return {
    yOf,
    scaleM,
    seabed,
    water: `${seabed}V${SURFACE_Y - 4}${wave.repeat(waves)}z`,
    wreck: outlines.wreck && `${line(outlines.wreck)}z`,
    topIsInWater: outlines.seabed === FLAT,
  };
}
