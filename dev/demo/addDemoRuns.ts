import { attachWorkout } from '@/dev/routes/attachWorkout';
import { createCompletedRun } from '@/dev/routes/createCompletedRun';
import { createSyntheticRoute } from '@/dev/routes/createSyntheticRoute';
import { createSyntheticSamples } from '@/dev/routes/createSyntheticSamples';
import { insertCompletedRun } from '@/repositories/runs/insertCompletedRun';
import type { Services } from '@/services/createServices';
import { addDays } from '@/shared/domain/localDate';
import type { RunPoint, RunSource } from '@/shared/domain/runs/run';
import { getToday, getUtcOffsetMinutes, toInstant } from '@/shared/domain/timeZone';

type DemoRun = [
  daysAgo: number,
  minuteOfDay: number,
  distanceMeters: number,
  movingSeconds: number,
  source: RunSource,
];

const DEMO_RUNS: DemoRun[] = [
  [1, 1092, 8200, 2657, 'watch'],
  [3, 422, 5210, 1594, 'phone'],
  [5, 545, 12_040, 4082, 'phone'],
  [7, 431, 5004, 1555, 'watch'],
  [9, 1110, 6000, 1950, 'manual'],
  [12, 520, 21_260, 7312, 'watch'],
  [16, 415, 5090, 1641, 'phone'],
  [22, 750, 7420, 2478, 'phone'],
  [26, 560, 15_130, 5265, 'file'],
  [30, 428, 4860, 1612, 'file'],
];

/** By `daysAgo`. */
const DEMO_TEXTS: Record<number, { name: string; note?: string }> = {
  5: { name: 'River loop', note: 'Left knee tight after 9 km. Lovely light on the water.' },
  12: { name: 'Half marathon rehearsal along the canal' },
};

const WORKOUT_DAYS_AGO = 22;
const SAMPLING_INTERVAL_SECONDS = 4;
const MIN_PAUSED_RUN_METERS = 15_000;
const PAUSE_MS = 150_000;

/** Inserts a pause at the halfway point. */
function addPause(points: RunPoint[]): RunPoint[] {
  const pauseIndex = Math.floor(points.length / 2);
  return [
    ...points.slice(0, pauseIndex + 1),
    ...points.slice(pauseIndex).map((point) => ({ ...point, t: point.t + PAUSE_MS, segment: 1 })),
  ];
}

export async function addDemoRuns(services: Services): Promise<void> {
  const timeZone = services.clock.getTimeZone();
  for (const [daysAgo, minuteOfDay, distanceMeters, movingSeconds, source] of DEMO_RUNS) {
    const date = addDays(getToday(services.clock), -daysAgo);
    const startedAt = toInstant({ date, minuteOfDay }, timeZone);
    const points = createSyntheticRoute({
      distanceMeters,
      paceSecondsPerKm: (movingSeconds * 1000) / distanceMeters,
      startedAt,
      intervalSeconds: SAMPLING_INTERVAL_SECONDS,
      seed: daysAgo,
    });
    const run = createCompletedRun(
      distanceMeters < MIN_PAUSED_RUN_METERS ? points : addPause(points),
      {
        // An id that derives from the date makes a second load a duplicate.
        id: `${date.replaceAll('-', '')}-0000-4000-8000-000000000000`,
        source,
        utcOffsetMinutes: getUtcOffsetMinutes(startedAt, timeZone),
        ...(source === 'manual' && { points: [], distanceMeters }),
        ...DEMO_TEXTS[daysAgo],
      },
    );
    const hasSamples = source === 'file' || daysAgo in DEMO_TEXTS;
    const result = await insertCompletedRun(
      services,
      hasSamples ? { ...run, samples: createSyntheticSamples(run) } : run,
    );
    if (result.status === 'inserted' && daysAgo === WORKOUT_DAYS_AGO) {
      await attachWorkout(services, result.run.id);
    }
  }
}
