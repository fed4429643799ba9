import { createTestServices } from '@/dev/testing/createTestServices';

import { updateSearchIndex } from '../searchIndex';

async function listFractions(focusCount) {
  const { database } = await createTestServices();
  await database.write(['focus'], (transaction) =>
    transaction.run(
      `INSERT INTO DayFocus (date, text)
       SELECT date('2010-01-01', key || ' days'), value FROM json_each(?)`,
      [JSON.stringify(Array(focusCount).fill('Rest'))],
    ),
  );
  const fractions = [];
  await updateSearchIndex(database, (fraction) => fractions.push(fraction));
  return [...new Set(fractions)];
}

it('reports the progress of 4,000 rows by batch', async () => {
  expect(await listFractions(4000)).toEqual([0, 0.125, 0.25, 0.375, 0.5, 0.625, 0.75, 0.875, 1]);
});

it('reports no progress for fewer rows', async () => {
  expect(await listFractions(3999)).toEqual([]);
});
