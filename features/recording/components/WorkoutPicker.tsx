import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/features/core';
import { WorkoutChart, WorkoutFields } from '@/features/workouts';
import { Text } from '@/shared/components/Text';
import { SPACING } from '@/shared/constants/layout';
import { estimateWorkout, type Workout } from '@/shared/domain/recording/workout';
import { describeWorkout } from '@/shared/domain/recording/workoutText';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

const CHART_HEIGHT = 56;

interface WorkoutPickerProps {
  workout: Workout;
  onChange: (workout: Workout) => void;
}

export function WorkoutPicker({ workout, onChange }: WorkoutPickerProps) {
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  const minutes = Math.max(1, Math.round(estimateWorkout(workout).seconds / 60));
  return (
    <View style={styles.picker}>
      <View>
        <Text variant="display" isCentered style={styles.title}>
          {describeWorkout(workout, units, formatter)}
        </Text>
        <Text color="textSecondary" isCentered>
          About {formatter.formatCount(minutes, 'minute')}
        </Text>
      </View>
      <WorkoutChart workout={workout} height={CHART_HEIGHT} />
      <WorkoutFields workout={workout} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.md },
  title: { fontSize: 44, lineHeight: 52 },
});
