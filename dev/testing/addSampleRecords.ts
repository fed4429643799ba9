import { attachWorkout } from '@/dev/routes/attachWorkout';
import { createSyntheticRoute } from '@/dev/routes/createSyntheticRoute';
import type { RepositoryContext } from '@/repositories/database';
import { saveLifeArea } from '@/repositories/direction/lifeAreas';
import { saveMission, saveMissionDraft } from '@/repositories/direction/mission';
import { markMantraRead, saveMantra } from '@/repositories/mantra/mantra';
import { saveMeditationSession } from '@/repositories/meditation/sessions';
import { startMeditationTimer } from '@/repositories/meditation/timer';
import { saveNote } from '@/repositories/notes/notes';
import { setItemChecked } from '@/repositories/planner/checklists';
import { saveFocus } from '@/repositories/planner/focus';
import { generateMissingOccurrences } from '@/repositories/planner/occurrences';
import { moveTask } from '@/repositories/planner/taskMoves';
import { createTask, deleteTask } from '@/repositories/planner/tasks';
import { insertCompletedRun } from '@/repositories/runs/insertCompletedRun';
import { deleteRun } from '@/repositories/runs/runWrites';
import { updateSettings } from '@/repositories/settings';
import { saveExerciseCategory } from '@/repositories/training/categories';
import { finishReview } from '@/repositories/review/lastReview';
import { saveEntryDraft } from '@/repositories/training/entryDrafts';
import { saveExerciseEntry } from '@/repositories/training/entries';
import { PALETTE } from '@/shared/constants/colors';
import { addDays, MS_PER_DAY } from '@/shared/domain/localDate';
import { DEFAULT_RUN_SETUP } from '@/shared/domain/recording/runGoal';
import { getToday } from '@/shared/domain/timeZone';

import { addSampleRacePlan } from './racePlanRecords';

interface SampleRunOptions {
  startedAt: number;
  distanceMeters: number;
  intervalSeconds: number;
  seed?: number;
}

/** Saves a run at 5:00 per km, and returns its id. */
export async function addSampleRun(
  context: RepositoryContext,
  options: SampleRunOptions,
): Promise<string> {
  const id = context.generateId();
  const { startedAt } = options;
  const points = createSyntheticRoute({ ...options, paceSecondsPerKm: 300 });
  const endedAt = points.at(-1)?.t ?? startedAt;
  await insertCompletedRun(context, {
    id,
    source: 'watch',
    startedAt,
    endedAt,
    utcOffsetMinutes: 60,
    segments: [{ segment: 0, startedAt, endedAt }],
    points: points.map((point, index) => ({ ...point, altitudeMeters: 20 + index })),
    name: 'Río "loop"',
    averageHeartRateBpm: 151,
  });
  return id;
}

async function loadFirstOccurrenceId({ database }: RepositoryContext, seriesId: string) {
  const occurrence = await database.read((reader) =>
    reader.getFirst<{ id: string }>('SELECT id FROM Task WHERE seriesId = ?', [seriesId]),
  );
  if (!occurrence) {
    throw new Error(`Series ${seriesId} has no occurrence`);
  }
  return occurrence.id;
}

async function addSamplePlan(context: RepositoryContext): Promise<void> {
  const dueDate = getToday(context.clock);
  const lifeAreaId = context.generateId();
  const area = { name: 'Health', color: PALETTE.green.light, description: 'Half marathon in May' };
  await saveLifeArea(context, lifeAreaId, area);
  await saveMission(context, 'Do careful work.\nBe there for the people I love.');
  await saveMissionDraft(context, 'Do careful work. '.repeat(120));
  await finishReview(context);
  await saveFocus(context, dueDate, 'Finish the proposal');
  const itemId = context.generateId();
  const oats = await createTask(context, {
    title: 'Buy oats',
    notes: 'Rolled, not "quick"',
    checklist: [{ id: itemId, text: 'Two bags' }],
    dueDate: addDays(dueDate, -1),
  });
  await setItemChecked(context, oats.id, itemId, true);
  await moveTask(context, oats.id, dueDate);
  await createTask(context, {
    title: 'Easy 5 km',
    time: { minuteOfDay: 18 * 60, reminderLeadMinutes: 15 },
    priority: 'high',
    lifeAreaId,
    activity: { kind: 'run', distanceMeters: 5000 },
    dueDate,
    repeat: { rule: 'weekly', weekdays: [1, 4] },
  });
  const series = await createTask(context, {
    title: 'Stretch',
    dueDate,
    repeat: { rule: 'everyN', intervalDays: 3 },
  });
  await generateMissingOccurrences(context);
  await deleteTask(context, await loadFirstOccurrenceId(context, series.id));
}

async function addSampleLog(context: RepositoryContext): Promise<void> {
  const dateTime = { date: getToday(context.clock), minuteOfDay: 7 * 60 };
  const categoryId = context.generateId();
  await saveExerciseCategory(context, {
    id: categoryId,
    name: 'Strength',
    color: PALETTE.blue.light,
  });
  const entry = { categoryId, dateTime, minutes: 20, count: 45, note: 'Push-ups' };
  await saveExerciseEntry(context, context.generateId(), {
    ...entry,
    exercises: [
      {
        name: 'Push-up',
        weightUnit: 'lb',
        sets: [
          { reps: 20, weight: 12.5 },
          { reps: 25, weight: null },
        ],
      },
    ],
  });
  const fields = { categoryId, dateTime, minutes: '4', count: '', note: '', exercises: [] };
  await saveEntryDraft(context, { id: context.generateId(), taskId: null, fields });
  await createTask(context, {
    title: 'Sit',
    dueDate: dateTime.date,
    activity: { kind: 'meditation', minutes: 10 },
  });
  await saveMeditationSession(context, context.generateId(), { dateTime, minutes: 10, note: null });
  await startMeditationTimer(context);
  await saveMantra(context, 'One thing at a time.');
  await markMantraRead(context);
}

/** Adds at least one row to every table. The clock must read a Monday, after 07:00. */
export async function addSampleRecords(context: RepositoryContext): Promise<void> {
  await updateSettings(context, {
    units: 'mi',
    spokenSplits: true,
    autoPause: true,
    runSetup: DEFAULT_RUN_SETUP,
    morningSummaryMinute: 450,
    meditationMinutes: 15,
  });
  await addSamplePlan(context);
  await addSampleLog(context);
  await addSampleRacePlan(context);
  await saveNote(context, context.generateId(), {
    title: 'Café',
    body: 'Утро 🏃‍♀️\nC:\\soup, [100%]',
  });
  const run = {
    startedAt: context.clock.getTime() - MS_PER_DAY,
    distanceMeters: 1200,
    intervalSeconds: 30,
  };
  await deleteRun(context, await addSampleRun(context, run));
  await attachWorkout(context, await addSampleRun(context, run));
}
