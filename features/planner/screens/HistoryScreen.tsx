import { useState } from 'react';

import { useLiveQuery } from '@/features/core';
import { loadHistory } from '@/repositories/planner/plans';
import { IconButton } from '@/shared/components/IconButton';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { StackScreen } from '@/shared/components/StackScreen';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import type { ScreenProps } from '@/shared/types/navigation';

import { HistoryCalendar } from '../components/history/HistoryCalendar';
import { SelectedDay } from '../components/history/SelectedDay';
import { WeekChart } from '../components/history/WeekChart';

export function HistoryScreen({ navigation }: ScreenProps<'History'>) {
  const { today } = useLocalContext();
  const [selectedDate, setSelectedDate] = useState(today);
  const query = useLiveQuery(loadHistory, selectedDate, today);
  const history = query.data;
  return (
    <StackScreen
      title="History"
      actions={
        <IconButton
          icon="repeat"
          accessibilityLabel="Repeating tasks"
          onPress={() => navigation.navigate('PlanAhead', { segment: 'repeating' })}
        />
      }
    >
      <ScrollContent>
        {history ? (
          <>
            <WeekChart date={history.date} progress={history.weekProgress} />
            <HistoryCalendar
              selectedDate={history.date}
              progress={history.monthProgress}
              plannedDates={history.plannedDates}
              onSelectDate={setSelectedDate}
            />
            <SelectedDay
              key={history.date}
              date={history.date}
              focus={history.focus}
              tasks={history.tasks}
              movedTasks={history.movedTasks}
            />
          </>
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollContent>
    </StackScreen>
  );
}
