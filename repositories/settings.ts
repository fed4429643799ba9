import { parseInput } from '@/shared/domain/fieldSchemas';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/shared/domain/settings';

import type { Reader, RepositoryContext, Transaction } from './database';
import { defineQuery } from './defineQuery';

export type SettingsRow = Omit<Settings, 'voiceCues' | 'spokenSplits'> &
  Record<'id' | 'voiceCues' | 'spokenSplits', number>;

export function toSettings({ id, ...row }: SettingsRow): Settings {
  return { ...row, voiceCues: row.voiceCues === 1, spokenSplits: row.spokenSplits === 1 };
}

export function toSettingsRow(settings: Settings): SettingsRow {
  return {
    ...settings,
    id: 1,
    voiceCues: Number(settings.voiceCues),
    spokenSplits: Number(settings.spokenSplits),
  };
}

async function selectSettings(reader: Reader): Promise<Settings> {
  const row = await reader.getFirst<SettingsRow>('SELECT * FROM Settings WHERE id = 1');
  return row ? toSettings(row) : DEFAULT_SETTINGS;
}

export const loadSettings = defineQuery(['settings'], ({ database }): Promise<Settings> =>
  database.read(selectSettings),
);

export async function storeSettings(
  transaction: Transaction,
  changes: Partial<Settings>,
): Promise<void> {
  const settings = { ...(await selectSettings(transaction)), ...changes };
  const row = toSettingsRow(parseInput(settingsSchema, settings));
  await transaction.run(
    `INSERT OR REPLACE INTO Settings (id, units, voiceCues, spokenSplits, appearance, lastExportAt)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [row.id, row.units, row.voiceCues, row.spokenSplits, row.appearance, row.lastExportAt],
  );
}

export function updateSettings(
  { database }: RepositoryContext,
  changes: Partial<Settings>,
): Promise<void> {
  return database.write(['settings'], (transaction) => storeSettings(transaction, changes));
}
