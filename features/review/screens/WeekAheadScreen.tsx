import { useState } from 'react';

import { combineQueries, useExclusiveWrite, useLiveQuery, useServices } from '@/features/core';
import { PagedTasks, TaskRow } from '@/features/planner';
import { loadUndatedTasks } from '@/repositories/planner/upcoming';
import { finishReview } from '@/repositories/review/lastReview';
import { loadWeekAhead, type PlannedDay } from '@/repositories/review/planning';
import { Button } from '@/shared/components/Button';
import { showToast } from '@/shared/components/overlays/toastStore';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { countDaysBetween, type LocalDate } from '@/shared/domain/localDate';
import { getLaterDate } from '@/shared/domain/planner/dateOrder';
import { toLocalDateTime } from '@/shared/domain/timeZone';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';
import type { ScreenProps } from '@/shared/types/navigation';

import { AddTaskRow } from '../components/AddTaskRow';
import { LoadChart } from '../components/planning/LoadChart';
import { ReviewStep } from '../components/planning/ReviewStep';
import { SomedaySection } from '../components/planning/SomedaySection';
import { RowSection } from '../components/RowSection';

function SelectedDay({ day: { date, tasks } }: { day: PlannedDay }) {
  const navigation = useStackNavigation();
  const { formatter } = useLocalContext();
  return (
    <>
      <PagedTasks
        tasks={tasks}
        renderTasks={(visibleTasks) => (
          <RowSection
            title={formatter.formatDate(date, 'long')}
            summary={formatter.formatCount(tasks.length, 'task')}
            items={visibleTasks}
            renderItem={(task) => <TaskRow task={task} />}
          />
        )}
      />
      <Button
        label={`Add a task on ${formatter.formatDate(date, 'weekday')}`}
        icon="plus"
        variant="neutral"
        onPress={() => navigation.navigate('TaskEditor', { dueDate: date })}
      />
    </>
  );
}

export function WeekAheadScreen({ route, navigation }: ScreenProps<'WeekAhead'>) {
  const { weekAhead } = route.params;
  const services = useServices();
  const { today, timeZone, formatter } = useLocalContext();
  const runExclusiveWrite = useExclusiveWrite();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const weekQuery = useLiveQuery(loadWeekAhead, weekAhead);
  const somedayQuery = useLiveQuery(loadUndatedTasks, today);
  const week = weekQuery.data;
  const selectedDay = week?.days.find(({ date }) => date === selectedDate);

  async function finishAndClose() {
    await finishReview(services);
    services.adapters.haptics.playFeedback('success');
    showToast('Review finished. Have a good week.');
    navigation.popTo('Tabs', { screen: 'Direction' });
  }

  function describeLastTask(completedAt: number | null) {
    if (completedAt === null) {
      return 'No task done yet';
    }
    const dayCount = countDaysBetween(toLocalDateTime(completedAt, timeZone).date, today);
    return `Last task ${dayCount > 0 ? `${formatter.formatCount(dayCount, 'day')} ago` : 'today'}`;
  }

  return (
    <ReviewStep
      stepNumber={3}
      overline={formatter.formatDateRange(weekAhead)}
      title="The week ahead"
      footer={
        <Button
          label="Finish review"
          icon="check"
          size="large"
          onPress={() => void runExclusiveWrite(finishAndClose)}
        />
      }
    >
      {week && somedayQuery.data ? (
        <>
          <LoadChart week={week} selectedDate={selectedDate} onSelect={setSelectedDate} />
          {selectedDay && <SelectedDay day={selectedDay} />}
          <RowSection
            title="Nothing planned yet"
            items={week.unplannedAreas}
            renderItem={(area) => (
              <AddTaskRow
                area={area}
                subtitle={describeLastTask(area.lastCompletedAt)}
                dueDate={getLaterDate(selectedDate ?? weekAhead.startDate, today)}
              />
            )}
          />
          <SomedaySection
            tasks={somedayQuery.data.filter((task) => !task.isCompleted)}
            days={week.days.filter(({ date }) => date >= today)}
          />
        </>
      ) : (
        <QueryFallback query={combineQueries([weekQuery, somedayQuery])} />
      )}
    </ReviewStep>
  );
}
