import { defineQuery } from '../defineQuery';
import { selectEntryDrafts } from './entryDrafts';
import { loadLatestExercises } from './exercises';

/** Returns what the Training segment shows whichever period is selected. */
export const loadTrainingOverview = defineQuery(['training', 'drafts'], async (context) => ({
  latestExercises: await loadLatestExercises(context),
  ...(await context.database.read(async (reader) => {
    const row = await reader.getFirst<{ id: string | null }>(
      'SELECT min(id) AS id FROM ExerciseEntry',
    );
    return { hasEntries: Boolean(row?.id), drafts: await selectEntryDrafts(reader) };
  })),
}));
