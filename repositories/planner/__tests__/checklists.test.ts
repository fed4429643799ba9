import { createTestServices } from '@/dev/testing/createTestServices';
import { loadTask } from '@/dev/testing/plannerHelpers';

import { setItemChecked } from '../checklists';
import { updateSeries } from '../series';
import { createTask, updateTask } from '../tasks';

const TODAY = '2027-01-11';
const TOMORROW = '2027-01-12';

let services;
let keys;
let lunch;
let input;
beforeEach(async () => {
  services = await createTestServices();
  [keys, lunch] = ['Keys', 'Lunch'].map((text) => ({ id: services.generateId(), text }));
  input = { title: 'Pack', dueDate: TODAY, checklist: [keys, lunch] };
});

const loadProgress = async (date = TODAY) => (await loadTask(services, date)).checklistProgress;

/** Creates the task of `input`, ticks "Keys" in today's row, and returns that row's id. */
async function addTaskAndCheckKeys() {
  await createTask(services, input);
  const { id } = await loadTask(services, TODAY);
  await setItemChecked(services, id, keys.id, true);
  return id;
}

it('gives a task without items no count', async () => {
  await createTask(services, { ...input, checklist: [] });

  expect(await loadProgress()).toBeNull();
});

it('leaves out an item without text', async () => {
  await createTask(services, { ...input, checklist: [keys, { ...lunch, text: ' ' }] });

  expect(await loadProgress()).toEqual({ checkedCount: 0, itemCount: 1 });
});

it('rejects an item of more than 200 characters', async () => {
  const checklist = [{ ...keys, text: 'a'.repeat(201) }];

  await expect(createTask(services, { ...input, checklist })).rejects.toThrow(
    'Use 200 characters or fewer.',
  );
});

it('counts an item that is ticked twice once', async () => {
  const taskId = await addTaskAndCheckKeys();

  await setItemChecked(services, taskId, keys.id, true);

  expect(await loadProgress()).toEqual({ checkedCount: 1, itemCount: 2 });
});

it('unticks an item', async () => {
  const taskId = await addTaskAndCheckKeys();

  await setItemChecked(services, taskId, keys.id, false);

  expect(await loadProgress()).toEqual({ checkedCount: 0, itemCount: 2 });
});

it('does not count the tick of a removed item', async () => {
  const taskId = await addTaskAndCheckKeys();

  await updateTask(services, taskId, { ...input, checklist: [lunch] });

  expect(await loadProgress()).toEqual({ checkedCount: 0, itemCount: 1 });
});

describe('in a series', () => {
  beforeEach(() => {
    input.repeat = { rule: 'daily' };
  });

  it('starts the next occurrence unticked', async () => {
    await addTaskAndCheckKeys();

    expect(await loadProgress(TOMORROW)).toEqual({ checkedCount: 0, itemCount: 2 });
  });

  it.each([
    ['an item is renamed', () => ({ checklist: [{ ...keys, text: 'House keys' }, lunch] })],
    ['the rule changes', () => ({ repeat: { rule: 'weekdays' } })],
  ])('keeps a tick when %s for all future', async (_, getChanges) => {
    const taskId = await addTaskAndCheckKeys();

    await updateSeries(services, { taskId }, { ...input, ...getChanges() });

    expect(await loadProgress()).toEqual({ checkedCount: 1, itemCount: 2 });
  });
});
