import { createTestServices } from '@/dev/testing/createTestServices';

import { loadRun, updateTypedRun } from '../runEdits';
import { saveRun } from '../runWrites';
import { addSamples, addSavedRun, createRun, editRun } from './runFixtures';

const TREADMILL_RUN = { source: 'manual', points: [], distanceMeters: 5000 };
const TYPED_INPUT = {
  date: '2027-01-11',
  distance: '6',
  duration: { hours: '', minutes: '30', seconds: '' },
};

describe('updateRunDetails', () => {
  it('stores an empty name as none', async () => {
    const services = await createTestServices();
    const run = await addSavedRun(services, { name: 'Tempo' });

    await editRun(services, run, { name: ' ' });

    expect((await loadRun(services, run.id)).name).toBeNull();
  });

  it('moves a run to the date of its corrected local time', async () => {
    const services = await createTestServices();
    const run = await addSavedRun(services, { source: 'file' });

    await editRun(services, run, { start: { date: '2027-01-10', minuteOfDay: 23 * 60 } });

    expect(await loadRun(services, run.id)).toMatchObject({
      date: '2027-01-10',
      startedAt: run.startedAt,
      utcOffsetMinutes: -480,
    });
  });

  it('rejects a local time that no time zone has', async () => {
    const services = await createTestServices();
    const run = await addSavedRun(services, { source: 'file' });

    await expect(
      editRun(services, run, { start: { date: '2027-01-08', minuteOfDay: 0 } }),
    ).rejects.toThrow('No time zone is that far');
  });
});

describe('updateTypedRun', () => {
  it('changes the date, distance and time of a treadmill run', async () => {
    const services = await createTestServices();
    const { id } = await addSavedRun(services, TREADMILL_RUN);

    await updateTypedRun(services, id, { ...TYPED_INPUT, date: '2027-01-09' }, 'km');

    expect(await loadRun(services, id)).toMatchObject({
      date: '2027-01-09',
      distanceMeters: 6000,
      movingSeconds: 1800,
    });
  });

  it('keeps the exact distance when its rounded value in miles is unchanged', async () => {
    const services = await createTestServices();
    const { id } = await addSavedRun(services, TREADMILL_RUN);

    await updateTypedRun(services, id, { ...TYPED_INPUT, distance: '3.11' }, 'mi');

    expect((await loadRun(services, id)).distanceMeters).toBe(5000);
  });

  it('makes a watch run without GPS saveable, with its own time and no route', async () => {
    const services = await createTestServices();
    const legs = [{ meters: 12, seconds: 1500 }];
    const { id } = await addSavedRun(services, { source: 'watch', legs });

    await updateTypedRun(services, id, TYPED_INPUT, 'km');
    await saveRun(services, id);

    expect(await loadRun(services, id)).toMatchObject({
      state: 'saved',
      distanceMeters: 6000,
      movingSeconds: 1500,
      thumbnailPath: null,
    });
  });

  it('keeps the heart rate of a watch run', async () => {
    const services = await createTestServices();
    const indoorRun = createRun({ source: 'watch', legs: [{ meters: 12, seconds: 1500 }] });
    const { id } = await addSavedRun(
      services,
      addSamples(indoorRun, () => ({ heartRateBpm: 150 })),
    );

    await updateTypedRun(services, id, TYPED_INPUT, 'km');

    expect((await loadRun(services, id)).averageHeartRateBpm).toBe(150);
  });

  it('names the shortest distance in feet when units is mi', async () => {
    const services = await createTestServices();
    const { id } = await addSavedRun(services, TREADMILL_RUN);

    await expect(
      updateTypedRun(services, id, { ...TYPED_INPUT, distance: '0.05' }, 'mi'),
    ).rejects.toThrow('A run needs at least 329 ft.');
  });
});
