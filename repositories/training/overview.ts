import { defineQuery } from '../defineQuery';
import { selectEntryDrafts } from './entryDrafts';
import { loadLatestExercises } from './exercises';

/** Returns what the Training segment shows whichever period is selected. */
export const loadTrainingOverview = defineQuery(['training', 'drafts'], async (context) => ({
  latestExercises: await loadLatestExercises(context),
  ...(await context.database.read(async (reader) => {
    const row = await reader.getFirst<{ id: string }>(
      'SELECT id FROM ExerciseEntry WHERE date = (SELECT max(date) FROM ExerciseEntry) ORDER BY at DESC LIMIT 1',
    );
    return { latestEntryId: row?.id ?? null, drafts: await selectEntryDrafts(reader) };
  })),
}));
