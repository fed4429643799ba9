import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useServices } from '@/features/core';
import { PastDateTimeField } from '@/shared/components/calendar/PastDateTimeField';
import { Field } from '@/shared/components/Field';
import { FormTextField } from '@/shared/components/FormTextField';
import { MinutesField } from '@/shared/components/MinutesField';
import type { ExerciseCategory } from '@/shared/domain/training/exerciseCategory';

import type { EntryControl } from '../entryControl';
import { CategoryPicker } from './CategoryPicker';

const PRESET_MINUTES = [15, 20, 30, 45, 60];

interface EntryDetailsProps {
  control: EntryControl;
  categories: readonly ExerciseCategory[];
  onCreateCategory: () => void;
  /** Shown below the category. */
  children: ReactNode;
}

/** The fields of an entry without exercises. */
export function EntryDetails({
  control,
  categories,
  onCreateCategory,
  children,
}: EntryDetailsProps) {
  const { adapters } = useServices();
  const category = useController({ control, name: 'categoryId' });
  const dateTime = useController({ control, name: 'dateTime' });
  return (
    <>
      <Field label="Category" errorMessage={category.fieldState.error?.message}>
        <CategoryPicker
          categories={categories}
          value={category.field.value}
          onChange={category.field.onChange}
          onCreate={onCreateCategory}
        />
      </Field>
      {children}
      <MinutesField control={control} name="minutes" presetMinutes={PRESET_MINUTES} />
      <PastDateTimeField
        value={dateTime.field.value}
        onChange={dateTime.field.onChange}
        errorMessage={dateTime.fieldState.error?.message}
        TimePicker={adapters.TimePicker}
      />
      <FormTextField
        control={control}
        name="count"
        label="Reps or count"
        placeholder="Optional"
        inputMode="numeric"
      />
    </>
  );
}
