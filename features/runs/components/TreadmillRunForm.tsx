import { valibotResolver } from '@hookform/resolvers/valibot';
import { Controller, useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { showLinkedTaskToast, useEditor, useServices, useSettings } from '@/features/core';
import { addTreadmillRun } from '@/repositories/runs/addTreadmillRun';
import { updateTypedRun } from '@/repositories/runs/runEdits';
import { DateRow } from '@/shared/components/calendar/DateRow';
import { FormScreen } from '@/shared/components/FormScreen';
import { FormTextField } from '@/shared/components/FormTextField';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { Text } from '@/shared/components/Text';
import { Tile } from '@/shared/components/Tile';
import { PALETTE } from '@/shared/constants/colors';
import { formatDuration } from '@/shared/domain/formatter';
import type { Run } from '@/shared/domain/runs/run';
import { getUnsaveableReason } from '@/shared/domain/runs/saveable';
import { createTreadmillRunSchema, toDurationText } from '@/shared/domain/runs/treadmillRun';
import { formatPace } from '@/shared/domain/runs/units';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { formatRunFigures } from '../runText';
import { DurationField } from './DurationField';

/** Adds a treadmill run if `run` is null. Of a watch run, only the distance can change. */
export function TreadmillRunForm({ run }: { run: Run | null }) {
  const services = useServices();
  const { units } = useSettings();
  const { today, formatter } = useLocalContext();
  const isWatchRun = run?.source === 'watch';
  const schema = createTreadmillRunSchema(units, today, run);
  const form = useForm({
    resolver: valibotResolver(schema),
    defaultValues: {
      date: run?.date ?? today,
      distance:
        run && !getUnsaveableReason(run) ? formatRunFigures(run, units, formatter).distance : '',
      duration: toDurationText(run?.movingSeconds ?? 0),
    },
  });
  const editor = useEditor(form);
  const parsed = v.safeParse(schema, useWatch({ control: form.control }));
  const { duration, distance } = parsed.success ? parsed.output : { duration: 0, distance: 0 };

  async function saveRun() {
    const linkedTask = run
      ? await updateTypedRun(services, run.id, form.getValues(), units)
      : await addTreadmillRun(services, form.getValues(), units);
    showLinkedTaskToast(services, [linkedTask]);
  }

  return (
    <FormScreen
      title={isWatchRun ? 'Run distance' : 'Treadmill run'}
      onSave={() => editor.save(saveRun)}
    >
      <FormTextField
        control={form.control}
        name="distance"
        label={`Distance (${units})`}
        placeholder="0"
        inputMode="decimal"
        autoFocus
      />
      {!isWatchRun && (
        <Controller
          control={form.control}
          name="duration"
          // The limit on speed depends on both fields, and its error is shown by the distance.
          rules={{ deps: 'distance' }}
          render={({ field, fieldState }) => (
            <DurationField
              value={field.value}
              onChange={field.onChange}
              errorMessage={fieldState.error?.message}
            />
          )}
        />
      )}
      <RowGroup>
        {isWatchRun ? (
          <ListRow
            title="Moving time"
            value={formatDuration(run.movingSeconds)}
            leading={<Tile icon="watch" color={PALETTE.blue.light} />}
          />
        ) : (
          <Controller
            control={form.control}
            name="date"
            render={({ field }) => (
              <DateRow title="Date" value={field.value} onChange={field.onChange} isPastOnly />
            )}
          />
        )}
        <ListRow
          title="Average pace"
          value={`${formatPace(duration, distance, units)} /${units}`}
          leading={<Tile icon="zap" color={PALETTE.amber.light} />}
        />
      </RowGroup>
      <Text variant="detail" color="textSecondary">
        A typed distance counts in your totals, and sets no personal best.
      </Text>
    </FormScreen>
  );
}
