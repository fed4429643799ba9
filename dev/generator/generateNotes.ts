import { toNoteSearchText } from '@/shared/domain/notes/searchText';

import {
  createSentence,
  insertRows,
  pickTime,
  spreadDates,
  type GeneratorContext,
} from './generatorContext';

export async function generateNotes(context: GeneratorContext): Promise<void> {
  const { services, random } = context;
  const notes = spreadDates(context, 5000).map((date) => {
    const { instant, utcOffsetMinutes } = pickTime(context, date);
    const paragraphs = Array.from({ length: random.getInteger(1, 6) }, () =>
      createSentence(random, random.getInteger(5, 60)),
    );
    const text = {
      title: random.getFraction() < 0.8 ? createSentence(random, 3) : '',
      body: paragraphs.join('\n'),
    };
    return {
      id: services.generateId(),
      createdAt: instant,
      updatedAt: instant,
      utcOffsetMinutes,
      ...text,
      searchText: toNoteSearchText(text),
    };
  });
  await insertRows(context, 'Note', notes);
}
