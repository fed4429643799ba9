import { createTestServices } from '@/dev/testing/createTestServices';
import { loadEarlierRows, loadTask, setToday } from '@/dev/testing/plannerHelpers';
import { editAllFuture, loadDueDates } from '@/dev/testing/seriesHelpers';

import { loadHistory } from '../plans';
import { deleteSeries, setSeriesBreak } from '../series';
import { loadSeriesOverview } from '../seriesOverview';
import { createTask, deleteTask, setTaskCompleted } from '../tasks';

const TODAY = '2027-01-21';

let services;
let seriesId;

const toDate = (day) => `2027-01-${day}`;

async function completeDays(...days) {
  for (const day of days) {
    await setTaskCompleted(services, (await loadTask(services, toDate(day))).id, true);
  }
}

const loadOverview = (today = TODAY) => loadSeriesOverview(services, seriesId, today);

// Daily from the 14th, with one miss on the 18th.
beforeEach(async () => {
  services = await createTestServices({ time: `${TODAY}T09:00:00Z` });
  const input = { title: 'Stretch', dueDate: toDate(14), repeat: { rule: 'daily' } };
  seriesId = (await createTask(services, input)).id;
  await completeDays(14, 15, 16, 17, 19, 20);
});

describe('the figures', () => {
  it('do not count today as a miss', async () => {
    expect(await loadOverview()).toMatchObject({
      streakCount: 2,
      bestStreakCount: 4,
      completionRate: 6 / 7,
    });
  });

  it('count today once it is done', async () => {
    await completeDays(21);

    expect((await loadOverview()).streakCount).toBe(3);
  });

  it('pass over a deleted occurrence', async () => {
    await deleteTask(services, (await loadTask(services, toDate(18))).id);

    expect(await loadOverview()).toMatchObject({ streakCount: 6, completionRate: 1 });
  });

  it('give each day of the heat map its outcome', async () => {
    const { outcomes } = await loadOverview();

    expect([17, 18, 21].map((day) => outcomes[toDate(day)])).toEqual(['done', 'missed', 'due']);
  });

  it('are gone once the series is deleted', async () => {
    await deleteSeries(services, { seriesId });

    expect(await loadOverview()).toBeNull();
  });
});

describe('the streak of a row', () => {
  it('continues through an edit of the series', async () => {
    await editAllFuture(services, TODAY, { repeat: { rule: 'weekdays' } });

    await completeDays(21);

    expect((await loadTask(services, TODAY)).streakCount).toBe(3);
  });

  it('is absent after a miss', async () => {
    setToday(services, toDate(22));

    expect((await loadTask(services, toDate(22))).streakCount).toBeNull();
  });
});

describe('a break until the 24th', () => {
  beforeEach(() => setSeriesBreak(services, seriesId, toDate(24)));

  it('skips the days before it', async () => {
    expect((await loadDueDates(services, toDate(25))).slice(-3)).toEqual([
      '01-20',
      '01-24',
      '01-25',
    ]);
  });

  it('keeps the streak', async () => {
    setToday(services, toDate(24));

    expect((await loadOverview(toDate(24))).streakCount).toBe(2);
  });

  it('puts the skipped days in no ratio', async () => {
    setToday(services, toDate(24));

    const { weekProgress } = await loadHistory(services, toDate(24));

    expect(weekProgress.map(({ date }) => date)).toEqual([18, 19, 20, 24].map(toDate));
  });

  it('marks the skipped days on the heat map', async () => {
    setToday(services, toDate(24));

    const { outcomes } = await loadOverview(toDate(24));

    expect([21, 23, 24].map((day) => outcomes[toDate(day)])).toEqual(['skipped', 'skipped', 'due']);
  });

  it('keeps an earlier miss out of Earlier', async () => {
    await setTaskCompleted(services, (await loadTask(services, toDate(20))).id, false);

    expect(await loadEarlierRows(services)).toEqual([]);
  });

  it('lasts through a change of the rule', async () => {
    await editAllFuture(services, { seriesId }, { repeat: { rule: 'weekdays' } });

    expect(await loadOverview()).toMatchObject({
      skipUntil: toDate(24),
      summary: { nextDate: toDate(25) },
    });
  });

  it('lasts through a change of the rule after a later occurrence moved', async () => {
    await editAllFuture(services, toDate(26), { dueDate: toDate(27) });

    await editAllFuture(services, { seriesId }, { repeat: { rule: 'weekdays' } });

    expect((await loadOverview()).skipUntil).toBe(toDate(24));
  });

  it('can be ended early', async () => {
    setToday(services, toDate(22));

    await setSeriesBreak(services, seriesId, null);

    expect((await loadDueDates(services, toDate(23))).slice(-3)).toEqual([
      '01-20',
      '01-22',
      '01-23',
    ]);
  });
});
