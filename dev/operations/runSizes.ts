export interface RunSize {
  nameSuffix: string;
  distanceMeters: number;
}

/** An operation whose cost depends on the length of a run is measured with each of these. */
export const RUN_SIZES: RunSize[] = [
  { nameSuffix: '', distanceMeters: 5200 },
  { nameSuffix: 'Marathon', distanceMeters: 42_300 },
];
