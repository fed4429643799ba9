import type { LocalDate } from '../localDate';
import type { RunType } from '../runs/run';

export type SearchScope = 'all' | 'tasks' | 'notes' | 'runs' | 'log';

type KindFields =
  /** `date` is the day of completion, and otherwise the due date, which is null for Someday. */
  | { kind: 'task'; isCompleted: 0 | 1; minuteOfDay: number | null }
  /** `date` is null. */
  | { kind: 'series' }
  | { kind: 'focus' }
  | { kind: 'note' }
  | { kind: 'run'; distanceMeters: number; runType: RunType }
  | { kind: 'entry'; minutes: number }
  | { kind: 'session'; minutes: number };

export type SearchResult = KindFields & {
  id: string;
  date: LocalDate | null;
  /** The position on the timeline. Negative for what is still to come. */
  rank: number;
  /** Empty if the record has no title or name. */
  title: string;
  /** The record's other text around the first term. Has a bounded length. */
  excerpt: string;
};

export type SearchKind = SearchResult['kind'];
