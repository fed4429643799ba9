import { Fragment } from 'react';
import { View } from 'react-native';

import { runWrite, useLiveQuery, useServices, useSettings } from '@/features/core';
import { TaskRow } from '@/features/planner';
import { loadPlanOverview, type PlanOverview } from '@/repositories/racePlan/planOverview';
import { endRacePlan } from '@/repositories/racePlan/planWrites';
import { Button } from '@/shared/components/Button';
import { Divider } from '@/shared/components/Divider';
import { EmptyState } from '@/shared/components/EmptyState';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { StackScreen } from '@/shared/components/StackScreen';
import { Text } from '@/shared/components/Text';
import { describeActivity } from '@/shared/domain/planner/labels';
import type { TaskListItem } from '@/shared/domain/planner/task';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import type { ScreenProps } from '@/shared/types/navigation';

import { PlanChart } from '../components/PlanChart';
import { PlanHeading } from '../components/PlanHeading';
import { PlanMenu } from '../components/PlanMenu';
import { PlanOffers } from '../components/PlanOffers';
import { usePlanText } from '../usePlanText';

function WeekTaskRow({ task, actualMeters }: { task: TaskListItem; actualMeters?: number }) {
  const { units } = useSettings();
  const { today, formatter } = useLocalContext();
  const { formatDistance } = usePlanText();
  const dayText = formatter.formatRelativeDate(task.dueDate ?? today, 'weekdayShort');
  const isStartable = !task.isCompleted && task.dueDate === today;
  if (actualMeters === undefined || isStartable) {
    return <TaskRow task={task} detail={dayText} />;
  }
  // The row would show the planned length after the actual one, so `detail` replaces it.
  const lengths = [describeActivity(task, units, formatter), `ran ${formatDistance(actualMeters)}`];
  const detail = `${dayText} · ${lengths.filter(Boolean).join(', ')}`;
  return <TaskRow task={{ ...task, activity: null }} detail={detail} />;
}

function WeekTasks({ overview }: { overview: PlanOverview }) {
  const { today } = useLocalContext();
  const { formatDay } = usePlanText();
  const { weekTasks, nextTasks, dayDistances } = overview;
  const nextDate = nextTasks[0]?.dueDate;

  return (
    <View>
      <SectionHeader title={today < overview.plan.startDate ? 'First week' : 'This week'} />
      {weekTasks.map((task, index) => (
        <Fragment key={task.id}>
          {index > 0 && <Divider />}
          <WeekTaskRow
            task={task}
            actualMeters={dayDistances.find(({ date }) => date === task.dueDate)?.meters}
          />
        </Fragment>
      ))}
      {weekTasks.length === 0 && (
        <Text color="textSecondary">
          {nextDate ? `No runs this week. Next run: ${formatDay(nextDate)}.` : 'No runs this week.'}
        </Text>
      )}
    </View>
  );
}

function PlanContent({ overview }: { overview: PlanOverview }) {
  const { today, formatter } = useLocalContext();
  const { formatAmount, formatDistance, formatEstimate } = usePlanText();
  const { plan, weeks, weekNumber, weekCount, finishSeconds } = overview;
  const { plannedMeters = 0, actualMeters = 0 } = weeks[weekNumber - 1] ?? {};
  const hasEstimate = finishSeconds !== null && today <= plan.raceDate;
  return (
    <ScrollContent>
      <PlanHeading
        plan={plan}
        subtitle={hasEstimate ? `Recent runs suggest about ${formatEstimate(finishSeconds)}` : null}
      />
      <PlanChart
        title={`Week ${formatter.formatNumber(weekNumber)} of ${formatter.formatNumber(weekCount)}`}
        summary={`${formatAmount(actualMeters)} of ${formatDistance(plannedMeters)}`}
        currentWeekNumber={weekNumber}
        weeks={weeks.map((week) =>
          week.startDate > today ? { ...week, actualMeters: undefined } : week,
        )}
      />
      <PlanOffers overview={overview} />
      <WeekTasks overview={overview} />
    </ScrollContent>
  );
}

export function RacePlanScreen({ navigation }: ScreenProps<'RacePlan'>) {
  const services = useServices();
  const { today } = useLocalContext();
  const query = useLiveQuery(loadPlanOverview, today);
  const overview = query.data;
  const isOver = overview && today > overview.plan.raceDate;

  return (
    <StackScreen
      title="Race plan"
      actions={overview && <PlanMenu plan={overview.plan} />}
      footer={
        isOver && (
          <Button
            label="Finish plan"
            icon="flag"
            size="large"
            onPress={() => void runWrite(() => endRacePlan(services))}
          />
        )
      }
    >
      {overview && <PlanContent overview={overview} />}
      {overview === undefined && <QueryFallback query={query} />}
      {overview === null && (
        <ScrollContent>
          <EmptyState
            motif="runs"
            title="Train for a race"
            message="Pick a distance and a date. Each run lands in your task list, ready to start."
            action={{
              label: 'Make a plan',
              onPress: () => navigation.navigate('RacePlanEditor', {}),
            }}
          />
        </ScrollContent>
      )}
    </StackScreen>
  );
}
