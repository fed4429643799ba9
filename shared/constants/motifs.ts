import type { TimeOfDay } from '@/shared/domain/timeOfDay';

import type { MotifColor } from './landscapeColors';

/** Each motif is drawn in a square of this size, and shown as a circle. */
export const MOTIF_SIZE = 150;

interface Shape {
  path: string;
  color: MotifColor;
  opacity?: number;
  /** Draws the path as a line of this width, without a fill. */
  strokeWidth?: number;
  isDotted?: boolean;
}

function getCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

function createSun(x: number, y: number, radius: number): Shape[] {
  return [
    { path: getCirclePath(x, y, radius * 1.7), color: 'sun', opacity: 0.2 },
    { path: getCirclePath(x, y, radius), color: 'sun' },
  ];
}

function createCloud(x: number, y: number, color: MotifColor, opacity = 1): Shape {
  return { path: `M${x} ${y}a7 7 0 0 1 2-13.6 10 10 0 0 1 19-2 8 8 0 0 1 5 15.6Z`, color, opacity };
}

function createPine(x: number, y: number, height: number): Shape {
  const halfWidth = height / 3;
  return { path: `M${x} ${y - height}L${x + halfWidth} ${y}H${x - halfWidth}Z`, color: 'foliage' };
}

const FAR_HILL: Shape = { path: 'M0 84C24 76 48 80 74 78S120 60 150 62V150H0Z', color: 'farHill' };
const MIDDLE_HILL: Shape = {
  path: 'M0 104C34 100 70 88 104 87S138 89 150 91V150H0Z',
  color: 'middleHill',
};
const NEAR_HILL: Shape = { path: 'M0 124C40 122 92 108 150 112V150H0Z', color: 'nearHill' };
const HILLS = [FAR_HILL, MIDDLE_HILL, NEAR_HILL];
const LOW_HILLS: Shape[] = [
  { path: 'M0 104C28 92 52 104 82 100S128 88 150 94V150H0Z', color: 'farHill' },
  { path: 'M0 116C36 108 74 120 108 114S140 110 150 112V150H0Z', color: 'middleHill' },
  { path: 'M0 134C44 124 96 136 150 128V150H0Z', color: 'nearHill' },
];

const STARS: Shape = {
  path: [getCirclePath(32, 44, 1), getCirclePath(56, 20, 1), getCirclePath(124, 50, 1)].join(''),
  color: 'sun',
};

