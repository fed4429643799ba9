import { storeNote } from '@/repositories/notes/notes';
import type { Services } from '@/services/createServices';
import { MS_PER_DAY, MS_PER_MINUTE } from '@/shared/domain/localDate';
import { getUtcOffsetMinutes } from '@/shared/domain/timeZone';

const NOTES = [
  {
    ageDays: 0,
    title: 'After the long run',
    body: 'The last three kilometres felt easy for once.\n\nStarting slower made the difference. I held back until the bridge, and had something left for the hill.\n\nNext time: the same first half, and carry water.',
  },
  {
    ageDays: 2,
    title: 'Proposal outline',
    body: 'Problem, what we tried, what we’d do next\n\nKeep it to two pages. Open with the support figures, and finish with one clear request.',
  },
  {
    ageDays: 9,
    title: 'Books to find',
    body: 'The one about walking the coast path\nA Spanish reader with short stories\nSomething on bread, from the café’s shelf',
  },
  {
    ageDays: 20,
    title: 'What I want from this year',
    body: 'Less rushing. More mornings outside.\n\nRun the half marathon without walking, and hold a whole conversation in Spanish.',
  },
  {
    ageDays: 24,
    title: '',
    body: 'Soup that worked\nRoast the carrots first, then ginger\nOne tin of coconut milk, and lime at the end',
  },
];

export async function addDemoNotes(services: Services): Promise<void> {
  const { clock } = services;
  for (const [index, { ageDays, ...content }] of NOTES.entries()) {
    const createdAt = clock.getTime() - ageDays * MS_PER_DAY - 62 * MS_PER_MINUTE;
    await storeNote(services, {
      // A fixed id, so that loading the demo data again adds no duplicate.
      id: `00000000-0000-4000-8000-00000000d0${String(index).padStart(2, '0')}`,
      ...content,
      createdAt,
      utcOffsetMinutes: getUtcOffsetMinutes(createdAt, clock.getTimeZone()),
      updatedAt: createdAt,
    });
  }
}
