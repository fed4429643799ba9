import { defineQuery } from '@/repositories/defineQuery';
import type { LocalDate } from '@/shared/domain/localDate';
import { BEST_DISTANCES, type Effort } from '@/shared/domain/runs/efforts';

import type { Reader } from '../database';

export interface PersonalBest extends Effort {
  runId: string;
  date: LocalDate;
}

export interface RankedEffort extends Effort {
  /** True if no other saved run is faster. Of two equal times, the run stored first ranks higher. */
  isBest: boolean;
  /** The best time of the other saved runs; null if none covers the distance. */
  otherBestSeconds: number | null;
}

function selectBest(reader: Reader, distanceMeters: number, excludedRunKey: number | null) {
  // CROSS JOIN fixes the join order, so the index on time is read only up to the first saved run.
  return reader.getFirst<PersonalBest & { runKey: number }>(
    `SELECT effort.distanceMeters, seconds, runKey, Run.id AS runId, Run.date
     FROM RunEffort AS effort CROSS JOIN Run ON Run.key = runKey
     WHERE effort.distanceMeters = ? AND runKey IS NOT ? AND state = 'saved'
     ORDER BY seconds, runKey LIMIT 1`,
    [distanceMeters, excludedRunKey],
  );
}

/** Returns the best of the saved runs for each distance that one covers, shortest first. */
export const loadPersonalBests = defineQuery(['runs'], ({ database }): Promise<PersonalBest[]> =>
  database.read(async (reader) => {
    const bests = await Promise.all(
      BEST_DISTANCES.map(({ meters }) => selectBest(reader, meters, null)),
    );
    return bests.filter((best) => best !== null);
  }),
);

/** Returns the efforts of a run, saved or not, each compared with the other saved runs. */
export async function selectRankedEfforts(reader: Reader, runKey: number): Promise<RankedEffort[]> {
  const efforts = await reader.getAll<Effort>(
    'SELECT distanceMeters, seconds FROM RunEffort WHERE runKey = ? ORDER BY distanceMeters',
    [runKey],
  );
  return Promise.all(
    efforts.map(async (effort) => {
      const other = await selectBest(reader, effort.distanceMeters, runKey);
      const isBest =
        !other ||
        effort.seconds < other.seconds ||
        (effort.seconds === other.seconds && runKey < other.runKey);
      return { ...effort, isBest, otherBestSeconds: other?.seconds ?? null };
    }),
  );
}
