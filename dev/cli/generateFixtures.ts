import { mkdir, writeFile } from 'node:fs/promises';

import { addSampleRecords } from '@/dev/testing/addSampleRecords';
import { exportBlob } from '@/dev/testing/backupFiles';
import { createTestServices } from '@/dev/testing/createTestServices';
import { selectDatabaseVersion } from '@/repositories/migrations/migrateDatabase';
import { BACKUP_VERSION } from '@/shared/domain/backup/backupFormat';

import { runCommand } from './runCommand';

/** Returns reproducible UUIDs, so that regenerating a fixture changes only what the code changed. */
function createIdSequence(): () => string {
  let idCount = 0;
  return () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
}

/** Writes a backup and a database of the current versions to fixtures/. */
async function generateFixtures(): Promise<void> {
  const services = await createTestServices();
  await addSampleRecords({ ...services, generateId: createIdSequence() });
  const backup = await exportBlob(services);
  const databaseVersion = await selectDatabaseVersion(services.adapters.connection);

  await mkdir('fixtures', { recursive: true });
  await writeFile(`fixtures/backup-v${BACKUP_VERSION}.json`, await backup.text());
  await writeFile(
    `fixtures/database-v${databaseVersion}.sqlite`,
    services.adapters.connection.exportBytes(),
  );
}

runCommand(generateFixtures);
