import { gzipSync } from 'node:zlib';

import { createFit, createGpx, createTcx } from '@/dev/samples/activityFiles';
import { addSensorSamples, createSampleTrack } from '@/dev/samples/sampleTrack';
import { createInputFile } from '@/dev/standIns/memoryFiles';
import { createTestServices } from '@/dev/testing/createTestServices';
import { importAllFiles, importContent, importFileContent } from '@/dev/testing/importContent';
import { createTask } from '@/repositories/planner/tasks';
import { deleteRun } from '@/repositories/runs/runWrites';

const TRACK = createSampleTrack({ segmentMeters: [600, 600] });
const EVENING_TRACK = createSampleTrack({ startedAt: Date.parse('2027-01-10T18:00:00Z') });
const GPX = createGpx([TRACK]);
const TCX = createTcx([TRACK]);
const FIT = createFit([TRACK]);
const RUN = {
  meters: 1200,
  seconds: 360,
  segmentCount: 2,
  startedAt: '2027-01-10T08:00:00.000Z',
  utcOffsetMinutes: 0,
};

let services;
beforeEach(async () => {
  services = await createTestServices();
});

describe('formats', () => {
  const waypoint = '<wpt lat="1" lon="1"><time>2020-01-01T00:00:00Z</time></wpt>';
  const placeholder = '<trkpt lat="0" lon="0"><time>2027-01-10T07:59:59Z</time></trkpt>';

  it.each([
    ['GPX', GPX],
    ['TCX', TCX],
    ['FIT', FIT],
    ['GPX in gzip', gzipSync(GPX)],
    ['FIT in gzip', gzipSync(FIT)],
    ['a byte-order mark', `\uFEFF${GPX}`],
    ['whitespace before the declaration', `          \n${TCX}`],
    ['Windows line ends', GPX.replaceAll('\n', '\r\n')],
    ['namespace prefixes in GPX', GPX.replace(/<(\/?)(?=\w)/g, '<$1g:')],
    ['namespace prefixes in TCX', TCX.replace(/<(\/?)(?=\w)/g, '<$1ns2:')],
    ['whitespace around values', TCX.replace(/>([^<\s]+)</g, '>\n  $1\n<')],
    ['values in CDATA', GPX.replace(/<time>(.*?)</g, '<time><![CDATA[$1]]><')],
    ['single quotes', GPX.replaceAll('"', "'")],
    ['times without a zone', GPX.replaceAll('.000Z', '')],
    ['times with a zero offset', GPX.replaceAll('Z<', '+00:00<')],
    ['a track for each segment', GPX.replace('</trkseg>\n', '</trkseg></trk><trk>')],
    ['an empty segment', GPX.replace('<trkseg>', '<trkseg/><trkseg>')],
    ['a timed waypoint', GPX.replace('<trk>', `${waypoint}<trk>`)],
    ['a first fix at 0°, 0°', GPX.replace('<trkseg>', `<trkseg>${placeholder}`)],
    ['a comment that spans chunks', GPX.replace('<trk>', `<!--${'é'.repeat(200_000)}--><trk>`)],
    ['an unknown type', createGpx([TRACK], 'unknown')],
    ['a walk', createFit([TRACK], { sport: 'walking' })],
  ])('imports the same run from %s', async (_, content) => {
    expect(await importContent(services, content)).toEqual([RUN]);
  });

  it.each([
    ['GPX', createGpx],
    ['TCX', createTcx],
    ['FIT', createFit],
  ])('imports each activity of a %s file', async (_, createFile) => {
    expect(await importContent(services, createFile([TRACK, EVENING_TRACK]))).toEqual([
      RUN,
      { ...RUN, segmentCount: 1, startedAt: '2027-01-10T18:00:00.000Z' },
    ]);
  });

  it('continues a TCX segment across laps', async () => {
    const tcx = createTcx([EVENING_TRACK]).replace('</Trackpoint>', '$&</Track></Lap><Lap><Track>');

    expect(await importContent(services, tcx)).toMatchObject([{ meters: 1200, segmentCount: 1 }]);
  });

  it('follows the timer of a file with an unmarked pause', async () => {
    const tcx = TCX.replace('</Track>\n<Track>', '');

    expect(await importContent(services, tcx)).toEqual([RUN]);
  });

  it('discards a point whose accuracy is above 30 m', async () => {
    const gpx = GPX.replace('</time>', '$&<extensions><hAcc>31</hAcc></extensions>');

    const results = await importContent(services, gpx);

    expect(results).toMatchObject([{ startedAt: '2027-01-10T08:00:05.000Z', seconds: 355 }]);
  });

  it('does not expand entities', async () => {
    const doctype = '<!DOCTYPE gpx [<!ENTITY sport "cycling">]>';
    const gpx = createGpx([TRACK], '&sport;').replace('<gpx', `${doctype}<gpx`);

    expect(await importContent(services, gpx)).toEqual([RUN]);
  });
});

