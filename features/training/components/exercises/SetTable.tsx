import { useFieldArray, useFormState } from 'react-hook-form';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';

import { Button } from '@/shared/components/Button';
import { FieldError } from '@/shared/components/FieldError';
import { Text } from '@/shared/components/Text';
import { SPACING } from '@/shared/constants/layout';
import {
  MAX_SET_COUNT,
  type Exercise,
  type ExerciseFields,
} from '@/shared/domain/training/exercise';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import type { EntryControl } from '../../entryControl';
import { formatSet } from '../../exerciseText';
import { CELL_WIDTH, NumberCell } from './NumberCell';

export const EMPTY_SET = { reps: '', weight: '' };

interface SetTableProps {
  control: EntryControl;
  exerciseIndex: number;
  exercise: ExerciseFields;
  /** The exercise's name, or its number while it has none. */
  label: string;
  previousExercise: Exercise | null;
}

function ColumnTitle({ title, style }: { title: string; style: StyleProp<TextStyle> }) {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={1.3}
      isCentered
      style={style}
    >
      {title}
    </Text>
  );
}

export function SetTable({
  control,
  exerciseIndex,
  exercise,
  label,
  previousExercise,
}: SetTableProps) {
  const { formatter } = useLocalContext();
  const name = `exercises.${exerciseIndex}.sets` as const;
  const { fields, append, remove } = useFieldArray({ control, name });
  const setErrors = useFormState({ control, name }).errors.exercises?.[exerciseIndex]?.sets;
  const previousUnit =
    previousExercise && previousExercise.weightUnit !== exercise.weightUnit
      ? previousExercise.weightUnit
      : null;

  function renderSet({ id }: { id: string }, index: number) {
    const previousSet = previousExercise?.sets[index];
    const previousText = previousSet ? formatSet(previousSet, previousUnit, formatter) : null;
    const setLabel = `${label}, set ${index + 1}`;
    const error = setErrors?.[index];
    return (
      <View key={id} style={styles.table}>
        <View style={styles.row}>
          <Text variant="bodyStrong" isCentered maxFontSizeMultiplier={1.4} style={styles.number}>
            {formatter.formatNumber(index + 1)}
          </Text>
          <Text
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={1.4}
            style={styles.previousSet}
          >
            {previousText ?? '–'}
          </Text>
          <NumberCell
            control={control}
            name={`${name}.${index}.reps`}
            accessibilityLabel={`${setLabel}, reps`}
            inputMode="numeric"
          />
          <NumberCell
            control={control}
            name={`${name}.${index}.weight`}
            accessibilityLabel={`${setLabel}, ${exercise.weightUnit}`}
            inputMode="decimal"
          />
        </View>
        <FieldError message={(error?.reps ?? error?.weight)?.message} />
      </View>
    );
  }

  return (
    <View style={[styles.table, styles.margin]}>
      <View style={styles.row}>
        <ColumnTitle title="Set" style={styles.number} />
        <ColumnTitle title="Last time" style={styles.previousSet} />
        <ColumnTitle title="Reps" style={styles.cell} />
        <ColumnTitle title={exercise.weightUnit} style={styles.cell} />
      </View>
      {fields.map(renderSet)}
      <View style={styles.actions}>
        <Button
          label="Add set"
          accessibilityLabel={`Add set to ${label}`}
          icon="plus"
          variant="plain"
          isDisabled={fields.length >= MAX_SET_COUNT}
          onPress={() => append(exercise.sets.at(-1) ?? EMPTY_SET, { shouldFocus: false })}
          style={styles.action}
        />
        {fields.length > 1 && (
          <Button
            label="Remove set"
            accessibilityLabel={`Remove set ${fields.length} of ${label}`}
            icon="minus"
            variant="plain"
            onPress={() => remove(fields.length - 1)}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.xs + 2 },
  margin: { marginTop: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  number: { width: SPACING.xxxl },
  previousSet: { flex: 1 },
  cell: { width: CELL_WIDTH },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  action: { paddingHorizontal: 0 },
});
