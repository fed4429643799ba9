import { createCompletedRun } from '@/dev/routes/createCompletedRun';
import { addSensorSamples, createSampleTrack } from '@/dev/samples/sampleTrack';
import { createTestServices } from '@/dev/testing/createTestServices';
import { importContent, importFileContent } from '@/dev/testing/importContent';
import { insertCompletedRun } from '@/repositories/runs/insertCompletedRun';

import { shareRunGpx } from '../shareRunGpx';

const { points, segments, samples } = addSensorSamples(
  createSampleTrack({ segmentMeters: [600, 600] }),
);

async function exportRun(overrides = {}) {
  const services = await createTestServices();
  const { run } = await insertCompletedRun(services, createCompletedRun(points, overrides));
  await shareRunGpx(services, run.id);
  return { services, file: services.adapters.fileSharing.sharedFiles[0] };
}

async function importIntoEmptyApp(file) {
  return importContent(await createTestServices({ timeZone: 'Asia/Tokyo' }), file.blob);
}

it('names the file after the date of the run', async () => {
  const { file } = await exportRun();

  expect(file.name).toBe('daystride-run-2027-01-10.gpx');
});

it('gives the same run when it is imported into an empty app', async () => {
  const { file } = await exportRun();

  expect(await importIntoEmptyApp(file)).toEqual([
    {
      meters: 1200,
      seconds: 360,
      segmentCount: 2,
      startedAt: '2027-01-10T08:00:00.000Z',
      utcOffsetMinutes: 0,
    },
  ]);
});

it('carries the name, the note, the type and the device’s totals', async () => {
  const details = {
    name: 'Hills <&> 🏃',
    note: 'Wind\nand rain',
    runType: 'walk',
    distanceMeters: 1234,
    elevationGainMeters: 17,
    averageHeartRateBpm: 141,
  };

  const { file } = await exportRun(details);

  expect(await importFileContent(await createTestServices(), file.blob)).toMatchObject([
    { run: details },
  ]);
});

it('writes the altitude and heart rate of a point', async () => {
  const { file } = await exportRun({ samples });

  expect(await file.blob.text()).toMatch(/<ele>20\.00<\/ele><time>.*?<gpxtpx:hr>150</);
});

it('keeps the moving time from before the first fix', async () => {
  const [first, second] = segments;
  const earlySegment = { ...first, startedAt: first.startedAt - 30_000 };

  const { file } = await exportRun({ segments: [earlySegment, second] });

  expect(await importIntoEmptyApp(file)).toMatchObject([{ seconds: 390 }]);
});

it('keeps a segment that has no points', async () => {
  const { endedAt } = segments[1];
  const emptySegment = { segment: 2, startedAt: endedAt + 5000, endedAt: endedAt + 15_000 };

  const { file } = await exportRun({ segments: [...segments, emptySegment] });

  expect(await importIntoEmptyApp(file)).toMatchObject([{ seconds: 370, segmentCount: 3 }]);
});

it('adds nothing when it is imported into the app that has the run', async () => {
  const { services, file } = await exportRun();

  expect(await importContent(services, file.blob)).toEqual(['skipped']);
});

it('writes a coordinate near zero without an exponent', async () => {
  const shiftedPoints = points.map((point) => ({
    ...point,
    lon: point.lon - points[0].lon + 1e-7,
  }));

  const { file } = await exportRun({ points: shiftedPoints });

  expect(await file.blob.text()).toContain('lon="0.000000100"');
});

it('rejects a run that has no route', async () => {
  await expect(exportRun({ points: [], distanceMeters: 1200 })).rejects.toThrow(
    'This run has no GPS route to export.',
  );
});
