import { parseInput } from '@/shared/domain/fieldSchemas';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/shared/domain/settings';

import type { Reader, RepositoryContext, Transaction } from './database';
import { defineQuery } from './defineQuery';
import { defineTable } from './defineTable';
import { selectRecord, upsertRecord } from './records';

export const SETTINGS_TABLE = defineTable({
  name: 'Settings',
  schema: settingsSchema,
  deriveColumns: () => ({ id: 1 }),
});

export async function selectSettings(reader: Reader): Promise<Settings> {
  return (await selectRecord(reader, SETTINGS_TABLE, 1)) ?? DEFAULT_SETTINGS;
}

export const loadSettings = defineQuery(['settings'], ({ database }): Promise<Settings> =>
  database.read(selectSettings),
);

export async function storeSettings(
  transaction: Transaction,
  changes: Partial<Settings>,
): Promise<void> {
  const settings = { ...(await selectSettings(transaction)), ...changes };
  await upsertRecord(transaction, SETTINGS_TABLE, parseInput(settingsSchema, settings));
}

export function updateSettings(
  { database }: RepositoryContext,
  changes: Partial<Settings>,
): Promise<void> {
  return database.write(['settings'], (transaction) => storeSettings(transaction, changes));
}
