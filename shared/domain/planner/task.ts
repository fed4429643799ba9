import * as v from 'valibot';

import { toSingleLine } from '@/shared/utils/text';

import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  localDateSchema,
} from '../fieldSchemas';
import type { LocalDate } from '../localDate';
import { meditationMinutesSchema } from '../meditation/meditationTimer';
import { toRunGoal, type RunGoal } from '../recording/runGoal';
import { targetMetersSchema, targetSecondsSchema } from '../recording/target';
import { workoutSchema } from '../recording/workout';
import { checklistSchema, type ChecklistProgress } from './checklist';
import { repeatSchema, type Repeat } from './repeat';
import type { Series } from './series';
import { taskTimeSchema, type TaskTime } from './taskTime';

export const MAX_TITLE_LENGTH = 140;
export const MAX_FOCUS_LENGTH = 120;
const MAX_NOTES_LENGTH = 10_000;

/** In list order. */
export const PRIORITIES = ['high', 'medium', 'low', 'none'] as const;

export type Priority = (typeof PRIORITIES)[number];

const taskActivitySchema = v.variant('kind', [
  // A run has at most one of a distance, a duration and a workout.
  v.object({
    kind: v.literal('run'),
    distanceMeters: v.nullable(targetMetersSchema),
    durationSeconds: v.optional(targetSecondsSchema),
    workout: v.optional(workoutSchema),
  }),
  v.object({ kind: v.literal('meditation'), minutes: v.optional(meditationMinutesSchema) }),
  v.object({ kind: v.literal('training'), categoryId: idSchema }),
]);

/** The activity that completes a task when it is saved. */
export type TaskActivity = v.InferOutput<typeof taskActivitySchema>;

export type RunActivity = Extract<TaskActivity, { kind: 'run' }>;

export function getActivityGoal(activity: RunActivity): RunGoal {
  const { distanceMeters, durationSeconds = null, workout = null } = activity;
  return toRunGoal({ targetMeters: distanceMeters, targetSeconds: durationSeconds, workout });
}

/** The fields that a series copies to each of its occurrences. Each but `activity` is a column. */
export const taskTemplateSchema = v.object({
  title: v.pipe(
    v.string(),
    v.transform(toSingleLine),
    createRequiredTextSchema(MAX_TITLE_LENGTH, 'Give the task a title.'),
  ),
  notes: v.optional(createOptionalTextSchema(MAX_NOTES_LENGTH), null),
  checklist: v.optional(checklistSchema, []),
  priority: v.optional(v.picklist(PRIORITIES), 'none'),
  lifeAreaId: v.optional(v.nullable(idSchema), null),
  activity: v.optional(v.nullable(taskActivitySchema), null),
  time: v.optional(v.nullable(taskTimeSchema), null),
});

export const taskInputSchema = v.object({
  ...taskTemplateSchema.entries,
  /** Null is an undated task, which the user knows as Someday. */
  dueDate: v.nullable(localDateSchema),
  repeat: v.optional(v.nullable(repeatSchema), null),
});

/** What a caller passes to create or edit a task. Only `title` and `dueDate` are required. */
export type TaskInput = v.InferInput<typeof taskInputSchema>;

export type TaskValues = v.InferOutput<typeof taskInputSchema>;

export type TaskTemplate = v.InferOutput<typeof taskTemplateSchema>;

/** Empty text means that the day has no focus. */
export const focusTextSchema = v.pipe(
  v.string(),
  v.transform(toSingleLine),
  createTextSchema(MAX_FOCUS_LENGTH),
);

export type SeriesInput = TaskInput & { isEndDateRemoved?: boolean };

export type SeriesValues = TaskValues & { isEndDateRemoved: boolean };

interface EditedTask {
  id: string;
  isCompleted: boolean;
}

interface SingleTaskSubject {
  template: TaskTemplate;
  dueDate: LocalDate | null;
  task: EditedTask;
  series: null;
  repeat: null;
}

/** An occurrence with its series, or a series alone. */
export interface SeriesSubject {
  template: TaskTemplate;
  /** The task's due date, or the series' next date. */
  dueDate: LocalDate;
  task: EditedTask | null;
  series: Series;
  /** The rule that applies on `dueDate`, or today if that is past. */
  repeat: Repeat;
}

/** What the editor opens on. */
export type EditorSubject = SingleTaskSubject | SeriesSubject;

/** What a list row shows of a task or a series. */
export interface TaskSummary {
  id: string;
  title: string;
  priority: Priority;
  hasNotes: boolean;
  checklistProgress: ChecklistProgress | null;
  repeat: Repeat | null;
  lifeArea: { name: string; color: string } | null;
  activity: TaskActivity | null;
  time: TaskTime | null;
  /** The name of a training activity's category. */
  categoryName: string | null;
}

export interface TaskListItem extends TaskSummary {
  dueDate: LocalDate | null;
  seriesId: string | null;
  isCompleted: boolean;
  /** The days done in a row. Set only on today's list, and only from two. */
  streakCount: number | null;
  /** The race plan that the task belongs to. Set only in Upcoming. */
  planName?: string;
}

export interface SeriesListItem extends TaskSummary {
  nextDate: LocalDate;
}

export interface DayProgress {
  date: LocalDate;
  doneCount: number;
  totalCount: number;
  /** The tasks that were left unfinished on this day and moved. They are in no ratio of it. */
  movedCount: number;
}

/** The editor's schema: `taskInputSchema` with every field present and `notes` as typed text. */
export const taskFormSchema = v.object({
  ...taskInputSchema.entries,
  notes: createTextSchema(MAX_NOTES_LENGTH),
  checklist: checklistSchema,
  priority: v.unwrap(taskInputSchema.entries.priority),
  lifeAreaId: v.unwrap(taskInputSchema.entries.lifeAreaId),
  activity: v.unwrap(taskInputSchema.entries.activity),
  time: v.unwrap(taskInputSchema.entries.time),
  repeat: v.unwrap(taskInputSchema.entries.repeat),
  isEndDateRemoved: v.boolean(),
});

export type TaskFormValues = v.InferOutput<typeof taskFormSchema>;
