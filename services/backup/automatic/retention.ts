import type { SnapshotInfo } from '@/shared/domain/backup/snapshotName';
import { getPeriodRange, type LocalDate } from '@/shared/domain/localDate';
import { toLocalDateTime } from '@/shared/domain/timeZone';

const RETENTION_RULES = [
  { periodCount: 7, getPeriod: (date: LocalDate) => date },
  { periodCount: 4, getPeriod: (date: LocalDate) => getPeriodRange(date, 'week').startDate },
  { periodCount: 6, getPeriod: (date: LocalDate) => getPeriodRange(date, 'month').startDate },
];

/**
 * Keeps the newest backup of each of the last 7 days, 4 weeks and 6 months that have one, and
 * returns the names of the rest. Periods without a backup do not count, so a long absence or a
 * wrong clock expires nothing. All of today's backups stay, so that one made after a mistake does
 * not replace the one before it.
 *
 * @param backups Newest first.
 */
export function listExpiredBackups(
  backups: readonly SnapshotInfo[],
  today: LocalDate,
  timeZone: string,
): string[] {
  const dates = backups.map(({ createdAt }) => toLocalDateTime(createdAt, timeZone).date);
  const keptIndexes = RETENTION_RULES.flatMap(({ periodCount, getPeriod }) => {
    const periods = dates.map(getPeriod);
    return [...new Set(periods)].slice(0, periodCount).map((period) => periods.indexOf(period));
  });
  return backups
    .filter((_, index) => dates[index] !== today && !keptIndexes.includes(index))
    .map(({ name }) => name);
}
