import fc from 'fast-check';
import * as v from 'valibot';

import { createFormatter } from '@/shared/domain/formatter';
import { toUnitDistance } from '@/shared/domain/runs/units';

import { createTargetFieldSchema, formatTargetField, targetMinutesFieldSchema } from '../target';

const parseTarget = (text, units = 'km') => v.safeParse(createTargetFieldSchema(units), text);
const getFormatter = (languageTag) =>
  createFormatter({ languageTag, uses24HourClock: null }, '2027-01-11');

it.each([
  ['7,5', 'km', 7500],
  ['7.5', 'km', 7500],
  [' 7.50 ', 'km', 7500],
  ['0.5', 'km', 500],
  ['100', 'km', 100_000],
  ['3.1', 'mi', 5000],
  ['6.2', 'mi', 10_000],
  ['13.1', 'mi', 21_098],
  ['21.1', 'km', 21_098],
  ['3.2', 'mi', 5150],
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
  ['40', 2400],
  ['600', 36_000],
])('parses "%s" minutes as %d s', (text, seconds) => {
  expect(v.parse(targetMinutesFieldSchema, text)).toBe(seconds);
});

it.each([
  ['0', 'Choose between 1 and 600 minutes.'],
  ['7.5', 'Use whole minutes, such as 30.'],
])('rejects "%s" minutes with the reason', (text, message) => {
  expect(v.safeParse(targetMinutesFieldSchema, text).issues[0].message).toBe(message);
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
      expect(Math.round(toUnitDistance(meters, units) * 10)).toBe(tenthCount);
    }),
  );
});
