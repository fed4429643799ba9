import type { MigrationStep } from '../migrationStep';

export const DIRECTION_STEPS: MigrationStep[] = [
  'ALTER TABLE LifeArea ADD COLUMN icon TEXT',
  // Text in the mission editor that is too long to be the mission.
  `CREATE TABLE MissionDraft (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    text TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE LastReview (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    finishedAt INTEGER NOT NULL
  ) STRICT`,
];
