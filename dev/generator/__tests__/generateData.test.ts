import { createTestServices } from '@/dev/testing/createTestServices';
import { selectAllRows } from '@/dev/testing/selectAllRows';

import { generateData } from '../generateData';

it('generates one tenth of the ten-year record counts for 365 days', async () => {
  const services = await createTestServices();

  await generateData(services, { dayCount: 365, seed: 1, pointSparsity: 100 });

  const rowsByTable = Object.entries(await selectAllRows(services.adapters.connection));
  expect(Object.fromEntries(rowsByTable.map(([name, rows]) => [name, rows.length]))).toMatchObject({
    Task: 3650,
    RepeatSeries: 30,
    LifeArea: 10,
    Run: 150,
    ExerciseEntry: 300,
    MeditationSession: 300,
    MantraRead: 330,
    Note: 500,
  });
});
