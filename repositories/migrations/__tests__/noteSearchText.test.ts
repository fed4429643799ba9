import { openSqlJsConnection } from '@/dev/standIns/sqlJsConnection';

import { migrateDatabase } from '../migrateDatabase';
import { VERSION_1_SQL } from '../version1';

it('folds the search text of a version 1 note again', async () => {
  const connection = await openSqlJsConnection();
  await migrateDatabase(connection, { migrations: [[VERSION_1_SQL]] });
  await connection.execAsync(
    `INSERT INTO Note (id, createdAt, utcOffsetMinutes, updatedAt, title, searchText, body)
     VALUES ('note', 0, 0, 0, '', 'ハス', 'パス')`,
  );

  await migrateDatabase(connection);

  const rows = await connection.getAllAsync('SELECT searchText FROM Note', []);
  expect(rows).toEqual([{ searchText: 'パス\n' }]);
});
