import { toSearchText } from './searchText';

export interface TextSpan {
  text: string;
  isMatch: boolean;
}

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
  const characters = Array.from(text);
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
    // A combining accent has no search text, so it takes the state of its base character.
    endOffset += convertCharacter(character).length;
    const isMatch = isMatchAtOffset[endOffset - 1] ?? false;
    const lastSpan = spans.at(-1);
    if (lastSpan?.isMatch === isMatch) {
      lastSpan.text += character;
    } else {
      spans.push({ text: character, isMatch });
    }
  }
  return spans;
}
