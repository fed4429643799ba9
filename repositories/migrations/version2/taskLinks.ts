import type { MigrationStep } from '../migrationStep';
import { defineDateColumn } from './columns';

/** A version 1 completion has no link, and so counts as checked by hand. */
export const TASK_LINK_STEPS: MigrationStep[] = [
  `CREATE TABLE TaskLink (
    taskId TEXT NOT NULL REFERENCES Task (id) ON DELETE CASCADE,
    -- A run, entry or session. It is no foreign key, because a restored record needs its link.
    recordId TEXT NOT NULL,
    ${defineDateColumn('recordDate')} NOT NULL,
    coverage REAL NOT NULL CHECK (coverage BETWEEN 0 AND 1),
    isActive INTEGER NOT NULL CHECK (isActive IN (0, 1)),
    PRIMARY KEY (recordId, taskId)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX TaskLinkByTask ON TaskLink (taskId)',
  `CREATE TRIGGER UnlinkUncheckedTask AFTER UPDATE OF completedAt ON Task
   WHEN NEW.completedAt IS NULL
   BEGIN DELETE FROM TaskLink WHERE taskId = NEW.id AND isActive; END`,
];
