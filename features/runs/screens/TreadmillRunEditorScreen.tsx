import { valibotResolver } from '@hookform/resolvers/valibot';
import { Controller, useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { showLinkedTaskToast, useEditor, useServices, useSettings } from '@/features/core';
import { addTreadmillRun } from '@/repositories/runs/addTreadmillRun';
import { DateRow } from '@/shared/components/calendar/DateRow';
import { FormScreen } from '@/shared/components/FormScreen';
import { FormTextField } from '@/shared/components/FormTextField';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { Text } from '@/shared/components/Text';
import { Tile } from '@/shared/components/Tile';
import { PALETTE } from '@/shared/constants/colors';
import { createTreadmillRunSchema } from '@/shared/domain/runs/treadmillRun';
import { formatPace } from '@/shared/domain/runs/units';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { DurationField } from '../components/DurationField';

export function TreadmillRunEditorScreen() {
  const services = useServices();
  const { units } = useSettings();
  const { today } = useLocalContext();
  const schema = createTreadmillRunSchema(units, today);
  const form = useForm({
    resolver: valibotResolver(schema),
    defaultValues: { date: today, distance: '', duration: { hours: '', minutes: '', seconds: '' } },
  });
  const editor = useEditor(form);
  const parsed = v.safeParse(schema, useWatch({ control: form.control }));
  const { duration, distance } = parsed.success ? parsed.output : { duration: 0, distance: 0 };

  async function saveRun() {
    showLinkedTaskToast(services, [await addTreadmillRun(services, form.getValues(), units)]);
  }

  return (
    <FormScreen title="Treadmill run" onSave={() => editor.save(saveRun)}>
      <FormTextField
        control={form.control}
        name="distance"
        label={`Distance (${units})`}
        placeholder="0"
        inputMode="decimal"
        autoFocus
      />
      <Controller
        control={form.control}
        name="duration"
        render={({ field, fieldState }) => (
          <DurationField
            value={field.value}
            onChange={field.onChange}
            errorMessage={fieldState.error?.message}
          />
        )}
      />
      <RowGroup>
        <Controller
          control={form.control}
          name="date"
          render={({ field }) => (
            <DateRow title="Date" value={field.value} onChange={field.onChange} isPastOnly />
          )}
        />
        <ListRow
          title="Average pace"
          value={`${formatPace(duration, distance, units)} /${units}`}
          leading={<Tile icon="zap" color={PALETTE.amber.light} />}
        />
      </RowGroup>
      <Text variant="detail" color="textSecondary">
        A treadmill run counts in your weekly and monthly totals. Personal bests come from runs with
        GPS.
      </Text>
    </FormScreen>
  );
}
