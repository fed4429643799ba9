import { View } from 'react-native';

import { useSettings } from '@/features/core';
import { WorkoutChart } from '@/features/workouts';
import { Text } from '@/shared/components/Text';
import { formatDuration } from '@/shared/domain/formatter';
import { getWorkoutSteps } from '@/shared/domain/recording/workout';
import {
  describeStepLength,
  getRoleName,
  getStepDistance,
  getStepTitle,
} from '@/shared/domain/recording/workoutText';
import type { RunTotals } from '@/shared/domain/runs/run';
import { toUnitDistance } from '@/shared/domain/runs/units';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { getFittedFigureStyle } from '../getFittedFigureStyle';
import { useActiveRun, type CurrentStep } from '../hooks/useActiveRun';
import { LiveFigure } from './LiveFigure';

const UNIT_WIDTH = 48;
const CHART_HEIGHT_EMS = 0.34;

interface LiveStepProps extends CurrentStep {
  totals: RunTotals;
  width: number;
  maxFontSize: number;
}

/** The workout's current step: its name, what remains of it, and what follows. */
export function LiveStep({ workout, step, stepIndex, totals, width, maxFontSize }: LiveStepProps) {
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  const startMeters = useActiveRun((run) => run.stepStart.meters) ?? 0;
  const startSeconds = useActiveRun((run) => run.stepStart.seconds) ?? 0;

  function formatRemainder() {
    const { length } = step;
    if (length.kind === 'time') {
      return { value: formatDuration(startSeconds + length.seconds - totals.movingSeconds) };
    }
    const meters = Math.max(0, startMeters + length.meters - totals.distanceMeters);
    const { unit } = getStepDistance(length.meters, units);
    return unit === 'm'
      ? { unit, value: formatter.formatNumber(meters) }
      : { unit, value: formatter.formatNumber(toUnitDistance(meters, unit), 2) };
  }

  const remainder = formatRemainder();
  const nextStep = getWorkoutSteps(workout)[stepIndex + 1];
  const nextText = nextStep
    ? `${getRoleName(workout, nextStep.role).toLowerCase()} ${describeStepLength(nextStep.length, units, formatter)}`
    : 'you’re done';
  return (
    <>
      <View>
        <Text variant="title" color="accentText" isCentered aria-live="polite">
          {getStepTitle(workout, step, formatter)}
        </Text>
        <LiveFigure
          {...remainder}
          label={`To go, then ${nextText}`}
          valueStyle={getFittedFigureStyle(remainder.value, width - UNIT_WIDTH, maxFontSize)}
        />
      </View>
      <WorkoutChart
        workout={workout}
        stepIndex={stepIndex}
        height={maxFontSize * CHART_HEIGHT_EMS}
      />
    </>
  );
}
