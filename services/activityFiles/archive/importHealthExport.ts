import { applyUtcOffset } from '@/shared/domain/timeZone';
import type { InputFile } from '@/shared/types/files';

import type { Activity } from '../activity';
import type { ImportResult, ImportStep } from '../importResult';
import { isOtherSport } from '../sports';
import { getFileName, recoverFromError, type ArchiveSession } from './archiveSession';
import { readHealthExport } from './healthExport';
import { createWorkoutActivity, type Workout } from './healthWorkouts';
import { getDirectoryPrefix, getMemberKind } from './indexArchive';
import { listMembers, type Member } from './zipMembers';

async function* readWorkouts(
  session: ArchiveSession,
  member: Member,
): AsyncGenerator<ImportStep, Workout[] | null> {
  const reading = readHealthExport(member);
  try {
    for (;;) {
      const next = await reading.next();
      if (next.done) {
        return next.value;
      }
      yield session.createStep([], next.value * member.compressedBytes);
    }
  } finally {
    await reading.return(null);
  }
}

/** Returns the activity files below `prefix`, by the rest of their names. */
async function listRoutes(file: InputFile, prefix: string): Promise<Map<string, Member>> {
  const routes = new Map<string, Member>();
  for await (const member of listMembers(file)) {
    if (member.name.startsWith(prefix) && getMemberKind(member) === 'activity') {
      routes.set(member.name.slice(prefix.length), member);
    }
  }
  return routes;
}

function getWorkoutLabel({ startedAt, activity }: Workout): string {
  return Number.isNaN(startedAt)
    ? 'Workout'
    : `Workout of ${applyUtcOffset(startedAt, activity.utcOffsetMinutes ?? 0).date}`;
}

/** A route that cannot be read is reported, and the workout is imported with its totals. */
async function importWorkout(session: ArchiveSession, workout: Workout, members: Member[]) {
  const fileName = getWorkoutLabel(workout);
  if (isOtherSport(workout.activity.sport)) {
    return [{ fileName, status: 'otherSport' } as const];
  }
  const results: ImportResult[] = [];
  const routes: Activity[] = [];
  for (const member of members) {
    try {
      routes.push(...(await session.readMemberActivities(member)));
    } catch (error) {
      results.push(recoverFromError(getFileName(member), error));
    }
  }
  return results.concat(
    await session.importActivities(fileName, () => [createWorkoutActivity(workout, routes)]),
  );
}

/** Imports the workouts of `member` with their routes, if it is Apple Health's export. */
export async function* importHealthExport(
  session: ArchiveSession,
  file: InputFile,
  member: Member,
): AsyncGenerator<ImportStep> {
  const workouts = yield* readWorkouts(session, member);
  if (workouts === null) {
    return;
  }
  session.markFinished(member);
  session.addProgress(member);
  const routes = await listRoutes(file, getDirectoryPrefix(member.name));
  for (const workout of workouts) {
    const members = [...new Set(workout.routeFileNames)].flatMap((name) => routes.get(name) ?? []);
    // Two workouts that name one route would otherwise read it twice, beyond the expansion limit.
    members
      .filter(session.isFinished)
      .forEach(({ sizeBytes }) => session.limits.addExpandedBytes(sizeBytes));
    const results = await importWorkout(session, workout, members);
    for (const route of members) {
      session.markFinished(route);
      session.addProgress(route);
    }
    yield session.createStep(results);
  }
}
