import type { MigrationStep } from '../migrationStep';

export const RECORDING_STEPS: MigrationStep[] = [
  `ALTER TABLE Run ADD COLUMN targetSeconds INTEGER
   CHECK (targetSeconds IS NULL OR (targetSeconds > 0 AND targetMeters IS NULL))`,
  `ALTER TABLE Run ADD COLUMN workout TEXT
   CHECK (workout IS NULL OR coalesce(targetMeters, targetSeconds) IS NULL)`,
  'ALTER TABLE Run ADD COLUMN stepEndSeconds TEXT',
  // Not a foreign key: the task can be deleted, and restored, while the run records.
  'ALTER TABLE Run ADD COLUMN taskId TEXT',
  'ALTER TABLE Settings ADD COLUMN autoPause INTEGER NOT NULL DEFAULT 0 CHECK (autoPause IN (0, 1))',
  'ALTER TABLE Settings ADD COLUMN runSetup TEXT',
];
