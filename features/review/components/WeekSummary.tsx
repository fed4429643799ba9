import { StyleSheet, View } from 'react-native';

import { MissionCard } from '@/features/direction';
import type { Comparison, WeeklyReview } from '@/repositories/review/weeklyReview';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListRow } from '@/shared/components/ListRow';
import { Tile } from '@/shared/components/Tile';
import { SPACING } from '@/shared/constants/layout';
import type { LifeArea } from '@/shared/domain/direction/lifeArea';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { ActivityCards } from './ActivityCards';
import { RowSection } from './RowSection';
import { TasksDoneCard } from './TasksDoneCard';

function hasValue({ current, previous }: Comparison): boolean {
  return current > 0 || previous > 0;
}

function AddTaskRow({ area: { id, name, color } }: { area: LifeArea }) {
  const navigation = useStackNavigation();
  return (
    <ListRow
      title={name}
      leading={<Tile name={name} color={color} />}
      trailing={
        <Button
          label="Add task"
          accessibilityLabel={`Add task to ${name}`}
          icon="plus"
          variant="tonal"
          onPress={() => navigation.navigate('TaskEditor', { lifeAreaId: id })}
        />
      }
    />
  );
}

export function WeekSummary({ review }: { review: WeeklyReview }) {
  const { doneCount, distanceMeters, trainingMinutes, meditationMinutes, mantraDayCount } = review;
  const figures = [doneCount, distanceMeters, trainingMinutes, meditationMinutes, mantraDayCount];
  return (
    <>
      {review.missionText !== '' && <MissionCard text={review.missionText} />}
      {figures.some(hasValue) ? (
        <View style={styles.grid}>
          {hasValue(doneCount) && (
            <View style={styles.fullWidth}>
              <TasksDoneCard review={review} />
            </View>
          )}
          <ActivityCards review={review} />
        </View>
      ) : (
        <EmptyState
          icon="calendar"
          timeOfDay="evening"
          title="A quiet week"
          message="Tasks you finish, runs, training, calm and mantra days gather here."
        />
      )}
      <RowSection
        title="Resting for now"
        message="Quiet for two weeks. Add a small step when you’re ready."
        items={review.inactiveAreas}
        renderItem={(area) => <AddTaskRow area={area} />}
      />
      <RowSection
        title="Ready when you are"
        message="No tasks here yet. What could a first step be?"
        items={review.unusedAreas}
        renderItem={(area) => <AddTaskRow area={area} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  fullWidth: { width: '100%' },
});
