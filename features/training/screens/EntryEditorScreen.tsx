import { combineQueries, useLiveQuery, useQueryOnce } from '@/features/core';
import { loadExerciseCategories } from '@/repositories/training/categories';
import { loadEntryEditorData } from '@/repositories/training/entries';
import { FormFallback } from '@/shared/components/FormFallback';
import type { ScreenProps } from '@/shared/types/navigation';

import { EntryForm } from '../components/EntryForm';

export function EntryEditorScreen({ route: { params } }: ScreenProps<'ExerciseEntryEditor'>) {
  const preset = 'entryId' in params ? {} : params;
  const query = useQueryOnce(loadEntryEditorData, 'entryId' in params ? params.entryId : null);
  const categoryQuery = useLiveQuery(loadExerciseCategories);
  if (!query.data || !categoryQuery.data) {
    return <FormFallback query={combineQueries([query, categoryQuery])} />;
  }
  return (
    <EntryForm
      entry={query.data.entry}
      categories={categoryQuery.data}
      defaultCategoryId={preset.categoryId ?? query.data.defaultCategoryId}
      defaultDate={preset.date}
    />
  );
}
