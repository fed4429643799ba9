import fc from 'fast-check';

import { splitAtMatches } from '../searchMatches';
import { parseSearchTerms } from '../searchText';

function listMatches(text, query) {
  const spans = splitAtMatches(text, parseSearchTerms(query));
  return spans.filter((span) => span.isMatch).map((span) => span.text);
}

it('marks every match of every term', () => {
  expect(listMatches('Oats, rye and oats', 'oat rye')).toEqual(['Oat', 'rye', 'oat']);
});

it('marks the original characters when the search text has another length', () => {
  expect(listMatches('Straße zum Cafe\u0301 hin', 'cafe')).toEqual(['Cafe\u0301']);
});

it('returns spans that join to the text', () => {
  const textArbitrary = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (prefix, query) => {
      const spans = splitAtMatches(prefix + query, parseSearchTerms(query));

      expect(spans.map((span) => span.text).join('')).toBe(prefix + query);
    }),
  );
});
