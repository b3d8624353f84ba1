export const MEGABYTE = 2 ** 20;

export const METRES_PER_FOOT = 0.3048;
