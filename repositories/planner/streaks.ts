import type { LocalDate } from '@/shared/domain/localDate';
import type { TaskListItem } from '@/shared/domain/planner/task';

import type { Reader } from '../database';

const MIN_SHOWN_STREAK_COUNT = 2;

/** Returns today's `tasks`, each occurrence with the number of days done since its last miss. */
export async function addStreakCounts(
  reader: Reader,
  tasks: TaskListItem[],
  today: LocalDate,
): Promise<TaskListItem[]> {
  const versionIds = tasks.map(({ seriesId }) => seriesId).filter((id) => id !== null);
  if (versionIds.length === 0) {
    return tasks;
  }
  const rows = await reader.getAll<{ id: string; streakCount: number }>(
    `SELECT id, (
       SELECT count(DISTINCT dueDate) FROM Task
       WHERE seriesId IN (SELECT id FROM RepeatSeries WHERE originId = Own.originId)
         AND completedAt IS NOT NULL AND deletedAt IS NULL AND dueDate <= ?1
         AND dueDate > (
           SELECT ifnull(max((
             SELECT dueDate FROM Task
             WHERE seriesId = Version.id AND dueDate < ?1
               AND completedAt IS NULL AND deletedAt IS NULL
             ORDER BY dueDate DESC LIMIT 1)), '')
           FROM RepeatSeries AS Version WHERE originId = Own.originId)
     ) AS streakCount
     FROM RepeatSeries AS Own WHERE id IN (SELECT value FROM json_each(?2))`,
    [today, JSON.stringify(versionIds)],
  );
  return tasks.map((task) => {
    const streakCount = rows.find(({ id }) => id === task.seriesId)?.streakCount ?? 0;
    return streakCount >= MIN_SHOWN_STREAK_COUNT ? { ...task, streakCount } : task;
  });
}
