import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { showLinkedTaskToast, useEditor, useServices } from '@/features/core';
import type { LinkedTask } from '@/repositories/planner/linkedTasks';
import { Button } from '@/shared/components/Button';
import { PastDateTimeField } from '@/shared/components/calendar/PastDateTimeField';
import { FormScreen } from '@/shared/components/FormScreen';
import { FormTextField } from '@/shared/components/FormTextField';
import { MinutesField } from '@/shared/components/MinutesField';
import {
  createSessionFormSchema,
  getStartTime,
  type MeditationSession,
  type MeditationSessionInput,
  type MeditationStart,
} from '@/shared/domain/meditation/meditationSession';
import { getInitialDateTime } from '@/shared/domain/recordTime';

const PRESET_MINUTES = [5, 10, 15, 20, 30];

interface SessionFormProps {
  title: string;
  /** The session being edited, the timer being saved, or null for a new session. */
  storedRecord: (MeditationStart & Partial<MeditationSession>) | null;
  onSave: (input: MeditationSessionInput) => Promise<LinkedTask | null>;
  /** The form closes when `onPress` resolves, unless it resolves to `'stay'`. */
  deleteAction?: { label: string; onPress: () => Promise<'stay' | undefined> | Promise<void> };
  /** Shown above the fields. */
  children?: ReactNode;
}

export function SessionForm({
  title,
  storedRecord,
  onSave,
  deleteAction,
  children,
}: SessionFormProps) {
  const services = useServices();
  const [defaultValues] = useState(() => ({
    minutes: String(storedRecord?.minutes ?? ''),
    dateTime: getInitialDateTime(services.clock, getStartTime(storedRecord)),
    note: storedRecord?.note ?? '',
  }));
  const form = useForm({
    resolver: valibotResolver(createSessionFormSchema(services.clock, storedRecord)),
    defaultValues,
  });
  const { control } = form;
  const editor = useEditor(form);
  const { field: dateTimeField, fieldState } = useController({ control, name: 'dateTime' });

  async function saveSession(input: MeditationSessionInput) {
    showLinkedTaskToast(services, [await onSave(input)]);
  }

  return (
    <FormScreen title={title} onSave={() => editor.save(saveSession)}>
      {children}
      <MinutesField control={control} name="minutes" presetMinutes={PRESET_MINUTES} />
      <PastDateTimeField
        value={dateTimeField.value}
        onChange={dateTimeField.onChange}
        errorMessage={fieldState.error?.message}
        TimePicker={services.adapters.TimePicker}
      />
      <FormTextField control={control} name="note" label="Note" placeholder="Optional" multiline />
      {deleteAction && (
        <Button
          label={deleteAction.label}
          icon="trash-2"
          variant="danger"
          onPress={() => editor.writeAndClose(deleteAction.onPress)}
        />
      )}
    </FormScreen>
  );
}
