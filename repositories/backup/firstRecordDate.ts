import type { LocalDate } from '@/shared/domain/localDate';

import { defineQuery } from '../defineQuery';

/** Returns the date of the earliest record, or null if no record has a date. */
export const loadFirstRecordDate = defineQuery(
  ['tasks', 'focus', 'runs', 'training', 'meditation', 'mantra', 'notes'],
  async ({ database }): Promise<LocalDate | null> => {
    const row = await database.read((reader) =>
      reader.getFirst<{ date: LocalDate | null }>(
        `SELECT min(date) AS date FROM (
           SELECT min(dueDate) AS date FROM Task
           UNION ALL SELECT min(date) FROM DayFocus
           UNION ALL SELECT min(date) FROM Run WHERE state = 'saved'
           UNION ALL SELECT min(date) FROM ExerciseEntry
           UNION ALL SELECT min(date) FROM MeditationSession
           UNION ALL SELECT min(date) FROM MantraRead
           UNION ALL SELECT min(date) FROM Note
         )`,
      ),
    );
    return row?.date ?? null;
  },
);
