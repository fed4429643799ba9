import { useState } from 'react';

import { runWrite, useServices } from '@/features/core';
import { formatDateInSentence, PagedTasks } from '@/features/planner';
import { applyTaskDecision } from '@/repositories/review/taskDecisions';
import type { PlannedDay } from '@/repositories/review/planning';
import { Button } from '@/shared/components/Button';
import { ListRow } from '@/shared/components/ListRow';
import { OptionSheet } from '@/shared/components/overlays/OptionSheet';
import { showToast } from '@/shared/components/overlays/toastStore';
import type { LocalDate } from '@/shared/domain/localDate';
import type { TaskListItem } from '@/shared/domain/planner/task';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { RowSection } from '../RowSection';

interface SomedaySectionProps {
  tasks: TaskListItem[];
  /** The days that a task can be given. */
  days: readonly PlannedDay[];
}

export function SomedaySection({ tasks, days }: SomedaySectionProps) {
  const services = useServices();
  const { formatter } = useLocalContext();
  const [selectedTaskId, setSelectedTaskId] = useState<string | null>(null);

  async function scheduleTask(taskId: string, dueDate: LocalDate) {
    const undo = await applyTaskDecision(services, taskId, { kind: 'move', dueDate });
    showToast(`Planned for ${formatDateInSentence(dueDate, formatter)}`, {
      label: 'Undo',
      onPress: () => void runWrite(undo),
    });
  }

  function renderTask({ id, title, lifeArea }: TaskListItem) {
    return (
      <ListRow
        title={title}
        subtitle={lifeArea?.name}
        trailing={
          <Button
            label="Pick a day"
            accessibilityLabel={`Pick a day for ${title}`}
            variant="neutral"
            onPress={() => setSelectedTaskId(id)}
          />
        }
      />
    );
  }

  return (
    <>
      <PagedTasks
        tasks={tasks}
        renderTasks={(visibleTasks) => (
          <RowSection title="From Someday" items={visibleTasks} renderItem={renderTask} />
        )}
      />
      <OptionSheet
        title="Pick a day"
        isVisible={selectedTaskId !== null}
        options={days.map((day) => ({
          value: day.date,
          label: formatter.formatDate(day.date, 'long'),
          subtitle: day.tasks.length > 0 ? formatter.formatCount(day.tasks.length, 'task') : 'Free',
        }))}
        value={undefined}
        onChange={(date) =>
          selectedTaskId && void runWrite(() => scheduleTask(selectedTaskId, date))
        }
        onClose={() => setSelectedTaskId(null)}
      />
    </>
  );
}
