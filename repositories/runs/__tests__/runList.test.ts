import { createTestServices } from '@/dev/testing/createTestServices';
import { formatRunStart } from '@/features/runs/runText';
import { createFormatter } from '@/shared/domain/formatter';

import { loadPersonalBests } from '../personalBests';
import { loadRunPage, loadRunTabSummary } from '../runList';
import { addSavedRun, addUnsavedRun, listRuns } from './runFixtures';

const legs = [{ meters: 1000, seconds: 100 }];

async function addRuns(services, starts) {
  for (const start of starts) {
    await addSavedRun(services, { legs, start });
  }
}

describe('loadRunPage', () => {
  it('lists the newest run first', async () => {
    const services = await createTestServices();
    await addRuns(services, ['2027-01-05T07:00Z', '2027-01-09T07:00Z', '2027-01-07T07:00Z']);

    expect((await listRuns(services)).map((run) => run.date)).toEqual([
      '2027-01-09',
      '2027-01-07',
      '2027-01-05',
    ]);
  });

  it('pages through runs with equal start times without a gap or a repeat', async () => {
    const services = await createTestServices();
    await addRuns(services, Array(3).fill('2027-01-05T07:00Z'));

    const firstPage = await loadRunPage(services, { after: null, limit: 2 });
    const secondPage = await loadRunPage(services, { after: firstPage[1], limit: 2 });

    expect([...firstPage, ...secondPage]).toEqual(await listRuns(services));
  });

  it('lists the runs of a range by their local date', async () => {
    const services = await createTestServices();
    await addRuns(services, ['2026-12-31T12:00Z', '2027-01-05T07:00Z']);
    await addSavedRun(services, { legs, start: '2027-01-01T00:30+13:00', utcOffsetMinutes: 780 });
    const range = { startDate: '2027-01-01', endDate: '2027-01-04' };

    const runs = await loadRunPage(services, { after: null, limit: 10 }, range);

    expect(runs.map((run) => run.date)).toEqual(['2027-01-01']);
  });

  it('shows a run from Tokyo at its own time in Los Angeles', async () => {
    const services = await createTestServices({
      time: '2027-06-08T12:00Z',
      timeZone: 'America/Los_Angeles',
    });
    await addSavedRun(services, { legs, start: '2027-06-07T07:00+09:00', utcOffsetMinutes: 540 });
    const formatter = createFormatter(services.adapters.getLocale(), '2027-06-08');

    const [run] = await listRuns(services);

    expect(formatRunStart(run, formatter)).toBe('Monday 7 June, 07:00');
  });
});

describe('loadRunTabSummary', () => {
  it('totals twelve weeks from Monday to Sunday', async () => {
    const services = await createTestServices();
    await addRuns(services, ['2027-01-03T23:50Z', '2027-01-04T00:10Z', '2027-01-10T07:00Z']);

    const { weeks } = await loadRunTabSummary(services, '2027-01-10');

    expect(weeks.map((week) => Math.round(week.distanceMeters))).toEqual([
      0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1000, 2000,
    ]);
  });

  it('totals a week that spans two months apart from the month', async () => {
    const services = await createTestServices();
    await addRuns(services, ['2026-12-31T07:00Z', '2027-01-01T07:00Z']);

    expect(await loadRunTabSummary(services, '2027-01-02')).toMatchObject({
      weekMeters: expect.closeTo(2000, 3),
      monthMeters: expect.closeTo(1000, 3),
    });
  });

  it('offers an unsaved run without counting it', async () => {
    const services = await createTestServices();
    const { id } = await addUnsavedRun(services, { legs });

    expect(await loadRunTabSummary(services, '2027-01-11')).toMatchObject({
      weekMeters: 0,
      monthMeters: 0,
      unsavedRuns: [{ id }],
    });
  });
});

describe('the queries of the Run tab', () => {
  it('read no run points', async () => {
    const services = await createTestServices();
    await addSavedRun(services, { legs });
    services.adapters.faults.failWhen((sql) => sql.includes('RunPoint'));

    const results = Promise.all([
      listRuns(services),
      loadRunTabSummary(services, '2027-01-11'),
      loadPersonalBests(services, null),
    ]);

    await expect(results).resolves.toHaveLength(3);
  });
});
