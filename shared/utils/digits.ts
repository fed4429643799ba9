const DIGIT = /\p{Nd}/u;
const NON_ASCII_DIGITS = /(?![0-9])\p{Nd}/gu;
const ARABIC_DECIMAL_MARK = '\u066B';
const ARABIC_GROUP_MARK = '\u066C';

/** Formats a non-negative integer with leading zeros, to at least `digitCount` digits. */
export function padWithZeros(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

/** Unicode encodes each script's digits as ten consecutive code points, starting with zero. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let precedingCount = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - precedingCount - 1))) {
    precedingCount += 1;
  }
  return precedingCount % 10;
}

/** Rewrites the digits of every script, and the Arabic decimal and group marks, in ASCII. */
export function normalizeDigits(text: string): string {
  return text
    .replace(NON_ASCII_DIGITS, (digit) => String(getDigitValue(digit)))
    .replaceAll(ARABIC_DECIMAL_MARK, '.')
    .replaceAll(ARABIC_GROUP_MARK, ',');
}
