import type * as v from 'valibot';

import { LIFE_AREA_TABLE, MISSION_DRAFT_TABLE, MISSION_TABLE } from '../direction/tables';
import { MANTRA_READ_TABLE, MANTRA_TABLE } from '../mantra/tables';
import { MEDITATION_SESSION_TABLE, MEDITATION_TIMER_TABLE } from '../meditation/tables';
import { NOTE_TABLE } from '../notes/tables';
import { DAY_FOCUS_TABLE, TASK_MOVE_TABLE, TASK_TABLE } from '../planner/tables';
import { TASK_LINK_TABLE } from '../planner/taskLinkTable';
import { PLAN_RUN_TABLE, RACE_PLAN_TABLE } from '../racePlan/tables';
import { DELETED_RECORD_TABLE } from '../recentlyDeleted/tables';
import {
  DELETED_RUN_TABLE,
  RUN_EFFORT_TABLE,
  RUN_SAMPLE_BLOCK_TABLE,
  RUN_SEGMENT_TABLE,
} from '../runs/tables';
import { LAST_REVIEW_TABLE } from '../review/lastReview';
import { SETTINGS_TABLE } from '../settings';
import {
  ENTRY_DRAFT_TABLE,
  ENTRY_EXERCISE_TABLE,
  EXERCISE_CATEGORY_TABLE,
  EXERCISE_ENTRY_TABLE,
} from '../training/tables';
import { createEntity, createRunChildEntity, type Entity } from './entity';
import { RUN_ENTITY, RUN_POINT_ENTITY } from './runEntities';
import { SERIES_ENTITY } from './seriesEntity';

/**
 * Every table, in the order of the file: each follows the tables that it references. Export and
 * restore walk this list, and a test compares it with SQLite's schema.
 */
export const ENTITIES = {
  Settings: createEntity(SETTINGS_TABLE),
  Mission: createEntity(MISSION_TABLE),
  MissionDraft: { ...createEntity(MISSION_DRAFT_TABLE), sinceVersion: 2 },
  LastReview: { ...createEntity(LAST_REVIEW_TABLE), sinceVersion: 2 },
  LifeArea: createEntity(LIFE_AREA_TABLE),
  ExerciseCategory: createEntity(EXERCISE_CATEGORY_TABLE),
  ExerciseEntry: createEntity(EXERCISE_ENTRY_TABLE),
  EntryExercise: { ...createEntity(ENTRY_EXERCISE_TABLE), sinceVersion: 2 },
  EntryDraft: { ...createEntity(ENTRY_DRAFT_TABLE), sinceVersion: 2 },
  RepeatSeries: SERIES_ENTITY,
  Task: createEntity(TASK_TABLE),
  TaskLink: { ...createEntity(TASK_LINK_TABLE), sinceVersion: 2 },
  TaskMove: { ...createEntity(TASK_MOVE_TABLE), sinceVersion: 2 },
  RacePlan: { ...createEntity(RACE_PLAN_TABLE), sinceVersion: 2 },
  PlanRun: { ...createEntity(PLAN_RUN_TABLE), sinceVersion: 2 },
  DayFocus: createEntity(DAY_FOCUS_TABLE),
  MeditationSession: createEntity(MEDITATION_SESSION_TABLE),
  MeditationTimer: createEntity(MEDITATION_TIMER_TABLE),
  Mantra: createEntity(MANTRA_TABLE),
  MantraRead: createEntity(MANTRA_READ_TABLE),
  Note: createEntity(NOTE_TABLE),
  DeletedRecord: { ...createEntity(DELETED_RECORD_TABLE), sinceVersion: 2, pageSize: 5 },
  DeletedRun: createEntity(DELETED_RUN_TABLE),
  Run: RUN_ENTITY,
  RunEffort: createRunChildEntity(RUN_EFFORT_TABLE),
  RunSegment: createRunChildEntity(RUN_SEGMENT_TABLE),
  RunSampleBlock: { ...createRunChildEntity(RUN_SAMPLE_BLOCK_TABLE), sinceVersion: 2 },
  RunPoint: RUN_POINT_ENTITY,
} satisfies Record<string, Entity>;

export type EntityName = keyof typeof ENTITIES;

/** The entities with one row for each record. Run points are stored in blocks. */
export type RowEntityName = Exclude<EntityName, 'RunPoint'>;

export type BackupRecord<Name extends EntityName = EntityName> = v.InferOutput<
  (typeof ENTITIES)[Name]['schema']
>;

/** Consecutive records of one entity. */
export interface RecordBatch<Name extends EntityName = EntityName> {
  entityName: Name;
  records: BackupRecord<Name>[];
}

export const ENTITY_NAMES = Object.keys(ENTITIES) as EntityName[];

export function isEntityName(key: string): key is EntityName {
  return (ENTITY_NAMES as string[]).includes(key);
}

/** Returns the entities that a backup of `version` has. */
export function listEntityNames(version: number): EntityName[] {
  return ENTITY_NAMES.filter((name) => (ENTITIES[name].sinceVersion ?? 1) <= version);
}

/** Returns the name under which a backup has the rows of `tableName`. */
export function getEntityName(tableName: string): string {
  return ENTITY_NAMES.find((name) => ENTITIES[name].tableName === tableName) ?? tableName;
}
