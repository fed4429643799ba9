import { useQueryOnce } from '@/features/core';
import { loadUnfinishedTasks, MAX_UNFINISHED_COUNT } from '@/repositories/review/planning';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import type { ScreenProps } from '@/shared/types/navigation';

import { ReviewStep } from '../components/planning/ReviewStep';
import { UnfinishedTaskRow } from '../components/planning/UnfinishedTaskRow';
import { RowSection } from '../components/RowSection';

export function UnfinishedTasksScreen({ route, navigation }: ScreenProps<'UnfinishedTasks'>) {
  const { weekAhead } = route.params;
  const { today, formatter } = useLocalContext();
  // A task keeps its row after a decision, so the list is not read again.
  const query = useQueryOnce(loadUnfinishedTasks, weekAhead, today);
  const tasks = query.data;
  return (
    <ReviewStep
      stepNumber={2}
      overline="Loose ends"
      title="Unfinished tasks"
      footer={
        <Button
          label="See the week ahead"
          size="large"
          onPress={() => navigation.navigate('WeekAhead', { weekAhead })}
        />
      }
    >
      {!tasks && <QueryFallback query={query} />}
      {tasks?.length === 0 && (
        <EmptyState
          motif="direction"
          title="Nothing left over"
          message="The week ahead starts with a clear list."
        />
      )}
      {tasks && (
        <RowSection
          title={
            tasks.length < MAX_UNFINISHED_COUNT
              ? formatter.formatCount(tasks.length, 'task')
              : `The latest ${MAX_UNFINISHED_COUNT}`
          }
          message="One tap each. Any that you skip stay where they are."
          items={tasks}
          renderItem={(task) => <UnfinishedTaskRow task={task} weekAhead={weekAhead} />}
        />
      )}
    </ReviewStep>
  );
}
