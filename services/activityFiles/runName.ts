/** A date with its month as a word in any language, such as "May 3, 2024" or "18-May-2025". */
const WORDED_DATE = /\b\d\d?[-. ]+\p{L}+[-., ]+\d{4}|^\p{L}+\.? \d\d?, \d{4}/gu;

/** What apps write, alone or around a timestamp, when the user gave no name. */
const PLACEHOLDER_WORDS = new Set(
  `untitled unnamed unknown default new no name activity track route workout exercise move sport
   record recording active log run running walk walking amazfit runnerup gpx tcx fit am pm t z utc`.split(
    /\s+/,
  ),
);

/** Returns the name that a file gives an activity, or null if it is a placeholder or a timestamp. */
export function toRunName(text: string): string | null {
  const name = text.trim();
  const words = name
    .toLowerCase()
    .replace(WORDED_DATE, '')
    .split(/[\s\d\p{P}+]+/u)
    .filter(Boolean);
  return words.every((word) => PLACEHOLDER_WORDS.has(word)) ? null : name;
}
