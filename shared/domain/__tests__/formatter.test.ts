import { createFormatter, formatDuration } from '../formatter';

const createLocaleFormatter = (languageTag, uses24HourClock = null) =>
  createFormatter({ languageTag, uses24HourClock }, '2027-01-21');

describe('createFormatter', () => {
  it('follows the 24-hour setting over the locale', () => {
    expect(createLocaleFormatter('en-US', true).formatTime(19 * 60 + 5)).toBe('19:05');
  });

  it('uses the decimal separator of the locale', () => {
    expect(createLocaleFormatter('de-DE').formatNumber(5.2, 2)).toBe('5,20');
  });

  it('adds the year to a date in another year', () => {
    expect(createLocaleFormatter('en-GB').formatDate('2026-12-28', 'dayMonth')).toBe(
      '28 December 2026',
    );
  });

  it('uses the Gregorian calendar in a locale with another default', () => {
    expect(createLocaleFormatter('th-TH').formatDate('2027-01-21', 'monthYear')).toContain('2027');
  });

  it('replaces the calendar that a language tag names, and keeps its digits', () => {
    const formatter = createLocaleFormatter('en-CA-u-ca-islamic-umalqura-nu-arab');

    expect(formatter.formatDate('2027-01-21', 'monthYear')).toBe('January ٢٠٢٧');
  });

  it('accepts a language tag with Android’s regional preferences', () => {
    const formatter = createLocaleFormatter('en-GB-u-fw-mon-mu-celsius');

    expect(formatter.formatDate('2027-01-21', 'dayMonth')).toBe('21 January');
  });

  it('names the previous day', () => {
    expect(createLocaleFormatter('en-GB').formatRelativeDate('2027-01-20', 'long')).toBe(
      'Yesterday',
    );
  });

  it('uses the singular for a count of 1', () => {
    expect(createLocaleFormatter('en-GB').formatCount(1, 'day')).toBe('1 day');
  });
});

describe('formatDuration', () => {
  it.each([
    [359.6, '6:00'],
    [3599.5, '1:00:00'],
    [-4, '0:00'],
  ])('formats %d seconds as %s', (seconds, expectedText) => {
    expect(formatDuration(seconds)).toBe(expectedText);
  });
});
