import {
  TEMPLATE_FIELDS,
  type BackupRecord,
  type EntityName,
} from '@/shared/domain/backup/backupFormat';
import { toNoteSearchText } from '@/shared/domain/notes/searchText';
import type { SqlValue } from '@/shared/types/sqlConnection';
import { toNameKey } from '@/shared/utils/text';

import { getCategoryIdSql } from '../handles';
import { REPEAT_COLUMNS, RESOLVED_TEMPLATE_COLUMNS } from '../planner/columns';
import { toSettings, toSettingsRow, type SettingsRow } from '../settings';

export type Row = Record<string, SqlValue>;

/** The entities with one row for each record. Run points are stored in blocks. */
export type RowEntityName = Exclude<EntityName, 'RunPoint'>;

type RunIdsByKey = ReadonlyMap<SqlValue | undefined, string>;

/** How a table's rows correspond to the records of the entity with the same name. */
interface TableMapping<Name extends EntityName> {
  /** Orders and pages an export. With `rowid`, a restore keeps the order of insertion. */
  keyColumns: readonly string[];
  /** What an export selects. Default: every column. */
  exportColumns?: string;
  /** Returns the fields that differ from the column of the same name, or have none. */
  toFields?: (row: Row, runIdsByKey: RunIdsByKey) => Record<string, unknown>;
  /** Returns every stored column. */
  toRow: (record: BackupRecord<Name>, getRunKey: (runId: string) => number) => Row;
}

function mapDirectly(keyColumn: string) {
  return { keyColumns: [keyColumn], toRow: (record: Row) => record };
}

const NAMED_TABLE_MAPPING = {
  keyColumns: ['rowid'],
  toRow: (record: Row & { name: string }) => ({ ...record, nameKey: toNameKey(record.name) }),
};

/** Stores the references of a task or a series template as handles. */
function toTemplateRow(template: Row & BackupRecord<'RepeatSeries'>['template']): Row {
  const { lifeAreaId, activityCategoryId, ...row } = template;
  return { ...row, lifeAreaHandle: lifeAreaId, activityCategoryHandle: activityCategoryId };
}

/** The file refers to a run by its id. The integer key is local to one database. */
function mapRunChild(keyColumn: string) {
  return {
    keyColumns: ['runKey', keyColumn],
    toFields: (row: Row, runIdsByKey: RunIdsByKey) => ({
      runId: runIdsByKey.get(row.runKey),
    }),
    toRow: ({ runId, ...row }: Row & { runId: string }, getRunKey: (runId: string) => number) => ({
      ...row,
      runKey: getRunKey(runId),
    }),
  };
}

export const TABLE_MAPPINGS: { [Name in RowEntityName]: TableMapping<Name> } = {
  Settings: {
    keyColumns: ['id'],
    toFields: (row) => toSettings(row as SettingsRow),
    toRow: toSettingsRow,
  },
  Mission: mapDirectly('id'),
  LifeArea: NAMED_TABLE_MAPPING,
  ExerciseCategory: NAMED_TABLE_MAPPING,
  ExerciseEntry: {
    keyColumns: ['rowid'],
    exportColumns: `*, ${getCategoryIdSql('categoryHandle')} AS categoryId`,
    toRow: ({ categoryId, ...entry }) => ({ ...entry, categoryHandle: categoryId }),
  },
  RepeatSeries: {
    keyColumns: ['rowid'],
    exportColumns: `id, ${RESOLVED_TEMPLATE_COLUMNS}, ${REPEAT_COLUMNS}, startDate, endDate,
      generatedUntil, sortIndex`,
    toFields: (row) => ({
      template: Object.fromEntries(TEMPLATE_FIELDS.map((field) => [field, row[field]])),
      weekdays: JSON.parse(String(row.weekdays)) as number[],
    }),
    toRow: ({ template, ...series }) => ({
      ...series,
      ...toTemplateRow(template),
      weekdays: JSON.stringify(series.weekdays),
    }),
  },
  Task: {
    keyColumns: ['rowid'],
    exportColumns: `id, ${RESOLVED_TEMPLATE_COLUMNS}, dueDate, seriesId, occurrenceDate,
      completedAt, createdAt, deletedAt, sortIndex`,
    toRow: toTemplateRow,
  },
  DayFocus: mapDirectly('date'),
  MeditationSession: mapDirectly('rowid'),
  MeditationTimer: { keyColumns: ['id'], toRow: (timer) => ({ ...timer, id: 1 }) },
  Mantra: mapDirectly('id'),
  MantraRead: mapDirectly('date'),
  Note: {
    keyColumns: ['rowid'],
    toRow: (note) => ({ ...note, searchText: toNoteSearchText(note) }),
  },
  DeletedRun: mapDirectly('id'),
  Run: {
    keyColumns: ['key'],
    toRow: ({ avgPaceSecPerKm, ...run }, getRunKey) => ({ ...run, key: getRunKey(run.id) }),
  },
  RunEffort: mapRunChild('distanceMeters'),
  RunSegment: mapRunChild('segment'),
};