describe('treadmill files', () => {
  const totals = { deviceMeters: 5000, timerSeconds: 1500 };

  it.each([
    ['a FIT file without positions', createFit([{ ...TRACK, points: [] }], totals)],
    ['a TCX file without positions', createTcx([{ ...TRACK, points: [] }], totals)],
    ['an indoor FIT file with GPS drift', createFit([TRACK], { ...totals, subSport: 'treadmill' })],
  ])('uses the distance and time of %s', async (_, content) => {
    expect(await importContent(services, content)).toMatchObject([{ meters: 5000, seconds: 1500 }]);
  });
});

describe('UTC offset', () => {
  it.each([
    ['GPX', GPX.replaceAll('T08', 'T17').replaceAll('Z<', '+09:00<')],
    ['TCX', TCX.replaceAll('T08', 'T17').replaceAll('.000Z', '+0900')],
    ['FIT', createFit([TRACK], { utcOffsetMinutes: 540 })],
  ])('keeps the offset of a %s file', async (_, content) => {
    expect(await importContent(services, content)).toEqual([{ ...RUN, utcOffsetMinutes: 540 }]);
  });

  it('uses the phone’s zone on the date of the run when the file has none', async () => {
    services.clock.setTimeZone('Europe/Berlin');
    const summerTrack = createSampleTrack({ startedAt: Date.parse('2026-07-01T06:00:00Z') });

    const results = await importContent(services, createGpx([summerTrack]));

    expect(results).toMatchObject([{ utcOffsetMinutes: 120 }]);
  });
});

describe('duplicates', () => {
  it.each([
    ['the same file', FIT],
    ['the activity as TCX', TCX],
    ['the activity as GPX', GPX],
  ])('adds no run for %s', async (_, content) => {
    await importContent(services, FIT);

    expect(await importContent(services, content)).toEqual([
      expect.stringMatching(/skipped|updated/),
    ]);
  });

  it('skips a file that adds nothing', async () => {
    await importContent(services, FIT);

    expect(await importContent(services, FIT)).toEqual(['skipped']);
  });

  it('gives a stored run the figures of a better file', async () => {
    await importContent(services, GPX);
    const fit = createFit([addSensorSamples(TRACK)], { deviceMeters: 1210 });

    expect(await importFileContent(services, fit)).toMatchObject([
      { status: 'updated', run: { distanceMeters: 1210, averageHeartRateBpm: 150 } },
    ]);
  });

  it('imports a long run that a short one overlaps', async () => {
    await importContent(services, GPX);

    const results = await importContent(
      services,
      createGpx([createSampleTrack({ segmentMeters: [10_000] })]),
    );

    expect(results).toMatchObject([{ meters: 10_000 }]);
  });

  it('imports a run again after the user deleted it', async () => {
    const [{ run }] = await importFileContent(services, GPX);
    await deleteRun(services, run.id);

    expect(await importContent(services, GPX)).toEqual([RUN]);
  });
});

it('checks off a run task that is due on the date of the run', async () => {
  const activity = { kind: 'run', distanceMeters: 1000 };
  await createTask(services, { title: 'Easy run', dueDate: '2027-01-10', activity });

  const results = await importFileContent(services, GPX);

  expect(results).toMatchObject([{ linkedTask: { title: 'Easy run' } }]);
});

describe('several files at once', () => {
  async function importWithTaskOn(dueDate) {
    const activity = { kind: 'run', distanceMeters: 1000 };
    await createTask(services, { title: 'Easy run', dueDate, activity });
    const track = createSampleTrack({ startedAt: Date.parse(`${dueDate}T06:00:00Z`) });
    const files = [createGpx([track]), ''].map((content) => createInputFile('file', content));
    const [result] = await importAllFiles(services, files);
    return result.linkedTask;
  }

  it('complete no old task', async () => {
    expect(await importWithTaskOn('2027-01-10')).toBeNull();
  });

  it('complete a task of today', async () => {
    expect(await importWithTaskOn('2027-01-11')).toMatchObject({ title: 'Easy run' });
  });
});
