import type { StepLength } from '@/shared/domain/recording/workout';
import { METERS_PER_UNIT } from '@/shared/domain/runs/units';
import type { Units } from '@/shared/domain/settings';

interface StepChoices {
  /** What the stepper moves through, in ascending order. */
  amounts: number[];
  presets: number[];
  /** The amount that a step takes when it changes to this kind. */
  defaultAmount: number;
}

function createRange(first: number, last: number, increment: number): number[] {
  return Array.from(
    { length: (last - first) / increment + 1 },
    (_, index) => first + index * increment,
  );
}

const toMeters = (miles: number) => Math.round(miles * METERS_PER_UNIT.mi);

const TRACK_METERS = [...createRange(50, 1000, 50), ...createRange(1100, 2000, 100)];
const MILES = [
  ...createRange(0.25, 3, 0.25),
  ...createRange(3.5, 10, 0.5),
  ...createRange(11, 31, 1),
];

const DISTANCE_CHOICES: Record<Units, StepChoices> = {
  km: {
    amounts: [
      ...TRACK_METERS,
      ...createRange(2500, 10_000, 500),
      ...createRange(11_000, 50_000, 1000),
    ],
    presets: [200, 400, 800, 1000],
    defaultAmount: 400,
  },
  mi: {
    amounts: [...TRACK_METERS, ...MILES.map(toMeters)].sort((first, second) => first - second),
    presets: [400, 800, toMeters(0.5), toMeters(1)],
    defaultAmount: 400,
  },
};

const TIME_CHOICES: StepChoices = {
  amounts: [
    ...createRange(10, 120, 5),
    ...createRange(150, 300, 30),
    ...createRange(360, 7200, 60),
  ],
  presets: [60, 90, 300, 600],
  defaultAmount: 120,
};

/** Amounts are metres or seconds, by `kind`. */
export function getStepChoices(kind: StepLength['kind'], units: Units): StepChoices {
  return kind === 'time' ? TIME_CHOICES : DISTANCE_CHOICES[units];
}

export function getAmount(length: StepLength): number {
  return length.kind === 'time' ? length.seconds : length.meters;
}

export function createStepLength(kind: StepLength['kind'], amount: number): StepLength {
  return kind === 'time' ? { kind, seconds: amount } : { kind, meters: amount };
}

export const REPEAT_PRESETS = [4, 6, 8, 10];
