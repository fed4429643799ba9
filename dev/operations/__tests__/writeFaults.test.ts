import { isDeepStrictEqual } from 'node:util';

import { createGeneratedDatabase } from '@/dev/testing/createGeneratedDatabase';
import { createTestServices } from '@/dev/testing/createTestServices';
import { recordStatements } from '@/dev/testing/recordStatements';
import { selectAllRows } from '@/dev/testing/selectAllRows';
import { updateSettings } from '@/repositories/settings';

import { OPERATIONS } from '..';

let databaseBytes;
beforeAll(async () => {
  databaseBytes = await createGeneratedDatabase({ dayCount: 10, seed: 1, pointSparsity: 100 });
});

// The recorder and the importer log the injected failures.
beforeAll(() => {
  jest.spyOn(console, 'error').mockImplementation();
});

async function listStatements(operation) {
  const services = await createTestServices({ databaseBytes });
  return recordStatements(services, await operation.prepare(services));
}

/** Runs `operation` with a fault at `statementIndex`, and describes what followed. */
async function runWithFault(operation, statementIndex) {
  const services = await createTestServices({ databaseBytes });
  const { connection, faults } = services.adapters;
  const run = await operation.prepare(services);
  const rowsBefore = await selectAllRows(connection);

  let index = 0;
  faults.failWhen(() => index++ === statementIndex);
  const [outcome] = await Promise.allSettled([run()]);
  faults.clearFaults();

  const isUnchanged = isDeepStrictEqual(await selectAllRows(connection), rowsBefore);
  const [nextWrite] = await Promise.allSettled([updateSettings(services, { units: 'mi' })]);
  connection.close();
  return { statementIndex, outcome: outcome.status, isUnchanged, nextWrite: nextWrite.status };
}

it.each(OPERATIONS.filter(({ kind }) => kind === 'write'))(
  '$name fails atomically at each of its statements',
  async (operation) => {
    const statements = await listStatements(operation);
    const commitIndex = statements.findLastIndex(({ sql }) => sql === 'COMMIT');
    expect(commitIndex).toBeGreaterThan(0);

    for (const statementIndex of statements.keys()) {
      // Services that follow commits read after this one, and their failure must not reject it.
      const isCommitted = statementIndex > commitIndex;
      expect(await runWithFault(operation, statementIndex)).toEqual({
        statementIndex,
        outcome: isCommitted ? 'fulfilled' : 'rejected',
        isUnchanged: !isCommitted,
        nextWrite: 'fulfilled',
      });
    }
  },
);
