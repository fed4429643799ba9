import type { Reader } from '@/repositories/database';
import { defineQuery } from '@/repositories/defineQuery';
import { selectMissionText } from '@/repositories/direction/mission';
import { selectLifeAreaProgress } from '@/repositories/direction/roadmap';
import { selectMantraReadDates } from '@/repositories/mantra/mantra';
import { selectMeditationMinutes } from '@/repositories/meditation/sessions';
import { selectTasksCompletedLate } from '@/repositories/planner/taskHistory';
import { selectDayProgress } from '@/repositories/planner/taskListItems';
import { selectRacePlanWeek } from '@/repositories/racePlan/planOverview';
import { selectRunMeters } from '@/repositories/runs/runTotals';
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

import { selectInactiveAreas, selectUnusedAreas } from './inactiveAreas';

/** A figure of the reviewed week, and of the week before it. */
export interface Comparison {
  current: number;
  previous: number;
}

export interface WeeklyReview {
  week: DateRange;
  missionText: string;
  doneCount: Comparison;
  /** How many of the week's done tasks were due before it, or undated. */
  lateCount: number;
  areas: (LifeArea & { doneCount: Comparison })[];
  distanceMeters: Comparison;
  trainingMinutes: Comparison;
  meditationMinutes: Comparison;
  mantraDayCount: Comparison;
  /** The areas with nothing done in the 14 days up to the week's end, or up to today. */
  inactiveAreas: LifeArea[];
  /** The areas that have no task at all. */
  unusedAreas: LifeArea[];
  /** Null for a week outside a race plan. */
  racePlan: Awaited<ReturnType<typeof selectRacePlanWeek>>;
  hasReflection: boolean;
}

/** Counts the done tasks that were due in `week`, and those from before it that it finished. */
async function selectDoneCounts(reader: Reader, week: DateRange, timeZone: string) {
  const days = await selectDayProgress(reader, week);
  const lateTasks = await selectTasksCompletedLate(reader, week, timeZone);
  const areas = (await selectLifeAreaProgress(reader, week)).map((area) => ({
    ...area,
    doneCount:
      area.doneCount + lateTasks.filter((task) => task.lifeArea?.name === area.name).length,
  }));
  const doneCount = days.reduce((sum, day) => sum + day.doneCount, lateTasks.length);
  return { areas, doneCount, lateCount: lateTasks.length };
}

/** Returns the review of the week that contains `date`. */
export const loadWeeklyReview = defineQuery(
  ['mission', 'tasks', 'lifeAreas', 'runs', 'training', 'meditation', 'mantra', 'notes'],
  ({ database, clock }, date: LocalDate, today: LocalDate): Promise<WeeklyReview> => {
    const week = getPeriodRange(date, 'week');
    const previousWeek = getPeriodRange(addDays(date, -DAYS_PER_WEEK), 'week');
    const compareWeeks = async (selectFigure: (range: DateRange) => Promise<number>) => ({
      current: await selectFigure(week),
      previous: await selectFigure(previousWeek),
    });

    return database.read(async (reader) => {
      const current = await selectDoneCounts(reader, week, clock.getTimeZone());
      const previous = await selectDoneCounts(reader, previousWeek, clock.getTimeZone());
      const areas = current.areas.map((area, index) => ({
        ...area,
        doneCount: { current: area.doneCount, previous: previous.areas[index]?.doneCount ?? 0 },
      }));
      const reflection = await reader.getFirst('SELECT 1 FROM Note WHERE id = ?', [
        getReflectionNoteId(week),
      ]);
      return {
        week,
        areas,
        missionText: await selectMissionText(reader),
        doneCount: { current: current.doneCount, previous: previous.doneCount },
        lateCount: current.lateCount,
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
        unusedAreas: await selectUnusedAreas(reader),
        racePlan: await selectRacePlanWeek(reader, week.startDate),
        hasReflection: reflection !== null,
      };
    });
  },
);
