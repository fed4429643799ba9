import { loadLifeAreas } from '@/repositories/direction/lifeAreas';
import { saveFocus } from '@/repositories/planner/focus';
import { generateMissingOccurrences } from '@/repositories/planner/occurrences';
import { loadSeriesList } from '@/repositories/planner/seriesList';
import { selectDayTasks } from '@/repositories/planner/taskListItems';
import { createTask, setTaskCompleted } from '@/repositories/planner/tasks';
import type { Services } from '@/services/createServices';
import { addDays, listDates, type LocalDate } from '@/shared/domain/localDate';
import type { TaskInput } from '@/shared/domain/planner/task';
import { getToday, toInstant } from '@/shared/domain/timeZone';

import { createRandom } from './random';
import { runInOneTransaction } from './runInOneTransaction';

type DemoTask = Omit<TaskInput, 'dueDate'> & { area?: string; items?: string[] };

const HISTORY_DAY_COUNT = 27;
const COMPLETION_MINUTE = 18 * 60;
const SERIES_COMPLETION_RATE = 0.8;

const SERIES: DemoTask[] = [
  { title: 'Stretch', priority: 'high', area: 'Health', repeat: { rule: 'daily' } },
  {
    title: 'Practise Spanish',
    priority: 'low',
    area: 'Learning',
    repeat: { rule: 'weekly', weekdays: [1, 3, 6] },
  },
];

const PAST_TASKS: DemoTask[] = [
  { title: 'Send invoice', priority: 'medium', area: 'Work' },
  { title: 'Review the budget', priority: 'medium', area: 'Work' },
  { title: 'Prepare the team meeting', priority: 'high', area: 'Work' },
  { title: 'Read a chapter', priority: 'low', area: 'Learning' },
  { title: 'Cook together', area: 'Family' },
  { title: 'Buy groceries' },
];

const PAST_FOCUSES = [
  'Clear the desk, then the inbox',
  'One thing at a time',
  'Leave work at five',
  'Get outside before noon',
];

/** Open tasks, each with its due date as days from today. */
const OPEN_TASKS: [number, DemoTask][] = [
  [-2, { title: 'Book dentist', priority: 'low', area: 'Health' }],
  [
    0,
    {
      title: 'Write the proposal',
      priority: 'high',
      area: 'Work',
      notes: 'Two pages at most.',
      items: ['Outline', 'Budget', 'Read it aloud'],
    },
  ],
  [
    0,
    {
      title: 'Evening run',
      priority: 'medium',
      area: 'Health',
      activity: { kind: 'run', distanceMeters: 5000 },
    },
  ],
  [0, { title: 'Call Mum', priority: 'low', area: 'Family' }],
  [1, { title: 'Send the proposal', priority: 'high', area: 'Work' }],
  [2, { title: 'Water the plants', repeat: { rule: 'everyN', intervalDays: 4 } }],
  [
    3,
    {
      title: 'Dinner with the family',
      area: 'Family',
      time: { minuteOfDay: 19 * 60, reminderLeadMinutes: 60 },
    },
  ],
  [11, { title: 'Pay rent', repeat: { rule: 'monthly', intervalMonths: 1, dayOfMonth: 1 } }],
  [22, { title: 'Renew passport', priority: 'medium' }],
  [40, { title: 'Change the water filter', repeat: { rule: 'everyN', intervalDays: 90 } }],
];

/** Returns services whose clock reads the evening of `date`, or the real time if that is earlier. */
function withEveningClock(services: Services, date: LocalDate): Services {
  const { clock } = services;
  const evening = toInstant({ date, minuteOfDay: COMPLETION_MINUTE }, clock.getTimeZone());
  return { ...services, clock: { ...clock, getTime: () => Math.min(evening, clock.getTime()) } };
}

async function addTasks(services: Services): Promise<void> {
  const today = getToday(services.clock);
  const existingSeries = await loadSeriesList(services, today);
  if (existingSeries.some(({ title }) => title === 'Change the water filter')) {
    return;
  }
  const random = createRandom(21);
  const lifeAreas = await loadLifeAreas(services);
  const startDate = addDays(today, -HISTORY_DAY_COUNT);

  function addTask({ area, items = [], ...task }: DemoTask, dueDate: LocalDate | null) {
    const lifeAreaId = lifeAreas.find(({ name }) => name === area)?.id ?? null;
    const checklist = items.map((text) => ({ id: services.generateId(), text }));
    return createTask(services, { ...task, checklist, lifeAreaId, dueDate });
  }

  for (const series of SERIES) {
    await addTask(series, startDate);
  }
  await generateMissingOccurrences(services);
  for (const date of listDates({ startDate, endDate: today })) {
    if (date < today) {
      const firstIndex = random.getInteger(0, PAST_TASKS.length - 1);
      for (const task of PAST_TASKS.slice(firstIndex, firstIndex + 2)) {
        await addTask(task, date);
      }
      await saveFocus(services, date, random.pickItem(PAST_FOCUSES));
    }
    const isRecent = date >= addDays(today, -1);
    for (const task of await services.database.read((reader) => selectDayTasks(reader, date))) {
      if (task.seriesId === null || isRecent || random.getFraction() < SERIES_COMPLETION_RATE) {
        await setTaskCompleted(withEveningClock(services, date), task.id, true);
      }
    }
  }
  for (const [dayOffset, task] of OPEN_TASKS) {
    await addTask(task, addDays(today, dayOffset));
  }
  await addTask({ title: 'Learn Italian', area: 'Learning' }, null);
  await saveFocus(services, today, 'Finish the proposal before lunch');
}

export function addDemoTasks(services: Services): Promise<void> {
  return runInOneTransaction(services, addTasks);
}
