import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { showDeletionToast, showLinkedTaskToast, useEditor, useServices } from '@/features/core';
import { deleteExerciseEntry, saveExerciseEntry } from '@/repositories/training/entries';
import { Button } from '@/shared/components/Button';
import { PastDateTimeField } from '@/shared/components/calendar/PastDateTimeField';
import { Field } from '@/shared/components/Field';
import { FormScreen } from '@/shared/components/FormScreen';
import { FormTextField } from '@/shared/components/FormTextField';
import { MinutesField } from '@/shared/components/MinutesField';
import type { LocalDate } from '@/shared/domain/localDate';
import { getInitialDateTime } from '@/shared/domain/recordTime';
import type { ExerciseCategory } from '@/shared/domain/training/exerciseCategory';
import {
  createEntryFormSchema,
  getEntryTime,
  type ExerciseEntry,
  type ExerciseEntryInput,
} from '@/shared/domain/training/exerciseEntry';

import { useCategoryCreation } from '../hooks/useCategoryCreation';
import { CategoryPicker } from './CategoryPicker';

const PRESET_MINUTES = [15, 20, 30, 45, 60];

interface EntryFormProps {
  /** Null for a new entry. */
  entry: ExerciseEntry | null;
  categories: readonly ExerciseCategory[];
  defaultCategoryId: string | null;
  defaultDate?: LocalDate;
}

export function EntryForm({ entry, categories, defaultCategoryId, defaultDate }: EntryFormProps) {
  const services = useServices();
  const { clock, adapters } = services;
  const [entryId] = useState(() => entry?.id ?? services.generateId());
  const [defaultValues] = useState(() => ({
    categoryId: entry?.categoryId ?? defaultCategoryId ?? '',
    dateTime: getInitialDateTime(clock, getEntryTime(entry), defaultDate),
    minutes: String(entry?.minutes ?? ''),
    count: String(entry?.count ?? ''),
    note: entry?.note ?? '',
    exercises: [],
  }));
  const form = useForm({
    resolver: valibotResolver(createEntryFormSchema(clock, entry)),
    defaultValues,
  });
  const { control } = form;
  const editor = useEditor(form);
  const category = useController({ control, name: 'categoryId' });
  const dateTime = useController({ control, name: 'dateTime' });
  const createCategory = useCategoryCreation(categories, category.field.onChange);

  async function saveEntry(input: ExerciseEntryInput) {
    showLinkedTaskToast(services, [await saveExerciseEntry(services, entryId, input)]);
  }

  async function deleteEntry(storedEntry: ExerciseEntry) {
    showDeletionToast(services, await deleteExerciseEntry(services, storedEntry.id), (count) =>
      count === 1 ? 'Entry deleted' : `${count} entries deleted`,
    );
  }

  return (
    <FormScreen title={entry ? 'Edit entry' : 'New entry'} onSave={() => editor.save(saveEntry)}>
      <Field label="Category" errorMessage={category.fieldState.error?.message}>
        <CategoryPicker
          categories={categories}
          value={category.field.value}
          onChange={category.field.onChange}
          onCreate={createCategory}
        />
      </Field>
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
      <FormTextField control={control} name="note" label="Note" placeholder="Optional" multiline />
      {entry && (
        <Button
          label="Delete entry"
          icon="trash-2"
          variant="danger"
          onPress={() => editor.writeAndClose(() => deleteEntry(entry))}
        />
      )}
    </FormScreen>
  );
}
