import { runWrite, useServices } from '@/features/core';
import { startMeditationTimer } from '@/repositories/meditation/timer';
import type { TaskActivity } from '@/shared/domain/planner/task';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { RowAction } from './RowAction';

/** Opens Run Setup, the meditation timer or the training form for a task's activity. */
export function StartActivityButton({
  title,
  activity,
}: {
  title: string;
  activity: TaskActivity;
}) {
  const services = useServices();
  const navigation = useStackNavigation();

  async function startActivity() {
    if (activity.kind === 'run') {
      navigation.navigate('RunSetup', { targetMeters: activity.distanceMeters ?? undefined });
    } else if (activity.kind === 'training') {
      navigation.navigate('ExerciseEntryEditor', { categoryId: activity.categoryId });
    } else if (await runWrite(() => startMeditationTimer(services))) {
      navigation.popTo('Tabs', { screen: 'Log', params: { segment: 'meditation' } });
    }
  }

  return (
    <RowAction
      icon="play"
      accessibilityLabel={`Start ${title}`}
      onPress={() => void startActivity()}
    />
  );
}
