import { useEffect } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/features/core';
import { Button } from '@/shared/components/Button';
import { hideToast, showToast } from '@/shared/components/overlays/toastStore';
import { SPACING } from '@/shared/constants/layout';
import { MS_PER_MINUTE } from '@/shared/domain/localDate';
import { toInstant } from '@/shared/domain/timeZone';
import {
  MAX_EXERCISE_COUNT,
  type Exercise,
  type ExerciseFields,
} from '@/shared/domain/training/exercise';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { toNameKey } from '@/shared/utils/text';

import type { EntryControl } from '../../entryControl';
import { ExerciseBlock } from './ExerciseBlock';
import { EMPTY_SET } from './SetTable';

const REMOVAL_MESSAGE = 'Exercise removed';

interface ExerciseListProps {
  control: EntryControl;
  entryId: string;
  /** Each earlier name's latest exercise, most recent first. */
  latestExercises: readonly Exercise[];
}

/** The entry's exercises, and the button that adds one. */
export function ExerciseList({ control, entryId, latestExercises }: ExerciseListProps) {
  const { units } = useSettings();
  const { timeZone } = useLocalContext();
  const { fields, append, insert, remove, swap, update } = useFieldArray({
    control,
    name: 'exercises',
  });
  const [exercises, dateTime] = useWatch({ control, name: ['exercises', 'dateTime'] });
  // The form has no seconds, so an earlier entry of the same minute is before this one.
  const entry = { id: entryId, at: toInstant(dateTime, timeZone) + MS_PER_MINUTE - 1 };

  // Undo changes the form, so it has no effect once the form has closed.
  useEffect(() => () => hideToast(REMOVAL_MESSAGE), []);

  function listSuggestions(index: number) {
    const usedKeys = exercises
      .filter((_, other) => other !== index)
      .map(({ name }) => toNameKey(name));
    return latestExercises.filter(({ name }) => !usedKeys.includes(toNameKey(name)));
  }

  function addExercise() {
    const previous = exercises.at(-1) ?? latestExercises[0];
    const weightUnit = previous?.weightUnit ?? (units === 'mi' ? 'lb' : 'kg');
    append(
      { name: '', weightUnit, sets: [EMPTY_SET] },
      { focusName: `exercises.${fields.length}.name` },
    );
  }

  function removeExercise(index: number, exercise: ExerciseFields) {
    remove(index);
    showToast(REMOVAL_MESSAGE, {
      label: 'Undo',
      onPress: () => insert(index, exercise, { shouldFocus: false }),
    });
  }

  return (
    <View style={styles.list}>
      {fields.map((field, index) => {
        const exercise = exercises[index] ?? field;
        return (
          <ExerciseBlock
            key={field.id}
            control={control}
            index={index}
            exercise={exercise}
            entry={entry}
            suggestions={listSuggestions(index)}
            onReplace={(replacement) => update(index, replacement)}
            onMoveUp={() => swap(index, index - 1)}
            onRemove={() => removeExercise(index, exercise)}
          />
        );
      })}
      <Button
        label="Add exercise"
        icon="plus"
        variant="neutral"
        isDisabled={fields.length >= MAX_EXERCISE_COUNT}
        onPress={addExercise}
      />
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.md } });
