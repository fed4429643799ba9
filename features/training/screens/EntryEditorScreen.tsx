import { combineQueries, useLiveQuery, useQueryOnce } from '@/features/core';
import { loadExerciseCategories } from '@/repositories/training/categories';
import { loadEntryEditorData } from '@/repositories/training/entries';
import { loadLatestExercises } from '@/repositories/training/exercises';
import { FormFallback } from '@/shared/components/FormFallback';
import type { ScreenProps } from '@/shared/types/navigation';

import { EntryForm } from '../components/EntryForm';

export function EntryEditorScreen({ route: { params } }: ScreenProps<'ExerciseEntryEditor'>) {
  const preset = 'entryId' in params ? {} : params;
  const query = useQueryOnce(loadEntryEditorData, 'entryId' in params ? params.entryId : null);
  const categoryQuery = useLiveQuery(loadExerciseCategories);
  const exerciseQuery = useQueryOnce(loadLatestExercises);
  if (!query.data || !categoryQuery.data || !exerciseQuery.data) {
    return <FormFallback query={combineQueries([query, categoryQuery, exerciseQuery])} />;
  }
  const { entry, exercises, drafts, defaultCategoryId } = query.data;
  // Start on a task returns to the entry that was begun from it.
  const draft = drafts.find(({ id, taskId }) =>
    'entryId' in params ? id === params.entryId : taskId === params.taskId,
  );
  return (
    <EntryForm
      entry={entry}
      exercises={exercises}
      draft={draft ?? null}
      defaults={{ ...preset, categoryId: preset.categoryId ?? defaultCategoryId }}
      categories={categoryQuery.data}
      latestExercises={exerciseQuery.data}
    />
  );
}
