import { createRandom } from '@/dev/demo/random';
import type { Services } from '@/services/createServices';
import { addDays, listDates } from '@/shared/domain/localDate';
import { getToday } from '@/shared/domain/timeZone';

import { generateDeletedRecords } from './generateDeletedRecords';
import { generateLog } from './generateLog';
import { generateNotes } from './generateNotes';
import { generatePlanner } from './generatePlanner';
import { generateRuns } from './generateRuns';

export interface GeneratorOptions {
  dayCount: number;
  seed: number;
  /** Divides the number of points in each run, for quick tests. Default: 1. */
  pointSparsity?: number;
}

/**
 * Fills an empty database with `dayCount` days of records that end today. 3,650 days give 36,500
 * tasks in 30 series and 10 life areas, 1,500 runs with 2 million points, 3,000 exercise entries,
 * 3,000 meditation sessions, 3,300 mantra reads and 5,000 notes.
 */
export async function generateData(services: Services, options: GeneratorOptions): Promise<void> {
  const today = getToday(services.clock);
  const dates = listDates({ startDate: addDays(today, 1 - options.dayCount), endDate: today });
  const context = { services, random: createRandom(options.seed), dates };
  await generatePlanner(context);
  await generateLog(context);
  await generateNotes(context);
  await generateRuns(context, options.pointSparsity ?? 1);
  await generateDeletedRecords(context);
}
