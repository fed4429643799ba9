import type { Reader } from '@/repositories/database';
import { selectLifeAreas } from '@/repositories/direction/lifeAreas';
import { selectLifeAreaProgress } from '@/repositories/direction/roadmap';
import type { LifeArea } from '@/shared/domain/direction/lifeArea';
import { addDays, type LocalDate } from '@/shared/domain/localDate';
import { toInstant } from '@/shared/domain/timeZone';

const INACTIVITY_DAY_COUNT = 14;

const IS_IN_AREA = 'Task.lifeAreaId = LifeArea.id';

const SELECT_AREA_TASKS = `SELECT 1 FROM Task WHERE ${IS_IN_AREA} AND deletedAt IS NULL`;

// The life area index orders completedAt within a series, so each series takes one index search.
const SERIES_IDS = '(SELECT NULL AS id UNION ALL SELECT id FROM RepeatSeries) AS Series';

const SELECT_AREA_TASKS_BY_SERIES = `
  SELECT 1 FROM ${SERIES_IDS}
  CROSS JOIN Task ON ${IS_IN_AREA} AND Task.seriesId IS Series.id
  WHERE Task.deletedAt IS NULL`;

/**
 * Returns the areas with nothing done in the 14 days up to `endDate`. A done task counts if it was
 * due in that period, or if it was completed in it, however late. An area whose first task is due
 * after the period starts is new, not inactive.
 */
export async function selectInactiveAreas(
  reader: Reader,
  endDate: LocalDate,
  timeZone: string,
): Promise<LifeArea[]> {
  const startDate = addDays(endDate, 1 - INACTIVITY_DAY_COUNT);
  const getStartInstant = (date: LocalDate) => toInstant({ date, minuteOfDay: 0 }, timeZone);
  const candidates = await reader.getAll<{ id: string }>(
    `SELECT id FROM LifeArea
     WHERE NOT EXISTS (${SELECT_AREA_TASKS_BY_SERIES} AND completedAt >= ? AND completedAt < ?)
       AND EXISTS (${SELECT_AREA_TASKS} AND dueDate <= ?)`,
    [getStartInstant(startDate), getStartInstant(addDays(endDate, 1)), startDate],
  );
  const areas = await selectLifeAreaProgress(reader, { startDate, endDate });
  return areas.filter(
    (area) => area.doneCount === 0 && candidates.some(({ id }) => id === area.id),
  );
}

/** Returns the areas that have no task and no series, in Roadmap order. */
export async function selectUnusedAreas(reader: Reader): Promise<LifeArea[]> {
  const usedAreas = await reader.getAll<{ id: string }>(
    `SELECT id FROM LifeArea WHERE EXISTS (${SELECT_AREA_TASKS})
     UNION SELECT lifeAreaId FROM RepeatSeries WHERE endDate IS NULL OR endDate >= startDate`,
  );
  const areas = await selectLifeAreas(reader);
  return areas.filter((area) => !usedAreas.some(({ id }) => id === area.id));
}

/** Returns when a task of the area was last completed, or null if none has been. */
export async function selectLastCompletionTime(
  reader: Reader,
  lifeAreaId: string,
): Promise<number | null> {
  const row = await reader.getFirst<{ completedAt: number | null }>(
    `SELECT max((
       SELECT max(completedAt) FROM Task
       WHERE lifeAreaId = ? AND seriesId IS Series.id AND deletedAt IS NULL
     )) AS completedAt FROM ${SERIES_IDS}`,
    [lifeAreaId],
  );
  return row?.completedAt ?? null;
}
