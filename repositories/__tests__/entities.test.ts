import { openSqlJsConnection } from '@/dev/standIns/sqlJsConnection';

import { ENTITIES } from '../backup/entities';
import { migrateDatabase } from '../migrations/migrateDatabase';

it('has one entity for each table of the schema', async () => {
  const connection = await openSqlJsConnection();
  await migrateDatabase(connection);

  const tables = await connection.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  );

  const entityTableNames = Object.values(ENTITIES).map(({ tableName }) => tableName);
  expect(entityTableNames.sort()).toEqual(tables.map(({ name }) => name).sort());
});
