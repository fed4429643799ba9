import fc from 'fast-check';
import * as v from 'valibot';

import { createFormatter } from '@/shared/domain/formatter';

import { createTargetFieldSchema, formatTargetField, getCoveringTarget } from '../target';

const parseTarget = (text, units = 'km') => v.safeParse(createTargetFieldSchema(units), text);
const getFormatter = (languageTag) =>
  createFormatter({ languageTag, uses24HourClock: null }, '2027-01-11');

it.each([
  ['7,5', 'km', 7500],
  ['7.5', 'km', 7500],
  [' 7.50 ', 'km', 7500],
  ['0.5', 'km', 500],
  ['100', 'km', 100_000],
  ['3.1', 'mi', 4989],
  ['100', 'mi', 160_934],
])('parses "%s" %s as %d m', (text, units, meters) => {
  expect(parseTarget(text, units).output).toBe(meters);
});

it.each([
  ['0,4', 'Choose between 0.5 and 100 km.'],
  ['100.1', 'Choose between 0.5 and 100 km.'],
  ['7,55', 'Use one decimal place at most, such as 7.5.'],
  ['', 'Enter a distance, such as 5 or 7.5.'],
  ['far', 'Enter a distance, such as 5 or 7.5.'],
])('rejects "%s" with the reason', (text, message) => {
  expect(parseTarget(text).issues[0].message).toBe(message);
});

it.each([
  [5000, 'km', 5],
  [4989, 'mi', 3.1],
  [5000, 'mi', 3.2],
  [200, 'km', 0.5],
])('covers %d m in %s with a target of %d', (meters, units, target) => {
  expect(getCoveringTarget(meters, units)).toBe(target);
});

it('formats a target with the decimal separator of the locale', () => {
  expect(formatTargetField(7.5, getFormatter('de-DE'))).toBe('7,5');
});

it('restores every valid target from its stored meters, in any locale', () => {
  const tenths = fc.integer({ min: 5, max: 1000 });
  const formatters = fc.constantFrom(...['en-GB', 'de-DE', 'ar-EG'].map(getFormatter));

  fc.assert(
    fc.property(tenths, fc.constantFrom('km', 'mi'), formatters, (tenthCount, units, formatter) => {
      const meters = parseTarget(formatTargetField(tenthCount / 10, formatter), units).output;
      expect(getCoveringTarget(meters, units)).toBe(tenthCount / 10);
    }),
  );
});
