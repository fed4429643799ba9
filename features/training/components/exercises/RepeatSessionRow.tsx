import { useWatch } from 'react-hook-form';

import { useLiveQuery } from '@/features/core';
import { loadLastSession, type LastSession } from '@/repositories/training/exercises';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { Tile } from '@/shared/components/Tile';
import { PALETTE } from '@/shared/constants/colors';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import type { EntryFormHandle } from '../../entryControl';
import { toExerciseFields } from '../../exerciseText';

/** Fills the form from the category's last session. Renders nothing if that had no exercises. */
export function RepeatSessionRow({ form }: { form: EntryFormHandle }) {
  const { formatter } = useLocalContext();
  const categoryId = useWatch({ control: form.control, name: 'categoryId' });
  const session = useLiveQuery(loadLastSession, categoryId).data;
  if (!session) {
    return null;
  }

  function repeatSession({ minutes, exercises }: LastSession) {
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    form.setValue('minutes', form.getValues('minutes') || String(minutes), options);
    form.setValue(
      'exercises',
      exercises.map((exercise) => toExerciseFields(exercise, formatter)),
      options,
    );
  }

  const names = session.exercises.map(({ name }) => name).join(', ');
  return (
    <RowGroup>
      <ListRow
        title="Repeat last session"
        subtitle={`${formatter.formatRelativeDate(session.date, 'short')} · ${names}`}
        leading={<Tile icon="repeat" color={PALETTE.green.light} />}
        onPress={() => repeatSession(session)}
      />
    </RowGroup>
  );
}
