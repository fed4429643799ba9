import type { MigrationStep } from '../migrationStep';

const addMinuteSetting = (name: string) =>
  `ALTER TABLE Settings ADD ${name} INTEGER CHECK (${name} BETWEEN 0 AND 1439)`;

export const REMINDER_STEPS: MigrationStep[] = [
  ...['morningSummaryMinute', 'mantraReminderMinute', 'reviewReminderMinute'].map(addMinuteSetting),
  'ALTER TABLE Settings ADD hideTaskTitles INTEGER NOT NULL DEFAULT 0 CHECK (hideTaskTitles IN (0, 1))',
  'ALTER TABLE Task ADD snoozedUntil INTEGER',
  'CREATE INDEX SnoozedTask ON Task (snoozedUntil) WHERE snoozedUntil IS NOT NULL',
  // A snooze is for the task as it was, so every write that moves or completes the task ends it.
  `CREATE TRIGGER EndSnooze AFTER UPDATE OF dueDate, time, completedAt ON Task
   WHEN new.snoozedUntil IS NOT NULL
     AND (old.dueDate, old.time, old.completedAt) IS NOT (new.dueDate, new.time, new.completedAt)
   BEGIN UPDATE Task SET snoozedUntil = NULL WHERE id = new.id; END`,
];
