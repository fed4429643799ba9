import { useServices } from '@/features/core';
import type { ExerciseCategory } from '@/shared/domain/training/exerciseCategory';
import { useCreatedRecord } from '@/shared/hooks/useCreatedRecord';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

/**
 * Returns a function that opens the editor of a new category. Calls `onCreated` once that category
 * appears in `categories`, which must come from a live query.
 */
export function useCategoryCreation(
  categories: readonly ExerciseCategory[],
  onCreated: (categoryId: string) => void,
): () => void {
  const navigation = useStackNavigation();
  const { generateId } = useServices();
  const watchCategory = useCreatedRecord(categories, onCreated);
  return () => {
    const categoryId = generateId();
    watchCategory(categoryId);
    navigation.navigate('ExerciseCategoryEditor', { categoryId });
  };
}
