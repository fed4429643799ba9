import type { NoteContent } from './note';

/**
 * The marks that people leave out when they type. Every other mark changes the word and stays, such
 * as a kana's voicing mark, a Thai tone mark or an Indic vowel sign.
 */
const OPTIONAL_MARKS = [
  '[\\u0300-\\u036F]', // Latin, Greek and Cyrillic accents
  '[\\u0591-\\u05BD]|\\u05BF|\\u05C1|\\u05C2|\\u05C7', // Hebrew points
  '[\\u064B-\\u065F]|\\u0670|\\u0640', // Arabic vowel marks, hamza and tatweel
  '\\u093C', // Devanagari nukta
  '\\uFE0F', // Emoji variation selector
];

const ACCENT_PATTERN = new RegExp(OPTIONAL_MARKS.join('|'), 'g');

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
  '\u02BB': "'",
  '\u02BC': "'",
  '′': "'",
  '„': '"',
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
