import { MeditationSessionRow } from '@/features/meditation';
import { MovedTasks, PagedTasks, TaskRow } from '@/features/planner';
import { RunRow } from '@/features/runs';
import { ExerciseEntryRow } from '@/features/training';
import type { DayRecords } from '@/repositories/review/day';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListRow } from '@/shared/components/ListRow';
import { Tile } from '@/shared/components/Tile';
import { ACTIVITY_STYLES } from '@/shared/constants/activityStyles';
import { getNotePreview } from '@/shared/domain/notes/notePreview';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { FocusCard } from './FocusCard';
import { RowSection } from './RowSection';

/** The records of one day, with the empty sections left out. */
export function DaySections({ day }: { day: DayRecords }) {
  const navigation = useStackNavigation();
  const { today, formatter } = useLocalContext();
  const {
    date,
    focus,
    tasks,
    movedTasks,
    lateTasks,
    runs,
    exerciseEntries,
    meditationSessions,
    notes,
  } = day;
  const mantraReads = day.isMantraRead ? [{ id: date }] : [];
  const sections = [
    tasks,
    movedTasks,
    lateTasks,
    runs,
    exerciseEntries,
    meditationSessions,
    mantraReads,
    notes,
  ];

  if (focus === null && sections.every((items) => items.length === 0)) {
    return (
      <EmptyState
        motif="planner"
        title={date < today ? 'Nothing recorded' : 'Nothing here yet'}
        message="This day’s focus, tasks, runs, training, calm and notes gather here."
        action={{
          label: 'Add a task',
          icon: 'plus',
          onPress: () => navigation.navigate('TaskEditor', { dueDate: date }),
        }}
      />
    );
  }

  const doneCount = tasks.filter((task) => task.isCompleted).length;
  const formatTotalMinutes = (items: readonly { minutes: number }[]) =>
    items.length > 1
      ? `${formatter.formatNumber(items.reduce((sum, item) => sum + item.minutes, 0))} min`
      : undefined;
  return (
    <>
      {focus !== null && <FocusCard date={date} text={focus} />}
      <PagedTasks
        tasks={tasks}
        renderTasks={(visibleTasks) => (
          <RowSection
            title="Tasks"
            summary={date > today ? undefined : `${doneCount} of ${tasks.length} done`}
            items={visibleTasks}
            renderItem={(task) => <TaskRow task={task} />}
          />
        )}
      />
      <MovedTasks tasks={movedTasks} />
      <PagedTasks
        tasks={lateTasks}
        renderTasks={(visibleTasks) => (
          <RowSection
            title="Also finished"
            items={visibleTasks}
            renderItem={(task) => <TaskRow task={task} showsDate />}
          />
        )}
      />
      <RowSection
        title="Runs"
        items={runs}
        renderItem={(run) => <RunRow run={run} isTimeShown />}
      />
      <RowSection
        title="Training"
        summary={formatTotalMinutes(exerciseEntries)}
        items={exerciseEntries}
        renderItem={(entry) => <ExerciseEntryRow entry={entry} />}
      />
      <RowSection
        title="Calm"
        summary={formatTotalMinutes(meditationSessions)}
        items={meditationSessions}
        renderItem={(session) => (
          <MeditationSessionRow
            session={session}
            title="Meditation"
            leading={<Tile {...ACTIVITY_STYLES.meditation} />}
          />
        )}
      />
      <RowSection
        title="Mantra"
        items={mantraReads}
        renderItem={() => (
          <ListRow
            title="You read your mantra"
            leading={<Tile {...ACTIVITY_STYLES.mantra} />}
            onPress={() =>
              navigation.popTo('Tabs', { screen: 'Log', params: { segment: 'mantra' } })
            }
          />
        )}
      />
      <RowSection
        title="Notes"
        items={notes}
        renderItem={(note) => {
          const { headline, detail } = getNotePreview(note);
          return (
            <ListRow
              title={headline}
              subtitle={detail}
              leading={<Tile {...ACTIVITY_STYLES.note} />}
              onPress={() => navigation.navigate('NoteEditor', { noteId: note.id })}
            />
          );
        }}
      />
    </>
  );
}
