import type { MigrationStep } from '../migrationStep';

export const MEDITATION_STEPS: MigrationStep[] = [
  'ALTER TABLE MeditationTimer ADD plannedMinutes INTEGER CHECK (plannedMinutes BETWEEN 1 AND 300)',
  'ALTER TABLE MeditationTimer ADD pausedAt INTEGER',
  'ALTER TABLE MeditationTimer ADD pausedMs INTEGER NOT NULL DEFAULT 0',
  // Not a foreign key: the timer runs on if its task is deleted.
  'ALTER TABLE MeditationTimer ADD taskId TEXT',
  'ALTER TABLE Settings ADD meditationMinutes INTEGER CHECK (meditationMinutes BETWEEN 1 AND 300)',
  'ALTER TABLE Settings ADD bellIntervalMinutes INTEGER CHECK (bellIntervalMinutes BETWEEN 1 AND 300)',
  'ALTER TABLE Settings ADD ambientSound INTEGER NOT NULL DEFAULT 0 CHECK (ambientSound IN (0, 1))',
];
