import { splitLines } from '@/shared/domain/notes/notePreview';
import { MAX_TITLE_LENGTH } from '@/shared/domain/planner/task';
import type { NewTaskParams } from '@/shared/types/navigation';
import { truncateText } from '@/shared/utils/text';

/** The most lines that are offered on each side of the cursor. */
const NEARBY_LINE_COUNT = 20;

/** A bullet or a number, a checkbox, or both. */
const LIST_MARKER_PATTERN = /^(?:(?:[-*•–]|\d+[.)])(?:\s+|$))?(?:\[[ x]?\]\s*)?/i;

/** Returns the distinct lines of `body` around `cursorOffset`, without their list markers. */
export function listTaskLines(body: string, cursorOffset: number): string[] {
  const lineStart = body.slice(0, cursorOffset).lastIndexOf('\n') + 1;
  const linesBefore = splitLines(body.slice(0, lineStart)).slice(-NEARBY_LINE_COUNT);
  const lines = [...linesBefore, ...splitLines(body.slice(lineStart))]
    .slice(0, 2 * NEARBY_LINE_COUNT)
    .map((line) => line.replace(LIST_MARKER_PATTERN, ''));
  return [...new Set(lines.filter(Boolean))];
}

/** A line that is too long for a title also goes, whole, into the task's notes. */
export function toTaskParams(line: string): NewTaskParams {
  const title = truncateText(line, MAX_TITLE_LENGTH);
  return title === line ? { title } : { title, notes: line };
}
