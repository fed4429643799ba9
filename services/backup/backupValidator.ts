import * as v from 'valibot';

import {
  ENTITIES,
  isEntityName,
  listEntityNames,
  type BackupRecord,
  type EntityName,
  type RecordBatch,
} from '@/repositories/backup/entities';
import { getRecordLabel } from '@/repositories/backup/recordLabels';
import {
  createCorruptBackupError,
  createNewerVersionError,
  createUnsupportedFormatError,
} from '@/shared/domain/backup/backupErrors';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  COUNTED_ENTITY_NAMES,
  type BackupSummary,
  type RecordCounts,
} from '@/shared/domain/backup/backupFormat';
import { instantSchema } from '@/shared/domain/fieldSchemas';

import type { JsonMember } from './jsonSplitter';
import { passesRunPointFastCheck } from './passesRunPointFastCheck';

const HEADER_KEYS = ['format', 'version', 'exportedAt', 'recordCounts'];

const FIRST_VERSION_WITH_COUNTS = 2;

const versionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

const recordCountsSchema = v.record(v.string(), v.number());

function describeInvalidRecord(
  entityName: EntityName,
  recordNumber: number,
  issue: v.BaseIssue<unknown>,
): string {
  const defect = issue.input === undefined ? 'is incomplete' : 'has an impossible value';
  return `${getRecordLabel(entityName)} ${recordNumber} ${defect}`;
}

function isDeletedTask(record: BackupRecord): boolean {
  return 'deletedAt' in record && record.deletedAt !== null;
}

/** Checks the members of a backup file in any order, and throws a `UserError` for a bad one. */
export class BackupValidator {
  private readonly header = new Map<string, unknown>();
  private readonly recordCounts = new Map<EntityName, number>();
  private deletedTaskCount = 0;
  /**
   * The first validation error in a list. It waits for the header, which may come last, because
   * an unsupported or newer file is the real cause of such an error.
   */
  private validationError: string | null = null;

  /** Whether any member so far belongs to a backup. */
  get isRecognized(): boolean {
    return this.header.get('format') === BACKUP_FORMAT || this.recordCounts.size > 0;
  }

  /** Returns the parsed records of `member`, or null if it has none to store. */
  addMember(member: JsonMember): RecordBatch | null {
    let batch: RecordBatch | null = null;
    if (HEADER_KEYS.includes(member.key)) {
      this.header.set(member.key, member.value);
    } else if (isEntityName(member.key) && this.validationError === null) {
      batch = this.parseRecords(member.key, member);
    }
    if (this.header.has('format') && this.header.has('version')) {
      this.throwIfInvalid();
    }
    return batch;
  }

  /** Checks that nothing is missing, after the last member. */
  finish(): BackupSummary {
    this.throwIfInvalid();
    const version = Number(this.header.get('version'));
    const exportedAt = this.header.get('exportedAt');
    if (!v.is(instantSchema, exportedAt)) {
      throw createCorruptBackupError('it doesn’t say when it was made');
    }
    this.throwIfIncomplete(version);
    const counts = Object.fromEntries(
      COUNTED_ENTITY_NAMES.map((name) => [name, this.recordCounts.get(name) ?? 0]),
    ) as RecordCounts;
    return {
      version,
      exportedAt,
      counts: { ...counts, Task: counts.Task - this.deletedTaskCount },
    };
  }

  private throwIfIncomplete(version: number): void {
    const expectedCounts =
      version < FIRST_VERSION_WITH_COUNTS ? {} : this.header.get('recordCounts');
    if (!v.is(recordCountsSchema, expectedCounts)) {
      throw createCorruptBackupError('it doesn’t say how many records it holds');
    }
    for (const name of listEntityNames(version)) {
      const count = this.recordCounts.get(name);
      const label = getRecordLabel(name);
      if (count === undefined) {
        throw createCorruptBackupError(`its ${label} list is missing`);
      }
      const expectedCount = expectedCounts[name] ?? 0;
      if (count < expectedCount) {
        throw createCorruptBackupError(
          `its ${label} list has only ${count} of ${expectedCount} items`,
        );
      }
    }
  }

  private throwIfInvalid(): void {
    const version = this.header.get('version');
    if (this.header.get('format') !== BACKUP_FORMAT) {
      throw createUnsupportedFormatError();
    }
    if (typeof version === 'number' && version > BACKUP_VERSION) {
      throw createNewerVersionError();
    }
    if (!v.is(versionSchema, version)) {
      throw createCorruptBackupError('it doesn’t say which version made it');
    }
    if (this.validationError !== null) {
      throw createCorruptBackupError(this.validationError);
    }
  }

  private parseRecords(entityName: EntityName, member: JsonMember): RecordBatch | null {
    if (!Array.isArray(member.value)) {
      this.validationError = `its ${getRecordLabel(entityName)} list can’t be read`;
      return null;
    }
    if (this.recordCounts.has(entityName) && !member.isContinuation) {
      this.validationError = `its ${getRecordLabel(entityName)} list appears twice`;
      return null;
    }
    const precedingCount = this.recordCounts.get(entityName) ?? 0;
    this.recordCounts.set(entityName, precedingCount + member.value.length);
    const records: BackupRecord[] = [];
    let pointRunId: string | null = null;
    for (const input of member.value as unknown[]) {
      if (pointRunId !== null && passesRunPointFastCheck(input, pointRunId)) {
        records.push(input);
        continue;
      }
      const result = v.safeParse(ENTITIES[entityName].schema, input);
      if (!result.success) {
        const recordNumber = precedingCount + records.length + 1;
        this.validationError = describeInvalidRecord(entityName, recordNumber, result.issues[0]);
        return null;
      }
      records.push(result.output);
      if (entityName === 'RunPoint') {
        pointRunId = (result.output as BackupRecord<'RunPoint'>).runId;
      }
    }
    if (entityName === 'Task') {
      this.deletedTaskCount += records.filter(isDeletedTask).length;
    }
    return { entityName, records };
  }
}
