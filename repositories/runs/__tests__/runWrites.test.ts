import { createTestServices } from '@/dev/testing/createTestServices';
import { loadStoredPoints } from '@/dev/testing/loadStoredPoints';
import { createTask } from '@/repositories/planner/tasks';

import { loadRunDetail } from '../runDetail';
import { deleteRun, saveRun } from '../runWrites';

import { addSavedRun, addUnsavedRun, listRuns } from './runFixtures';

function addRunTask(services, title) {
  const activity = { kind: 'run', distanceMeters: 5000 };
  return createTask(services, { title, dueDate: '2027-01-11', activity });
}

describe('saveRun', () => {
  it('adds the run to the list', async () => {
    const services = await createTestServices();
    const { id } = await addUnsavedRun(services);

    await saveRun(services, id);

    expect(await listRuns(services)).toMatchObject([{ id }]);
  });

  it('completes a linked task', async () => {
    const services = await createTestServices();
    const { id } = await addUnsavedRun(services);
    await addRunTask(services, 'Run 5 km');

    expect(await saveRun(services, id)).toMatchObject({ title: 'Run 5 km' });
  });

  it('completes no second task when it is repeated', async () => {
    const services = await createTestServices();
    const { id } = await addUnsavedRun(services);
    await addRunTask(services, 'Morning run');
    await addRunTask(services, 'Evening run');
    await saveRun(services, id);

    expect(await saveRun(services, id)).toBeNull();
  });

  it('rejects a run under 100 m', async () => {
    const services = await createTestServices();
    const { id } = await addUnsavedRun(services, {
      source: 'watch',
      legs: [{ meters: 40, seconds: 70 }],
    });

    await expect(saveRun(services, id)).rejects.toThrow('This run is too short to save.');
  });
});

describe('deleteRun', () => {
  it('leaves no detail to load', async () => {
    const services = await createTestServices();
    const { id } = await addSavedRun(services);

    await deleteRun(services, id);

    expect(await loadRunDetail(services, id)).toBeNull();
  });

  it('deletes the points', async () => {
    const services = await createTestServices();

    await deleteRun(services, (await addSavedRun(services)).id);

    expect(await loadStoredPoints(services)).toEqual([]);
  });
});
