import { saveMission } from '@/repositories/direction/mission';
import { generateMissingOccurrences } from '@/repositories/planner/occurrences';
import { PRIORITIES } from '@/shared/domain/planner/task';
import { createTaskTime } from '@/shared/domain/planner/taskTime';

import {
  createNamedRows,
  createSentence,
  insertRows,
  pickTime,
  spreadDates,
  type GeneratorContext,
} from './generatorContext';

const AREA_NAMES = 'Health Work Family Learning Money Home Friends Craft Travel Garden'.split(' ');
const SERIES_COUNT = 30;
const TASKS_PER_DAY = 10;
const COMPLETED_PERCENT = 85;
const UNDATED_TASK_COUNT = 40;
const FUTURE_TASK_COUNT = 60;
/** One in this many tasks and series has a checklist. */
const CHECKLIST_INTERVAL = 20;
/** One in this many has a time with a reminder. */
const TIME_INTERVAL = 5;

function createChecklist({ services, random }: GeneratorContext) {
  return Array.from({ length: 4 }, () => ({
    id: services.generateId(),
    text: createSentence(random, 2),
  }));
}

function createRule({ random }: GeneratorContext, seriesIndex: number) {
  const noOptions = { weekdays: '[]', intervalDays: null, intervalMonths: null, dayOfMonth: null };
  if (seriesIndex < 4) {
    return { ...noOptions, rule: seriesIndex < 2 ? 'daily' : 'weekdays' };
  }
  if (seriesIndex >= 26) {
    return {
      ...noOptions,
      rule: 'monthly',
      intervalMonths: 1,
      dayOfMonth: random.getInteger(1, 31),
    };
  }
  return seriesIndex < 14
    ? { ...noOptions, rule: 'weekly', weekdays: `[${random.getInteger(1, 7)}]` }
    : { ...noOptions, rule: 'everyN', intervalDays: random.getInteger(7, 90) };
}

export async function generatePlanner(context: GeneratorContext): Promise<void> {
  const { services, random, dates } = context;
  const lifeAreas = createNamedRows(context, AREA_NAMES).map((area, sortIndex) => ({
    ...area,
    description: createSentence(random, 4),
    sortIndex,
  }));
  const createTemplate = (sortIndex: number) => ({
    id: services.generateId(),
    title: createSentence(random, random.getInteger(2, 6)),
    notes: random.getFraction() < 0.2 ? createSentence(random, 20) : null,
    checklist: JSON.stringify(sortIndex % CHECKLIST_INTERVAL === 0 ? createChecklist(context) : []),
    time:
      sortIndex % TIME_INTERVAL === 0
        ? JSON.stringify(createTaskTime(60 * (7 + (sortIndex % 13))))
        : null,
    priority: random.pickItem(PRIORITIES),
    lifeAreaId: random.getFraction() < 0.8 ? random.pickItem(lifeAreas).id : null,
    sortIndex,
  });

  await saveMission(services, createSentence(random, 24));
  await insertRows(context, 'LifeArea', lifeAreas);
  await insertRows(
    context,
    'RepeatSeries',
    Array.from({ length: SERIES_COUNT }, (_, index) => ({
      ...createTemplate(index),
      ...createRule(context, index),
      startDate: dates[0] ?? null,
    })),
  );
  await generateMissingOccurrences(services);

  const occurrences = await services.database.read((reader) => reader.getAll('SELECT 1 FROM Task'));
  const singleTaskCount = dates.length * TASKS_PER_DAY - occurrences.length;
  await insertRows(
    context,
    'Task',
    Array.from({ length: singleTaskCount }, (_, index) => {
      const dueDate = dates[Math.floor((index * dates.length) / singleTaskCount)] ?? '';
      const createdAt = pickTime(context, dueDate).instant;
      return { ...createTemplate(SERIES_COUNT + index), dueDate, createdAt };
    }),
  );
  await services.database.write(['tasks'], (transaction) =>
    transaction.run(
      `UPDATE Task SET completedAt = unixepoch(dueDate, '+12 hours') * 1000
       WHERE dueDate < ? AND (rowid * 37 + ?) % 100 < ?`,
      [dates.at(-1) ?? null, random.getInteger(0, 99), COMPLETED_PERCENT],
    ),
  );

  await services.database.write(['tasks'], async (transaction) => {
    const latestOpenIds = `SELECT id FROM Task
      WHERE seriesId IS NULL AND completedAt IS NULL AND dueDate < ?1 AND rowid % 2 = 0
      ORDER BY dueDate DESC LIMIT ?2`;
    const today = dates.at(-1) ?? null;
    await transaction.run(`UPDATE Task SET dueDate = NULL WHERE id IN (${latestOpenIds})`, [
      today,
      UNDATED_TASK_COUNT,
    ]);
    await transaction.run(
      `UPDATE Task SET dueDate = date(?1, (1 + rowid % 90) || ' days') WHERE id IN (${latestOpenIds})`,
      [today, FUTURE_TASK_COUNT],
    );
    // One single task in twenty was missed on the day before its due date.
    await transaction.run(
      `INSERT INTO TaskMove (date, taskId) SELECT date(dueDate, '-1 day'), id FROM Task
       WHERE seriesId IS NULL AND dueDate <= ? AND rowid % 20 = 0`,
      [today],
    );
  });

  const focusRows = spreadDates(context, 3000).map((date) => ({
    date,
    text: createSentence(random, 5),
  }));
  await insertRows(context, 'DayFocus', focusRows);
}
