import { useState, type Ref } from 'react';
import * as v from 'valibot';

import { useSettings } from '@/features/core';
import { TextField } from '@/shared/components/TextField';
import type { TextInputHandle } from '@/shared/components/TextInput';
import { formatTaskDistance } from '@/shared/domain/planner/labels';
import { createTargetFieldSchema } from '@/shared/domain/recording/target';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

interface DistanceFieldProps {
  ref: Ref<TextInputHandle>;
  distanceMeters: number | null;
  /** True once the form has rejected the value. */
  isInvalid: boolean;
  /** Receives null for blank text, and NaN for text that is not a valid run target. */
  onChange: (distanceMeters: number | null) => void;
}

/** The stored distance changes only with the text, so a change of units never rounds it. */
export function DistanceField({ ref, distanceMeters, isInvalid, onChange }: DistanceFieldProps) {
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  const [text, setText] = useState(
    distanceMeters === null ? '' : formatTaskDistance(distanceMeters, units, formatter),
  );
  const schema = createTargetFieldSchema(units);

  function changeText(input: string) {
    setText(input);
    const result = v.safeParse(schema, input);
    const meters = result.success ? result.output : NaN;
    onChange(input.trim() === '' ? null : meters);
  }

  return (
    <TextField
      ref={ref}
      label={`Distance in ${units}`}
      placeholder="Any distance"
      inputMode="decimal"
      value={text}
      onChangeText={changeText}
      errorMessage={isInvalid ? v.safeParse(schema, text).issues?.[0].message : undefined}
    />
  );
}
