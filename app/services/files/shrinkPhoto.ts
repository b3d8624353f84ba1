import type {FileChoice, LocalFile} from './types';

export interface PhotoStep {
  longestSide: number;
  quality: number;
}

export const LONGEST_SIDE = 2400;

const STEPS: PhotoStep[] = [
  {longestSide: LONGEST_SIDE, quality: 0.85},
  {longestSide: 1800, quality: 0.7},
  {longestSide: 1200, quality: 0.6},
  {longestSide: 800, quality: 0.5},
];

/** Encoders take no target size, so this tries smaller steps until one fits. */
export async function shrinkPhoto(
  maxBytes: number,
  encode: (step: PhotoStep) => Promise<Pick<LocalFile, 'uri' | 'size'>>,
): Promise<FileChoice> {
  try {
    for (const step of STEPS) {
      const {uri, size} = await encode(step);
      if (size <= maxBytes) {
        const file = {uri, size, name: 'photo.jpg', type: 'image/jpeg'};
        return {outcome: 'chosen', file};
      }
    }
  } catch (error) {
    console.warn('The photo could not be compressed', error);
  }
  return {outcome: 'failed'};
}
