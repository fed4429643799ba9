import type { MigrationStep } from '../migrationStep';
import { defineDateColumn } from './columns';

export const RACE_PLAN_STEPS: MigrationStep[] = [
  `CREATE TABLE RacePlan (
    id TEXT PRIMARY KEY,
    race TEXT NOT NULL CHECK (race IN ('fiveK', 'tenK', 'halfMarathon', 'marathon')),
    ${defineDateColumn('raceDate')} NOT NULL,
    -- JSON array of ISO weekdays: 1 is Monday.
    weekdays TEXT NOT NULL,
    longRunWeekday INTEGER NOT NULL,
    lifeAreaId TEXT REFERENCES LifeArea (id) ON DELETE SET NULL,
    startingMeters INTEGER NOT NULL,
    ${defineDateColumn('startDate')} NOT NULL,
    ${defineDateColumn('resumeDate')} NOT NULL,
    ${defineDateColumn('reviewedDate')} NOT NULL,
    CHECK (raceDate >= startDate)
  ) STRICT`,
  'CREATE UNIQUE INDEX SingleRacePlan ON RacePlan (id IS NOT NULL)',
  `CREATE TABLE PlanRun (
    taskId TEXT PRIMARY KEY REFERENCES Task (id) ON DELETE CASCADE,
    -- Not a foreign key: a task can be restored from Recently deleted after its plan has ended.
    planId TEXT NOT NULL,
    ${defineDateColumn('date')} NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('easy', 'runWalk', 'intervals', 'long', 'race')),
    meters INTEGER NOT NULL CHECK (meters > 0),
    workout TEXT
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX PlanRunByPlan ON PlanRun (planId, date)',
];
