import type { EntityName } from './entities';

const RECORD_LABELS: Partial<Record<string, string>> = {
  Settings: 'settings record',
  Mission: 'mission',
  LifeArea: 'life area',
  ExerciseCategory: 'training category',
  ExerciseEntry: 'training entry',
  EntryExercise: 'training exercise',
  RepeatSeries: 'repeating task',
  Task: 'task',
  RacePlan: 'race plan',
  PlanRun: 'run of a race plan',
  DayFocus: 'day’s focus',
  MeditationSession: 'meditation session',
  MeditationTimer: 'meditation timer',
  Mantra: 'mantra',
  MantraRead: 'mantra read',
  Note: 'note',
  Run: 'run',
  RunEffort: 'fastest stretch of a run',
  RunSegment: 'part of a run',
  RunSampleBlock: 'set of a run’s measurements',
  RunPoint: 'GPS point',
  DeletedRecord: 'recently deleted item',
} satisfies Partial<Record<EntityName, string>>;

/** Returns the user's word for one record, to follow "a". Internal entities are just "record". */
export function getRecordLabel(entityName: string): string {
  return RECORD_LABELS[entityName] ?? 'record';
}
