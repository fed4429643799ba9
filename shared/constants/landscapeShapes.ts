import type { TimeOfDay } from '@/shared/domain/timeOfDay';

/** The landscape is drawn once, 390 units wide. Each use shows one of these regions of it. */
export const LANDSCAPE_REGIONS = {
  header: { x: 0, y: 0, width: 390, height: 216 },
  square: { x: 190, y: 62, width: 150, height: 150 },
  card: { x: 0, y: -14, width: 280, height: 235 },
  poster: { x: 90, y: -30, width: 240, height: 300 },
};

export const HORIZON_Y = 150;

/** From the farthest hill to the nearest. */
export const HILL_PATHS = [
  'M0 148C48 130 86 150 142 146S222 132 264 139 340 112 390 124V300H0Z',
  'M0 168C56 148 112 170 176 168S282 146 326 150 372 158 390 156V300H0Z',
  'M0 186C70 172 130 192 204 186S322 168 390 180V300H0Z',
] as const;

export const TRAIL_PATH = 'M268 196C290 190 284 178 300 173S316 166 314 158 324 146 332 140';

export const SUN = { x: 246, radius: 20, haloRadius: 34 };

/** In Today's header, the sun stands between the longest weekday and the buttons. */
export const HEADER_SUN = { x: 213, radius: 15, haloRadius: 21 };

export const SUN_Y: Record<TimeOfDay, number> = {
  morning: 131,
  day: 118,
  evening: 138,
  night: 118,
};

export const STARS = [
  [112, 34],
  [168, 58],
  [206, 26],
  [214, 92],
  [276, 44],
  [284, 100],
  [338, 30],
  [150, -8],
  [300, -4],
] as const;
