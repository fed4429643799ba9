export interface RunSize {
  nameSuffix: string;
  distanceMeters: number;
}

export const MARATHON: RunSize = { nameSuffix: 'Marathon', distanceMeters: 42_300 };

/** The limit for opening a marathon, and for all the chunks of its GPX file together. */
export const MARATHON_BUDGET_MS = 50;

/** An operation whose cost depends on the length of a run is measured with each of these. */
export const RUN_SIZES: RunSize[] = [{ nameSuffix: '', distanceMeters: 5200 }, MARATHON];
