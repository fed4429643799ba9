import { gzipSync } from 'node:zlib';

import { createStraightRoute } from '@/dev/routes/createStraightRoute';
import { createFit, createGpx, createTcx } from '@/dev/samples/activityFiles';
import { createSampleTrack } from '@/dev/samples/sampleTrack';
import { createInputFile } from '@/dev/standIns/memoryFiles';
import { createTestServices } from '@/dev/testing/createTestServices';
import { importAllFiles, importContent } from '@/dev/testing/importContent';

import { IMPORT_ERROR_MESSAGES } from '../importError';

const TRACK = createSampleTrack();
const NO_POINTS = { ...TRACK, points: [] };
const FAST_TRACK = {
  segments: [{ segment: 0 }],
  points: createStraightRoute([{ meters: 5400, seconds: 600 }], TRACK.segments[0].startedAt),
};
const SAMSUNG_RIDE = '<exerciseinfo><exercisetype>11007</exercisetype></exerciseinfo>';
const GPX = createGpx([TRACK]);
const FIT = createFit([TRACK]);
const RIDE_ERROR_MESSAGE =
  'This activity is marked as cycling. Only runs, walks and hikes can be imported.';

let services;
beforeEach(async () => {
  services = await createTestServices();
});
afterEach(() => jest.restoreAllMocks());

it.each([
  ['a GPX ride', createGpx([TRACK], 'road_biking'), RIDE_ERROR_MESSAGE],
  ['a TCX ride', createTcx([TRACK], { sport: 'Biking' }), RIDE_ERROR_MESSAGE],
  ['a FIT ride', createFit([TRACK], { sport: 'cycling' }), RIDE_ERROR_MESSAGE],
  ['a track without times', GPX.replace(/<time>.*?<\/time>/g, ''), IMPORT_ERROR_MESSAGES.noTimes],
  [
    'a mostly untimed track',
    GPX.replace(/2027-01-10T08:0[0-3][^<]*/g, ''),
    IMPORT_ERROR_MESSAGES.noTimes,
  ],
  [
    'one time for every point',
    GPX.replace(/T08[^Z]*/g, 'T08:00:00'),
    IMPORT_ERROR_MESSAGES.noTimes,
  ],
  ['times from 1970', GPX.replaceAll('2027-', '1970-'), IMPORT_ERROR_MESSAGES.noTimes],
  ['times in the future', GPX.replaceAll('2027-', '2037-'), IMPORT_ERROR_MESSAGES.future],
  [
    'a span of over 7 days',
    GPX.replaceAll('01-10T08:00', '01-01T08:00'),
    IMPORT_ERROR_MESSAGES.tooLong,
  ],
  [
    'a run of 40 m',
    createGpx([createSampleTrack({ segmentMeters: [40] })]),
    IMPORT_ERROR_MESSAGES.tooShort,
  ],
  ['no points and no distance', createFit([NO_POINTS]), IMPORT_ERROR_MESSAGES.noDistance],
  [
    'impossible totals',
    createFit([NO_POINTS], { deviceMeters: 90_000 }),
    IMPORT_ERROR_MESSAGES.tooFast,
  ],
  ['a FIT course', createFit([TRACK], { fileType: 'course' }), IMPORT_ERROR_MESSAGES.noActivity],
  [
    'a TCX course',
    createTcx([TRACK]).replaceAll('Activity', 'Course'),
    IMPORT_ERROR_MESSAGES.noActivity,
  ],
  [
    'a GPX file without tracks',
    '<gpx><wpt lat="1" lon="1"/></gpx>',
    IMPORT_ERROR_MESSAGES.noActivity,
  ],
  ['truncated XML', GPX.slice(0, -100), IMPORT_ERROR_MESSAGES.corrupt],
  ['truncated FIT', FIT.slice(0, -100), IMPORT_ERROR_MESSAGES.corrupt],
  ['truncated gzip', gzipSync(FIT).subarray(0, 200), IMPORT_ERROR_MESSAGES.corrupt],
  ['an endless tag', `<gpx><trk ${'a'.repeat(3_000_000)}`, IMPORT_ERROR_MESSAGES.corrupt],
  ['an empty file', '', IMPORT_ERROR_MESSAGES.empty],
  ['a truncated ZIP archive', 'PK\x03\x04content', IMPORT_ERROR_MESSAGES.corrupt],
  ['other XML', '<kml></kml>', IMPORT_ERROR_MESSAGES.unknownFormat],
  ['plain text', 'distance,time\n5,25', IMPORT_ERROR_MESSAGES.unknownFormat],
  ['a ride that declares no sport', createGpx([FAST_TRACK], ''), IMPORT_ERROR_MESSAGES.tooFast],
  [
    'a Samsung ride',
    createGpx([TRACK], '').replace('</gpx>', `${SAMSUNG_RIDE}$&`),
    RIDE_ERROR_MESSAGE,
  ],
  [
    'a swim with no route',
    createTcx([NO_POINTS], { sport: 'Other', deviceMeters: 400 }),
    IMPORT_ERROR_MESSAGES.unknownSport,
  ],
  ['FIT with 101 sessions', createFit(Array(101).fill(NO_POINTS)), IMPORT_ERROR_MESSAGES.corrupt],
  [
    'gzip that expands past 50 MB',
    gzipSync(Buffer.alloc(51 * 2 ** 20)),
    IMPORT_ERROR_MESSAGES.tooLarge,
  ],
])('rejects %s', async (_, content, expectedReason) => {
  expect(await importContent(services, content)).toEqual([expectedReason]);
});

it('rejects a file over 50 MB after reading only its signature', async () => {
  const file = { ...createInputFile('run.gpx', GPX), sizeBytes: 50 * 2 ** 20 + 1 };
  jest.spyOn(file, 'readBytes');

  expect(await importAllFiles(services, [file])).toMatchObject([
    { reason: IMPORT_ERROR_MESSAGES.tooLarge },
  ]);
  expect(file.readBytes.mock.calls).toEqual([[0, 4]]);
});

it('imports the run of a file that also holds a ride', async () => {
  const tcx = createTcx([TRACK, TRACK]).replace('Running', 'Biking');

  expect(await importContent(services, tcx)).toEqual([
    RIDE_ERROR_MESSAGE,
    expect.objectContaining({ meters: 1200 }),
  ]);
});

it('gives one reason once for a file with two rides', async () => {
  const tcx = createTcx([TRACK, TRACK], { sport: 'Biking' });

  expect(await importContent(services, tcx)).toEqual([RIDE_ERROR_MESSAGE]);
});

it('reports a file that cannot be opened', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const file = {
    ...createInputFile('run.gpx', GPX),
    readBytes: () => Promise.reject(new Error('EIO')),
  };

  expect(await importAllFiles(services, [file])).toMatchObject([
    { reason: IMPORT_ERROR_MESSAGES.unreadable },
  ]);
});

it('reports a full disk', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  services.adapters.faults.failCommits();

  expect(await importContent(services, GPX)).toEqual([IMPORT_ERROR_MESSAGES.notSaved]);
});
