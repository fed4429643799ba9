import { createGeneratedDatabase } from '@/dev/testing/createGeneratedDatabase';
import { createTestServices } from '@/dev/testing/createTestServices';
import { recordStatements } from '@/dev/testing/recordStatements';
import { ENTITIES } from '@/repositories/backup/entities';

import { OPERATIONS } from '..';

/** These hold a few rows however long the app is used. Every other table counts as growing. */
const SMALL_TABLES = [
  'Settings',
  'Mission',
  'Mantra',
  'MeditationTimer',
  'LifeArea',
  'EntryDraft',
  'ExerciseCategory',
  'RepeatSeries',
  'RacePlan',
];

const GROWING_TABLES = Object.values(ENTITIES)
  .map(({ tableName }) => tableName)
  .filter((tableName) => !SMALL_TABLES.includes(tableName));

let databaseBytes;
beforeAll(async () => {
  databaseBytes = await createGeneratedDatabase({ dayCount: 30, seed: 1, pointSparsity: 100 });
});

/** A plan names a table by its alias, if the statement gives it one. */
function listGrowingTableNames(sql) {
  const aliases = sql.matchAll(
    new RegExp(`\\b(?:${GROWING_TABLES.join('|')}) (?:AS )?([a-z]\\w*)`, 'g'),
  );
  return [...GROWING_TABLES, ...[...aliases].map((match) => match[1])];
}

async function findTableScans(connection, { sql, params }) {
  const rows = await connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, params);
  const steps = rows.map((row) => row.detail);
  // The first page of a list walks an index in order, and stops at its LIMIT.
  const isLimitedIndexWalk = (step) =>
    step.includes('INDEX') && sql.includes('LIMIT') && !steps.join().includes('TEMP B-TREE');
  const tableNames = listGrowingTableNames(sql);
  return steps
    .filter((step) => tableNames.includes(/^SCAN (\w+)/.exec(step)?.[1]))
    .filter((step) => !isLimitedIndexWalk(step))
    .map((step) => `${step} in ${sql}`);
}

it('detects a full table scan', async () => {
  const { adapters } = await createTestServices({ databaseBytes });
  const sql = 'SELECT id FROM Task AS other WHERE title = 1';

  expect(await findTableScans(adapters.connection, { sql, params: [] })).toHaveLength(1);
});

it.each(OPERATIONS.filter(({ isBounded = true }) => isBounded))(
  '$name scans no growing table',
  async ({ prepare }) => {
    const services = await createTestServices({ databaseBytes });

    const statements = await recordStatements(services, await prepare(services));

    const queries = statements.filter(({ sql }) => !/^\s*(BEGIN|COMMIT|CREATE|PRAGMA)/.test(sql));
    const scans = await Promise.all(
      queries.map((query) => findTableScans(services.adapters.connection, query)),
    );
    expect(scans.flat()).toEqual([]);
  },
);
