import type { RepositoryContext } from '@/repositories/database';
import { saveLifeArea } from '@/repositories/direction/lifeAreas';
import { loadNoteDraft, saveNote } from '@/repositories/notes/notes';
import { ensureOccurrences } from '@/repositories/planner/occurrences';
import { selectDayTasks } from '@/repositories/planner/taskListItems';
import { createTask } from '@/repositories/planner/tasks';
import { PALETTE } from '@/shared/constants/colors';
import type { NoteContent } from '@/shared/domain/notes/note';
import type { TaskInput } from '@/shared/domain/planner/task';

/** Creates a life area, and returns its id. */
export async function addLifeArea(context: RepositoryContext, name: string): Promise<string> {
  const lifeAreaId = context.generateId();
  await saveLifeArea(context, lifeAreaId, { name, color: PALETTE.green.light, description: null });
  return lifeAreaId;
}

/** Saves `content` as the editor does, to a new note unless `noteId` is given. Returns the id. */
export async function writeNote(
  context: RepositoryContext,
  content: Partial<NoteContent>,
  noteId = context.generateId(),
): Promise<string> {
  await saveNote(context, noteId, { ...(await loadNoteDraft(context, noteId)), ...content });
  return noteId;
}

/** Creates a task or a series, and returns the id of the task or of the first occurrence. */
export async function addFirstTask(context: RepositoryContext, input: TaskInput): Promise<string> {
  const { id, dueDate } = await createTask(context, input);
  if (dueDate === null) {
    return id;
  }
  await ensureOccurrences(context, dueDate);
  const tasks = await context.database.read((reader) => selectDayTasks(reader, dueDate));
  return tasks.find((task) => task.seriesId === id)?.id ?? id;
}
