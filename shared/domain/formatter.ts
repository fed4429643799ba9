import { padWithZeros } from '@/shared/utils/digits';

import {
  countDaysBetween,
  getYear,
  MS_PER_MINUTE,
  type DateRange,
  type LocalDate,
} from './localDate';

export interface LocaleSettings {
  /** BCP 47 tag, such as `en-GB`. */
  languageTag: string;
  /** The phone's 12/24-hour setting; null to follow `languageTag`. */
  uses24HourClock: boolean | null;
}

const DATE_STYLES = {
  /** T */
  weekdayNarrow: { weekday: 'narrow' },
  /** Thu */
  weekdayShort: { weekday: 'short' },
  /** Thursday */
  weekday: { weekday: 'long' },
  /** 21 Jan */
  dayMonthShort: { day: 'numeric', month: 'short' },
  /** 21 January */
  dayMonth: { day: 'numeric', month: 'long' },
  /** Thu 21 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Thursday 21 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** J */
  monthNarrow: { month: 'narrow' },
  /** Jan */
  monthShort: { month: 'short' },
  /** January */
  month: { month: 'long' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export interface Formatter {
  /** A style that shows the day of the month also shows the year, if it is not the current one. */
  formatDate: (date: LocalDate, style: DateStyle) => string;
  /** Returns "Today", "Yesterday" or "Tomorrow", and otherwise the date in `style`. */
  formatRelativeDate: (date: LocalDate, style: DateStyle) => string;
  formatDateRange: (range: DateRange) => string;
  formatTime: (minuteOfDay: number) => string;
  formatNumber: (value: number, fractionDigits?: number) => string;
  /** Up to three decimals and no group separator, so that `parseDecimal` reads it back. */
  formatDecimal: (value: number) => string;
  /** Returns "1 day" or "1,200 days". */
  formatCount: (count: number, singular: string, plural?: string) => string;
}

/**
 * Month grids and periods are Gregorian, also where the locale's default calendar is not. The tag
 * carries the choice, because Hermes on iOS ignores the `calendar` option.
 */
function setGregorianCalendar(languageTag: string): string {
  const [baseTag, keywords] = languageTag.split('-u-');
  const otherKeywords = keywords ? `-${keywords}`.replace(/-ca(-\w{3,8})+/, '') : '';
  return `${baseTag ?? languageTag}-u-ca-gregory${otherKeywords}`;
}

export function createFormatter(locale: LocaleSettings, today: LocalDate): Formatter {
  const { languageTag, uses24HourClock } = locale;
  // Constructing an Intl format is slow on Hermes, so each one is built once, at its first use.
  const dateFormats = new Map<string, Intl.DateTimeFormat>();
  const numberFormats = new Map<number, Intl.NumberFormat>();
  let decimalFormat: Intl.NumberFormat | undefined;

  function formatUtc(instant: number, cacheKey: string, options: Intl.DateTimeFormatOptions) {
    const format =
      dateFormats.get(cacheKey) ??
      new Intl.DateTimeFormat(setGregorianCalendar(languageTag), { ...options, timeZone: 'UTC' });
    dateFormats.set(cacheKey, format);
    return format.format(instant);
  }

  function formatDate(date: LocalDate, style: DateStyle) {
    const options = DATE_STYLES[style];
    const needsYear = 'day' in options && getYear(date) !== getYear(today);
    return needsYear
      ? formatUtc(Date.parse(date), `${style}WithYear`, { ...options, year: 'numeric' })
      : formatUtc(Date.parse(date), style, options);
  }

  function formatTime(minuteOfDay: number) {
    const options: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };
    if (uses24HourClock !== null) {
      options.hourCycle = uses24HourClock ? 'h23' : 'h12';
      options.hour = uses24HourClock ? '2-digit' : 'numeric';
    }
    return formatUtc(minuteOfDay * MS_PER_MINUTE, 'time', options);
  }

  function formatNumber(value: number, fractionDigits = 0) {
    const format =
      numberFormats.get(fractionDigits) ??
      new Intl.NumberFormat(languageTag, {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      });
    numberFormats.set(fractionDigits, format);
    return format.format(value);
  }

  function formatDecimal(value: number) {
    decimalFormat ??= new Intl.NumberFormat(languageTag, { useGrouping: false });
    return decimalFormat.format(value);
  }

  return {
    formatDate,
    formatDecimal,
    formatTime,
    formatNumber,
    formatRelativeDate: (date, style) =>
      RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? formatDate(date, style),
    formatDateRange: ({ startDate, endDate }) =>
      `${formatDate(startDate, 'dayMonthShort')} – ${formatDate(endDate, 'dayMonthShort')}`,
    formatCount: (count, singular, plural = `${singular}s`) =>
      `${formatNumber(count)} ${count === 1 ? singular : plural}`,
  };
}

/** Returns `m:ss`, or `h:mm:ss` from one hour, rounded to the nearest second. */
export function formatDuration(seconds: number): string {
  const totalSeconds = Math.max(0, Math.round(seconds));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const secondsText = padWithZeros(totalSeconds % 60, 2);
  return hours > 0
    ? `${hours}:${padWithZeros(minutes, 2)}:${secondsText}`
    : `${minutes}:${secondsText}`;
}
