import { toSearchText } from './searchText';

export interface TextSpan {
  text: string;
  isMatch: boolean;
}

// A character with its marks, which normalization can compose. The last two are half-width kana marks.
const CHARACTER_PATTERN = /[^](?:\p{M}|\uFF9E|\uFF9F)*/gu;

// Normalization is a native call on Hermes, so each distinct character is converted once.
const searchTextByCharacter = new Map<string, string>();

function convertCharacter(character: string): string {
  const searchText = searchTextByCharacter.get(character) ?? toSearchText(character);
  searchTextByCharacter.set(character, searchText);
  return searchText;
}

/** Splits `text` into alternating spans that do and do not match one of `terms`. */
export function splitAtMatches(text: string, terms: readonly string[]): TextSpan[] {
  if (terms.length === 0) {
    return [{ text, isMatch: false }];
  }
  const characters = text.match(CHARACTER_PATTERN) ?? [];
  const searchText = characters.map(convertCharacter).join('');
  const isMatchAtOffset = new Array<boolean>(searchText.length).fill(false);
  for (const term of terms) {
    let offset = searchText.indexOf(term);
    while (offset >= 0) {
      isMatchAtOffset.fill(true, offset, offset + term.length);
      offset = searchText.indexOf(term, offset + 1);
    }
  }

  const spans: TextSpan[] = [];
  let endOffset = 0;
  for (const character of characters) {
    const startOffset = endOffset;
    endOffset += convertCharacter(character).length;
    const isMatch = isMatchAtOffset.slice(startOffset, endOffset).includes(true);
    const lastSpan = spans.at(-1);
    if (lastSpan?.isMatch === isMatch) {
      lastSpan.text += character;
    } else {
      spans.push({ text: character, isMatch });
    }
  }
  return spans;
}
