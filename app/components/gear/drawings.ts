import type {GearCategory} from '@dive/domain/models/gearSizes';

export type Paint = 'blue' | 'charcoal' | 'white' | 'seam' | 'hose';

/** A path on a 90×90 sheet. A mirrored one is drawn on the right half too. */
export type Shape = [paint: Paint, path: string, mirrored?: 'mirrored'];

const disc = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;

function box(x: number, y: number, w: number, h: number, r: number): string {
  const corner = (dx: number, dy: number): string =>
    `a${r} ${r} 0 0 1 ${dx * r} ${dy * r}`;
  const across = w - 2 * r;
  const down = h - 2 * r;
  return (
    `M${x + r} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}` +
    `h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}Z`
  );
}

export const DRAWINGS: Record<GearCategory, Shape[]> = {
  wetsuit: [
    [
      'blue',
      'M34 10 24 13.5Q20.5 15 19.5 19L11 46l7.5 2.5L28 27l5 2Z',
      'mirrored',
    ],
    ['charcoal', 'M10.6 47.3l7.4 2.5-1.5 3.7-7-2.4Z', 'mirrored'],
    ['blue', 'M31 44h14.2v12L41.5 82h-9Q28 62 31 44Z', 'mirrored'],
    ['charcoal', 'M32.7 83.3h8.6l-.5 3.7h-7.6Z', 'mirrored'],
    ['charcoal', 'M33 64q3.7-3 7.6 0l-.9 7.5q-2.8 2.5-5.6 0Z', 'mirrored'],
    [
      'charcoal',
      'M39 3h12l.5 5L59 11q2 11 0 20-1.5 7 0 14L45 53 31 45q1.5-7 0-14-2-9 0-20l7.5-3Z',
    ],
    ['seam', 'M45 10.5V35M38.5 8q6.5 5 13 0'],
    ['seam', 'M31 11.3Q37 20 30.5 28M31 45l14 8', 'mirrored'],
    ['white', box(43.5, 14, 3, 5, 1)],
  ],
  bcd: [
    ['charcoal', 'M31 8q14 7 28 0v68H31Z'],
    [
      'blue',
      'M25 8q5-3 10-1 3 14 3 30 3 8 3 18v23q0 5-5 5H17q-7 0-7-7V58q0-9 8-13 8-5 7-20Z',
      'mirrored',
    ],
    ['seam', 'M35 7q3 14 3 30 3 8 3 18v21', 'mirrored'],
    ['charcoal', box(15, 58, 20, 19, 3), 'mirrored'],
    ['seam', 'M15 63.5h20', 'mirrored'],
    ['white', box(32, 31, 26, 2.5, 1)],
    ['white', box(41, 28.5, 8, 7.5, 1.5)],
    ['white', box(40, 62, 10, 11, 2)],
    ['charcoal', box(43, 65, 4, 5, 1)],
    ['seam', 'M26.5 40h7v2a3.5 3.5 0 0 1-7 0Z'],
    ['hose', 'M60 12q14-4 15 12v10'],
    ['charcoal', disc(60, 12, 4.5)],
    ['charcoal', box(71, 32, 8, 13, 2.5)],
    ['white', disc(75, 40, 1.7)],
  ],
  regulator: [
    ['hose', 'M38 24C14 22 6 32 7 48q.5 12 9 14M52 24c18-1 22 8 22 30'],
    ['charcoal', box(39, 3, 12, 5, 2)],
    ['hose', 'M40 19v-4a5 5 0 0 1 10 0v4'],
    ['blue', box(36, 18, 18, 15, 3)],
    ['charcoal', box(40, 34, 10, 5, 1.5)],
    ['seam', 'M36 28h18'],
    ['charcoal', 'M24 74h28l5 9q-6 4-12 2H31q-6 2-12-2Z'],
    ['charcoal', box(13, 57.5, 9, 9, 2)],
    ['blue', disc(38, 62, 18.5)],
    ['white', disc(38, 62, 12.2)],
    ['charcoal', disc(38, 62, 11)],
    ['seam', 'M33 57h10M31 62h14M33 67h10'],
    ['charcoal', box(70.5, 51, 7, 9, 2)],
    ['blue', disc(74, 69, 11.5)],
    ['white', disc(74, 69, 8)],
    ['charcoal', 'M73 68l6.5-4.5L75 70.5Z'],
    ['charcoal', disc(74, 69, 2)],
  ],
  computer: [
    ['charcoal', 'M37 3h16q3 0 3.5 3L59 26H31l2.5-20Q34 3 37 3Z'],
    ['charcoal', 'M31 64h28l-2.5 20q-.5 3-3.5 3H37q-3 0-3.5-3Z'],
    ['seam', 'M39 9h12M38.5 14h13M45 75v1M45 81v1'],
    ['charcoal', 'M21 31.5l5 3-4 7-5-3ZM17 51.5l5-3 4 7-5 3Z', 'mirrored'],
    ['blue', disc(45, 45, 25)],
    ['white', disc(45, 45, 18.5)],
    ['blue', 'M32 42h26l-2 4h-4l-3 6-4 .5-3 4.5h-5Z'],
    ['charcoal', box(35, 34, 12, 4.5, 1)],
    ['charcoal', box(49, 34, 6, 4.5, 1)],
    ['seam', 'M45 22v2.5M45 65.5V68M22 45h2.5M65.5 45H68'],
  ],
  mask_fins: [
    ['blue', 'M17 4q6 3 12.5 6Q36 7 42 4q1 18-5 33H22Q16 22 17 4Z', 'mirrored'],
    ['seam', 'M23 12l3 16M36 12l-3 16', 'mirrored'],
    ['charcoal', 'M22 36q1-8 7.5-8t7.5 8v11q0 5-7.5 5T22 47Z', 'mirrored'],
    ['white', box(26, 39, 7, 9.5, 3.5), 'mirrored'],
    ['charcoal', box(6, 63, 12, 9, 3), 'mirrored'],
    [
      'blue',
      'M25 56h40q11 0 11 11v5q0 12-13 12-7 0-10-6H37q-3 6-10 6-13 0-13-12v-5q0-11 11-11Z',
    ],
    [
      'white',
      'M25 60.5h14q3.5 0 3 3.5L34 76q-2.5 3.5-7 3.5-8.5 0-8.5-7.5v-5q0-6.5 6.5-6.5Z',
      'mirrored',
    ],
    ['charcoal', 'M43 69q2-3 4 0l6 13q1 4-3 4.5H40q-4-.5-3-4.5Z'],
  ],
  tank: [
    ['charcoal', box(41, 4, 8, 13, 2)],
    ['charcoal', box(47, 7, 7, 4, 0)],
    ['charcoal', box(53, 4, 6, 10, 2)],
    ['white', disc(45, 9, 1.5)],
    ['blue', 'M40 16h10v3q11 3 11 15v42H29V34q0-12 11-15Z'],
    ['charcoal', box(29, 38, 32, 9, 0)],
    ['seam', 'M29 38h32M29 47h32M35 53v15M35 32q.5-5 5-7'],
    ['charcoal', 'M27.5 76h35v7q0 4-4 4h-27q-4 0-4-4Z'],
    ['seam', 'M29 75.5h32M37 80v3.5M45 80v3.5M53 80v3.5'],
  ],
  other: [
    ['hose', 'M30 36v-6q0-14 15-14t15 14v6'],
    ['charcoal', box(37, 12.5, 16, 7, 3)],
    ['charcoal', box(4, 35, 82, 37, 12)],
    ['blue', box(15, 32, 60, 42, 6)],
    ['seam', 'M15 36v35', 'mirrored'],
    ['seam', 'M16 40h58'],
    ['charcoal', box(27.5, 32, 5, 42, 0), 'mirrored'],
    ['charcoal', box(36.5, 49, 17, 15, 2)],
    ['seam', 'M39.5 56.5q2.75-4 5.5 0t5.5 0'],
  ],
};
