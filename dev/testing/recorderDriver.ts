import { createStraightFixes } from '@/dev/routes/createStraightFixes';
import { deliverEachFix } from '@/dev/routes/recordRoute';
import type { RunGoal } from '@/shared/domain/recording/target';

import { createTestServices, type TestServices } from './createTestServices';

export async function createRecordingServices(goal: RunGoal = { mode: 'open' }) {
  const services = await createTestServices();
  await services.recorder.startRun(goal);
  return services;
}

/** Runs due north from the clock's time, with one fix a second. */
export function runNorth(
  services: TestServices,
  stretch: { fromMeters?: number; toMeters: number; seconds: number },
): Promise<void> {
  const startedAt = services.clock.getTime();
  return deliverEachFix(services, createStraightFixes({ startedAt, ...stretch }));
}

export function selectRows({ database }: TestServices, sql: string): Promise<unknown[]> {
  return database.read((reader) => reader.getAll(sql));
}
