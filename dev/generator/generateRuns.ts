import { attachWorkout } from '@/dev/routes/attachWorkout';
import { createSyntheticRoute } from '@/dev/routes/createSyntheticRoute';
import { createSyntheticSamples } from '@/dev/routes/createSyntheticSamples';
import { insertCompletedRun } from '@/repositories/runs/insertCompletedRun';

import { pickTime, spreadDates, type GeneratorContext } from './generatorContext';

const MARATHON_METERS = 42_300;
/** One in this many runs, beginning with the marathon, has a name and a sports watch's samples. */
const RUNS_PER_SAMPLED_RUN = 4;
const RUNS_PER_WORKOUT = 10;

/** With these distances and paces, 1,500 runs have just over 2 million points. */
const SAMPLE_INTERVAL_SECONDS = 1.8;

/** The first run is a marathon with a point every second. `sparsity` divides every point count. */
export async function generateRuns(context: GeneratorContext, sparsity: number): Promise<void> {
  const { services, random } = context;
  for (const [index, date] of spreadDates(context, 1500).entries()) {
    const { instant: startedAt, utcOffsetMinutes } = pickTime(context, date);
    const isMarathon = index === 0;
    const points = createSyntheticRoute({
      distanceMeters: isMarathon ? MARATHON_METERS : random.getInteger(3000, 12_000),
      paceSecondsPerKm: random.getInteger(280, 370),
      intervalSeconds: (isMarathon ? 1 : SAMPLE_INTERVAL_SECONDS) * sparsity,
      seed: random.getInteger(1, 1_000_000),
      startedAt,
    });
    const endedAt = points.at(-1)?.t ?? startedAt;
    const track = { segments: [{ segment: 0, startedAt, endedAt }], points };
    const hasSamples = index % RUNS_PER_SAMPLED_RUN === 0;
    const result = await insertCompletedRun(services, {
      source: random.pickItem(['phone', 'watch'] as const),
      startedAt,
      endedAt,
      utcOffsetMinutes,
      ...track,
      ...(hasSamples && { name: `Park loop ${index + 1}`, samples: createSyntheticSamples(track) }),
    });
    if (result.status === 'inserted' && index % RUNS_PER_WORKOUT === 0) {
      await attachWorkout(services, result.run.id);
    }
  }
}
