import type { LocalDate } from '@/shared/domain/localDate';
import type { RunActivity, TaskActivity } from '@/shared/domain/planner/task';
import type { StepLength } from '@/shared/domain/recording/workout';
import { reachesDistance } from '@/shared/domain/runs/distances';

import type { ActivityRecord } from './activityRecords';
import type { TaskLink } from './taskLinkTable';

/** The smallest share of a task that a record must cover to be offered for it. */
const NEAR_MISS_COVERAGE = 0.8;

export interface ActivityTask {
  id: string;
  title: string;
  dueDate: LocalDate | null;
  isCompleted: boolean;
  activity: TaskActivity | null;
}

/** A workout requires only its work steps, since a runner may skip the others. */
function getRequiredLength(activity: RunActivity): StepLength | null {
  const { distanceMeters, durationSeconds, workout } = activity;
  if (workout) {
    const { work, repeatCount } = workout;
    return work.kind === 'distance'
      ? { ...work, meters: work.meters * repeatCount }
      : { ...work, seconds: work.seconds * repeatCount };
  }
  if (durationSeconds !== undefined) {
    return { kind: 'time', seconds: durationSeconds };
  }
  return distanceMeters === null ? null : { kind: 'distance', meters: distanceMeters };
}

function getRunCoverage(activity: RunActivity, record: ActivityRecord): number {
  const length = getRequiredLength(activity);
  if (length?.kind === 'time') {
    return Math.min(1, record.seconds / length.seconds);
  }
  return length === null || reachesDistance(record.distanceMeters, length.meters)
    ? 1
    : record.distanceMeters / length.meters;
}

/** Returns the share of `task` that `record` covers, from 0 for another activity to 1. */
export function getCoverage({ activity }: ActivityTask, record: ActivityRecord): number {
  if (activity?.kind !== record.kind) {
    return 0;
  }
  if (activity.kind === 'training') {
    return activity.categoryId === record.categoryId ? 1 : 0;
  }
  if (activity.kind === 'meditation') {
    return activity.minutes ? Math.min(1, record.seconds / (activity.minutes * 60)) : 1;
  }
  // A walk is at best a near miss for a run, so the user decides.
  return Math.min(
    getRunCoverage(activity, record),
    record.runType === 'walk' ? NEAR_MISS_COVERAGE : 1,
  );
}

/** Returns true if `record` completes `task` without the user having chosen that task. */
export function matchesTask(task: ActivityTask, record: ActivityRecord): boolean {
  return task.dueDate === record.date && getCoverage(task, record) === 1;
}

/** Returns true if `record` still is what it was when `link` was made, or better. */
export function isLinkValid(task: ActivityTask, record: ActivityRecord, link: TaskLink): boolean {
  const isOnDate = record.date === link.recordDate || record.date === task.dueDate;
  return isOnDate && getCoverage(task, record) >= link.coverage;
}

/** Only a run may be offered for a task of another day. */
export function isNearMiss(task: ActivityTask, record: ActivityRecord): boolean {
  const isOnDate = record.kind === 'run' || task.dueDate === record.date;
  return isOnDate && getCoverage(task, record) >= NEAR_MISS_COVERAGE;
}
