import { useStartMeditation } from '@/features/meditation';
import { getActivityGoal, type TaskActivity } from '@/shared/domain/planner/task';
import { IconButton } from '@/shared/components/IconButton';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { RowAction } from './RowAction';

/** Opens Run Setup, the meditation timer or the training form for a task's activity. */
export function StartActivityButton({
  taskId,
  title,
  activity,
  isPrimary = false,
}: {
  taskId: string;
  title: string;
  activity: TaskActivity;
  isPrimary?: boolean;
}) {
  const startMeditation = useStartMeditation();
  const navigation = useStackNavigation();

  function startActivity() {
    if (activity.kind === 'run') {
      navigation.navigate('RunSetup', { goal: getActivityGoal(activity), taskId });
    } else if (activity.kind === 'training') {
      navigation.navigate('ExerciseEntryEditor', { categoryId: activity.categoryId, taskId });
    } else {
      startMeditation({ minutes: activity.minutes, taskId });
    }
  }

  const props = {
    icon: 'play',
    accessibilityLabel: `Start ${title}`,
    onPress: startActivity,
  } as const;
  return isPrimary ? <IconButton {...props} variant="primary" /> : <RowAction {...props} />;
}
