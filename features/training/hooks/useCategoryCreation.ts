import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/features/core';
import type { ExerciseCategory } from '@/shared/domain/training/exerciseCategory';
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
  const [pendingId, setPendingId] = useState<string | null>(null);
  const createdId = categories.find(({ id }) => id === pendingId)?.id;
  const handleCreated = useEffectEvent(onCreated);

  useEffect(() => {
    if (createdId !== undefined) {
      handleCreated(createdId);
    }
  }, [createdId]);

  return () => {
    const categoryId = generateId();
    setPendingId(categoryId);
    navigation.navigate('ExerciseCategoryEditor', { categoryId });
  };
}
