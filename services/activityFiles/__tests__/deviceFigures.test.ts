import { createStraightRoute } from '@/dev/routes/createStraightRoute';
import { getDestination } from '@/dev/routes/createSyntheticRoute';
import { createFit, createGpx, createTcx } from '@/dev/samples/activityFiles';
import { addSensorSamples } from '@/dev/samples/sampleTrack';
import { createTestServices } from '@/dev/testing/createTestServices';
import { importContent, importFileContent } from '@/dev/testing/importContent';
import { loadRunDetail } from '@/repositories/runs/runDetail';

import { IMPORT_ERROR_MESSAGES } from '../importError';

const STARTED_AT = Date.UTC(2027, 0, 9, 8);
const FIT_EPOCH = Date.UTC(1989, 11, 31);
const HOUR_MS = 3_600_000;
const HALF = { meters: 2700, seconds: 900 };
const TOTALS = { deviceMeters: 5400, timerSeconds: 1800 };

/** One segment, whatever the legs. */
function createTrack(legs, startedAt = STARTED_AT) {
  const points = createStraightRoute(legs, startedAt).map((point) => ({ ...point, segment: 0 }));
  return { points, segments: [{ segment: 0, startedAt, endedAt: points.at(-1).t }] };
}

/** The true run: 5,400 m in 1,800 s. */
const TRACK = createTrack([HALF, HALF]);
const SENSOR_TRACK = addSensorSamples(TRACK);

function changePoint(index, changes) {
  return { ...TRACK, points: TRACK.points.with(index, { ...TRACK.points[index], ...changes }) };
}

function shiftPoints(startIndex, shiftMs) {
  const points = TRACK.points.map((point, index) =>
    index < startIndex ? point : { ...point, t: point.t + shiftMs },
  );
  return { points, segments: [{ segment: 0, startedAt: points[0].t, endedAt: points.at(-1).t }] };
}

let services;
beforeEach(async () => {
  services = await createTestServices();
});

async function importRun(content) {
  const [{ run }] = await importFileContent(services, content);
  return run;
}

async function loadFastestKilometerSeconds(run) {
  const { efforts } = await loadRunDetail(services, run.id);
  return Math.round(efforts[0].seconds);
}

describe('the true run', () => {
  const lateFixes = { ...SENSOR_TRACK, points: TRACK.points.slice(600) };
  const swappedPoints = TRACK.points.map(
    (_, index) => TRACK.points[index ^ 4] ?? TRACK.points[index],
  );
  const lapDistances = SENSOR_TRACK.samples.map((sample, index) => ({
    ...sample,
    distanceMeters: (index % 334) * 3,
  }));

  it.each([
    ['TCX with no positions for 600 s', () => createTcx([lateFixes], TOTALS)],
    [
      'TCX with no records for 600 s',
      () => createTcx([{ ...lateFixes, samples: undefined }], TOTALS),
    ],
    [
      'TCX whose distance restarts at each lap',
      () => createTcx([{ ...TRACK, samples: lapDistances }]),
    ],
    [
      'TCX whose laps cover two thirds',
      () => createTcx([SENSOR_TRACK], { deviceMeters: 3600, timerSeconds: 1200 }),
    ],
    ['TCX whose total is in kilometres', () => createTcx([TRACK], { deviceMeters: 5.4 })],
    [
      'GPX whose first fix is 2 km off',
      () => createGpx([changePoint(0, getDestination(TRACK.points[0], 2000, 1))]),
    ],
    [
      'GPX whose first fix is 50 km off',
      () => createGpx([changePoint(0, getDestination(TRACK.points[0], 50_000, 1))]),
    ],
    [
      'GPX with a point an hour ahead',
      () => createGpx([changePoint(300, { t: TRACK.points[300].t + HOUR_MS })]),
    ],
    [
      'GPX whose first point is 12 hours early',
      () => createGpx([changePoint(0, { t: STARTED_AT - 12 * HOUR_MS })]),
    ],
    ['GPX with unordered points', () => createGpx([{ ...TRACK, points: swappedPoints }])],
    [
      'GPX with unordered times',
      () =>
        createGpx([
          {
            ...TRACK,
            points: TRACK.points.map((point, index) => ({ ...point, t: swappedPoints[index].t })),
          },
        ]),
    ],
    [
      'GPX with a gap of 300 s',
      () => createGpx([createTrack([HALF, { meters: 0, seconds: 300, isPause: true }, HALF])]),
    ],
    [
      'GPX that stands for 300 s',
      () => createGpx([createTrack([HALF, { meters: 0, seconds: 300 }, HALF])]),
    ],
    [
      'GPX with a tunnel',
      () => createGpx([{ ...TRACK, points: TRACK.points.toSpliced(600, 180) }]),
    ],
    [
      'FIT whose clock jumps ahead by two days',
      () => createFit([shiftPoints(900, 48 * HOUR_MS)], TOTALS),
    ],
    ['FIT whose clock jumps back', () => createFit([shiftPoints(900, -HOUR_MS)], TOTALS)],
    [
      'treadmill FIT',
      () => createFit([{ ...SENSOR_TRACK, points: [] }], { ...TOTALS, subSport: 'treadmill' }),
    ],
  ])('comes from %s, within two steps', async (_, createContent) => {
    const run = await importRun(createContent());

    expect(Math.abs(run.distanceMeters - 5400)).toBeLessThan(6.1);
    expect(Math.abs(run.movingSeconds - 1800)).toBeLessThanOrEqual(2);
    expect(Math.abs((await loadFastestKilometerSeconds(run)) - 333)).toBeLessThanOrEqual(1);
  });
});

