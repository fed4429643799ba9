import { useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { useSettings } from '@/features/core';
import { WorkoutFields } from '@/features/workouts';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { TextField } from '@/shared/components/TextField';
import type { TextInputHandle } from '@/shared/components/TextInput';
import { SPACING } from '@/shared/constants/layout';
import { formatTaskDistance } from '@/shared/domain/planner/labels';
import { getActivityGoal, type RunActivity } from '@/shared/domain/planner/task';
import { DEFAULT_RUN_SETUP } from '@/shared/domain/recording/runGoal';
import {
  createTargetFieldSchema,
  targetMinutesFieldSchema,
} from '@/shared/domain/recording/target';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

const MODE_OPTIONS = [
  { value: 'target', label: 'Distance' },
  { value: 'time', label: 'Time' },
  { value: 'workout', label: 'Intervals' },
] as const;

const OPEN_RUN: RunActivity = { kind: 'run', distanceMeters: null };

interface TargetFieldProps {
  ref: Ref<TextInputHandle>;
  label: string;
  placeholder: string;
  initialText: string;
  schema: v.GenericSchema<string, number>;
  isInvalid: boolean;
  /** Receives null for blank text, and NaN for text that is not a valid target. */
  onChange: (value: number | null) => void;
}

/** The stored target changes only with the text, so a change of units never rounds it. */
function TargetField({
  initialText,
  schema,
  isInvalid,
  onChange,
  ...fieldProps
}: TargetFieldProps) {
  const [text, setText] = useState(initialText);

  function changeText(input: string) {
    setText(input);
    const result = v.safeParse(schema, input);
    const value = result.success ? result.output : NaN;
    onChange(input.trim() === '' ? null : value);
  }

  return (
    <TextField
      {...fieldProps}
      inputMode="decimal"
      value={text}
      onChangeText={changeText}
      errorMessage={isInvalid ? v.safeParse(schema, text).issues?.[0].message : undefined}
    />
  );
}

interface RunGoalFieldsProps {
  ref: Ref<TextInputHandle>;
  value: RunActivity;
  /** True once the form has rejected the value. */
  isInvalid: boolean;
  onChange: (activity: RunActivity) => void;
}

/** The distance, time or workout that a task's start button sets up. */
export function RunGoalFields({ value, onChange, ...fieldProps }: RunGoalFieldsProps) {
  const { units, runSetup } = useSettings();
  const { formatter } = useLocalContext();
  const { distanceMeters, durationSeconds, workout } = value;
  const initialMode = getActivityGoal(value).mode;
  const [mode, setMode] = useState(initialMode === 'open' ? 'target' : initialMode);
  // What each mode held when it was left, so that looking at another mode loses nothing.
  const [drafts, setDrafts] = useState({
    target: OPEN_RUN,
    time: OPEN_RUN,
    workout: { ...OPEN_RUN, workout: (runSetup ?? DEFAULT_RUN_SETUP).workout },
  });

  function selectMode(nextMode: typeof mode) {
    if (nextMode !== mode) {
      const isValid = !Number.isNaN(distanceMeters ?? durationSeconds);
      setDrafts({ ...drafts, [mode]: isValid ? value : OPEN_RUN });
      setMode(nextMode);
      onChange(drafts[nextMode]);
    }
  }

  return (
    <View style={styles.fields}>
      <SegmentedControl
        accessibilityLabel="Run target"
        options={MODE_OPTIONS}
        value={mode}
        onChange={selectMode}
      />
      {mode === 'target' && (
        <TargetField
          {...fieldProps}
          label={`Distance in ${units}`}
          placeholder="Any distance"
          initialText={distanceMeters ? formatTaskDistance(distanceMeters, units, formatter) : ''}
          schema={createTargetFieldSchema(units)}
          onChange={(meters) => onChange({ kind: 'run', distanceMeters: meters })}
        />
      )}
      {mode === 'time' && (
        <TargetField
          {...fieldProps}
          label="Minutes"
          placeholder="Any length"
          initialText={durationSeconds ? formatter.formatNumber(durationSeconds / 60) : ''}
          schema={targetMinutesFieldSchema}
          onChange={(seconds) =>
            onChange(seconds === null ? OPEN_RUN : { ...OPEN_RUN, durationSeconds: seconds })
          }
        />
      )}
      {workout && (
        <WorkoutFields
          workout={workout}
          onChange={(changedWorkout) => onChange({ ...OPEN_RUN, workout: changedWorkout })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.md } });
