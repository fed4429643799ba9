import type { WatchPayload } from '@/services/watch/watchPayload';

import { createSampleTrack, type SampleOptions } from './sampleTrack';

export const SAMPLE_RUN_ID = '5b1e0c52-7a34-4d8e-9f60-3c2d1a7b8e90';

export function createWatchPayload(options: SampleOptions & { id?: string } = {}): WatchPayload {
  const { segments, points } = createSampleTrack(options);
  const run = {
    id: options.id ?? SAMPLE_RUN_ID,
    startedAt: segments[0]?.startedAt ?? 0,
    endedAt: segments.at(-1)?.endedAt ?? 0,
    utcOffsetMinutes: 0,
  };
  return { version: 1, run, segments, points };
}
