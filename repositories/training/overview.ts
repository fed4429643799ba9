import { defineQuery } from '../defineQuery';
import { selectEntryDrafts } from './entryDrafts';
import { loadLatestExercises } from './exercises';

/** Returns what the Training segment shows whichever period is selected. */
export const loadTrainingOverview = defineQuery(['training', 'drafts'], async (context) => {
  const latestExercises = await loadLatestExercises(context);
  return context.database.read(async (reader) => {
    const latestEntry = await reader.getFirst<{ id: string }>(
      'SELECT id FROM ExerciseEntry WHERE date = (SELECT max(date) FROM ExerciseEntry) ORDER BY at DESC LIMIT 1',
    );
    const drafts = await selectEntryDrafts(reader);
    return { latestExercises, latestEntryId: latestEntry?.id ?? null, drafts };
  });
});
