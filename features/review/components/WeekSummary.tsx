import { StyleSheet, View } from 'react-native';

import { MissionCard } from '@/features/direction';
import type { Comparison, WeeklyReview } from '@/repositories/review/weeklyReview';
import { EmptyState } from '@/shared/components/EmptyState';
import { SPACING } from '@/shared/constants/layout';

import { ActivityCards } from './ActivityCards';
import { AddTaskRow } from './AddTaskRow';
import { PlannedDistanceCard } from './PlannedDistanceCard';
import { RowSection } from './RowSection';
import { TasksDoneCard } from './TasksDoneCard';

function hasValue({ current, previous }: Comparison): boolean {
  return current > 0 || previous > 0;
}

export function WeekSummary({ review }: { review: WeeklyReview }) {
  const { doneCount, distanceMeters, trainingMinutes, meditationMinutes, mantraDayCount } = review;
  const hasActivity = [distanceMeters, trainingMinutes, meditationMinutes, mantraDayCount].some(
    hasValue,
  );
  const hasOtherContent =
    review.missionText !== '' ||
    review.racePlan !== null ||
    review.inactiveAreas.length + review.unusedAreas.length > 0;
  return (
    <>
      <View style={styles.cards}>
        {review.missionText !== '' && <MissionCard text={review.missionText} />}
        {hasValue(doneCount) && <TasksDoneCard review={review} />}
        {hasActivity && (
          <View style={styles.grid}>
            <ActivityCards review={review} />
          </View>
        )}
        {!hasValue(doneCount) && !hasActivity && (
          <EmptyState
            motif={hasOtherContent ? undefined : 'direction'}
            title="A quiet week"
            message="Tasks you finish, runs, training, calm and mantra days gather here."
          />
        )}
        <PlannedDistanceCard review={review} />
      </View>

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
  cards: { gap: SPACING.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
