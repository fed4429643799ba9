/** A value that was recognised in a title, and the words that expressed it. */
export interface TitleMatch<Value> {
  value: Value;
  /** The UTF-16 offset of `text` in the title. */
  index: number;
  /** The words that leave the title when the value is applied. May be empty. */
  text: string;
}

type TitleRange = Omit<TitleMatch<unknown>, 'value'>;

/** The parts of a title on each side of a phrase. */
export interface Surroundings {
  before: string;
  after: string;
}

/** Stands for each UTF-16 unit of a recognised phrase, so that later matches keep their offsets. */
export const MASK = '\uFFFC';

export function getSurroundings(title: string, { index, text }: TitleRange): Surroundings {
  return { before: title.slice(0, index), after: title.slice(index + text.length) };
}

export function maskMatch(title: string, match: TitleRange | undefined): string {
  if (!match) {
    return title;
  }
  const { before, after } = getSurroundings(title, match);
  return before + MASK.repeat(match.text.length) + after;
}

function removeMatch(title: string, match: TitleRange): string {
  const surroundings = getSurroundings(title, match);
  const before = surroundings.before.replace(/[\s,;:–—-]+$/, '');
  const after = surroundings.after.trimStart();
  if (before === '') {
    return after.replace(/^[\s,;:–—-]+/, '');
  }
  return /^($|[,;:.?]|!$)/.test(after) ? before + after : `${before} ${after}`;
}

/** Removes the words of `matches` from `title`, with the separators that they leave dangling. */
export function removeMatches(title: string, matches: readonly TitleRange[]): string {
  return matches
    .filter(({ text }) => text !== '')
    .sort((first, second) => second.index - first.index)
    .reduce(removeMatch, title);
}

/** Returns a case-insensitive pattern that matches `source` as whole words, in any script. */
export function createPhrasePattern(source: string): RegExp {
  return new RegExp(`(?<![^\\s,;])(?:${source})(?![^\\s,;:.?!])`, 'gi');
}

/** Returns the first match of the global `pattern` that `getValue` accepts. */
export function matchPattern<Value>(
  title: string,
  pattern: RegExp,
  getValue: (match: RegExpExecArray, surroundings: Surroundings) => Value | undefined,
): TitleMatch<Value> | undefined {
  for (const match of title.matchAll(pattern)) {
    const range = { index: match.index, text: match[0] };
    const value = getValue(match, getSurroundings(title, range));
    if (value !== undefined) {
      return { ...range, value };
    }
  }
  return undefined;
}
