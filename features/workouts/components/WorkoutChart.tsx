import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/shared/constants/layout';
import {
  estimateStep,
  getWorkoutSteps,
  type StepRole,
  type Workout,
} from '@/shared/domain/recording/workout';
import { useTheme } from '@/shared/hooks/useTheme';

const HEIGHT_FRACTIONS: Record<StepRole, number> = {
  warmUp: 0.45,
  work: 1,
  recovery: 0.26,
  coolDown: 0.45,
};

/** The gaps share this width, so that 101 steps still fit a small phone. */
const TOTAL_GAP_WIDTH = 60;

interface WorkoutChartProps {
  workout: Workout;
  height: number;
  /** The steps after this one are grey. Default: none is. */
  stepIndex?: number;
}

/** A workout's steps as bars. Decorative: the text beside it says the same. */
export function WorkoutChart({ workout, height, stepIndex = Infinity }: WorkoutChartProps) {
  const { colors } = useTheme();
  const steps = getWorkoutSteps(workout);
  const gap = Math.min(SPACING.xs, TOTAL_GAP_WIDTH / steps.length);
  return (
    <View aria-hidden style={[styles.chart, { height, gap }]}>
      {steps.map((step, index) => {
        const reachedColor = step.role === 'work' ? colors.accentText : colors.accentMuted;
        const barStyle = {
          // The root keeps a short step visible beside a long one.
          flex: Math.sqrt(estimateStep(workout, step).seconds),
          height: height * HEIGHT_FRACTIONS[step.role],
          backgroundColor: index > stepIndex ? colors.border : reachedColor,
        };
        return <View key={index} style={[styles.bar, barStyle]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  bar: { borderRadius: SPACING.xs },
});
