import type { Formatter } from '@/shared/domain/formatter';
import {
  sumReps,
  type Exercise,
  type ExerciseFields,
  type ExerciseSet,
  type WeightUnit,
} from '@/shared/domain/training/exercise';

export function toExerciseFields(exercise: Exercise, { formatDecimal }: Formatter): ExerciseFields {
  return {
    name: exercise.name,
    weightUnit: exercise.weightUnit,
    sets: exercise.sets.map(({ reps, weight }) => ({
      reps: formatDecimal(reps),
      weight: weight === null ? '' : formatDecimal(weight),
    })),
  };
}

export function areSetsBlank({ sets }: ExerciseFields): boolean {
  return sets.every(({ reps, weight }) => reps === '' && weight === '');
}

/** Returns "5 × 80 kg", or "8" for a set without a weight. A null `unit` is left out. */
export function formatSet(
  { reps, weight }: ExerciseSet,
  unit: WeightUnit | null,
  { formatDecimal }: Formatter,
): string {
  return weight === null
    ? formatDecimal(reps)
    : [formatDecimal(reps), '×', formatDecimal(weight), unit].filter(Boolean).join(' ');
}

export function getRepsUnit(repCount: number): string {
  return repCount === 1 ? 'rep' : 'reps';
}

/** Returns "5 × 80, 4 × 80 kg" or "8, 6 reps". */
export function formatSets(exercise: Exercise, formatter: Formatter): string {
  const { sets, weightUnit } = exercise;
  const isWeighted = sets.some(({ weight }) => weight !== null);
  const unit = isWeighted ? weightUnit : getRepsUnit(sumReps([exercise]));
  return `${sets.map((set) => formatSet(set, null, formatter)).join(', ')} ${unit}`;
}
