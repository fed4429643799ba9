import { createTestServices } from '@/dev/testing/createTestServices';
import { loadTask } from '@/dev/testing/plannerHelpers';
import { editAllFuture, editThisOne, loadTaskKey } from '@/dev/testing/seriesHelpers';
import { restoreDeletedRecord } from '@/repositories/recentlyDeleted/restoreDeletedRecord';
import { createIntervalWorkout } from '@/shared/domain/recording/workout';

import { loadEditorSubject } from '../editorSubject';
import { createTask, deleteTask } from '../tasks';

const TODAY = '2027-01-11';
const TOMORROW = '2027-01-12';
/** No screen has stored this occurrence before the edit. */
const LATER_DATE = '2027-01-20';
const DAILY = { rule: 'daily' };

const createTime = (hour, reminderLeadMinutes) => ({ minuteOfDay: hour * 60, reminderLeadMinutes });
const RUN = { kind: 'run', distanceMeters: null };

let services;
beforeEach(async () => {
  services = await createTestServices();
});

const addTask = (fields) => createTask(services, { title: 'Train', dueDate: TODAY, ...fields });

async function loadTemplate(date) {
  return (await loadEditorSubject(services, await loadTaskKey(services, date))).template;
}

describe.each([
  ['checklist', [{ id: '00000000-0000-4000-8000-000000000001', text: 'The "big" mat' }]],
  ['time', createTime(9, 15)],
  ['time', createTime(0, null)],
  ['activity', { ...RUN, durationSeconds: 2400 }],
  ['activity', { ...RUN, workout: createIntervalWorkout(6, { kind: 'distance', meters: 800 }) }],
  ['activity', { kind: 'meditation', minutes: 10 }],
])('the %s %j', (name, value) => {
  const fields = { [name]: value };

  it('reaches stored and later occurrences with "All future"', async () => {
    await addTask({ repeat: DAILY });
    await loadTask(services, TOMORROW);

    await editAllFuture(services, TODAY, fields);

    expect([await loadTemplate(TOMORROW), await loadTemplate(LATER_DATE)]).toMatchObject([
      fields,
      fields,
    ]);
  });

  it('stays on its own occurrence after "This one" and another edit', async () => {
    await addTask({ repeat: DAILY });
    await editThisOne(services, TODAY, fields);

    await editAllFuture(services, TODAY, { priority: 'high' });

    expect(await loadTemplate(TODAY)).toMatchObject(fields);
    expect((await loadTemplate(TOMORROW))[name]).not.toEqual(value);
  });

  it('repeats once its task becomes a series', async () => {
    await addTask(fields);

    await editThisOne(services, TODAY, { repeat: DAILY });

    expect(await loadTemplate(TOMORROW)).toMatchObject(fields);
  });

  it('stays when its occurrence becomes a single task', async () => {
    await addTask({ ...fields, repeat: DAILY });

    await editAllFuture(services, TOMORROW, { repeat: null });

    expect(await loadTemplate(TOMORROW)).toMatchObject(fields);
  });

  it('comes back with a restored task', async () => {
    const deletionId = await deleteTask(services, (await addTask(fields)).id);

    await restoreDeletedRecord(services, deletionId);

    expect(await loadTemplate(TODAY)).toMatchObject(fields);
  });
});

describe('a time and its reminder are separate fields', () => {
  beforeEach(() => addTask({ repeat: DAILY, time: createTime(9, 0) }));

  it('so a new reminder does not spread a one-off time', async () => {
    await editThisOne(services, TODAY, { time: createTime(10, 0) });

    await editAllFuture(services, TODAY, { time: createTime(10, 15) });

    expect((await loadTemplate(TOMORROW)).time).toEqual(createTime(9, 15));
  });

  it('so a new time reaches an occurrence with a one-off reminder', async () => {
    await editThisOne(services, TOMORROW, { time: createTime(9, null) });

    await editAllFuture(services, TODAY, { time: createTime(7, 0) });

    expect((await loadTemplate(TOMORROW)).time).toEqual(createTime(7, null));
  });

  it('and removing the time removes both', async () => {
    await editAllFuture(services, TODAY, { time: null });

    expect((await loadTemplate(TOMORROW)).time).toBeNull();
  });
});
