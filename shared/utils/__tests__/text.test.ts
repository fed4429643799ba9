import { toNameKey, truncateText } from '../text';

describe('truncateText', () => {
  it('keeps an emoji sequence whole at the limit', () => {
    expect(truncateText('ab👨‍👩‍👧cd', 3)).toBe('ab👨‍👩‍👧');
  });

  it('counts a letter and its combining accent once', () => {
    expect(truncateText('cafe\u0301', 4)).toBe('cafe\u0301');
  });
});

describe('toNameKey', () => {
  it.each([
    ['Health', ' hEALTH '],
    ['Утро', 'УТРО'],
    ['Straße', 'STRASSE'],
    ['Café', 'cafe\u0301'],
    ['ΟΔΟΣ', 'οδοσ'],
  ])('gives "%s" and "%s" the same key', (name, otherName) => {
    expect(toNameKey(name)).toBe(toNameKey(otherName));
  });
});
