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

async function countStatements(operation) {
  const services = await createTestServices({ databaseBytes });
  return (await recordStatements(services, await operation.prepare(services))).length;
}

/** Runs `operation` with a fault at `statementIndex`, and describes what followed. */
async function runWithFault(operation, statementIndex) {
  const services = await createTestServices({ databaseBytes });
  const { connection, faults } = services.adapters;
  const run = await operation.prepare(services);
  const rowsBefore = JSON.stringify(await selectAllRows(connection));

  let index = 0;
  faults.failWhen(() => index++ === statementIndex);
  const [outcome] = await Promise.allSettled([run()]);
  faults.clearFaults();

  const isUnchanged = JSON.stringify(await selectAllRows(connection)) === rowsBefore;
  const [nextWrite] = await Promise.allSettled([updateSettings(services, { units: 'mi' })]);
  connection.close();
  return { statementIndex, outcome: outcome.status, isUnchanged, nextWrite: nextWrite.status };
}

it.each(OPERATIONS.filter(({ kind }) => kind === 'write'))(
  '$name fails atomically at each of its statements',
  async (operation) => {
    const statementCount = await countStatements(operation);
    expect(statementCount).toBeGreaterThan(0);

    for (let statementIndex = 0; statementIndex < statementCount; statementIndex += 1) {
      expect(await runWithFault(operation, statementIndex)).toEqual({
        statementIndex,
        outcome: 'rejected',
        isUnchanged: true,
        nextWrite: 'fulfilled',
      });
    }
  },
);
