// A result's rank is its position on the timeline: what is to come, soonest first; then what has no
// date; then the past, newest first. A time here is a wall clock reading in epoch milliseconds.

/** Above the time of every date. */
const MAX_TIME = 10 ** 15;

/** Below the rank of every result. */
export const MIN_RANK = -MAX_TIME;
export const UNDATED_RANK = -1;

export function toTimeSql(dateSql: string): string {
  return `unixepoch(${dateSql}) * 1000`;
}

export function getPastRankSql(timeSql: string): string {
  return `${MAX_TIME} - (${timeSql})`;
}

/** `dateSql` is to come if it compares to today, which is ?1, by `operator`. */
export function getRankSql(dateSql: string, operator: '>' | '>='): string {
  const timeSql = toTimeSql(dateSql);
  return `CASE
    WHEN ${dateSql} IS NULL THEN ${UNDATED_RANK}
    WHEN ${dateSql} ${operator} ?1 THEN ${timeSql} - ${MAX_TIME}
    ELSE ${getPastRankSql(timeSql)} END`;
}
