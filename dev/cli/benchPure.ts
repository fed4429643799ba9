import { createComputations } from '@/dev/bench/computations';
import { getMedianMs, measureBlocking } from '@/dev/bench/timing';

import { runCommand } from './runCommand';

const SAMPLE_COUNT = 5;

runCommand(async () => {
  const rows = [];
  for (const [name, compute] of Object.entries(createComputations())) {
    const samples = [];
    while (samples.length < SAMPLE_COUNT) {
      samples.push(await measureBlocking(compute));
    }
    rows.push({
      name,
      totalMs: getMedianMs(samples.map((sample) => sample.totalMs)),
      longestBlockMs: getMedianMs(samples.map((sample) => sample.longestBlockMs)),
    });
  }
  console.table(rows);
});
