import { defineQuery } from '@/repositories/defineQuery';
import { selectMantraReadDates } from '@/repositories/mantra/mantra';
import { selectDayMeditationSessions } from '@/repositories/meditation/sessions';
import { selectDayNotes } from '@/repositories/notes/noteLists';
import { selectFocus } from '@/repositories/planner/focus';
import { tryEnsureOccurrences } from '@/repositories/planner/occurrences';
import { selectMovedTasks, selectTasksCompletedLate } from '@/repositories/planner/taskHistory';
import { selectDayTasks } from '@/repositories/planner/taskListItems';
import { selectDayRuns } from '@/repositories/runs/runList';
import { selectDayExerciseEntries } from '@/repositories/training/entries';
import type { LocalDate } from '@/shared/domain/localDate';

/** Returns every record that belongs to `date`. */
export const loadDay = defineQuery(
  ['focus', 'tasks', 'lifeAreas', 'runs', 'training', 'meditation', 'mantra', 'notes'],
  async (context, date: LocalDate) => {
    await tryEnsureOccurrences(context, date);
    return context.database.read(async (reader) => {
      const range = { startDate: date, endDate: date };
      const readDates = await selectMantraReadDates(reader, range);
      return {
        date,
        focus: await selectFocus(reader, date),
        tasks: await selectDayTasks(reader, date),
        movedTasks: await selectMovedTasks(reader, date),
        lateTasks: await selectTasksCompletedLate(reader, range, context.clock.getTimeZone()),
        runs: await selectDayRuns(reader, date),
        exerciseEntries: await selectDayExerciseEntries(reader, date),
        meditationSessions: await selectDayMeditationSessions(reader, date),
        isMantraRead: readDates.length > 0,
        notes: await selectDayNotes(reader, date),
      };
    });
  },
);

export type DayRecords = Awaited<ReturnType<typeof loadDay>>;
