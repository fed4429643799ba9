export interface RunSize {
  nameSuffix: string;
  distanceMeters: number;
}

export const TYPICAL_RUN: RunSize = { nameSuffix: '', distanceMeters: 5200 };

/** An operation whose cost depends on the length of a run is measured with each of these. */
export const RUN_SIZES: RunSize[] = [
  TYPICAL_RUN,
  { nameSuffix: 'Marathon', distanceMeters: 42_300 },
];
