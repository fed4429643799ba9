import type { Formatter } from '@/shared/domain/formatter';
import { METERS_PER_UNIT } from '@/shared/domain/runs/units';
import type { Units } from '@/shared/domain/settings';

import type { StepLength, StepRole, Workout, WorkoutStep } from './workout';

/** Runners count a step in seconds below this, and in minutes from it. */
const MAX_SECONDS_ONLY = 120;

const STEP_NAMES: Record<Workout['style'], Record<StepRole, string>> = {
  intervals: { warmUp: 'Warm up', work: 'Fast', recovery: 'Recover', coolDown: 'Cool down' },
  runWalk: { warmUp: 'Warm up', work: 'Run', recovery: 'Walk', coolDown: 'Cool down' },
};

export function getRoleName({ style }: Workout, role: StepRole): string {
  return STEP_NAMES[style][role];
}

/** Returns "Warm up" or "Fast · 3 of 6". */
export function getStepTitle(workout: Workout, step: WorkoutStep, formatter: Formatter): string {
  const name = getRoleName(workout, step.role);
  const { formatNumber } = formatter;
  return step.role === 'work' && step.repeatNumber !== null
    ? `${name} · ${formatNumber(step.repeatNumber)} of ${formatNumber(workout.repeatCount)}`
    : name;
}

/**
 * Returns a step's distance in the unit that it was chosen in. Track distances such as 800 m stay
 * in metres for a runner who uses miles.
 */
export function getStepDistance(meters: number, units: Units) {
  const miles = Math.round((meters / METERS_PER_UNIT.mi) * 20) / 20;
  if (units === 'mi' && Math.round(miles * METERS_PER_UNIT.mi) === meters) {
    return { amount: miles, unit: 'mi' } as const;
  }
  return meters >= 1000 && meters % 500 === 0
    ? ({ amount: meters / 1000, unit: 'km' } as const)
    : ({ amount: meters, unit: 'm' } as const);
}

/** Returns "90 s", "10 min" or "2 min 30 s". */
export function describeSeconds(seconds: number, { formatNumber }: Formatter): string {
  const minutesText = `${formatNumber(Math.floor(seconds / 60))} min`;
  if (seconds % 60 === 0) {
    return minutesText;
  }
  return seconds < MAX_SECONDS_ONLY
    ? `${formatNumber(seconds)} s`
    : `${minutesText} ${formatNumber(seconds % 60)} s`;
}

/** Returns "800 m", "1.5 km", "0.25 mi" or "90 s". */
export function describeStepLength(length: StepLength, units: Units, formatter: Formatter): string {
  if (length.kind === 'time') {
    return describeSeconds(length.seconds, formatter);
  }
  const { amount, unit } = getStepDistance(length.meters, units);
  const fractionDigits = String(amount).split('.')[1]?.length ?? 0;
  return `${formatter.formatNumber(amount, fractionDigits)} ${unit}`;
}

/** Returns "6 × 800 m", or "8 × 1 min run" for run-walk intervals. */
export function describeWorkout(workout: Workout, units: Units, formatter: Formatter): string {
  const work = describeStepLength(workout.work, units, formatter);
  const text = `${formatter.formatNumber(workout.repeatCount)} × ${work}`;
  return workout.style === 'runWalk' ? `${text} run` : text;
}
