import { valibotResolver } from '@hookform/resolvers/valibot';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { useEditor, useQueryOnce, useServices } from '@/features/core';
import { deleteLifeArea, loadLifeAreas, saveLifeArea } from '@/repositories/direction/lifeAreas';
import { Button } from '@/shared/components/Button';
import { ColorPicker } from '@/shared/components/ColorPicker';
import { FormFallback } from '@/shared/components/FormFallback';
import { FormScreen } from '@/shared/components/FormScreen';
import { FormTextField } from '@/shared/components/FormTextField';
import { IconPicker } from '@/shared/components/IconPicker';
import { confirmDestructiveAction } from '@/shared/components/overlays/dialogStore';
import { getNextColor } from '@/shared/constants/colors';
import { createLifeAreaFormSchema, type LifeArea } from '@/shared/domain/direction/lifeArea';
import type { ScreenProps } from '@/shared/types/navigation';

function LifeAreaForm({ lifeAreaId, areas }: { lifeAreaId: string; areas: LifeArea[] }) {
  const services = useServices();
  const area = areas.find(({ id }) => id === lifeAreaId);
  const otherAreas = areas.filter((other) => other !== area);
  const form = useForm({
    resolver: valibotResolver(createLifeAreaFormSchema(otherAreas)),
    defaultValues: {
      name: area?.name ?? '',
      description: area?.description ?? '',
      color: area?.color ?? getNextColor(otherAreas.map(({ color }) => color)),
      icon: area?.icon ?? null,
    },
  });
  const selectedColor = useWatch({ control: form.control, name: 'color' });
  const editor = useEditor(form);

  async function confirmDelete(name: string) {
    const isConfirmed = await confirmDestructiveAction({
      title: `Delete “${name}”?`,
      message: 'Its tasks are kept, without a life area.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      editor.writeAndClose(() => deleteLifeArea(services, lifeAreaId));
    }
  }

  return (
    <FormScreen
      title={area ? 'Edit life area' : 'New life area'}
      onSave={() => editor.save((input) => saveLifeArea(services, lifeAreaId, input))}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Health, Work, Family…"
        autoFocus={!area}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <FormTextField
        control={form.control}
        name="description"
        label="Description"
        placeholder="Where are you heading here? (optional)"
        multiline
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
          <IconPicker value={field.value ?? null} color={selectedColor} onChange={field.onChange} />
        )}
      />
      {area && (
        <Button
          label="Delete life area"
          icon="trash-2"
          variant="danger"
          onPress={() => void confirmDelete(area.name)}
        />
      )}
    </FormScreen>
  );
}

export function LifeAreaEditorScreen({ route }: ScreenProps<'LifeAreaEditor'>) {
  const areas = useQueryOnce(loadLifeAreas);
  return areas.data ? (
    <LifeAreaForm lifeAreaId={route.params.lifeAreaId} areas={areas.data} />
  ) : (
    <FormFallback query={areas} />
  );
}
