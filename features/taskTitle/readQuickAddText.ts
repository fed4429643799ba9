import * as v from 'valibot';

import type { LocalDate } from '@/shared/domain/localDate';
import { taskInputSchema, type TaskInput } from '@/shared/domain/planner/task';

import { applyTitleDetails } from './applyTitleDetails';
import {
  listDetailKinds,
  parseTaskTitle,
  type DetailKind,
  type ParsedTitle,
  type TitleContext,
} from './parseTaskTitle';
import { splitTaskLines } from './splitTaskLines';

const MAX_LINE_COUNT = 100;

/** The words of each chip that the user removed. Editing those words brings the chip back. */
export type RemovedDetails = Partial<Record<DetailKind, string>>;

interface QuickAddOptions {
  /** The day of a task that names none. */
  date: LocalDate;
  context: TitleContext;
  removedDetails: RemovedDetails;
}

export interface QuickAddLine {
  parsedTitle: ParsedTitle;
  appliedKinds: DetailKind[];
  task: TaskInput & ReturnType<typeof applyTitleDetails>;
}

function readLine(line: string, { date, context, removedDetails }: QuickAddOptions): QuickAddLine {
  const parsedTitle = parseTaskTitle(line, context);
  const appliedKinds = listDetailKinds(parsedTitle.details).filter(
    (kind) => parsedTitle.details[kind]?.text !== removedDetails[kind],
  );
  const task = { dueDate: date, ...applyTitleDetails(parsedTitle, appliedKinds, date) };
  return { parsedTitle, appliedKinds, task };
}

function findValidationError(lines: readonly QuickAddLine[]): string | undefined {
  for (const [index, { task }] of lines.entries()) {
    const message = v.safeParse(taskInputSchema, task).issues?.[0].message;
    if (message) {
      return lines.length === 1 ? message : `Task ${index + 1}: ${message}`;
    }
  }
  return undefined;
}

/** Returns the task that each line of `text` describes, and the reason if they cannot be added. */
export function readQuickAddText(
  text: string,
  options: QuickAddOptions,
): { lines: QuickAddLine[]; validationError?: string } {
  const lineTexts = splitTaskLines(text);
  if (lineTexts.length > MAX_LINE_COUNT) {
    return { lines: [], validationError: `Add up to ${MAX_LINE_COUNT} tasks at a time.` };
  }
  const lines = lineTexts.map((line) => readLine(line, options));
  return { lines, validationError: findValidationError(lines) };
}
