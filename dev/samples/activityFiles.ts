import {
  getDeviceTotals,
  listRecords,
  type DeviceOptions,
  type SampleRecord,
  type SampleTrack,
} from './sampleRecords';

export { createFit } from './fitFiles';

function formatTime(instant: number): string {
  return new Date(instant).toISOString();
}

/** Returns `value` inside the nested elements `names`, or nothing if it is missing. */
function wrapValue(value: string | number | null | undefined, ...names: string[]): string {
  return value === null || value === undefined
    ? ''
    : names.reduceRight((content, name) => `<${name}>${content}</${name}>`, String(value));
}

function formatSegments(
  track: SampleTrack,
  name: string,
  formatRecord: (record: SampleRecord) => string,
) {
  return listRecords(track)
    .map((records) => `<${name}>\n${records.map(formatRecord).join('\n')}\n</${name}>`)
    .join('\n');
}

function formatGpxPoint({ t, lat, lon, altitudeMeters = 12.5, heartRateBpm }: SampleRecord) {
  const extensions = wrapValue(heartRateBpm, 'extensions', 'ns3:TrackPointExtension', 'ns3:hr');
  return `<trkpt lat="${lat}" lon="${lon}">${wrapValue(altitudeMeters, 'ele')}<time>${formatTime(t)}</time>${extensions}</trkpt>`;
}

/** Returns a plain GPX file with one `trk` for each of `tracks`. */
export function createGpx(
  tracks: readonly SampleTrack[],
  type = 'running',
  name = 'Untitled',
): string {
  const formatTrack = (track: SampleTrack) =>
    `<trk><name>${name}</name><type>${type}</type>\n${formatSegments(track, 'trkseg', formatGpxPoint)}</trk>`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Sample" xmlns="http://www.topografix.com/GPX/1/1">
${tracks.map(formatTrack).join('\n')}
</gpx>`;
}

function formatTcxPoint({
  t,
  lat,
  lon,
  altitudeMeters,
  distanceMeters,
  heartRateBpm,
}: SampleRecord) {
  const position = wrapValue(lat, 'LatitudeDegrees') + wrapValue(lon, 'LongitudeDegrees');
  const elements = [
    wrapValue(formatTime(t), 'Time'),
    wrapValue(position || null, 'Position'),
    wrapValue(altitudeMeters, 'AltitudeMeters'),
    wrapValue(distanceMeters, 'DistanceMeters'),
    wrapValue(heartRateBpm, 'HeartRateBpm', 'Value'),
  ];
  return wrapValue(elements.join(''), 'Trackpoint');
}

/** Returns a TCX file with one `Activity` of one lap for each of `tracks`. */
export function createTcx(
  tracks: readonly SampleTrack[],
  options: DeviceOptions & { sport?: string } = {},
): string {
  const heartRate = wrapValue(options.averageHeartRateBpm, 'AverageHeartRateBpm', 'Value');
  const formatActivity = (track: SampleTrack) => {
    const { timerSeconds, deviceMeters, startedAt } = getDeviceTotals(track, options);
    return `<Activity Sport="${options.sport ?? 'Running'}"><Lap StartTime="${formatTime(startedAt)}">
<TotalTimeSeconds>${timerSeconds}</TotalTimeSeconds><DistanceMeters>${deviceMeters}</DistanceMeters>${heartRate}
${formatSegments(track, 'Track', formatTcxPoint)}</Lap></Activity>`;
  };
  return `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2">
<Activities>${tracks.map(formatActivity).join('\n')}</Activities>
</TrainingCenterDatabase>`;
}
