import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useLiveQuery } from '@/features/core';
import { loadExerciseHistory } from '@/repositories/training/exercises';
import { FieldError } from '@/shared/components/FieldError';
import { ActionMenu, type MenuAction } from '@/shared/components/overlays/ActionMenu';
import { TextInput } from '@/shared/components/TextInput';
import { SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import {
  isHeaviestYet,
  parseSetFields,
  toKilograms,
  type Exercise,
  type ExerciseFields,
} from '@/shared/domain/training/exercise';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import type { EntryControl } from '../../entryControl';
import { areSetsBlank, toExerciseFields } from '../../exerciseText';
import { HeaviestBadge } from './HeaviestBadge';
import { NameSuggestions } from './NameSuggestions';
import { SetTable } from './SetTable';

interface ExerciseBlockProps {
  control: EntryControl;
  index: number;
  exercise: ExerciseFields;
  /** "Last time" is the latest other entry up to this entry's `at`. */
  entry: { id: string; at: number };
  suggestions: readonly Exercise[];
  onReplace: (exercise: ExerciseFields) => void;
  onMoveUp: () => void;
  onRemove: () => void;
}

/** One exercise of the entry form: its name, its menu and its sets. */
export function ExerciseBlock(props: ExerciseBlockProps) {
  const { control, index, exercise, entry, suggestions, onReplace, onMoveUp, onRemove } = props;
  const navigation = useStackNavigation();
  const { formatter } = useLocalContext();
  const {
    field: { ref, value: name, onChange },
    fieldState,
  } = useController({ control, name: `exercises.${index}.name` });
  const history = useLiveQuery(loadExerciseHistory, name, entry.id, entry.at);
  const { previousExercise = null, heaviestKilograms = null } = history.data ?? {};
  const label = name.trim() || `Exercise ${index + 1}`;
  const isHeaviest = exercise.sets.some((set) =>
    isHeaviestYet(
      toKilograms(parseSetFields(set).weight ?? 0, exercise.weightUnit),
      heaviestKilograms,
    ),
  );
  const otherUnit = exercise.weightUnit === 'kg' ? 'lb' : 'kg';
  const actions: (MenuAction | false)[] = [
    previousExercise !== null && {
      label: 'See progress',
      icon: 'trending-up',
      onPress: () => navigation.navigate('Exercise', { name: previousExercise.name }),
    },
    {
      label: `Switch to ${otherUnit}`,
      subtitle: 'The numbers stay as you typed them.',
      icon: 'repeat',
      onPress: () => onReplace({ ...exercise, weightUnit: otherUnit }),
    },
    index > 0 && { label: 'Move up', icon: 'arrow-up', onPress: onMoveUp },
    { label: 'Remove exercise', icon: 'trash-2', isDestructive: true, onPress: onRemove },
  ];

  function selectSuggestion(suggestion: Exercise) {
    Keyboard.dismiss();
    onReplace(toExerciseFields(suggestion, formatter));
  }

  return (
    <View>
      <View style={styles.header}>
        <TextInput
          ref={ref}
          accessibilityLabel={`Name of exercise ${index + 1}`}
          placeholder="Exercise name"
          variant="heading"
          value={name}
          onChangeText={onChange}
          style={styles.name}
        />
        {isHeaviest && <HeaviestBadge />}
        <ActionMenu title={`Options for ${label}`} actions={actions.filter((action) => !!action)} />
      </View>
      <FieldError message={fieldState.error?.message} />
      {areSetsBlank(exercise) && (
        <NameSuggestions text={name} exercises={suggestions} onSelect={selectSuggestion} />
      )}
      <SetTable
        control={control}
        exerciseIndex={index}
        exercise={exercise}
        label={label}
        previousExercise={previousExercise}
      />
      {history.hasError && <FieldError message="Last time’s sets couldn’t be loaded." />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1, minWidth: 0, minHeight: TARGET_SIZE },
});
