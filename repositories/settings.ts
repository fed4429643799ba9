import { DEFAULT_SETTINGS, type Settings } from '@/shared/domain/settings';

import type { Reader, RepositoryContext } from './database';

type SettingsRow = Omit<Settings, 'voiceCues' | 'spokenSplits'> &
  Record<'voiceCues' | 'spokenSplits', number>;

export async function selectSettings(reader: Reader): Promise<Settings> {
  const row = await reader.getFirst<SettingsRow>(
    'SELECT units, voiceCues, spokenSplits, appearance, lastExportAt FROM Settings WHERE id = 1',
  );
  return row
    ? { ...row, voiceCues: row.voiceCues === 1, spokenSplits: row.spokenSplits === 1 }
    : DEFAULT_SETTINGS;
}

export function loadSettings({ database }: RepositoryContext): Promise<Settings> {
  return database.read(selectSettings);
}

export function updateSettings(
  { database }: RepositoryContext,
  changes: Partial<Settings>,
): Promise<void> {
  return database.write(['settings'], async (transaction) => {
    const settings = { ...(await selectSettings(transaction)), ...changes };
    await transaction.run(
      `INSERT OR REPLACE INTO Settings (id, units, voiceCues, spokenSplits, appearance, lastExportAt)
       VALUES (1, ?, ?, ?, ?, ?)`,
      [
        settings.units,
        Number(settings.voiceCues),
        Number(settings.spokenSplits),
        settings.appearance,
        settings.lastExportAt,
      ],
    );
  });
}
