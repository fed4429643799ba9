import type { Transaction } from '../../database';
import type { MigrationStep } from '../migrationStep';

const RUN_COLUMNS = [
  'name TEXT',
  'note TEXT',
  "feeling TEXT CHECK (feeling IN ('hard', 'okay', 'good', 'great'))",
  "runType TEXT NOT NULL DEFAULT 'run' CHECK (runType IN ('run', 'walk'))",
  'isExcludedFromBests INTEGER NOT NULL DEFAULT 0 CHECK (isExcludedFromBests IN (0, 1))',
  'isOverlapKept INTEGER NOT NULL DEFAULT 0 CHECK (isOverlapKept IN (0, 1))',
  'elevationGainMeters REAL CHECK (elevationGainMeters >= 0)',
  'averageHeartRateBpm REAL CHECK (averageHeartRateBpm > 0)',
  'reportedMeters REAL CHECK (reportedMeters >= 0)',
  'reportedGainMeters REAL CHECK (reportedGainMeters >= 0)',
  'reportedHeartRateBpm REAL CHECK (reportedHeartRateBpm > 0)',
];

export const RUN_STEPS: MigrationStep[] = [
  ...RUN_COLUMNS.map((column) => `ALTER TABLE Run ADD COLUMN ${column}`),
  `CREATE TABLE RunSampleBlock (
    runKey INTEGER NOT NULL REFERENCES Run (key) ON DELETE CASCADE,
    windowStart INTEGER NOT NULL,
    -- A JSON array of [t, distanceMeters, altitudeMeters, heartRateBpm], ordered by t.
    samples TEXT NOT NULL,
    PRIMARY KEY (runKey, windowStart)
  ) STRICT`,
  'ALTER TABLE Settings ADD COLUMN weeklyGoalMeters REAL CHECK (weeklyGoalMeters > 0)',
];

/** Version 1 gave no effort to a GPS run that is short of a best distance within the tolerance. */
export async function addToleratedEfforts(transaction: Transaction): Promise<void> {
  await transaction.run(
    `INSERT OR IGNORE INTO RunEffort (runKey, distanceMeters, seconds)
     SELECT Run.key, value, movingSeconds * value / distanceMeters
     FROM Run, json_each('[1000, 5000, 10000, 21097.5, 42195]')
     WHERE thumbnailPath IS NOT NULL AND distanceMeters BETWEEN value - max(5, 0.0025 * value) AND value`,
  );
}
