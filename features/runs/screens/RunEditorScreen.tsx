import { valibotResolver } from '@hookform/resolvers/valibot';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { showLinkedTaskToast, useEditor, useQueryOnce, useServices } from '@/features/core';
import { loadRun, updateRunDetails } from '@/repositories/runs/runEdits';
import { PastDateTimeField } from '@/shared/components/calendar/PastDateTimeField';
import { Field } from '@/shared/components/Field';
import { FormScreen } from '@/shared/components/FormScreen';
import { FormTextField } from '@/shared/components/FormTextField';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { Text } from '@/shared/components/Text';
import type { Run } from '@/shared/domain/runs/run';
import { createRunDetailsSchema } from '@/shared/domain/runs/runDetails';
import { applyUtcOffset } from '@/shared/domain/timeZone';
import type { ScreenProps } from '@/shared/types/navigation';

import { FeelingPicker } from '../components/FeelingPicker';
import { RunFallback } from '../components/RunFallback';
import { getRunTitle } from '../runText';

const TITLE = 'Edit run';

const TYPE_OPTIONS = [
  { value: 'run', label: 'Run' },
  { value: 'walk', label: 'Walk' },
] as const;

function RunEditor({ run }: { run: Run }) {
  const services = useServices();
  const form = useForm({
    resolver: valibotResolver(createRunDetailsSchema(run.startedAt)),
    defaultValues: {
      name: run.name ?? '',
      note: run.note ?? '',
      feeling: run.feeling,
      runType: run.runType,
      isExcludedFromBests: run.isExcludedFromBests,
      start: applyUtcOffset(run.startedAt, run.utcOffsetMinutes),
    },
  });
  const { control } = form;
  const editor = useEditor(form);
  const runType = useWatch({ control, name: 'runType' });

  async function saveDetails() {
    showLinkedTaskToast(services, [await updateRunDetails(services, run.id, form.getValues())]);
  }

  return (
    <FormScreen title={TITLE} onSave={() => editor.save(saveDetails)}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder={getRunTitle({ ...run, name: null, runType })}
      />
      <FormTextField control={control} name="note" label="Note" multiline />
      <Controller
        control={control}
        name="feeling"
        render={({ field }) => <FeelingPicker value={field.value} onChange={field.onChange} />}
      />
      <Field label="Type">
        <Controller
          control={control}
          name="runType"
          render={({ field }) => (
            <SegmentedControl
              accessibilityLabel="Type"
              options={TYPE_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        {runType === 'walk' && (
          <Text variant="detail" color="textSecondary">
            Walks and hikes aren’t in your running totals or personal bests.
          </Text>
        )}
        {runType === 'run' && run.source !== 'manual' && (
          <Controller
            control={control}
            name="isExcludedFromBests"
            render={({ field }) => (
              <SwitchRow
                title="Leave out of personal bests"
                subtitle="It still counts in your totals."
                isOn={field.value}
                onChange={field.onChange}
              />
            )}
          />
        )}
      </Field>
      {run.source === 'file' && (
        <Field label="Local start time">
          <Controller
            control={control}
            name="start"
            render={({ field, fieldState }) => (
              <PastDateTimeField
                value={field.value}
                onChange={field.onChange}
                errorMessage={fieldState.error?.message}
                TimePicker={services.adapters.TimePicker}
              />
            )}
          />
          <Text variant="detail" color="textSecondary">
            Correct this if you ran in another time zone.
          </Text>
        </Field>
      )}
    </FormScreen>
  );
}

export function RunEditorScreen({ route }: ScreenProps<'RunEditor'>) {
  const query = useQueryOnce(loadRun, route.params.runId);
  return query.data ? (
    <RunEditor run={query.data} />
  ) : (
    <RunFallback title={TITLE} isModal query={query} />
  );
}
