import {
  createGarminArchive,
  createHealthArchive,
  createStravaArchive,
  createStravaRows,
  formatCsv,
} from '@/dev/samples/archives';
import { createInputFile } from '@/dev/standIns/memoryFiles';
import { createTestServices } from '@/dev/testing/createTestServices';
import { importFileContent } from '@/dev/testing/importContent';
import { createTask } from '@/repositories/planner/tasks';

import { importFiles } from '../../importFiles';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

async function importRuns(archive) {
  return (await importFileContent(services, archive)).flatMap(({ run }) => run ?? []);
}

async function listStatuses(archive) {
  return (await importFileContent(services, archive)).map(({ status }) => status).sort();
}

async function listRejections(archive) {
  return (await importFileContent(services, archive)).flatMap(({ reason }) => reason ?? []);
}

describe('Strava', () => {
  const RUNS = [
    {
      name: 'Parkrun, "PB"',
      note: 'Cold.\nThen café.',
      runType: 'run',
      distanceMeters: 5000,
      movingSeconds: 1500,
    },
    { name: 'Box Hill', runType: 'walk', distanceMeters: 3000, movingSeconds: 900 },
    {
      name: 'Hotel treadmill',
      distanceMeters: 4000.5,
      movingSeconds: 1200,
      startedAt: Date.UTC(2027, 0, 5, 7),
    },
  ];
  const ROWS = createStravaRows();

  function changeFields(changeField) {
    return ROWS.map((row) => row.map(changeField));
  }

  it.each([
    ['English', formatCsv(ROWS)],
    ['German', formatCsv(createStravaRows('de'))],
    ['a spreadsheet’s format', `\uFEFF${formatCsv(ROWS, ';', '\r\n')}`],
    [
      'decimal commas',
      formatCsv(
        changeFields((field) => field.replace(/^(\d+)\.(\d+)$/, '$1,$2')),
        ';',
      ),
    ],
    ['mixed line ends', formatCsv(ROWS.slice(0, 2), ',', '\r\n') + formatCsv(ROWS.slice(2))],
    ['the layout of 2021', formatCsv(ROWS.map((row) => row.toSpliced(10, 2)))],
  ])('imports names, types and totals from a list in %s', async (_, csv) => {
    expect(await importRuns(createStravaArchive(csv))).toMatchObject(RUNS);
  });

  it('reads the ten columns of 2019', async () => {
    const csv = formatCsv(
      ROWS.map((row) => [...row.slice(0, 9), row[12]]).map((row) =>
        row.with(6, row[6].replace('4.001', '4')),
      ),
    );

    expect((await importRuns(createStravaArchive(csv))).at(-1)).toMatchObject({
      name: 'Hotel treadmill',
      distanceMeters: 4000,
    });
  });

  it('counts the ride, the photo and the planned route', async () => {
    expect(await listStatuses(createStravaArchive())).toEqual([
      'imported',
      'imported',
      'imported',
      'otherFile',
      'otherFile',
      'otherSport',
    ]);
  });

  it('lets the file decide a type that is not understood', async () => {
    const csv = formatCsv(ROWS.map((row) => row.with(3, 'ランニング')));

    expect(await importRuns(createStravaArchive(csv))).toMatchObject([
      { name: 'Parkrun, "PB"' },
      { name: 'Box Hill' },
    ]);
  });

  it.each([
    [
      'an ambiguous date',
      formatCsv(ROWS).replace('Jan 5, 2027, 7:00:00 AM', '01/05/2027 07:00'),
      /^The date “01\/05\/2027 07:00”/,
    ],
    [
      'lost decimal points',
      formatCsv(ROWS).replaceAll('1200.0', '12000'),
      /lost their decimal points/,
    ],
    [
      'a manual run of an unknown type',
      formatCsv(ROWS).replace('treadmill,Run', 'treadmill,Бег'),
      /“Бег”/,
    ],
    ['another encoding', Buffer.from(formatCsv(ROWS), 'latin1'), /UTF-8/],
    ['other columns', formatCsv(ROWS.map((row) => row.toReversed())), /columns/],
  ])('names the cause for %s', async (_, csv, expectedReason) => {
    expect(await listRejections(createStravaArchive(csv))).toEqual([
      expect.stringMatching(expectedReason),
    ]);
  });

  it('reads a list whose quoted fields span chunks', async () => {
    const rides = Array.from({ length: 400 }, () =>
      ROWS[2].with(4, 'a,"b"\n'.repeat(30)).with(12, ''),
    );

    const statuses = await listStatuses(createStravaArchive(formatCsv([...ROWS, ...rides])));

    expect(statuses.filter((status) => status === 'otherSport')).toHaveLength(401);
  });
});

describe('Garmin', () => {
  it('imports the runs of nested archives, and counts the rest', async () => {
    expect(await listStatuses(createGarminArchive())).toEqual([
      'imported',
      'imported',
      ...Array(4).fill('otherFile'),
      'otherSport',
    ]);
  });

  it('deletes the copies of nested archives when the import is ended early', async () => {
    for await (const { results } of importFiles(services, [
      createInputFile('a.zip', createGarminArchive()),
    ])) {
      if (results.some(({ run }) => run)) {
        break;
      }
    }

    expect(services.adapters.temporaryFiles.countFiles()).toBe(0);
  });
});

describe('Apple Health', () => {
  it.each(['export.xml', 'exportación.xml'])('imports the workouts of %s', async (name) => {
    expect(await importRuns(createHealthArchive(name))).toMatchObject([
      {
        distanceMeters: 5050,
        movingSeconds: 1500,
        elevationGainMeters: expect.closeTo(66, 0),
        averageHeartRateBpm: 131,
        utcOffsetMinutes: 540,
        thumbnailPath: expect.any(String),
      },
      { distanceMeters: expect.closeTo(3218.7, 0), movingSeconds: 1200, thumbnailPath: null },
    ]);
  });

  it('counts the ride once, with its route', async () => {
    expect(await listStatuses(createHealthArchive())).toEqual([
      'imported',
      'imported',
      'otherFile',
      'otherSport',
    ]);
  });
});

describe.each([
  ['Strava', createStravaArchive],
  ['Garmin', createGarminArchive],
  ['Apple Health', createHealthArchive],
])('any %s archive', (_, createArchive) => {
  it('changes nothing when it is imported again', async () => {
    const firstStatuses = await listStatuses(createArchive());

    expect(await listStatuses(createArchive())).toEqual(
      firstStatuses.map((status) => status.replace('imported', 'skipped')).sort(),
    );
  });

  it('reports progress that rises to the end', async () => {
    const fractions = [];
    for await (const { fraction } of importFiles(services, [
      createInputFile('a.zip', createArchive()),
    ])) {
      fractions.push(fraction);
    }

    expect(fractions).toEqual(fractions.toSorted((a, b) => a - b));
    expect(fractions.at(-1)).toBeGreaterThan(0.95);
  });

  it('completes no old task', async () => {
    await createTask(services, {
      title: 'Run',
      dueDate: '2027-01-02',
      activity: { kind: 'run', distanceMeters: 1000 },
    });

    const results = await importFileContent(services, createArchive());

    expect(results.flatMap(({ linkedTask }) => linkedTask ?? [])).toEqual([]);
  });
});
