import { valibotResolver } from '@hookform/resolvers/valibot';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { useEditor, useQueryOnce, useServices } from '@/features/core';
import { loadExerciseCategories, saveExerciseCategory } from '@/repositories/training/categories';
import { ColorPicker } from '@/shared/components/ColorPicker';
import { FormFallback } from '@/shared/components/FormFallback';
import { FormScreen } from '@/shared/components/FormScreen';
import { FormTextField } from '@/shared/components/FormTextField';
import { IconPicker } from '@/shared/components/IconPicker';
import { getNextColor } from '@/shared/constants/colors';
import {
  createUniqueCategorySchema,
  type ExerciseCategory,
} from '@/shared/domain/training/exerciseCategory';
import type { ScreenProps } from '@/shared/types/navigation';

interface CategoryFormProps {
  categoryId: string;
  categories: readonly ExerciseCategory[];
}

function CategoryForm({ categoryId, categories }: CategoryFormProps) {
  const services = useServices();
  const storedCategory = categories.find(({ id }) => id === categoryId);
  const otherCategories = categories.filter(({ id }) => id !== categoryId);
  const form = useForm({
    resolver: valibotResolver(createUniqueCategorySchema(otherCategories)),
    defaultValues: storedCategory ?? {
      id: categoryId,
      name: '',
      color: getNextColor(categories.map((category) => category.color)),
      icon: 'activity' as const,
    },
  });
  const color = useWatch({ control: form.control, name: 'color' });
  const editor = useEditor(form);
  const save = () => editor.save((category) => saveExerciseCategory(services, category));
  return (
    <FormScreen title={storedCategory ? 'Edit category' : 'New category'} onSave={save}>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Strength, Yoga, Swimming…"
        autoFocus={!storedCategory}
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="color"
        render={({ field }) => <ColorPicker value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={form.control}
        name="icon"
        render={({ field }) => (
          <IconPicker value={field.value ?? null} color={color} onChange={field.onChange} />
        )}
      />
    </FormScreen>
  );
}

export function CategoryEditorScreen({ route }: ScreenProps<'ExerciseCategoryEditor'>) {
  const { categoryId } = route.params;
  const query = useQueryOnce(loadExerciseCategories);
  if (!query.data) {
    return <FormFallback query={query} />;
  }
  // A double tap on the opening button passes a second new id to the open screen.
  return <CategoryForm key={categoryId} categoryId={categoryId} categories={query.data} />;
}
