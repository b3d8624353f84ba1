import {z} from 'zod';
import {requiredText, text} from './common';
import {isConstituentName} from './tideConstituents';

export const MAX_CONSTITUENTS = 150;

export const tideConstituent = z.object({
  name: text(12).toUpperCase().refine(isConstituentName, 'tideConstituent'),
  /** In metres. */
  amplitude: z.number().min(0).max(10),
  /** Greenwich phase lag in degrees, for UTC. */
  phase: z.number().min(-360).max(360),
});
export type TideConstituent = z.infer<typeof tideConstituent>;

const shiftMinutes = z.number().min(-720).max(720);
const heightRatio = z.number().min(0.05).max(5);

/** Published corrections that carry a gauge's tide to a place without one. */
const tideCorrection = z.object({
  place: requiredText(100),
  highMinutes: shiftMinutes,
  lowMinutes: shiftMinutes,
  highRatio: heightRatio,
  lowRatio: heightRatio,
});

export const tideConstants = z.object({
  /** Mean sea level above the chart datum that heights are given from. */
  datumOffsetM: z.number().min(-20).max(20),
  constituents: z
    .array(tideConstituent)
    .min(1, 'required')
    .max(MAX_CONSTITUENTS)
    .refine(
      list => new Set(list.map(each => each.name)).size === list.length,
      'tideRepeated',
    ),
  gaugeName: text(100).nullish(),
  /** With the gauge's position, each site shows its own distance from it. */
  gaugeLat: z.number().min(-90).max(90).nullish(),
  gaugeLon: z.number().min(-180).max(180).nullish(),
  credit: text(600).nullish(),
  correction: tideCorrection.nullish(),
});
export type TideConstants = z.infer<typeof tideConstants>;
