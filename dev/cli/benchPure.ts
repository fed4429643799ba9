import { createComputations } from '@/dev/bench/computations';
import { getMedianMs, measureMs } from '@/dev/bench/timing';

import { runCommand } from './runCommand';

const SAMPLE_COUNT = 5;

/** Returns the duration of `compute`, and the longest time for which it blocked the event loop. */
async function measureComputation(compute: () => unknown) {
  let tickTime = performance.now();
  let longestBlockMs = 0;
  function recordTick() {
    longestBlockMs = Math.max(longestBlockMs, performance.now() - tickTime);
    tickTime = performance.now();
  }
  const intervalId = setInterval(recordTick);
  const totalMs = await measureMs(compute);
  recordTick();
  clearInterval(intervalId);
  return { totalMs, longestBlockMs };
}

runCommand(async () => {
  const rows = [];
  for (const [name, compute] of Object.entries(createComputations())) {
    const samples = [];
    while (samples.length < SAMPLE_COUNT) {
      samples.push(await measureComputation(compute));
    }
    rows.push({
      name,
      totalMs: getMedianMs(samples.map((sample) => sample.totalMs)),
      longestBlockMs: getMedianMs(samples.map((sample) => sample.longestBlockMs)),
    });
  }
  console.table(rows);
});
