import { countGraphemes, graphemeSegments } from 'unicode-segmenter/grapheme';

/** Counts user-perceived characters, so an emoji sequence or an accented letter counts once. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Returns the first `maxLength` user-perceived characters of `text`. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  let characterCount = 0;
  for (const { index } of graphemeSegments(text)) {
    if (characterCount === maxLength) {
      return text.slice(0, index);
    }
    characterCount += 1;
  }
  return text;
}

/** Returns the key that unique names are compared by. It ignores case in every script. */
export function toNameKey(name: string): string {
  // The round trip through upper case folds "ß" to "ss" and final "ς" to one form.
  return name.trim().normalize('NFC').toLowerCase().toUpperCase().toLowerCase();
}

/** Replaces each sequence of line breaks by one space. */
export function toSingleLine(text: string): string {
  return text.split(/[\r\n]+/).join(' ');
}
