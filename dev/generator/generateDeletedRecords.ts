import { deleteNote, saveNote } from '@/repositories/notes/notes';

import { createSentence, type GeneratorContext } from './generatorContext';

/** Recently deleted holds 30 days whatever the age of the data, so this does not grow with it. */
const DELETED_NOTE_COUNT = 10;

export async function generateDeletedRecords({
  services,
  random,
}: GeneratorContext): Promise<void> {
  for (let index = 0; index < DELETED_NOTE_COUNT; index += 1) {
    const noteId = services.generateId();
    await saveNote(services, noteId, { title: '', body: createSentence(random, 40) });
    await deleteNote(services, noteId);
  }
}
