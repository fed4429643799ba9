import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { showDeletionToast, showLinkedTaskToast, useEditor, useServices } from '@/features/core';
import { deleteExerciseEntry, saveExerciseEntry } from '@/repositories/training/entries';
import { Button } from '@/shared/components/Button';
import { FormScreen } from '@/shared/components/FormScreen';
import { FormTextField } from '@/shared/components/FormTextField';
import type { LocalDate } from '@/shared/domain/localDate';
import { getInitialDateTime } from '@/shared/domain/recordTime';
import type { Exercise } from '@/shared/domain/training/exercise';
import type { ExerciseCategory } from '@/shared/domain/training/exerciseCategory';
import {
  createEntryFormSchema,
  getEntryTime,
  type EntryDraft,
  type EntryFields,
  type ExerciseEntry,
  type ExerciseEntryInput,
} from '@/shared/domain/training/exerciseEntry';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { areSetsBlank, toExerciseFields } from '../exerciseText';
import { useCategoryCreation } from '../hooks/useCategoryCreation';
import { useEntryDraft } from '../hooks/useEntryDraft';
import { EntryDetails } from './EntryDetails';
import { ExerciseList } from './exercises/ExerciseList';
import { RepeatSessionRow } from './exercises/RepeatSessionRow';
import { SessionRows } from './exercises/SessionRows';

interface EntryFormProps {
  /** Null for a new entry. */
  entry: ExerciseEntry | null;
  exercises: readonly Exercise[];
  /** Input that was left unsaved when the app was killed. */
  draft: EntryDraft | null;
  defaults: { categoryId: string | null; date?: LocalDate; taskId?: string };
  categories: readonly ExerciseCategory[];
  latestExercises: readonly Exercise[];
}

export function EntryForm(props: EntryFormProps) {
  const { entry, exercises, draft, defaults, categories, latestExercises } = props;
  const services = useServices();
  const { formatter } = useLocalContext();
  const [entryId] = useState(() => entry?.id ?? draft?.id ?? services.generateId());
  const taskId = draft?.taskId ?? defaults.taskId ?? null;
  const [defaultValues] = useState(() => ({
    categoryId: entry?.categoryId ?? defaults.categoryId ?? '',
    dateTime: getInitialDateTime(services.clock, getEntryTime(entry), defaults.date),
    minutes: String(entry?.minutes ?? ''),
    count: exercises.length > 0 ? '' : String(entry?.count ?? ''),
    note: entry?.note ?? '',
    exercises: exercises.map((exercise) => toExerciseFields(exercise, formatter)),
  }));
  const form = useForm<EntryFields, unknown, ExerciseEntryInput>({
    resolver: valibotResolver(createEntryFormSchema(services.clock, entry)),
    defaultValues,
    values: draft?.fields,
    resetOptions: { keepDefaultValues: true },
  });
  const { control } = form;
  const { submitDraft, discardDraft } = useEntryDraft(form, { id: entryId, taskId });
  const editor = useEditor(form, { onDiscard: discardDraft });
  const category = useController({ control, name: 'categoryId' });
  const onCreateCategory = useCategoryCreation(categories, category.field.onChange);
  const hasExercises = useWatch({ control, name: 'exercises' }).length > 0;
  const sharedProps = { control, categories, onCreateCategory };

  function getTitle() {
    // The sets scroll the category's row out of view.
    const categoryName = categories.find(({ id }) => id === category.field.value)?.name;
    if (hasExercises && categoryName !== undefined) {
      return categoryName;
    }
    return entry ? 'Edit entry' : 'New entry';
  }

  async function saveEntry(input: ExerciseEntryInput) {
    const linkedTask = await submitDraft(() => saveExerciseEntry(services, entryId, input, taskId));
    showLinkedTaskToast(services, [linkedTask]);
  }

  /** An exercise that was added and left empty must not block the save. */
  function submitForm() {
    const allExercises = form.getValues('exercises');
    const usedExercises = allExercises.filter((item) => item.name.trim() || !areSetsBlank(item));
    if (usedExercises.length < allExercises.length) {
      form.setValue('exercises', usedExercises, { shouldDirty: true });
    }
    editor.save(saveEntry);
  }

  async function deleteEntry() {
    await discardDraft();
    showDeletionToast(services, await deleteExerciseEntry(services, entryId), (count) =>
      count === 1 ? 'Entry deleted' : `${count} entries deleted`,
    );
  }

  return (
    <FormScreen title={getTitle()} onSave={submitForm}>
      {hasExercises ? (
        <SessionRows {...sharedProps} />
      ) : (
        <EntryDetails {...sharedProps}>{!entry && <RepeatSessionRow form={form} />}</EntryDetails>
      )}
      <ExerciseList control={control} entryId={entryId} latestExercises={latestExercises} />
      <FormTextField control={control} name="note" label="Note" placeholder="Optional" multiline />
      {entry && (
        <Button
          label="Delete entry"
          icon="trash-2"
          variant="danger"
          onPress={() => editor.writeAndClose(deleteEntry)}
        />
      )}
    </FormScreen>
  );
}