describe('a FIT file with a relative clock', () => {
  const track = shiftPoints(0, FIT_EPOCH + HOUR_MS - STARTED_AT);

  it('is dated by its creation time', async () => {
    expect(
      await importContent(services, createFit([track], { createdAt: STARTED_AT })),
    ).toMatchObject([{ meters: 5400, seconds: 1800, startedAt: '2027-01-09T08:00:00.000Z' }]);
  });

  it('is dated by the local time of its summary', async () => {
    const utcOffsetMinutes = (STARTED_AT - track.points[0].t) / 60_000;

    expect(await importContent(services, createFit([track], { utcOffsetMinutes }))).toMatchObject([
      { startedAt: '2027-01-09T08:00:00.000Z', utcOffsetMinutes: 0 },
    ]);
  });

  it('is rejected if nothing dates it', async () => {
    expect(await importContent(services, createFit([track]))).toEqual([
      IMPORT_ERROR_MESSAGES.noTimes,
    ]);
  });
});

it('imports a FIT file of 20 hours and 9 MB', async () => {
  const track = createTrack([{ meters: 144_000, seconds: 72_000 }]);
  const fit = Buffer.concat([createFit([track])], 9 * 2 ** 20);

  expect(await importContent(services, fit)).toMatchObject([{ meters: 144_000, seconds: 72_000 }]);
});

describe('totals', () => {
  const totals = { deviceMeters: 5500, timerSeconds: 1790, averageHeartRateBpm: 141 };
  const expected = { distanceMeters: 5500, movingSeconds: 1790, averageHeartRateBpm: 141 };

  it('are the device’s in a FIT file', async () => {
    const run = await importRun(createFit([SENSOR_TRACK], { ...totals, ascentMeters: 70 }));

    expect(run).toMatchObject({ ...expected, elevationGainMeters: 70 });
  });

  it('are the device’s in a TCX file', async () => {
    expect(await importRun(createTcx([SENSOR_TRACK], totals))).toMatchObject(expected);
  });

  it('are the device’s in a Samsung GPX file', async () => {
    const info = `<exerciseinfo><exercisetype>1001</exercisetype><distance>5500</distance>
      <elevationgain>70</elevationgain><duration>1790000</duration></exerciseinfo>`;

    const run = await importRun(createGpx([TRACK], '').replace('</gpx>', `${info}$&`));

    expect(run).toMatchObject({
      distanceMeters: 5500,
      movingSeconds: 1790,
      elevationGainMeters: 70,
      runType: 'walk',
    });
  });

  it.each([
    ['GPX', createGpx],
    ['TCX', createTcx],
    ['FIT', createFit],
  ])('come from the samples of a %s file that states none', async (_, createFile) => {
    expect(await importRun(createFile([SENSOR_TRACK]))).toMatchObject({
      elevationGainMeters: expect.closeTo(54, -0.5),
      averageHeartRateBpm: 150,
    });
  });
});

it.each([
  ['', 569, 'run'],
  ['', 571, 'walk'],
  ['running', 700, 'run'],
  ['hiking', 400, 'walk'],
])('reads the type "%s" at %d s/km as a %s', async (type, seconds, runType) => {
  expect(
    await importRun(createGpx([createTrack([{ meters: 1000, seconds }])], type)),
  ).toMatchObject({ runType });
});

it('imports a 12:35 5 km that declares no sport', async () => {
  const run = await importRun(createGpx([createTrack([{ meters: 5000, seconds: 755 }])], ''));

  expect(run.runType).toBe('run');
});

it('decodes the name of a track', async () => {
  const run = await importRun(createGpx([TRACK], 'running', 'Caf&#233; &amp; &#x1F3C3;'));

  expect(run.name).toBe('Café & 🏃');
});
