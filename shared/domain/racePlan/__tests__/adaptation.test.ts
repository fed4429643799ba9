import {
  findMoveSuggestion,
  getRecentWeeklyMeters,
  hasMissedWeek,
  omitConflicts,
} from '../adaptation';
import { estimateFinishSeconds } from '../finishTime';

const MONDAY = '2027-01-11';
const FRIDAY = '2027-01-15';
const SATURDAY = '2027-01-16';
const SUNDAY = '2027-01-17';

const PLAN = {
  startDate: MONDAY,
  resumeDate: MONDAY,
  reviewedDate: MONDAY,
  raceDate: '2027-04-04',
  startingMeters: 20_000,
};

function createRun(date, kind, overrides = {}) {
  const state = { taskId: date, dueDate: date, isCompleted: false, isEdited: false };
  return { date, kind, meters: 6000, workout: null, ...state, ...overrides };
}

describe('findMoveSuggestion', () => {
  function findMoveDate(runs, taskCounts) {
    return findMoveSuggestion(PLAN, runs, new Map(Object.entries(taskCounts)), MONDAY)?.toDate;
  }

  it('moves a long run from a day with six tasks to one with two', () => {
    expect(findMoveDate([createRun(SUNDAY, 'long')], { [SUNDAY]: 6, [SATURDAY]: 2 })).toBe(
      SATURDAY,
    );
  });

  it.each([
    ['the day has five tasks', [createRun(SUNDAY, 'long')], { [SUNDAY]: 5 }],
    [
      'the only free day is in the next week',
      [createRun(SUNDAY, 'long')],
      { [SUNDAY]: 6, [SATURDAY]: 3 },
    ],
    ['the run is easy', [createRun(SUNDAY, 'easy')], { [SUNDAY]: 6 }],
    ['the run is the race', [createRun(SUNDAY, 'race')], { [SUNDAY]: 6 }],
    ['the user edited the run', [createRun(SUNDAY, 'long', { isEdited: true })], { [SUNDAY]: 6 }],
    [
      'hard days would be adjacent',
      [createRun(FRIDAY, 'intervals'), createRun(SUNDAY, 'long')],
      { [SUNDAY]: 6 },
    ],
    [
      'the free day has a run',
      [createRun(SATURDAY, 'easy'), createRun(SUNDAY, 'long')],
      { [SUNDAY]: 6 },
    ],
  ])('suggests nothing if %s', (_, runs, taskCounts) => {
    expect(findMoveDate(runs, taskCounts)).toBeUndefined();
  });
});

describe('hasMissedWeek', () => {
  const runs = [createRun(FRIDAY, 'easy'), createRun(SUNDAY, 'long')];

  it('is true after seven days without a run', () => {
    expect(hasMissedWeek(PLAN, runs, [], '2027-01-18')).toBe(true);
  });

  it('is false if half the distance was run', () => {
    expect(hasMissedWeek(PLAN, runs, [{ date: SATURDAY, meters: 6000 }], '2027-01-18')).toBe(false);
  });

  it('is false if the runs were checked by hand', () => {
    const checkedRuns = runs.map((run) => ({ ...run, isCompleted: true }));

    expect(hasMissedWeek(PLAN, checkedRuns, [], '2027-01-18')).toBe(false);
  });

  it('is false once the user has reviewed those days', () => {
    const plan = { ...PLAN, reviewedDate: '2027-01-18' };

    expect(hasMissedWeek(plan, runs, [], '2027-01-18')).toBe(false);
  });
});

describe('getRecentWeeklyMeters', () => {
  const dayDistances = [
    { date: '2026-12-01', meters: 42_000 },
    { date: SATURDAY, meters: 16_000 },
  ];

  it('is the mean of the last four weeks', () => {
    expect(getRecentWeeklyMeters(dayDistances, '2027-01-25', null)).toBe(4000);
  });

  it('counts the weeks before a plan at its starting distance', () => {
    expect(getRecentWeeklyMeters(dayDistances, '2027-01-25', PLAN)).toBe(14_000);
  });
});

describe('omitConflicts', () => {
  const movedLongRun = createRun(SUNDAY, 'long', { dueDate: SATURDAY, isEdited: true });

  it('does not plan again a run that the user moved', () => {
    expect(omitConflicts([createRun(SUNDAY, 'long')], [movedLongRun])).toEqual([]);
  });

  it('plans no hard run next to a kept one', () => {
    expect(omitConflicts([createRun(FRIDAY, 'intervals')], [movedLongRun])).toEqual([]);
  });

  it('always plans the race', () => {
    expect(omitConflicts([createRun(SUNDAY, 'race')], [movedLongRun])).toHaveLength(1);
  });
});

describe('estimateFinishSeconds', () => {
  const efforts = [1500, 1560, 1620].map((seconds, runKey) => ({
    runKey,
    distanceMeters: 5000,
    seconds,
  }));

  it('gives 1:55:00 for a half marathon from a 25:00 5K', () => {
    expect(estimateFinishSeconds('halfMarathon', efforts)).toBeCloseTo(6900, 0);
  });

  it('gives nothing from two runs', () => {
    expect(estimateFinishSeconds('halfMarathon', efforts.slice(1))).toBeNull();
  });

  it('gives nothing for a marathon from 5K efforts', () => {
    expect(estimateFinishSeconds('marathon', efforts)).toBeNull();
  });
});
