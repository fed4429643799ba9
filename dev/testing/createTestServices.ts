import { openSqlJsConnection } from '@/dev/standIns/sqlJsConnection';
import { migrateDatabase } from '@/repositories/migrations/migrateDatabase';
import type { Services } from '@/services/createServices';
import { createServicesLoader } from '@/services/createServicesLoader';

import { createTestAdapters, type TestAdapters, type TestOptions } from './createTestAdapters';

export interface TestServices extends Services {
  adapters: TestAdapters;
  clock: TestAdapters['clock'];
  /** Simulates a process kill and relaunch: new services on the same database and stand-ins. */
  restartApp: () => Promise<TestServices>;
}

async function startServices(adapters: TestAdapters): Promise<TestServices> {
  const loadServices = createServicesLoader(adapters);
  return {
    ...(await loadServices()),
    adapters,
    clock: adapters.clock,
    restartApp: () => startServices(adapters),
  };
}

async function createEmptyDatabase(): Promise<Uint8Array> {
  const connection = await openSqlJsConnection();
  await migrateDatabase(connection);
  const databaseBytes = connection.exportBytes();
  connection.close();
  return databaseBytes;
}

// The migrations take longer than most tests, so each test file runs them once.
let emptyDatabase: Promise<Uint8Array> | undefined;

export async function createTestServices(options: TestOptions = {}): Promise<TestServices> {
  const databaseBytes = options.databaseBytes ?? (await (emptyDatabase ??= createEmptyDatabase()));
  return startServices(await createTestAdapters({ ...options, databaseBytes }));
}
