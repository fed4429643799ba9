import { createStraightFixes } from '@/dev/routes/createStraightFixes';
import { deliverEachFix } from '@/dev/routes/recordRoute';
import { updateSettings } from '@/repositories/settings';
import type { RunGoal } from '@/shared/domain/recording/runGoal';
import type { Settings } from '@/shared/domain/settings';

import { createTestServices, type TestServices } from './createTestServices';

export async function createRecordingServices(
  goal: RunGoal = { mode: 'open' },
  {
    settings,
    minSpacingMeters = 0,
  }: { settings?: Partial<Settings>; minSpacingMeters?: number } = {},
) {
  const services = await createTestServices();
  services.adapters.location.state.setState({ minSpacingMeters });
  if (settings) {
    await updateSettings(services, settings);
  }
  await services.recorder.startRun(goal);
  return services;
}

/** Lets `seconds` pass without a signal, in which the location source delivers empty batches. */
export async function waitWithoutFixes({ clock, adapters }: TestServices, seconds: number) {
  for (let second = 0; second < seconds; second += 1) {
    clock.advanceSeconds(1);
    await adapters.location.deliverFixes([]);
  }
}

/** Runs due north from the clock's time, with one fix a second. */
export function runNorth(
  services: TestServices,
  stretch: { fromMeters?: number; toMeters: number; seconds: number },
): Promise<void> {
  const startedAt = services.clock.getTime();
  return deliverEachFix(services, createStraightFixes({ startedAt, ...stretch }));
}
