import fc from 'fast-check';

import { createTestServices } from '@/dev/testing/createTestServices';
import { addDays } from '@/shared/domain/localDate';
import { getToday } from '@/shared/domain/timeZone';

import { moveTasksToToday } from '../earlierTasks';
import { loadEditorSubject } from '../editorSubject';
import { loadDayPlan } from '../plans';
import { deleteSeries, updateSeries } from '../series';
import { createTask, deleteTask, setTaskCompleted, updateTask } from '../tasks';

// Both zones with daylight saving change within a few days of their start time.
const START_OPTIONS = [
  { timeZone: 'America/New_York', time: '2027-03-11T23:30:00-05:00' },
  { timeZone: 'Australia/Lord_Howe', time: '2027-04-01T00:10:00+11:00' },
  { timeZone: 'Asia/Tokyo', time: '2027-01-11T09:00:00+09:00' },
];

const repeatArbitrary = fc.oneof(
  fc.constantFrom({ rule: 'daily' }, { rule: 'weekdays' }),
  fc.subarray([1, 3, 5, 7], { minLength: 1 }).map((weekdays) => ({ rule: 'weekly', weekdays })),
  fc.integer({ min: 1, max: 4 }).map((intervalDays) => ({ rule: 'everyN', intervalDays })),
);

/** Each action receives an occurrence's editor `input`, and random `date` and `repeat` values. */
const ACTIONS = {
  view: ({ services, date }) => loadDayPlan(services, date),
  viewFarAhead: ({ services, date }) => loadDayPlan(services, addDays(date, 58)),
  advanceClock: ({ services }) => services.clock.advanceSeconds(31 * 3600),
  travelWest: ({ services }) => services.clock.setTimeZone('Pacific/Honolulu'),
  restart: ({ services }) => services.restartApp(),
  moveAll: ({ services }) => moveTasksToToday(services, null),
  complete: ({ services, taskId }) => setTaskCompleted(services, taskId, true),
  deleteOne: ({ services, taskId }) => deleteTask(services, taskId),
  moveOne: ({ services, taskId, input, date }) =>
    updateTask(services, taskId, { ...input, dueDate: date }),
  renameFuture: ({ services, taskId, input, date }) =>
    updateSeries(services, { taskId }, { ...input, title: date }),
  changeRule: ({ services, taskId, input, repeat }) =>
    updateSeries(services, { taskId }, { ...input, repeat }),
  moveFuture: ({ services, taskId, input, date }) =>
    updateSeries(services, { taskId }, { ...input, dueDate: date }),
  deleteFuture: ({ services, taskId }) => deleteSeries(services, { taskId }),
};

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS)),
  rowIndex: fc.nat(6),
  dayOffset: fc.integer({ min: -2, max: 8 }),
  repeat: repeatArbitrary,
});

const selectRows = ({ database }) =>
  database.read((reader) => reader.getAll('SELECT * FROM Task ORDER BY dueDate, id'));

const isOpen = (row) => row.completedAt === null && row.deletedAt === null;

async function runStep(services, { actionName, rowIndex, repeat }, date) {
  const openRows = (await selectRows(services)).filter(isOpen);
  const taskId = openRows[rowIndex % openRows.length]?.id;
  const subject = taskId && (await loadEditorSubject(services, { taskId }));
  if (subject?.series) {
    const { template, dueDate } = subject;
    const input = { ...template, dueDate, repeat: subject.repeat };
    await ACTIONS[actionName]({ services, taskId, input, repeat, date });
  }
  await loadDayPlan(services, addDays(getToday(services.clock), 3));
}

/**
 * Runs random steps on one series, and calls `check` with the rows before and after each, and with
 * the dates that "All future" has moved the series onto. The user asked for a task on those.
 */
function assertEveryStep(startOptions, check) {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 8, maxLength: 20 });
  const property = fc.asyncProperty(repeatArbitrary, stepsArbitrary, async (repeat, steps) => {
    const services = await createTestServices(startOptions);
    const today = getToday(services.clock);
    await createTask(services, { title: 'Stretch', dueDate: today, repeat });
    await loadDayPlan(services, addDays(today, 7));
    const targetDates = new Set();
    for (const step of steps) {
      const date = addDays(getToday(services.clock), step.dayOffset);
      const before = await selectRows(services);
      await runStep(services, step, date);
      if (step.actionName === 'moveFuture') {
        targetDates.add(date);
      }
      check(before, await selectRows(services), targetDates);
    }
  });
  return fc.assert(property, { numRuns: 25, endOnFailure: true });
}

describe.each(START_OPTIONS)('any sequence of actions in $timeZone', (startOptions) => {
  it('never duplicates an occurrence', () =>
    assertEveryStep(startOptions, (_before, after, targetDates) => {
      const dates = after.map((row) => row.occurrenceDate).filter((date) => !targetDates.has(date));
      expect(dates).toEqual([...new Set(dates)]);
    }));

  it('never revives a deleted occurrence', () =>
    assertEveryStep(startOptions, (before, after, targetDates) => {
      const deletedDates = before
        .filter((row) => row.deletedAt !== null && !targetDates.has(row.occurrenceDate))
        .map((row) => row.occurrenceDate);
      const liveRows = after.filter((row) => row.deletedAt === null);
      expect(liveRows.filter((row) => deletedDates.includes(row.occurrenceDate))).toEqual([]);
    }));

  it('never changes a completed occurrence', () =>
    assertEveryStep(startOptions, (before, after) => {
      const completedRows = before.filter((row) => row.completedAt !== null);
      expect(after).toEqual(expect.arrayContaining(completedRows));
    }));
});
