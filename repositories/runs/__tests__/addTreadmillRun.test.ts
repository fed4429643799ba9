import { createTestServices } from '@/dev/testing/createTestServices';

import { addTreadmillRun } from '../addTreadmillRun';
import { loadRunDetail } from '../runDetail';
import { loadRunTabSummary } from '../runList';

import { listRuns } from './runFixtures';

function createInput({
  date = '2027-01-11',
  distance = '5',
  hours = '',
  minutes = '25',
  seconds = '',
} = {}) {
  return { date, distance, duration: { hours, minutes, seconds } };
}

async function addRun(fields, units = 'km', serviceOptions?) {
  const services = await createTestServices(serviceOptions);
  await addTreadmillRun(services, createInput(fields), units);
  const [run] = await listRuns(services);
  return { services, run };
}

describe('addTreadmillRun', () => {
  it('counts in the totals', async () => {
    const { services } = await addRun({});

    expect((await loadRunTabSummary(services, '2027-01-11')).weekMeters).toBe(5000);
  });

  it('has no route, splits or efforts', async () => {
    const { services, run } = await addRun({});

    expect(await loadRunDetail(services, run.id)).toMatchObject({
      route: null,
      splits: { km: [] },
      efforts: [],
    });
  });

  it.each([
    ['7.5', 'km', 7500],
    [' 7,5 ', 'km', 7500],
    ['2', 'mi', 3218.688],
  ])('stores "%s" %s as %d m', async (distance, units, expectedMeters) => {
    expect((await addRun({ distance }, units)).run.distanceMeters).toBe(expectedMeters);
  });

  it.each([
    [{ hours: '1', minutes: '02', seconds: '3' }, 3723],
    [{ minutes: '75' }, 4500],
  ])('stores the time %j as %d s', async (fields, expectedSeconds) => {
    expect((await addRun(fields)).run.movingSeconds).toBe(expectedSeconds);
  });

  it('keeps the chosen date when it is added just after midnight', async () => {
    const { run } = await addRun({}, 'km', {
      time: '2027-01-11T00:05+09:00',
      timeZone: 'Asia/Tokyo',
    });

    expect(run.date).toBe('2027-01-11');
  });

  it.each([
    [{ date: '2027-01-12' }, 'Choose today or an earlier day.'],
    [{ distance: '' }, 'Enter a distance, such as 5 or 7.5.'],
    [{ distance: '0.09' }, 'A run needs at least 100 m.'],
    [{ distance: '5000' }, 'Enter 200 km or less.'],
    [{ minutes: '', seconds: '59' }, 'Enter a time of at least 1 minute.'],
    [{ minutes: '25:00' }, 'Enter the time in numbers.'],
    [{ hours: '25' }, 'Enter a time of 24 hours or less.'],
    [{ minutes: '2' }, 'That’s faster than anyone runs. Check the distance and the time.'],
  ])('rejects %j', async (fields, expectedMessage) => {
    await expect(addRun(fields)).rejects.toThrow(expectedMessage);
  });
});
