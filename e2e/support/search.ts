import type { AppDriver } from './AppDriver';

/** Adds the completed tasks "Errand 1" to "Errand N", as a restore leaves them. */
export function addUnindexedTasks(app: AppDriver, taskCount: number) {
  return app.runSql(`WITH RECURSIVE Counter (number) AS (
       SELECT 1 UNION ALL SELECT number + 1 FROM Counter WHERE number < ${taskCount})
     INSERT INTO Task (id, title, priority, sortIndex, createdAt, completedAt)
     SELECT number, 'Errand ' || number, 'none', number, 0, 0 FROM Counter`);
}
