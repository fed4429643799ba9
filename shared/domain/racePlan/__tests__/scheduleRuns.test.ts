import fc from 'fast-check';
import * as v from 'valibot';

import { addDays, countDaysBetween, getWeekday } from '../../localDate';
import { estimateWorkout, workoutSchema } from '../../recording/workout';
import { listPlanWeeks, sumMeters, sumTrainingMeters } from '../planWeeks';
import { isHardRun, RACES } from '../racePlan';
import { canPrepare, findAlternatives } from '../readiness';
import { scheduleRuns } from '../scheduleRuns';

const HALF_MARATHON = {
  race: 'halfMarathon',
  startDate: '2027-01-11',
  resumeDate: '2027-01-11',
  raceDate: '2027-04-04',
  weekdays: [2, 4, 7],
  longRunWeekday: 7,
  lifeAreaId: null,
  startingMeters: 20_000,
  longestRunMeters: 0,
  units: 'km',
};

const requestArbitrary = fc
  .record({
    race: fc.constantFrom(...RACES),
    dayCount: fc.integer({ min: 21, max: 365 }),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 3, maxLength: 5 }),
    longRunIndex: fc.nat(),
    startingMeters: fc.oneof(fc.nat(12_000), fc.nat(60_000), fc.nat(250_000)),
    units: fc.constantFrom('km', 'mi'),
  })
  .map(({ dayCount, longRunIndex, ...choices }) => {
    const startDate = '2027-01-11';
    return {
      ...HALF_MARATHON,
      ...choices,
      startDate,
      resumeDate: startDate,
      raceDate: addDays(startDate, dayCount),
      longRunWeekday: choices.weekdays[longRunIndex % choices.weekdays.length],
    };
  });

function assertForEveryPlan(check) {
  const property = fc.property(requestArbitrary, (request) => {
    const runs = scheduleRuns(request);
    const weeklyMeters = listPlanWeeks(request, runs).map(({ plannedMeters }) => plannedMeters);
    check({ request, runs, weeklyMeters });
  });
  fc.assert(property, { numRuns: 100 });
}

function getMinHardDayGap(runs) {
  const dates = runs.filter(isHardRun).map(({ date }) => date);
  return Math.min(...dates.slice(1).map((date, index) => countDaysBetween(dates[index], date)));
}

describe('every plan', () => {
  it('exceeds its highest earlier week by at most 10%', () => {
    assertForEveryPlan(({ request, weeklyMeters }) => {
      weeklyMeters.forEach((meters, index) => {
        const earlierMeters = index === 0 ? [request.startingMeters] : weeklyMeters.slice(0, index);
        const highestMeters = Math.max(6000, ...earlierMeters);
        expect(meters).toBeLessThanOrEqual(1.1 * highestMeters);
      });
    });
  });

  it('makes every fourth week lighter than the one before', () => {
    assertForEveryPlan(({ weeklyMeters }) => {
      for (let index = 3; index < weeklyMeters.length; index += 4) {
        expect(weeklyMeters[index]).toBeLessThanOrEqual(0.81 * weeklyMeters[index - 1]);
      }
    });
  });

  it('has no adjacent hard days', () => {
    assertForEveryPlan(({ runs }) => {
      expect(getMinHardDayGap(runs)).toBeGreaterThan(1);
    });
  });

  it('tapers in the days before the race', () => {
    assertForEveryPlan(({ request, runs, weeklyMeters }) => {
      const lastRuns = runs
        .slice(0, -1)
        .filter(({ date }) => countDaysBetween(date, request.raceDate) < 7);
      const peakMeters = Math.max(6000, request.startingMeters, ...weeklyMeters);
      expect(sumMeters(lastRuns)).toBeLessThanOrEqual(0.71 * peakMeters);
    });
  });

  it('trains only on the chosen days between its start and the race', () => {
    assertForEveryPlan(({ request, runs }) => {
      const isAllowed = ({ date }) =>
        request.weekdays.includes(getWeekday(date)) &&
        date >= request.startDate &&
        date < request.raceDate;
      expect(runs.filter((run) => !isAllowed(run))).toMatchObject([{ kind: 'race' }]);
    });
  });

  it('starts with run-walk intervals exactly for a runner below 6 km a week', () => {
    assertForEveryPlan(({ request, runs }) => {
      expect(runs[0].kind === 'runWalk').toBe(request.startingMeters < 6000);
    });
  });

  it('has valid workouts that are no longer than their planned distance', () => {
    assertForEveryPlan(({ runs }) => {
      const isInvalid = ({ workout, meters }) =>
        !v.is(workoutSchema, workout) || estimateWorkout(workout).meters > meters;
      expect(runs.filter(({ workout }) => workout !== null).filter(isInvalid)).toEqual([]);
    });
  });

  it('has run-walk workouts within a minute’s walk of their planned distance', () => {
    assertForEveryPlan(({ runs }) => {
      const isShort = ({ workout, meters }) => estimateWorkout(workout).meters < meters - 105;
      expect(runs.filter(({ kind }) => kind === 'runWalk').filter(isShort)).toEqual([]);
    });
  });

  it('offers only alternatives that leave enough time', () => {
    const property = fc.property(requestArbitrary, (request) => {
      const nearRequest = { ...request, raceDate: addDays(request.startDate, 20) };
      const { laterDate } = findAlternatives(nearRequest);
      expect(canPrepare({ ...nearRequest, raceDate: laterDate })).toBe(true);
    });
    fc.assert(property, { numRuns: 20 });
  });
});

