import { Fragment, useState } from 'react';
import { View } from 'react-native';

import { runWrite, useLiveQuery, useServices } from '@/features/core';
import {
  deleteExerciseCategory,
  loadCategoryUsage,
  type CategoryUsage,
} from '@/repositories/training/categories';
import { Divider } from '@/shared/components/Divider';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { confirmDestructiveAction } from '@/shared/components/overlays/dialogStore';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { StackScreen } from '@/shared/components/StackScreen';
import type { ScreenProps } from '@/shared/types/navigation';

import { CategoryRow } from '../components/CategoryRow';
import { MoveEntriesDialog } from '../components/MoveEntriesDialog';

export function CategoriesScreen({ navigation }: ScreenProps<'ExerciseCategories'>) {
  const services = useServices();
  const query = useLiveQuery(loadCategoryUsage);
  const categories = query.data;
  const [categoryToMove, setCategoryToMove] = useState<CategoryUsage | null>(null);

  function openEditor(categoryId: string) {
    navigation.navigate('ExerciseCategoryEditor', { categoryId });
  }

  async function requestDelete(category: CategoryUsage) {
    if (category.entryCount > 0) {
      setCategoryToMove(category);
      return;
    }
    const isConfirmed = await confirmDestructiveAction({
      title: `Delete “${category.name}”?`,
      message: category.hasLinkedTasks
        ? 'It has no entries. Tasks linked to it are kept, without the link.'
        : 'It has no entries.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      await runWrite(() => deleteExerciseCategory(services, category.id, null));
    }
  }

  return (
    <StackScreen
      title="Categories"
      actions={
        <IconButton
          icon="plus"
          variant="primary"
          accessibilityLabel="Add category"
          onPress={() => openEditor(services.generateId())}
        />
      }
    >
      <ScrollContent>
        {!categories && <QueryFallback query={query} />}
        {categories?.length === 0 && (
          <EmptyState
            motif="training"
            title="No categories yet"
            message="Name the kinds of exercise you do, such as Strength, Yoga or Swimming."
            action={{
              label: 'Add your first category',
              icon: 'plus',
              onPress: () => openEditor(services.generateId()),
            }}
          />
        )}
        <View>
          {categories?.map((category, index) => (
            <Fragment key={category.id}>
              {index > 0 && <Divider />}
              <CategoryRow
                category={category}
                onEdit={() => openEditor(category.id)}
                onDelete={() => void requestDelete(category)}
              />
            </Fragment>
          ))}
        </View>
      </ScrollContent>
      {categories && categoryToMove && (
        <MoveEntriesDialog
          category={categoryToMove}
          otherCategories={categories.filter(({ id }) => id !== categoryToMove.id)}
          onClose={() => setCategoryToMove(null)}
          onConfirm={(targetId) => {
            setCategoryToMove(null);
            void runWrite(() => deleteExerciseCategory(services, categoryToMove.id, targetId));
          }}
        />
      )}
    </StackScreen>
  );
}
