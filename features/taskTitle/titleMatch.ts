/** A value that was recognised in a title, and the title without the words that expressed it. */
export interface TitleMatch<Value> {
  value: Value;
  remainingTitle: string;
}

/** Removes `length` UTF-16 units at `index`, with the separators that they leave dangling. */
export function removeWords(title: string, index: number, length: number): string {
  const before = title.slice(0, index).replace(/[\s,;:–—-]+$/, '');
  const after = title.slice(index + length).trimStart();
  if (before === '') {
    return after.replace(/^[\s,;:–—-]+/, '');
  }
  return /^($|[,;.?]|!$)/.test(after) ? before + after : `${before} ${after}`;
}

/** Returns the first match of the global `pattern` that `getValue` accepts. */
export function matchPattern<Value>(
  title: string,
  pattern: RegExp,
  getValue: (match: RegExpExecArray) => Value | undefined,
): TitleMatch<Value> | undefined {
  for (const match of title.matchAll(pattern)) {
    const value = getValue(match);
    if (value !== undefined) {
      return { value, remainingTitle: removeWords(title, match.index, match[0].length) };
    }
  }
  return undefined;
}
