import { gzipSync } from 'node:zlib';

import { MS_PER_DAY } from '@/shared/domain/localDate';

import { createFit, createGpx, createTcx } from './activityFiles';
import { createStravaRows, createZip, formatCsv } from './archives';
import { addSensorSamples, createSampleTrack } from './sampleTrack';

const FIRST_START_TIME = Date.UTC(2010, 0, 1, 7);
const FORMATS = [
  { extension: 'fit', createFile: createFit },
  { extension: 'gpx', createFile: createGpx },
  { extension: 'tcx', createFile: createTcx },
] as const;
const USUAL_RUN = { segmentMeters: [5000, 3000], intervalSeconds: 3 };
const MARATHON = { segmentMeters: [42_195], intervalSeconds: 1 };
const MARATHON_INTERVAL = 100;

/** Returns a Strava archive with one run a day, in all three formats. Every 100th is a marathon. */
export function createLargeStravaArchive(runCount: number): Uint8Array {
  const [header = [], sampleRow = []] = createStravaRows();
  const rows = [header];
  const members: Record<string, Uint8Array> = {};
  for (let index = 0; index < runCount; index += 1) {
    const { extension, createFile } = FORMATS[index % FORMATS.length] ?? FORMATS[0];
    const startedAt = FIRST_START_TIME + index * MS_PER_DAY;
    const size = index % MARATHON_INTERVAL === 0 ? MARATHON : USUAL_RUN;
    const track = addSensorSamples(createSampleTrack({ ...size, startedAt }));
    const fileName = `activities/${index}.${extension}.gz`;
    members[fileName] = gzipSync(createFile([track]));
    rows.push(Object.assign([...sampleRow], { 12: fileName, 15: '', 16: '', 17: '' }));
  }
  return createZip({ ...members, 'activities.csv': formatCsv(rows) }, 0);
}
