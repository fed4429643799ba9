const PREDEFINED_ENTITIES = new Map([
  ['&amp;', '&'],
  ['&lt;', '<'],
  ['&gt;', '>'],
  ['&quot;', '"'],
  ['&apos;', "'"],
]);
const MAX_CODE_POINT = 0x10ffff;
/** XML 1.0 has no way to write the control characters, other than tab and the line ends. */
const FORBIDDEN_CHARACTERS = /(?![\t\n\r])\p{Cc}/gu;

function decodeEntity(entity: string): string {
  // "&#x1F3C3;" becomes "0x1F3C3", and "&#233;" becomes "0233".
  const codePoint = entity.startsWith('&#') ? Number(`0${entity.slice(2, -1)}`) : NaN;
  return codePoint > 0 && codePoint <= MAX_CODE_POINT
    ? String.fromCodePoint(codePoint)
    : (PREDEFINED_ENTITIES.get(entity) ?? entity);
}

/** saxen's own decoder corrupts a reference to a character beyond U+FFFF, such as an emoji. */
export function decodeEntities(text: string): string {
  return text.includes('&') ? text.replace(/&#?\w+;/g, decodeEntity) : text;
}

/** Returns `text` as the content of an element. */
export function escapeText(text: string): string {
  return text
    .replace(FORBIDDEN_CHARACTERS, '')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}
