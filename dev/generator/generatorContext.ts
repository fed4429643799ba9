import type { Random } from '@/dev/demo/random';
import { TABLE_GROUPS } from '@/repositories/database';
import type { Services } from '@/services/createServices';
import { PALETTE_COLORS } from '@/shared/constants/colors';
import type { LocalDate } from '@/shared/domain/localDate';
import { getUtcOffsetMinutes, toInstant } from '@/shared/domain/timeZone';
import type { SqlValue } from '@/shared/types/sqlConnection';
import { toNameKey } from '@/shared/utils/text';

export interface GeneratorContext {
  services: Services;
  random: Random;
  /** Consecutive dates that end today. */
  dates: LocalDate[];
}

export const DAYS_IN_TEN_YEARS = 3650;

const WORDS = (
  'plan review call write read finish book clean order prepare weekly morning project garden ' +
  'invoice letter café route kitchen budget draft lesson river notes travel quiet утро family'
).split(' ');

export function createSentence(random: Random, wordCount: number): string {
  const text = Array.from({ length: wordCount }, () => random.pickItem(WORDS)).join(' ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns dates spread evenly over the days before today, at a rate of `tenYearCount` per decade. */
export function spreadDates({ dates }: GeneratorContext, tenYearCount: number): LocalDate[] {
  const pastDates = dates.slice(0, -1);
  const count = Math.round((tenYearCount * dates.length) / DAYS_IN_TEN_YEARS);
  const countUpTo = (index: number) => Math.floor((index * count) / pastDates.length);
  return pastDates.flatMap((date, index) =>
    Array<LocalDate>(countUpTo(index + 1) - countUpTo(index)).fill(date),
  );
}

/** Returns a random daytime instant on `date`, with its UTC offset. */
export function pickTime({ services, random }: GeneratorContext, date: LocalDate) {
  const timeZone = services.clock.getTimeZone();
  const instant = toInstant({ date, minuteOfDay: random.getInteger(6 * 60, 19 * 60) }, timeZone);
  return { instant, utcOffsetMinutes: getUtcOffsetMinutes(instant, timeZone) };
}

export function createNamedRows({ services }: GeneratorContext, names: string[]) {
  return names.map((name, index) => ({
    id: services.generateId(),
    name,
    nameKey: toNameKey(name),
    color: PALETTE_COLORS[index]?.light ?? null,
  }));
}

/** Inserts `rows`, which all have the same keys, with one statement. */
export async function insertRows(
  { services }: GeneratorContext,
  tableName: string,
  rows: Record<string, SqlValue>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  if (columns.length === 0) {
    return;
  }
  await services.database.write(TABLE_GROUPS, (transaction) =>
    transaction.run(
      `INSERT INTO ${tableName} (${columns.join()})
       SELECT ${columns.map((column) => `value ->> '${column}'`).join()} FROM json_each(?)`,
      [JSON.stringify(rows)],
    ),
  );
}
