import { useState, type Ref } from 'react';
import * as v from 'valibot';

import { TextField } from '@/shared/components/TextField';
import type { TextInputHandle } from '@/shared/components/TextInput';
import { parseDecimal } from '@/shared/domain/fieldSchemas';
import { meditationMinutesSchema } from '@/shared/domain/meditation/meditationTimer';
import type { TaskActivity } from '@/shared/domain/planner/task';

interface MeditationMinutesFieldProps {
  ref: Ref<TextInputHandle>;
  minutes: number | undefined;
  /** True once the form has rejected the value. */
  isInvalid: boolean;
  onChange: (activity: TaskActivity) => void;
}

/** The length of the session that the task starts. Blank text leaves it to Calm's last choice. */
export function MeditationMinutesField({
  ref,
  minutes,
  isInvalid,
  onChange,
}: MeditationMinutesFieldProps) {
  const [text, setText] = useState(String(minutes ?? ''));

  function changeText(input: string) {
    setText(input);
    onChange({ kind: 'meditation', ...(input.trim() !== '' && { minutes: parseDecimal(input) }) });
  }

  return (
    <TextField
      ref={ref}
      label="Minutes"
      placeholder="Your usual length"
      inputMode="numeric"
      value={text}
      onChangeText={changeText}
      errorMessage={
        isInvalid ? v.safeParse(meditationMinutesSchema, minutes).issues?.[0].message : undefined
      }
    />
  );
}
