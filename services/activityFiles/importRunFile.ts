import type { RepositoryContext } from '@/repositories/database';
import type { LinkedTask } from '@/repositories/planner/linkedTasks';
import { insertCompletedRun } from '@/repositories/runs/insertCompletedRun';
import type { RunListItem } from '@/shared/domain/runs/run';
import { applyUtcOffset, getUtcOffsetMinutes, type LocalDateTime } from '@/shared/domain/timeZone';
import type { InputFile } from '@/shared/types/files';
import { getUserMessage, logError, UserError } from '@/shared/utils/errors';

import type { Activity } from './activity';
import { convertActivity } from './convertActivity';
import { IMPORT_ERROR_MESSAGES } from './importErrorMessages';
import { MAX_FILE_BYTES, readActivities } from './readActivities';

export type ImportResult =
  | { status: 'imported'; run: RunListItem; linkedTask: LinkedTask | null }
  /** The app already has the run that began at `localStart`. */
  | { status: 'skipped'; localStart: LocalDateTime }
  | { status: 'rejected'; reason: string };

function toRejection(error: unknown, fallbackReason: string): ImportResult {
  logError(error);
  return { status: 'rejected', reason: getUserMessage(error, fallbackReason) };
}

async function readFileActivities(file: InputFile): Promise<Activity[]> {
  if (file.sizeBytes > MAX_FILE_BYTES) {
    throw new UserError(IMPORT_ERROR_MESSAGES.tooLarge);
  }
  return readActivities(await file.readBytes(0, file.sizeBytes));
}

async function importActivity(
  context: RepositoryContext,
  activity: Activity,
): Promise<ImportResult> {
  const conversion = await convertActivity(activity, context.clock.getTime());
  if ('rejectionReason' in conversion) {
    return { status: 'rejected', reason: conversion.rejectionReason };
  }
  const { run } = conversion;
  const utcOffsetMinutes =
    activity.utcOffsetMinutes ?? getUtcOffsetMinutes(run.startedAt, context.clock.getTimeZone());
  const result = await insertCompletedRun(context, { ...run, source: 'file', utcOffsetMinutes });
  if (result.status === 'inserted') {
    return { ...result, status: 'imported' };
  }
  return result.status === 'tooShort'
    ? { status: 'rejected', reason: IMPORT_ERROR_MESSAGES.tooShort }
    : { status: 'skipped', localStart: applyUtcOffset(run.startedAt, utcOffsetMinutes) };
}

/** Two rejections of one file for the same reason would look like the same row twice. */
function dropRepeatedRejections(results: readonly ImportResult[]): ImportResult[] {
  const reasons = new Set<string>();
  return results.filter((result) => {
    if (result.status !== 'rejected') {
      return true;
    }
    const isRepeated = reasons.has(result.reason);
    reasons.add(result.reason);
    return !isRepeated;
  });
}

/**
 * Imports each activity of a GPX, TCX or FIT file in its own transaction, and returns their results.
 * A file that cannot be read has one rejection. Never rejects.
 */
export async function importRunFile(
  context: RepositoryContext,
  file: InputFile,
): Promise<ImportResult[]> {
  const results: ImportResult[] = [];
  try {
    for (const activity of await readFileActivities(file)) {
      results.push(
        await importActivity(context, activity).catch((error: unknown) =>
          toRejection(error, IMPORT_ERROR_MESSAGES.notSaved),
        ),
      );
    }
  } catch (error) {
    results.push(toRejection(error, IMPORT_ERROR_MESSAGES.unreadable));
  }
  return dropRepeatedRejections(results);
}
