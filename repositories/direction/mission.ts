import type { Reader, RepositoryContext, Transaction } from '@/repositories/database';
import { missionTextSchema } from '@/shared/domain/direction/mission';
import { parseInput } from '@/shared/domain/fieldSchemas';

import { selectRecord, upsertRecord } from '../records';
import { MISSION_DRAFT_TABLE, MISSION_TABLE } from './tables';

/** Returns the mission's text, which is empty until one is written. */
export async function selectMissionText(reader: Reader): Promise<string> {
  const row = await reader.getFirst<{ text: string }>('SELECT text FROM Mission WHERE id = 1');
  return row?.text ?? '';
}

export function loadMissionText({ database }: RepositoryContext): Promise<string> {
  return database.read(selectMissionText);
}

/** Returns the text that the editor opens with: the draft if there is one, or else the mission. */
export function loadMissionEditorText({ database }: RepositoryContext): Promise<string> {
  return database.read(async (reader) => {
    const draft = await selectRecord(reader, MISSION_DRAFT_TABLE, 1);
    return draft?.text ?? selectMissionText(reader);
  });
}

/** Keeps text that is too long to be the mission, until it is shortened or discarded. */
export function saveMissionDraft({ database }: RepositoryContext, text: string): Promise<void> {
  const draft = parseInput(MISSION_DRAFT_TABLE.schema, { id: 1, text });
  return database.write(['drafts'], (transaction) =>
    upsertRecord(transaction, MISSION_DRAFT_TABLE, draft),
  );
}

async function deleteDraft(transaction: Transaction): Promise<void> {
  await transaction.run('DELETE FROM MissionDraft');
}

export function discardMissionDraft({ database }: RepositoryContext): Promise<void> {
  return database.write(['drafts'], deleteDraft);
}

/** Stores `input` as the mission, and discards the draft. Empty text removes the mission. */
export async function saveMission(
  { database, clock }: RepositoryContext,
  input: string,
): Promise<void> {
  const text = parseInput(missionTextSchema, input);
  await database.write(['mission', 'drafts'], async (transaction) => {
    await deleteDraft(transaction);
    if (text === '') {
      await transaction.run('DELETE FROM Mission');
    } else if (text !== (await selectMissionText(transaction))) {
      await upsertRecord(transaction, MISSION_TABLE, { id: 1, text, updatedAt: clock.getTime() });
    }
  });
}