describe('every rebuild', () => {
  /** Rebuilds with other choices from a day of the first three weeks, when the earlier runs are done. */
  function assertForEveryRebuild(check) {
    const property = fc.property(
      requestArbitrary,
      requestArbitrary,
      fc.nat(20),
      (first, second, dayCount) => {
        const resumeDate = addDays(first.startDate, dayCount);
        const request = { ...second, resumeDate };
        const keptRuns = scheduleRuns(first)
          .filter(({ date }) => date < resumeDate)
          .map((run) => ({ ...run, dueDate: run.date, isCompleted: true }));
        check({ request, keptRuns, newRuns: scheduleRuns(request, keptRuns) });
      },
    );
    fc.assert(property, { numRuns: 100 });
  }

  it('adds runs to a week only up to 10% above the highest week since it resumed', () => {
    assertForEveryRebuild(({ request, keptRuns, newRuns }) => {
      const weeks = listPlanWeeks(request, [...keptRuns, ...newRuns]);
      let highestMeters = Math.max(6000, request.startingMeters);
      for (const week of weeks.filter((other) => sumTrainingMeters(newRuns, other) > 0)) {
        expect(week.plannedMeters).toBeLessThanOrEqual(1.1 * highestMeters);
        highestMeters = Math.max(highestMeters, week.plannedMeters);
      }
    });
  });

  it('has no adjacent hard days before the race', () => {
    assertForEveryRebuild(({ keptRuns, newRuns }) => {
      expect(getMinHardDayGap([...keptRuns, ...newRuns.slice(0, -1)])).toBeGreaterThan(1);
    });
  });
});

describe('a half marathon in twelve weeks', () => {
  it('builds from 20 km a week, with light weeks and a taper', () => {
    const weeks = listPlanWeeks(HALF_MARATHON, scheduleRuns(HALF_MARATHON));

    expect(weeks.map(({ plannedMeters }) => plannedMeters / 1000)).toEqual([
      20, 21.5, 23, 17.5, 25, 27, 29, 23, 31.5, 34, 24.5, 7,
    ]);
  });

  it('ends with the race', () => {
    expect(scheduleRuns(HALF_MARATHON).at(-1)).toEqual({
      date: '2027-04-04',
      kind: 'race',
      meters: 21_098,
      workout: null,
    });
  });

  it('is possible from 20 km a week', () => {
    expect(canPrepare(HALF_MARATHON)).toBe(true);
  });

  it('offers a 10K or a later date from 12 km a week', () => {
    expect(findAlternatives({ ...HALF_MARATHON, startingMeters: 12_000 })).toEqual({
      shorterRace: 'tenK',
      laterDate: '2027-05-23',
    });
  });
});
