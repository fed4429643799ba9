import { localDateSchema, parseInput } from '@/shared/domain/fieldSchemas';
import type { LocalDate } from '@/shared/domain/localDate';
import { focusTextSchema } from '@/shared/domain/planner/task';

import type { Reader, RepositoryContext } from '../database';
import { upsertRecord } from '../records';
import { DAY_FOCUS_TABLE } from './tables';

export async function selectFocus(reader: Reader, date: LocalDate): Promise<string | null> {
  const row = await reader.getFirst<{ text: string }>('SELECT text FROM DayFocus WHERE date = ?', [
    date,
  ]);
  return row?.text ?? null;
}

/** Stores the focus of `date`. Blank `input` removes it. */
export function saveFocus(
  { database }: RepositoryContext,
  date: LocalDate,
  input: string,
): Promise<void> {
  return database.write(['focus'], async (transaction) => {
    const text = parseInput(focusTextSchema, input);
    parseInput(localDateSchema, date);
    await (text === ''
      ? transaction.run('DELETE FROM DayFocus WHERE date = ?', [date])
      : upsertRecord(transaction, DAY_FOCUS_TABLE, { date, text }));
  });
}
