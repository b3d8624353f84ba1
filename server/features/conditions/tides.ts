import {OUTLOOK_HOURS, type Tide} from '@dive/domain/models/conditions';
import type {TideConstants} from '@dive/domain/models/tide';
import {distanceKm} from '@dive/domain/rules/distance';
import {HOUR_MS, MINUTE_MS} from '@dive/domain/rules/time';
import {constituents, createTidePredictor} from '@neaps/tide-predictor';
import {zonedTimestamp} from '../../adapters/zones';

const STEP_MS = 30 * MINUTE_MS;
const OUTLOOK_MS = OUTLOOK_HOURS * HOUR_MS;
/** The predictor tells a real turn from a ripple by the turns around it. */
const MARGIN_MS = 12 * HOUR_MS;
const MAX_CACHED = 500;

const PREDICTOR_NAMES = new Map(
  Object.keys(constituents).map(name => [name.toUpperCase(), name]),
);

type Prediction = Pick<Tide, 'curve' | 'extremes'>;

function predict(
  constants: TideConstants,
  start: number,
  zone: string,
): Prediction {
  const {correction} = constants;
  const predictor = createTidePredictor(
    constants.constituents.map(each => ({
      ...each,
      name: PREDICTOR_NAMES.get(each.name) ?? each.name,
    })),
    {offset: constants.datumOffsetM},
  );
  const offsets = correction
    ? {
        time: {high: correction.highMinutes, low: correction.lowMinutes},
        height: {
          type: 'ratio' as const,
          high: correction.highRatio,
          low: correction.lowRatio,
        },
      }
    : undefined;
  const end = start + OUTLOOK_MS + STEP_MS;
  const turns = predictor.getExtremesPrediction({
    start: new Date(start - MARGIN_MS),
    end: new Date(end + MARGIN_MS),
    offsets,
  });
  const levels = predictor.getTimelinePrediction({
    start: new Date(start),
    end: new Date(end),
    timeFidelity: STEP_MS / 1000,
    // A corrected curve is stretched between turns, so it needs two.
    offsets: turns.length >= 2 ? offsets : undefined,
  });
  const height = (point: {
    time: Date;
    level: number;
  }): Tide['curve'][number] => ({
    time: zonedTimestamp(point.time, zone),
    heightM: Math.round(point.level * 1000) / 1000,
  });
  return {
    curve: levels.map(height),
    extremes: turns.map(turn => ({
      ...height(turn),
      kind: turn.high ? 'high' : 'low',
    })),
  };
}

/** Keyed by every input, so an editor's change needs no invalidation. */
const predictions = new Map<string, Prediction>();

function cachedPrediction(...inputs: Parameters<typeof predict>): Prediction {
  const key = JSON.stringify(inputs);
  const prediction = predictions.get(key) ?? predict(...inputs);
  if (predictions.size >= MAX_CACHED) {
    predictions.clear();
  }
  predictions.set(key, prediction);
  return prediction;
}

export function tideAt(
  constants: TideConstants,
  site: {lat: number; lon: number; timeZone: string},
  now: number,
): Tide {
  const start = Math.floor(now / STEP_MS) * STEP_MS;
  const {curve, extremes} = cachedPrediction(constants, start, site.timeZone);
  const {gaugeLat: lat, gaugeLon: lon} = constants;
  return {
    curve,
    extremes: extremes.filter(({time}) => {
      const ahead = Date.parse(time) - now;
      return ahead >= 0 && ahead <= OUTLOOK_MS;
    }),
    gaugeName: constants.gaugeName || null,
    gaugeDistanceKm:
      typeof lat === 'number' && typeof lon === 'number'
        ? Math.round(distanceKm(site, {lat, lon}))
        : null,
    correctedFor: constants.correction?.place ?? null,
    credit: constants.credit || null,
  };
}
