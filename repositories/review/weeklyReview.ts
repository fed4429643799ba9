import type { Reader, RepositoryContext, TableGroup } from '@/repositories/database';
import { selectMissionText } from '@/repositories/direction/mission';
import { selectLifeAreaProgress } from '@/repositories/direction/roadmap';
import { selectMantraReadDates } from '@/repositories/mantra/mantra';
import { selectMeditationMinutes } from '@/repositories/meditation/sessions';
import { selectDayProgress } from '@/repositories/planner/taskListItems';
import { selectRunMeters } from '@/repositories/runs/runList';
import { selectTrainingTotals } from '@/repositories/training/totals';
import type { LifeArea } from '@/shared/domain/direction/lifeArea';
import {
  addDays,
  DAYS_PER_WEEK,
  getPeriodRange,
  type DateRange,
  type LocalDate,
} from '@/shared/domain/localDate';
import { getReflectionNoteId } from '@/shared/domain/review/reflection';
import { toInstant } from '@/shared/domain/timeZone';

export const WEEKLY_REVIEW_GROUPS: readonly TableGroup[] = [
  'mission',
  'tasks',
  'lifeAreas',
  'runs',
  'training',
  'meditation',
  'mantra',
  'notes',
];

const INACTIVITY_DAY_COUNT = 14;

/** A figure of the reviewed week, and of the week before it. */
export interface Comparison {
  current: number;
  previous: number;
}

export interface WeeklyReview {
  week: DateRange;
  missionText: string;
  doneCount: Comparison;
  areas: (LifeArea & { doneCount: Comparison })[];
  distanceMeters: Comparison;
  trainingMinutes: Comparison;
  meditationMinutes: Comparison;
  mantraDayCount: Comparison;
  /** The areas with nothing done in the 14 days up to the week's end, or up to today. */
  inactiveAreas: LifeArea[];
  hasReflection: boolean;
}

async function selectDoneCount(reader: Reader, range: DateRange): Promise<number> {
  const days = await selectDayProgress(reader, range);
  return days.reduce((sum, day) => sum + day.doneCount, 0);
}

/** A done task counts if it was due in the period, or if it was completed in it, however late. */
async function selectInactiveAreas(
  reader: Reader,
  endDate: LocalDate,
  timeZone: string,
): Promise<LifeArea[]> {
  const startDate = addDays(endDate, 1 - INACTIVITY_DAY_COUNT);
  const getStartInstant = (date: LocalDate) => toInstant({ date, minuteOfDay: 0 }, timeZone);
  // The life area index orders completedAt within a series, so each series takes one index search.
  const activeAreas = await reader.getAll<{ id: string }>(
    `SELECT id FROM LifeArea WHERE EXISTS (
       SELECT 1 FROM (SELECT NULL AS id UNION ALL SELECT id FROM RepeatSeries) AS Series
       CROSS JOIN Task ON Task.lifeAreaId = LifeArea.id AND Task.seriesId IS Series.id
       WHERE Task.deletedAt IS NULL AND Task.completedAt >= ? AND Task.completedAt < ?
     )`,
    [getStartInstant(startDate), getStartInstant(addDays(endDate, 1))],
  );
  const areas = await selectLifeAreaProgress(reader, { startDate, endDate });
  return areas.filter(
    (area) => area.doneCount === 0 && !activeAreas.some(({ id }) => id === area.id),
  );
}

/** Returns the review of the week that contains `date`. A task counts in the week that it was due. */
export function loadWeeklyReview(
  { database, clock }: RepositoryContext,
  date: LocalDate,
  today: LocalDate,
): Promise<WeeklyReview> {
  const week = getPeriodRange(date, 'week');
  const previousWeek = getPeriodRange(addDays(date, -DAYS_PER_WEEK), 'week');
  const compareWeeks = async (selectFigure: (range: DateRange) => Promise<number>) => ({
    current: await selectFigure(week),
    previous: await selectFigure(previousWeek),
  });

  return database.read(async (reader) => {
    const previousAreas = await selectLifeAreaProgress(reader, previousWeek);
    const areas = (await selectLifeAreaProgress(reader, week)).map((area, index) => ({
      ...area,
      doneCount: { current: area.doneCount, previous: previousAreas[index]?.doneCount ?? 0 },
    }));
    const reflection = await reader.getFirst('SELECT 1 FROM Note WHERE id = ?', [
      getReflectionNoteId(week),
    ]);
    return {
      week,
      areas,
      missionText: await selectMissionText(reader),
      doneCount: await compareWeeks((range) => selectDoneCount(reader, range)),
      distanceMeters: await compareWeeks((range) => selectRunMeters(reader, range)),
      trainingMinutes: await compareWeeks(
        async (range) => (await selectTrainingTotals(reader, range.startDate, 'week')).minutes,
      ),
      meditationMinutes: await compareWeeks((range) => selectMeditationMinutes(reader, range)),
      mantraDayCount: await compareWeeks(
        async (range) => (await selectMantraReadDates(reader, range)).length,
      ),
      inactiveAreas: await selectInactiveAreas(
        reader,
        today < week.endDate ? today : week.endDate,
        clock.getTimeZone(),
      ),
      hasReflection: reflection !== null,
    };
  });
}
