import { useState } from 'react';
import * as v from 'valibot';

import { useSettings } from '@/features/core';
import { LifeAreaRow, PickerRow, WeekdayPicker } from '@/features/planner';
import type { PlanDefaults } from '@/repositories/racePlan/planDefaults';
import { Button } from '@/shared/components/Button';
import { DateRow } from '@/shared/components/calendar/DateRow';
import { FieldError } from '@/shared/components/FieldError';
import { RowGroup } from '@/shared/components/RowGroup';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { StackScreen } from '@/shared/components/StackScreen';
import { Text } from '@/shared/components/Text';
import { TextField } from '@/shared/components/TextField';
import { PALETTE } from '@/shared/constants/colors';
import type { LifeArea } from '@/shared/domain/direction/lifeArea';
import { parseDecimal } from '@/shared/domain/fieldSchemas';
import { formatWeekday } from '@/shared/domain/planner/labels';
import {
  planChoicesSchema,
  RACES,
  SHORT_RACE_NAMES,
  type PlanChoices,
} from '@/shared/domain/racePlan/racePlan';
import { canPrepare, isTooFar } from '@/shared/domain/racePlan/readiness';
import { METERS_PER_UNIT, UNIT_NAMES } from '@/shared/domain/runs/units';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { usePlanText } from '../usePlanText';
import { TooNearBanner } from './TooNearBanner';

const RACE_OPTIONS = RACES.map((race) => ({ value: race, label: SHORT_RACE_NAMES[race] }));

interface PlanFormProps {
  title: string;
  defaults: PlanDefaults;
  lifeAreas: readonly LifeArea[];
}

export function PlanForm({ title, defaults, lifeAreas }: PlanFormProps) {
  const navigation = useStackNavigation();
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  const { formatAmount } = usePlanText();
  const [choices, setChoices] = useState<PlanChoices>(defaults);
  const [distanceText, setDistanceText] = useState(formatAmount(defaults.startingMeters));
  const updateChoices = (changes: Partial<PlanChoices>) =>
    setChoices((previous) => ({ ...previous, ...changes }));

  const startingMeters = Math.round(parseDecimal(distanceText) * METERS_PER_UNIT[units]);
  const request = { ...defaults, ...choices, startingMeters, units };
  const { issues } = v.safeParse(planChoicesSchema, request);
  const errors = issues && v.flatten<typeof planChoicesSchema>(issues).nested;
  const isValid = !issues && !isTooFar(request);
  const isPossible = isValid && canPrepare(request);

  function setWeekdays(weekdays: number[]) {
    const { longRunWeekday } = choices;
    const isLongRunKept = weekdays.includes(longRunWeekday);
    updateChoices({
      weekdays,
      longRunWeekday: isLongRunKept ? longRunWeekday : (weekdays.at(-1) ?? longRunWeekday),
    });
  }

  return (
    <StackScreen
      title={title}
      isModal
      footer={
        <Button
          label="Preview plan"
          size="large"
          isDisabled={!isPossible}
          onPress={() => navigation.navigate('RacePlanPreview', { request })}
        />
      }
    >
      <ScrollContent>
        <SegmentedControl
          accessibilityLabel="Race distance"
          options={RACE_OPTIONS}
          value={choices.race}
          onChange={(race) => updateChoices({ race })}
        />
        {isValid && !isPossible && <TooNearBanner request={request} onChange={updateChoices} />}
        <RowGroup>
          <DateRow
            title="Race day"
            value={choices.raceDate}
            minDate={defaults.resumeDate}
            onChange={(raceDate) => updateChoices({ raceDate })}
          />
          <PickerRow
            title="Long run"
            icon="sunrise"
            color={PALETTE.amber.light}
            options={choices.weekdays.map((weekday) => ({
              value: String(weekday),
              label: formatWeekday(weekday, 'weekday', formatter),
            }))}
            value={String(choices.longRunWeekday)}
            onChange={(weekday) => updateChoices({ longRunWeekday: Number(weekday) })}
          />
          {/* A task counts as edited if its area differs from the plan's, so a rebuild keeps it. */}
          {!defaults.isRebuild && (
            <LifeAreaRow
              lifeAreas={lifeAreas}
              value={choices.lifeAreaId}
              onChange={(lifeAreaId) => updateChoices({ lifeAreaId })}
            />
          )}
        </RowGroup>
        {isTooFar(request) && <FieldError message="Choose a race day within the next year." />}
        <WeekdayPicker
          label="Running days"
          value={choices.weekdays}
          errorMessage={errors?.weekdays?.[0]}
          onChange={setWeekdays}
        />
        <TextField
          label={`Your ${UNIT_NAMES[units].plural} a week now`}
          inputMode="decimal"
          selectTextOnFocus
          value={distanceText}
          errorMessage={errors?.startingMeters?.[0]}
          onChangeText={setDistanceText}
        />
        <Text variant="caption" color="textSecondary">
          This comes from your last four weeks of runs. Change it if you ran more than you recorded.
        </Text>
      </ScrollContent>
    </StackScreen>
  );
}
