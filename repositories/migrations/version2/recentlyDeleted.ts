import type { MigrationStep } from '../migrationStep';
import { defineDateColumn } from './columns';

export const RECENTLY_DELETED_STEPS: MigrationStep[] = [
  `CREATE TABLE DeletedRecord (
    id TEXT PRIMARY KEY,
    entityName TEXT NOT NULL,
    deletedAt INTEGER NOT NULL,
    title TEXT,
    ${defineDateColumn('date')},
    distanceMeters REAL,
    minutes INTEGER,
    -- JSON. It is last, because SQLite reads a row from its first column on.
    content TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX DeletedRecordByTime ON DeletedRecord (deletedAt)',
];
