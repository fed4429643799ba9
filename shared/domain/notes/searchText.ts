import type { NoteContent } from './note';

// Combining diacritics, then the Arabic madda, hamza and dagger alif, then the emoji variation
// selector. Other combining marks, such as Indic vowel signs, are letters and stay. The first
// lookahead only saves time: it rejects Latin letters before the slow property tests.
const ACCENT_PATTERN =
  /(?=[^\0-\u02FF])(?:(?=\p{Mn})\p{Diacritic}|[\u0653-\u0655]|\u0670|\uFE0F)/gu;

/** Characters that Unicode does not decompose, and the plain ones that people type for them. */
const REPLACEMENTS: Record<string, string> = {
  Æ: 'AE',
  Đ: 'D',
  Ħ: 'H',
  Ł: 'L',
  Ø: 'O',
  Œ: 'OE',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Removes the differences of case and accent from `text`, in every script. */
export function toSearchText(text: string): string {
  // Upper case, because the lower case of Σ depends on its position in a word. The preceding
  // conversion to lower case maps ẞ to ß, which then becomes SS.
  return text
    .normalize('NFKD')
    .replace(ACCENT_PATTERN, '')
    .toLowerCase()
    .toUpperCase()
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character] ?? character)
    .normalize('NFC');
}

/** Returns the `searchText` column. The body is first, so its offsets approximate those in `body`. */
export function toNoteSearchText({ title, body }: NoteContent): string {
  return toSearchText(`${body}\n${title}`);
}

/** Returns the distinct terms of `query`, as search text. */
export function parseSearchTerms(query: string): string[] {
  return [...new Set(toSearchText(query).split(/\s+/).filter(Boolean))];
}
