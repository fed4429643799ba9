import type { Reader, RepositoryContext } from '@/repositories/database';
import { defineQuery } from '@/repositories/defineQuery';
import { tryEnsureOccurrences } from '@/repositories/planner/occurrences';
import { loadLastReviewTime } from '@/repositories/review/lastReview';
import type { LifeAreaProgress } from '@/shared/domain/direction/lifeArea';
import { getPeriodRange, type DateRange, type LocalDate } from '@/shared/domain/localDate';

import { selectLifeAreas } from './lifeAreas';
import { loadMissionText } from './mission';

/** Returns every life area in Roadmap order, with the counts of its tasks that are due in `range`. */
export async function selectLifeAreaProgress(
  reader: Reader,
  range: DateRange,
): Promise<LifeAreaProgress[]> {
  // The unary plus keeps SQLite from grouping through the life area index, which spans all dates.
  const counts = await reader.getAll<Pick<LifeAreaProgress, 'id' | 'doneCount' | 'totalCount'>>(
    `SELECT lifeAreaId AS id, count(completedAt) AS doneCount, count(*) AS totalCount
     FROM Task WHERE dueDate BETWEEN ? AND ? AND deletedAt IS NULL GROUP BY +lifeAreaId`,
    [range.startDate, range.endDate],
  );
  return (await selectLifeAreas(reader)).map((area) => ({
    ...area,
    doneCount: 0,
    totalCount: 0,
    ...counts.find(({ id }) => id === area.id),
  }));
}

/** Returns the life areas with their progress in the week of `today`, Monday to Sunday. */
export async function loadRoadmap(
  context: RepositoryContext,
  today: LocalDate,
): Promise<LifeAreaProgress[]> {
  const week = getPeriodRange(today, 'week');
  await tryEnsureOccurrences(context, week.endDate);
  return context.database.read((reader) => selectLifeAreaProgress(reader, week));
}

export const loadDirection = defineQuery(
  ['mission', 'lifeAreas', 'tasks', 'review'],
  async (context, today: LocalDate) => {
    return {
      missionText: await loadMissionText(context),
      lastReviewTime: await loadLastReviewTime(context),
      areas: await loadRoadmap(context, today),
    };
  },
);
