import type { RunGoal } from '@/shared/domain/recording/runGoal';
import type { StepLength, Workout, WorkoutStep } from '@/shared/domain/recording/workout';
import { getRoleName, getStepDistance } from '@/shared/domain/recording/workoutText';
import { getWholeSeconds, type CompletedSplit } from '@/shared/domain/runs/splits';
import type { Progress } from '@/shared/domain/runs/timeline';
import { toUnitDistance, UNIT_NAMES } from '@/shared/domain/runs/units';
import type { Units } from '@/shared/domain/settings';

// The voice is English whatever the phone's locale, so these texts do not use the formatter.
function describeCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

function describeDistance(unitCount: number, units: Units): string {
  const { singular, plural } = UNIT_NAMES[units];
  return describeCount(Number(unitCount.toFixed(1)), singular, plural);
}

function describeDuration(durationSeconds: number): string {
  const totalSeconds = Math.round(durationSeconds);
  const parts = [
    { count: Math.floor(totalSeconds / 3600), name: 'hour' },
    { count: Math.floor(totalSeconds / 60) % 60, name: 'minute' },
    { count: totalSeconds % 60, name: 'second' },
  ];
  return parts
    .filter(({ count }) => count > 0)
    .map(({ count, name }) => describeCount(count, name))
    .join(' ');
}

function describeStepLength(length: StepLength, units: Units): string {
  if (length.kind === 'time') {
    return describeDuration(length.seconds);
  }
  const { amount, unit } = getStepDistance(length.meters, units);
  return describeCount(amount, unit === 'm' ? 'metre' : UNIT_NAMES[unit].singular);
}

export function getStepCueText(workout: Workout, step: WorkoutStep, units: Units): string {
  const repeat = step.role === 'work' ? `, ${step.repeatNumber} of ${workout.repeatCount}` : '';
  return `${getRoleName(workout, step.role)}${repeat}. ${describeStepLength(step.length, units)}.`;
}

/** `end` is the distance and moving time at which the goal was reached. */
export function getGoalCueText(goal: RunGoal, end: Progress, units: Units): string {
  const distance = describeDistance(toUnitDistance(end.meters, units), units);
  const title = goal.mode === 'workout' ? 'Workout complete' : 'Target reached';
  return `${title}. ${distance} in ${describeDuration(end.seconds)}.`;
}

export function getSplitCueText(split: CompletedSplit, units: Units): string {
  const total = `${describeDistance(split.count, units)} in ${describeDuration(split.endSeconds)}.`;
  return split.count === 1
    ? total
    : `${total} Last ${UNIT_NAMES[units].singular}, ${describeDuration(getWholeSeconds(split))}.`;
}
