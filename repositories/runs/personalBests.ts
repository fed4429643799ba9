import type { DateRange, LocalDate } from '@/shared/domain/localDate';
import {
  BEST_DISTANCES,
  getBestDistance,
  isPossibleEffort,
  type Effort,
} from '@/shared/domain/runs/efforts';

import type { Reader } from '../database';
import { defineQuery } from '../defineQuery';
import type { StoredRun } from './runRows';

export interface PersonalBest extends Effort {
  runId: string;
  date: LocalDate;
}

/** The best at one distance, and the bests that it followed, newest first. */
export interface BestHistory {
  best: PersonalBest;
  earlierBests: PersonalBest[];
}

export interface RankedEffort extends Effort {
  /** True if the run counts for bests and no other is faster. The earlier run wins a tie. */
  isBest: boolean;
  /** The best time of the other runs; null if none covers the distance. */
  otherBestSeconds: number | null;
}

interface BestRow extends PersonalBest {
  startedAt: number;
}

interface BestFilter {
  range?: DateRange | null;
  excludedRunKey?: number;
  /** Selects the best that this one improved on. */
  laterBest?: BestRow;
}

function selectBest(reader: Reader, distanceMeters: number, filter: BestFilter) {
  const { range, excludedRunKey = null, laterBest } = filter;
  // CROSS JOIN fixes the join order, so the index on time is read only up to the first match.
  // The limit on seconds also hides the impossible efforts that version 1 stored.
  return reader.getFirst<BestRow>(
    `SELECT effort.distanceMeters, seconds, Run.id AS runId, Run.date, Run.startedAt
     FROM RunEffort AS effort CROSS JOIN Run ON Run.key = runKey
     WHERE effort.distanceMeters = ? AND seconds >= ? AND runKey IS NOT ?
       AND state = 'saved' AND runType = 'run' AND NOT isExcludedFromBests
       AND startedAt < ? AND date BETWEEN ? AND ?
     ORDER BY seconds, startedAt LIMIT 1`,
    [
      distanceMeters,
      laterBest?.seconds ?? getBestDistance(distanceMeters).recordSeconds,
      excludedRunKey,
      laterBest?.startedAt ?? Number.MAX_SAFE_INTEGER,
      range?.startDate ?? '0000-01-01',
      range?.endDate ?? '9999-12-31',
    ],
  );
}

async function selectBestHistory(reader: Reader, meters: number, range: DateRange | null) {
  const bests: PersonalBest[] = [];
  let row = await selectBest(reader, meters, { range });
  while (row) {
    bests.push(row);
    row = await selectBest(reader, meters, { range, laterBest: row });
  }
  const [best, ...earlierBests] = bests;
  return best ? [{ best, earlierBests }] : [];
}

/** Returns the bests within `range`, or of all time if it is null, shortest distance first. */
export const loadPersonalBests = defineQuery(
  ['runs'],
  ({ database }, range: DateRange | null): Promise<BestHistory[]> =>
    database.read(async (reader) => {
      const histories = await Promise.all(
        BEST_DISTANCES.map(({ meters }) => selectBestHistory(reader, meters, range)),
      );
      return histories.flat();
    }),
);

/** Returns the efforts of a run, saved or not, each compared with the other saved runs. */
export async function selectRankedEfforts(reader: Reader, run: StoredRun): Promise<RankedEffort[]> {
  const efforts = await reader.getAll<Effort>(
    'SELECT distanceMeters, seconds FROM RunEffort WHERE runKey = ? ORDER BY distanceMeters',
    [run.key],
  );
  const isCounted = run.runType === 'run' && !run.isExcludedFromBests;
  return Promise.all(
    efforts.filter(isPossibleEffort).map(async (effort) => {
      const other = await selectBest(reader, effort.distanceMeters, { excludedRunKey: run.key });
      const isFastest =
        !other ||
        effort.seconds < other.seconds ||
        (effort.seconds === other.seconds && run.startedAt < other.startedAt);
      return {
        ...effort,
        isBest: isCounted && isFastest,
        otherBestSeconds: other?.seconds ?? null,
      };
    }),
  );
}
