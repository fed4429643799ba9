// Account archives in the layouts that Strava, Garmin and Apple Health export.
import { gzipSync, zipSync } from 'fflate';

import { createFit, createGpx, createTcx } from './activityFiles';
import { addSensorSamples, createSampleTrack } from './sampleTrack';

type Members = Record<string, Uint8Array | string>;

const PHOTO = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

function toBytes(content: Uint8Array | string): Uint8Array {
  return typeof content === 'string' ? new TextEncoder().encode(content) : content;
}

export function createZip(members: Members, level: 0 | 6 = 6): Uint8Array {
  const entries = Object.entries(members).map(
    ([name, content]) => [name, toBytes(content)] as const,
  );
  return zipSync(Object.fromEntries(entries), { level });
}

/** Returns a run of `meters` at 5:00 /km, on `day` of January 2027 at 07:00Z. */
function createTracks(day: number, meters: number) {
  const startedAt = Date.UTC(2027, 0, day, 7);
  return [addSensorSamples(createSampleTrack({ startedAt, segmentMeters: [meters] }))];
}

const STRAVA_COLUMN_COUNT = 94;
const STRAVA_LANGUAGES = {
  en: {
    header: { 0: 'Activity ID', 1: 'Activity Date', 12: 'Filename' },
    types: { run: 'Run', hike: 'Hike', ride: 'Ride' },
    formatDate: (day: number) => `Jan ${day}, 2027, 7:00:00 AM`,
  },
  de: {
    header: { 0: 'Aktivitäts-ID', 1: 'Aktivitätsdatum', 12: 'Dateiname' },
    types: { run: 'Lauf', hike: 'Wanderung', ride: 'Radfahrt' },
    formatDate: (day: number) => `0${day}.01.2027, 07:00:00`,
  },
};
const STRAVA_ACTIVITIES = [
  {
    day: 2,
    type: 'run',
    name: 'Parkrun, "PB"',
    note: 'Cold.\nThen café.',
    meters: 5000,
    file: '71.fit.gz',
  },
  { day: 3, type: 'ride', name: 'Commute', note: '', meters: 2000, file: '72.tcx.gz' },
  { day: 4, type: 'hike', name: 'Box Hill', note: '', meters: 3000, file: '73.gpx' },
  { day: 5, type: 'run', name: 'Hotel treadmill', note: '', meters: 4000.5, file: '' },
] as const;

type StravaLanguage = keyof typeof STRAVA_LANGUAGES;

/** Returns the rows of `activities.csv`: a run, a ride, a hike and a run that was typed in. */
export function createStravaRows(language: StravaLanguage = 'en'): string[][] {
  const { header, types, formatDate } = STRAVA_LANGUAGES[language];
  const rows = STRAVA_ACTIVITIES.map(({ day, type, name, note, meters, file }) => {
    const seconds = Math.round(meters * 0.3);
    return {
      0: `1207055507${day}`,
      1: formatDate(day),
      2: name,
      3: types[type],
      4: note,
      5: String(seconds),
      6: (meters / 1000).toLocaleString(language),
      12: file && `activities/${file}`,
      15: seconds.toFixed(1),
      16: seconds.toFixed(1),
      17: meters.toFixed(1),
    };
  });
  return [header, ...rows].map((row) =>
    Object.assign(Array<string>(STRAVA_COLUMN_COUNT).fill(''), row),
  );
}

