import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/features/core';
import { Divider } from '@/shared/components/Divider';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { Text } from '@/shared/components/Text';
import { SPACING } from '@/shared/constants/layout';
import { formatDuration } from '@/shared/domain/formatter';
import type { MeasuredStep, MeasuredWorkout } from '@/shared/domain/recording/measureWorkout';
import type { Workout } from '@/shared/domain/recording/workout';
import {
  describeWorkout,
  getRoleName,
  getStepDistance,
} from '@/shared/domain/recording/workoutText';
import { formatPace, toUnitDistance } from '@/shared/domain/runs/units';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

const MAX_FONT_SCALE = 1.3;

function StepRow({ workout, measuredStep }: { workout: Workout; measuredStep: MeasuredStep }) {
  const { units } = useSettings();
  const { formatNumber } = useLocalContext().formatter;
  const { step, meters, seconds } = measuredStep;
  const isWork = step.role === 'work';
  const name = getRoleName(workout, step.role);
  const isInMeters =
    step.length.kind === 'distance'
      ? getStepDistance(step.length.meters, units).unit === 'm'
      : units === 'km' && meters < 1000;
  const cells = [
    isWork ? `${name} ${formatNumber(step.repeatNumber ?? 0)}` : name,
    isInMeters
      ? `${formatNumber(meters)} m`
      : `${formatNumber(toUnitDistance(meters, units), 2)} ${units}`,
    formatDuration(seconds),
    `${formatPace(seconds, meters, units)} /${units}`,
  ];
  return (
    <View accessible role="group" aria-label={cells.join(', ')} style={styles.row}>
      {cells.map((cell, index) => (
        <Text
          key={index}
          variant={isWork ? 'label' : 'detail'}
          color={isWork ? 'text' : 'textSecondary'}
          isTabular
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={CELL_STYLES[index]}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

/** The distance, time and pace of each step that a run reached. */
export function WorkoutStepList({ workout, steps }: MeasuredWorkout) {
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  return (
    <View>
      <SectionHeader title="Steps">
        <Text variant="detail" color="textSecondary">
          {describeWorkout(workout, units, formatter)}
        </Text>
      </SectionHeader>
      {steps.map((measuredStep, index) => (
        <View key={index}>
          {index > 0 && <Divider />}
          <StepRow workout={workout} measuredStep={measuredStep} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm + 2 },
  name: { flex: 5 },
  duration: { flex: 4, textAlign: 'right' },
  figure: { flex: 5, textAlign: 'right' },
});

const CELL_STYLES = [styles.name, styles.figure, styles.duration, styles.figure];
