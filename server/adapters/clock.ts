export interface Clock {
  now(): Date;
}

/** Through `Date.now`, which the benchmark shifts to the date of its data. */
export const systemClock: Clock = {now: () => new Date(Date.now())};
