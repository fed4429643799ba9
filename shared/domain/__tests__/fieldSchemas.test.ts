import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  parseDecimal,
  parseInput,
  storableTextSchema,
} from '../fieldSchemas';

describe('parseDecimal', () => {
  it.each(['7.5', '7,5', ' 7.50 ', '７．５'])('parses "%s" as 7.5', (text) => {
    expect(parseDecimal(text)).toBe(7.5);
  });

  it.each(['٢٠', '۲۰', '२०', '২০', '၂၀', '\u200F٢٠'])('parses "%s" as 20', (text) => {
    expect(parseDecimal(text)).toBe(20);
  });

  it('reads a number as each numbering system and decimal mark writes it', () => {
    const positionalTags = ['ar-EG', 'fa-IR', 'mr-IN', 'bn-BD', 'my-MM', 'dz-BT', 'ff-Adlm', 'de'];
    const texts = positionalTags.map((tag) =>
      (12345.6789).toLocaleString(tag, { useGrouping: false, maximumFractionDigits: 4 }),
    );

    expect(new Set(texts.map(parseDecimal))).toEqual(new Set([12345.6789]));
  });

  it.each(['', '1e3', '-1', '1,2,3', '0x10', 'five'])('returns NaN for "%s"', (text) => {
    expect(parseDecimal(text)).toBeNaN();
  });
});

describe('storableTextSchema', () => {
  it('removes NUL and unpaired surrogates, and keeps an emoji', () => {
    expect(parseInput(storableTextSchema, '\0 a\uD83Cb🏃')).toBe('ab🏃');
  });
});

describe('createRequiredTextSchema', () => {
  const schema = createRequiredTextSchema(3, 'Enter a name.');

  it('trims before it checks the length', () => {
    expect(parseInput(schema, '  abc ')).toBe('abc');
  });

  it('rejects whitespace with emptyMessage', () => {
    expect(() => parseInput(schema, '  ')).toThrow('Enter a name.');
  });

  it('rejects longer text with the limit in the message', () => {
    expect(() => parseInput(schema, 'abcd')).toThrow('Use 3 characters or fewer.');
  });
});

describe('createOptionalTextSchema', () => {
  it('converts whitespace to null', () => {
    expect(parseInput(createOptionalTextSchema(3), ' ')).toBeNull();
  });
});
