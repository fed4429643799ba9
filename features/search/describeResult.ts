import type { Formatter } from '@/shared/domain/formatter';
import { getDayOfMonth, getYear, type LocalDate } from '@/shared/domain/localDate';
import { findMatchingLine, splitLines } from '@/shared/domain/notes/notePreview';
import { toUnitDistance } from '@/shared/domain/runs/units';
import type { SearchResult } from '@/shared/domain/search/searchResult';
import type { Units } from '@/shared/domain/settings';

const RUN_TYPE_NAMES = { run: 'Run', walk: 'Walk' };

const isUpcoming = ({ rank }: SearchResult) => rank < 0;

/** Returns "Coming up", or the month of a past result, with its year unless that is the current one. */
export function getSectionTitle(result: SearchResult, today: LocalDate, formatter: Formatter) {
  if (result.date === null || isUpcoming(result)) {
    return 'Coming up';
  }
  const isCurrentYear = getYear(result.date) === getYear(today);
  return formatter.formatDate(result.date, isCurrentYear ? 'month' : 'monthYear');
}

/** A past date omits its month, which its section's title gives. */
function describeDate(result: SearchResult, formatter: Formatter): string {
  if (result.date === null) {
    return 'Someday';
  }
  if (isUpcoming(result)) {
    return formatter.formatRelativeDate(result.date, 'short');
  }
  const dayText = formatter.formatNumber(getDayOfMonth(result.date));
  return `${formatter.formatDate(result.date, 'weekdayShort')} ${dayText}`;
}

function listFacts(result: SearchResult, formatter: Formatter): string[] {
  const dateText = describeDate(result, formatter);
  switch (result.kind) {
    case 'task': {
      const timeText =
        result.minuteOfDay === null ? '' : `, ${formatter.formatTime(result.minuteOfDay)}`;
      return result.isCompleted ? ['Task', `Done ${dateText}`] : ['Task', dateText + timeText];
    }
    case 'series':
      return ['Repeating task'];
    case 'focus':
      return ['Focus', dateText];
    default:
      return [dateText];
  }
}

function getHeadline(result: SearchResult, units: Units, formatter: Formatter): string {
  switch (result.kind) {
    case 'run': {
      const distance = formatter.formatNumber(toUnitDistance(result.distanceMeters, units), 2);
      return `${result.title || RUN_TYPE_NAMES[result.runType]} · ${distance} ${units}`;
    }
    case 'entry':
    case 'session':
      return `${result.title || 'Meditation'} · ${formatter.formatNumber(result.minutes)} min`;
    default:
      return result.title || 'Note';
  }
}

/** Returns the texts of a result's row. `matchingLine` is null if only the title has the first term. */
export function describeResult(
  result: SearchResult,
  terms: readonly string[],
  units: Units,
  formatter: Formatter,
) {
  return {
    headline: getHeadline(result, units, formatter),
    facts: listFacts(result, formatter).join(' · '),
    matchingLine: findMatchingLine(splitLines(result.excerpt), terms),
  };
}