/** One picture for each area of the app, and one for errors. Shapes are listed back to front. */
export const MOTIFS = {
  /** A sunrise. */
  planner: {
    timeOfDay: 'morning',
    shapes: [
      ...createSun(58, 70, 20),
      ...HILLS,
      {
        path: 'M78 134C100 128 94 116 110 111S126 104 124 96 130 84 136 80',
        color: 'trail',
        strokeWidth: 2,
        isDotted: true,
      },
    ],
  },
  /** A path that winds up to a flag. */
  runs: {
    timeOfDay: 'day',
    shapes: [
      ...createSun(42, 44, 12),
      ...HILLS,
      {
        path: 'M40 150C58 126 96 122 88 108S70 92 90 84 104 74 106 69H109C110 78 106 82 98 87S96 96 106 104 102 132 88 150Z',
        color: 'sand',
      },
      { path: 'M108 69V42', color: 'wood', strokeWidth: 2 },
      { path: 'M109 42L126 48 109 55Z', color: 'trail' },
      createPine(32, 112, 24),
      createPine(46, 108, 16),
    ],
  },
  /** A summit. */
  training: {
    timeOfDay: 'morning',
    shapes: [
      ...createSun(112, 58, 13),
      { path: 'M70 112L112 66 160 116Z', color: 'farHill' },
      { path: 'M-4 124L66 34 138 124Z', color: 'foliage' },
      { path: 'M66 34L86 59 76 55 68 64 58 54 47 58Z', color: 'paper' },
      ...LOW_HILLS.slice(1),
    ],
  },
  /** The moon over a lake. */
  meditation: {
    timeOfDay: 'night',
    shapes: [
      STARS,
      ...createSun(75, 48, 15),
      { path: 'M0 66C24 64 44 82 70 90H0Z', color: 'middleHill' },
      { path: 'M150 60C122 62 106 82 80 90H150Z', color: 'farHill' },
      { path: 'M0 90H150V150H0Z', color: 'water' },
      { path: 'M61 99H89M66 108H84M58 117H92M69 126H81', color: 'sun', strokeWidth: 2.5 },
    ],
  },
  /** A tree. */
  mantra: {
    timeOfDay: 'evening',
    shapes: [
      ...createSun(108, 92, 14),
      ...LOW_HILLS,
      { path: 'M66 120V72M66 98L79 84M66 90L56 80', color: 'wood', strokeWidth: 4 },
      {
        path: [
          getCirclePath(66, 52, 22),
          getCirclePath(47, 67, 16),
          getCirclePath(85, 68, 17),
          getCirclePath(66, 68, 12),
        ].join(''),
        color: 'foliage',
      },
    ],
  },
  /** A signpost under the pole star. */
  direction: {
    timeOfDay: 'night',
    shapes: [
      STARS,
      { path: getCirclePath(102, 38, 17), color: 'sun', opacity: 0.2 },
      { path: 'M102 24L105 35 116 38 105 41 102 52 99 41 88 38 99 35Z', color: 'sun' },
      ...LOW_HILLS,
      { path: 'M62 124V58', color: 'wood', strokeWidth: 4 },
      { path: 'M50 62H84L92 69 84 76H50Z', color: 'trail' },
      { path: 'M74 82H42L34 89 42 96H74Z', color: 'paper' },
    ],
  },
  /** A paper plane. */
  notes: {
    timeOfDay: 'day',
    shapes: [
      createCloud(22, 54, 'paper', 0.6),
      ...LOW_HILLS,
      { path: 'M18 92C40 96 58 88 74 76', color: 'trail', strokeWidth: 2, isDotted: true },
      { path: 'M120 34L82 62 84 78 94 68Z', color: 'foliage' },
      { path: 'M120 34L64 54 82 62ZM120 34L88 65 106 76Z', color: 'paper' },
    ],
  },
  /** A balloon that overlooks the land. */
  search: {
    timeOfDay: 'day',
    shapes: [
      createCloud(104, 66, 'paper', 0.6),
      ...LOW_HILLS,
      { path: 'M63 74L66 86M79 74L76 86', color: 'wood', strokeWidth: 1.5 },
      { path: 'M62 75C36 52 48 24 71 24S106 52 80 75Z', color: 'trail' },
      { path: 'M67 75C56 52 61 24 71 24S86 52 75 75Z', color: 'paper' },
      { path: 'M64 85H78L76 94H66Z', color: 'wood' },
    ],
  },
  /** A cabin with a light on. */
  backup: {
    timeOfDay: 'evening',
    shapes: [
      ...createSun(116, 84, 11),
      ...LOW_HILLS,
      createPine(30, 116, 42),
      { path: 'M50 88L74 66 98 88V120H50Z', color: 'paper' },
      { path: 'M44 90L74 62 104 90', color: 'wood', strokeWidth: 5 },
      { path: 'M58 98H69V120H58Z', color: 'wood' },
      { path: 'M77 96H90V108H77Z', color: 'sun' },
    ],
  },
  /** A passing shower. */
  error: {
    timeOfDay: 'day',
    shapes: [
      ...createSun(102, 42, 13),
      ...LOW_HILLS,
      { path: 'M46 72a14 14 0 0 1 2-28 20 20 0 0 1 38-3 16 16 0 0 1 12 31Z', color: 'cloud' },
      { path: 'M56 80l-3 9M72 80l-5 15M88 80l-3 9', color: 'cloud', strokeWidth: 3 },
    ],
  },
} satisfies Record<string, { timeOfDay: TimeOfDay; shapes: Shape[] }>;

export type Motif = keyof typeof MOTIFS;

export function getMotifShapes(motif: Motif): Shape[] {
  return MOTIFS[motif].shapes;
}
