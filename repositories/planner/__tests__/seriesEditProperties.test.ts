import fc from 'fast-check';

import { createTestServices } from '@/dev/testing/createTestServices';
import { setToday } from '@/dev/testing/plannerHelpers';
import { addDays } from '@/shared/domain/localDate';
import { previewSchedule } from '@/shared/domain/planner/schedulePreview';
import { createTaskTime } from '@/shared/domain/planner/taskTime';
import { getToday } from '@/shared/domain/timeZone';

import { loadEditorSubject } from '../editorSubject';
import { ensureOccurrences } from '../occurrences';
import { deleteSeries, setSeriesBreak, updateSeries } from '../series';
import { createTask, deleteTask, setTaskCompleted, updateTask } from '../tasks';

const START_DATE = '2027-01-21';
const FIELD_NAMES = ['title', 'notes', 'priority', 'time'];

const repeatArbitrary = fc.oneof(
  fc.constantFrom({ rule: 'daily' }, { rule: 'weekdays' }),
  fc.subarray([1, 3, 4, 7], { minLength: 1 }).map((weekdays) => ({ rule: 'weekly', weekdays })),
  fc.integer({ min: 1, max: 9 }).map((intervalDays) => ({ rule: 'everyN', intervalDays })),
  fc.constantFrom(
    { rule: 'monthly', intervalMonths: 1, dayOfMonth: 31 },
    { rule: 'monthlyWeekday', intervalMonths: 1, weekOfMonth: 4, weekday: 5 },
  ),
);

const stepArbitrary = fc.record({
  actionName: fc.constantFrom('editOne', 'editFuture', 'editFuture', 'other'),
  otherActionName: fc.constantFrom('complete', 'deleteOne', 'deleteFuture', 'takeBreak', 'wait'),
  /** Null opens the series instead of an occurrence. */
  rowIndex: fc.option(fc.nat(8), { freq: 5 }),
  dayOffset: fc.option(fc.integer({ min: -2, max: 9 }), { freq: 2 }),
  changes: fc.record(
    {
      title: fc.constantFrom('A', 'B', 'C'),
      notes: fc.constantFrom(null, 'X', 'Y'),
      priority: fc.constantFrom('high', 'low'),
      time: fc.constantFrom(null, createTaskTime(540), createTaskTime(600)),
      repeat: repeatArbitrary,
      isEndDateRemoved: fc.constant(true),
    },
    { requiredKeys: [] },
  ),
});

const OTHER_ACTIONS = {
  complete: (services, { taskId }) => taskId && setTaskCompleted(services, taskId, true),
  deleteOne: (services, { taskId }) => taskId && deleteTask(services, taskId),
  deleteFuture: (services, key) => key.taskId && deleteSeries(services, key),
  takeBreak: (services, { seriesId }, today) =>
    seriesId && setSeriesBreak(services, seriesId, addDays(today, 4)),
  wait: (services, _key, today) => setToday(services, addDays(today, 2)),
};

async function loadRows(services, endDate) {
  await ensureOccurrences(services, endDate);
  return services.database.read((reader) =>
    reader.getAll('SELECT * FROM Task WHERE deletedAt IS NULL ORDER BY dueDate, title, notes'),
  );
}

/** Runs `step`. For an "All future" edit, returns what the editor held and what was stored. */
async function runStep(services, seriesId, step) {
  const today = getToday(services.clock);
  const before = await loadRows(services, addDays(today, 9));
  const row = step.rowIndex === null ? null : before[step.rowIndex % before.length];
  const key = row ? { taskId: row.id } : { seriesId };
  const subject = await loadEditorSubject(services, key);
  if (!subject?.series) {
    return null;
  }
  const dueDate = step.dayOffset === null ? subject.dueDate : addDays(today, step.dayOffset);
  const { template, repeat } = subject;
  const input = { ...template, repeat, dueDate, isEndDateRemoved: false, ...step.changes };
  if (step.actionName === 'editFuture') {
    const preview = previewSchedule(subject, input, today);
    const nextDate = await updateSeries(services, key, input);
    const after = await loadRows(services, preview.dates.at(-1) ?? addDays(today, 20));
    return { today, template, input, preview, nextDate, before, after };
  }
  await (step.actionName === 'editOne' && row
    ? updateTask(services, row.id, input)
    : OTHER_ACTIONS[step.otherActionName](services, key, today));
  return null;
}

function assertEveryEdit(check) {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 6, maxLength: 12 });
  const property = fc.asyncProperty(repeatArbitrary, stepsArbitrary, async (repeat, steps) => {
    const services = await createTestServices({ time: `${START_DATE}T09:00:00Z` });
    const dueDate = addDays(START_DATE, -3);
    const { id } = await createTask(services, { title: 'Stretch', dueDate, repeat });
    for (const step of steps) {
      const edit = await runStep(services, id, step);
      if (edit) {
        check(edit);
      }
    }
  });
  return fc.assert(property, { numRuns: 40, endOnFailure: true });
}

describe('any "All future" edit', () => {
  it('stores the dates that it previewed, and reports the first', () =>
    assertEveryEdit(({ today, preview, nextDate, after }) => {
      const isStored = (date) => date >= today && date <= addDays(today, 60);
      const openDates = after.filter((row) => row.completedAt === null).map((row) => row.dueDate);

      const storedDates = [...new Set(openDates)].filter(isStored).slice(0, 3);

      expect([storedDates, nextDate]).toEqual([
        preview.dates.filter(isStored),
        preview.dates[0] ?? null,
      ]);
    }));

  it('changes no field that the user left alone', () =>
    assertEveryEdit(({ template, input, before, after }) => {
      const untouchedNames = FIELD_NAMES.filter((name) => input[name] === template[name]);
      const getFields = (rows, otherRows) =>
        Object.fromEntries(
          rows
            .filter(({ id }) => otherRows.some((row) => row.id === id))
            .map((row) => [row.id, untouchedNames.map((name) => row[name])]),
        );

      expect(getFields(after, before)).toEqual(getFields(before, after));
    }));

  it('removes nothing that is past or completed', () =>
    assertEveryEdit(({ today, before, after }) => {
      const fixedRows = before.filter((row) => row.dueDate < today || row.completedAt !== null);

      expect(after.map(({ id }) => id)).toEqual(
        expect.arrayContaining(fixedRows.map(({ id }) => id)),
      );
    }));
});
