import { toSingleLine } from '@/shared/utils/text';

import { splitAtMatches } from './searchMatches';

/** What a list reads of a note. Each text has a bounded length. */
export interface NoteListItem {
  id: string;
  title: string;
  /** The start of the body. */
  excerpt: string;
  /** In a search result, the part of the body around the first term. */
  matchExcerpt: string | null;
  updatedAt: number;
  isPinned: boolean;
}

interface NotePreview {
  headline: string;
  /** Null if the note has no text besides its headline. */
  detail: string | null;
}

/** The most code points before a match that keep it visible in one line on a narrow phone. */
const MAX_PREFIX_LENGTH = 20;

export function splitLines(text: string): string[] {
  return text
    .split(/[\r\n]/)
    .map((line) => line.trim())
    .filter(Boolean);
}

function shortenPrefix(prefix: string): string {
  const characters = Array.from(prefix);
  if (characters.length <= MAX_PREFIX_LENGTH) {
    return prefix;
  }
  const suffix = characters.slice(-MAX_PREFIX_LENGTH).join('');
  return `…${suffix.slice(suffix.indexOf(' ') + 1)}`;
}

/** Returns the first of `lines` that matches, starting shortly before the match. */
export function findMatchingLine(
  lines: readonly string[],
  terms: readonly string[],
): string | null {
  for (const line of lines) {
    const [firstSpan, secondSpan] = splitAtMatches(line, terms);
    if (firstSpan?.isMatch) {
      return line;
    }
    if (firstSpan && secondSpan) {
      return shortenPrefix(firstSpan.text) + line.slice(firstSpan.text.length);
    }
  }
  return null;
}

/**
 * Returns the title and first line; an untitled note's first line stands in for its title.
 * With search `terms`, the detail is the line that matches.
 */
export function getNotePreview(note: NoteListItem, terms: readonly string[] = []): NotePreview {
  const [headline = '', firstLine] = splitLines(`${toSingleLine(note.title)}\n${note.excerpt}`);
  const matchingLine = findMatchingLine(splitLines(note.matchExcerpt ?? ''), terms);
  const detail = matchingLine === headline ? firstLine : (matchingLine ?? firstLine);
  return { headline, detail: detail ?? null };
}
