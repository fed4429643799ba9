import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CategoryUsage } from '@/repositories/training/categories';
import { Button } from '@/shared/components/Button';
import { Dialog } from '@/shared/components/overlays/Dialog';
import { SPACING } from '@/shared/constants/layout';
import type { ExerciseCategory } from '@/shared/domain/training/exerciseCategory';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { useCategoryCreation } from '../hooks/useCategoryCreation';
import { CategoryPicker } from './CategoryPicker';

interface MoveEntriesDialogProps {
  category: CategoryUsage;
  otherCategories: readonly ExerciseCategory[];
  onConfirm: (targetCategoryId: string) => void;
  onClose: () => void;
}

/** Asks where the entries of a category go before it is deleted. */
export function MoveEntriesDialog({
  category,
  otherCategories,
  onConfirm,
  onClose,
}: MoveEntriesDialogProps) {
  const { formatter } = useLocalContext();
  const isFocused = useIsFocused();
  const [targetId, setTargetId] = useState<string | null>(null);
  const createCategory = useCategoryCreation(otherCategories, setTargetId);
  // A dialog is above every screen, so it would cover the editor of a new category.
  if (!isFocused) {
    return null;
  }
  const entries = formatter.formatCount(category.entryCount, 'entry', 'entries');
  const subject = category.hasLinkedTasks ? `${entries} and linked tasks` : entries;
  return (
    <Dialog
      title={`Delete “${category.name}”?`}
      message={`First choose another category for its ${subject}.`}
      onClose={onClose}
    >
      <View style={styles.picker}>
        <CategoryPicker
          categories={otherCategories}
          value={targetId}
          onChange={setTargetId}
          onCreate={createCategory}
        />
      </View>
      <Button
        label="Move and delete"
        variant="danger"
        isDisabled={targetId === null}
        onPress={() => targetId !== null && onConfirm(targetId)}
      />
      <Button label="Cancel" variant="neutral" onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ picker: { marginBottom: SPACING.md } });
