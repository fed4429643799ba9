import { createBackupFile, exportBlob } from '@/dev/testing/backupFiles';
import { loadHasActiveRun } from '@/repositories/backup/activeRun';
import { eraseRecords, purgeDeletedContent } from '@/repositories/backup/eraseRecords';
import { loadFirstRecordDate } from '@/repositories/backup/firstRecordDate';
import { loadHasRecords, loadRecordCounts } from '@/repositories/backup/recordCounts';
import { loadSettings, updateSettings } from '@/repositories/settings';
import { readBackup } from '@/services/backup/readBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';

import { RARE_WRITE, type Operation } from './operation';

const WHOLE_DATABASE = { budgetMs: 60_000, isBounded: false };

export const BACKUP_OPERATIONS: Operation[] = [
  { name: 'loadSettings', kind: 'read', prepare: (services) => () => loadSettings(services) },
  {
    name: 'updateSettings',
    kind: 'write',
    async prepare(services) {
      const { spokenSplits } = await loadSettings(services);
      return () => updateSettings(services, { spokenSplits: !spokenSplits });
    },
  },
  {
    name: 'loadHasActiveRun',
    kind: 'read',
    prepare: (services) => () => loadHasActiveRun(services),
  },
  {
    name: 'loadRecordCounts',
    kind: 'read',
    isBounded: false,
    prepare: (services) => () => loadRecordCounts(services),
  },
  {
    // It stops at the first row that it finds, which the query plan shows as a scan.
    name: 'loadHasRecords',
    kind: 'read',
    isBounded: false,
    prepare: (services) => () => loadHasRecords(services),
  },
  {
    name: 'loadFirstRecordDate',
    kind: 'read',
    prepare: (services) => () => loadFirstRecordDate(services),
  },
  {
    name: 'exportBackup',
    kind: 'read',
    ...WHOLE_DATABASE,
    async prepare(services) {
      await services.recorder.abortRun();
      return () => exportBlob(services);
    },
  },
  {
    // Both passes over the file: the check before the question, and the replacement.
    name: 'restoreBackup',
    kind: 'write',
    ...WHOLE_DATABASE,
    async prepare(services) {
      await services.recorder.abortRun();
      const file = createBackupFile(await exportBlob(services));
      return () => readBackup(file).then(() => restoreBackup(services, file));
    },
  },
  {
    // sql.js has no backup API, so this builds the empty database but does not copy it.
    name: 'eraseRecords',
    ...RARE_WRITE,
    needsFreshDatabase: true,
    prepare: (services) => () => eraseRecords(services),
  },
  {
    // The second step of an erase. It changes no row. On a phone it truncates the old file, at a
    // cost that grows with its size; sql.js has discarded that file, so the time here omits it.
    name: 'purgeDeletedContent',
    kind: 'read',
    isBounded: false,
    needsFreshDatabase: true,
    async prepare(services) {
      await eraseRecords(services);
      return () => purgeDeletedContent(services);
    },
  },
];
