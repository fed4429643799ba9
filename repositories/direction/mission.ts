import type { Reader, RepositoryContext } from '@/repositories/database';
import { missionTextSchema } from '@/shared/domain/direction/mission';
import { parseInput } from '@/shared/domain/fieldSchemas';

/** Returns the mission's text, which is empty until one is written. */
export async function selectMissionText(reader: Reader): Promise<string> {
  const row = await reader.getFirst<{ text: string }>('SELECT text FROM Mission WHERE id = 1');
  return row?.text ?? '';
}

export function loadMissionText({ database }: RepositoryContext): Promise<string> {
  return database.read(selectMissionText);
}

/** Stores `input` as the mission. Empty text removes the mission. */
export async function saveMission(
  { database, clock }: RepositoryContext,
  input: string,
): Promise<void> {
  const text = parseInput(missionTextSchema, input);
  await database.write(['mission'], (transaction) =>
    text === ''
      ? transaction.run('DELETE FROM Mission')
      : transaction.run(
          `INSERT INTO Mission (id, text, updatedAt) VALUES (1, ?, ?)
           ON CONFLICT (id) DO UPDATE SET text = excluded.text, updatedAt = excluded.updatedAt
           WHERE text <> excluded.text`,
          [text, clock.getTime()],
        ),
  );
}
