import { assertNoActiveRun } from '@/repositories/backup/activeRun';
import { ENTITY_NAMES } from '@/repositories/backup/entities';
import { countAllRecords } from '@/repositories/backup/recordCounts';
import { selectRecordPages } from '@/repositories/backup/selectRecordPages';
import type { Reader } from '@/repositories/database';
import { BACKUP_FORMAT, BACKUP_VERSION } from '@/shared/domain/backup/backupFormat';
import { toLocalDateTime } from '@/shared/domain/timeZone';
import type { ProgressOptions } from '@/shared/types/progress';

import type { Services } from '../createServices';

/** Writes one record a line, so that the file can be read, searched and compared as text. */
async function writeBackup(
  reader: Reader,
  exportedAt: number,
  append: (text: string) => Promise<void>,
  { signal, onProgress }: ProgressOptions,
): Promise<void> {
  await assertNoActiveRun(reader);
  const totalCount = await countAllRecords(reader);
  const recordCounts: Record<string, number> = {};
  let writtenCount = 0;
  await append(
    `{\n"format":"${BACKUP_FORMAT}",\n"version":${BACKUP_VERSION},\n"exportedAt":${exportedAt}`,
  );
  for (const entityName of ENTITY_NAMES) {
    await append(`,\n"${entityName}":[`);
    const precedingCount = writtenCount;
    let separator = '\n';
    await selectRecordPages(reader, entityName, async (records) => {
      await append(separator + records.map((record) => JSON.stringify(record)).join(',\n'));
      separator = ',\n';
      writtenCount += records.length;
      onProgress?.(writtenCount / totalCount);
      signal?.throwIfAborted();
    });
    await append('\n]');
    recordCounts[entityName] = writtenCount - precedingCount;
  }
  await append(`,\n"recordCounts":${JSON.stringify(recordCounts)}\n}\n`);
  signal?.throwIfAborted();
}

/**
 * Writes a snapshot of all data to a file and opens the share sheet. Resolves to the time of the
 * snapshot when the sheet closes. The database is held only while the file is written.
 */
export async function exportBackup(
  { database, clock, adapters }: Services,
  options: ProgressOptions = {},
): Promise<number> {
  const exportedAt = clock.getTime();
  await adapters.fileSharing.shareFile({
    name: `daystride-backup-${toLocalDateTime(exportedAt, clock.getTimeZone()).date}.json`,
    mimeType: 'application/json',
    writeContent: (append) =>
      database.read((reader) => writeBackup(reader, exportedAt, append, options)),
  });
  return exportedAt;
}
