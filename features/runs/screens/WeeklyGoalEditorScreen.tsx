import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';

import { useEditor, useServices, useSettings } from '@/features/core';
import { updateSettings } from '@/repositories/settings';
import { Button } from '@/shared/components/Button';
import { FormScreen } from '@/shared/components/FormScreen';
import { FormTextField } from '@/shared/components/FormTextField';
import { Text } from '@/shared/components/Text';
import { toUnitDistance } from '@/shared/domain/runs/units';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { formatRoundedNumber } from '../runText';
import { createWeeklyGoalSchema } from '../weeklyGoal';

export function WeeklyGoalEditorScreen() {
  const services = useServices();
  const { units, weeklyGoalMeters } = useSettings();
  const { formatter } = useLocalContext();
  const form = useForm({
    resolver: valibotResolver(createWeeklyGoalSchema(units)),
    defaultValues: {
      distance:
        weeklyGoalMeters === null
          ? ''
          : formatRoundedNumber(toUnitDistance(weeklyGoalMeters, units), formatter),
    },
  });
  const editor = useEditor(form);
  const storeGoal = (meters: number | null) =>
    updateSettings(services, { weeklyGoalMeters: meters });

  return (
    <FormScreen
      title="Weekly goal"
      onSave={() => editor.save(({ distance }) => storeGoal(distance))}
    >
      <FormTextField
        control={form.control}
        name="distance"
        label={`Distance a week (${units})`}
        placeholder="20"
        inputMode="decimal"
        autoFocus
      />
      <Text variant="detail" color="textSecondary">
        Your progress shows on the Run tab and in the weekly review. A week runs from Monday to
        Sunday, and walks don’t count.
      </Text>
      {weeklyGoalMeters !== null && (
        <Button
          label="Remove goal"
          variant="danger"
          onPress={() => editor.writeAndClose(() => storeGoal(null))}
        />
      )}
    </FormScreen>
  );
}