export function formatCsv(rows: readonly string[][], delimiter = ',', lineEnd = '\n'): string {
  const formatField = (field: string) =>
    field.includes(delimiter) || /["\n]/.test(field) ? `"${field.replaceAll('"', '""')}"` : field;
  return rows.map((row) => row.map(formatField).join(delimiter) + lineEnd).join('');
}

export function createStravaArchive(
  csv: Uint8Array | string = formatCsv(createStravaRows()),
): Uint8Array {
  return createZip({
    'activities/71.fit.gz': gzipSync(createFit(createTracks(2, 5000))),
    'activities/72.tcx.gz': gzipSync(
      toBytes(createTcx(createTracks(3, 2000), { sport: 'Biking' })),
    ),
    'activities/73.gpx': createGpx(createTracks(4, 3000), ''),
    'activities.csv': csv,
    'media/1.jpg': PHOTO,
    'routes/1.gpx': createGpx(createTracks(6, 500)).replace(/<time>.*?<\/time>/g, ''),
  });
}

/** Holds two runs, a ride and three monitoring files, in two nested archives. */
export function createGarminArchive(): Uint8Array {
  const directory = 'DI_CONNECT/DI-Connect-Uploaded-Files';
  const monitoringFile = createFit([], { fileType: 'monitoring', createdAt: Date.UTC(2027, 0) });
  return createZip({
    'customer_data/customer.json': '{}',
    [`${directory}/UploadedFiles_0-_Part1.zip`]: createZip({
      '1.fit': monitoringFile,
      '2.fit': createFit(createTracks(2, 5000)),
      '3.fit': monitoringFile,
    }),
    [`${directory}/UploadedFiles_0-_Part2.zip`]: createZip({
      '4.fit': createFit(createTracks(3, 2000), { sport: 'cycling' }),
      '5.fit': monitoringFile,
      '6.fit': createFit(createTracks(4, 3000)),
    }),
  });
}

function formatWorkout(type: string, day: number, minutes: number, children: string): string {
  const date = `2027-01-0${day}`;
  return `<Workout workoutActivityType="HKWorkoutActivityType${type}" duration="${minutes}" durationUnit="min" startDate="${date} 08:00:00 +0100" endDate="${date} 08:${minutes}:00 +0100">${children}</Workout>`;
}

function formatDistance(sum: number, unit: string): string {
  return `<WorkoutStatistics type="HKQuantityTypeIdentifierDistanceWalkingRunning" sum="${sum}" unit="${unit}"/>`;
}

function formatRoute(name: string): string {
  return `<WorkoutRoute><FileReference path="/workout-routes/${name}"/></WorkoutRoute>`;
}

/** Holds a run whose route is in two files, a ride and an indoor run, after many measurements. */
export function createHealthArchive(exportName = 'export.xml'): Uint8Array {
  const run = createSampleTrack({ startedAt: Date.UTC(2027, 0, 2, 7), segmentMeters: [5000] });
  const createRoute = (points: typeof run.points) => createGpx([{ ...run, points }], '');
  const runDetails = `
  <MetadataEntry key="HKElevationAscended" value="6575 cm"/>
  <MetadataEntry key="HKTimeZone" value="Asia/Tokyo"/>
  ${formatDistance(5.05, 'km')}
  <WorkoutStatistics type="HKQuantityTypeIdentifierHeartRate" average="131" unit="count/min"/>
  <WorkoutActivity>${formatDistance(1, 'km')}</WorkoutActivity>
  ${formatRoute('run-1.gpx')}${formatRoute('run-2.gpx')}`;
  const xml = `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE HealthData [
<!ELEMENT HealthData (ExportDate,Me,(Record|Workout)*)>
<!ATTLIST Workout duration CDATA #IMPLIED>
]>
<HealthData locale="en_GB">
${'<Record type="HKQuantityTypeIdentifierHeartRate" unit="count/min" value="61"/>\n'.repeat(2000)}
${formatWorkout('Running', 2, 25, runDetails)}
${formatWorkout('Cycling', 3, 10, formatRoute('ride.gpx'))}
${formatWorkout('Running', 4, 20, `<MetadataEntry key="HKIndoorWorkout" value="1"/>${formatDistance(2, 'mi')}`)}
</HealthData>`;
  return createZip({
    'apple_health_export/workout-routes/run-1.gpx': createRoute(run.points.slice(0, 100)),
    'apple_health_export/workout-routes/run-2.gpx': createRoute(run.points.slice(100)),
    'apple_health_export/workout-routes/ride.gpx': createGpx(createTracks(3, 2000), ''),
    'apple_health_export/export_cda.xml': '<ClinicalDocument/>',
    [`apple_health_export/${exportName}`]: xml,
  });
}
