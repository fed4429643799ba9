import { useSettings } from '@/features/core';
import { countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '@/shared/domain/localDate';
import { formatTaskDistance } from '@/shared/domain/planner/labels';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

/** Formats the distances and dates of a plan in the user's units and locale. */
export function usePlanText() {
  const { units } = useSettings();
  const { today, formatter } = useLocalContext();
  const formatAmount = (meters: number) => formatTaskDistance(meters, units, formatter);
  return {
    formatAmount,
    formatDistance: (meters: number) => `${formatAmount(meters)} ${units}`,
    /** Returns "26 min" or "1 h 58 min", with no-break spaces. */
    formatEstimate: (seconds: number) => {
      const totalMinutes = Math.round(seconds / 60);
      const hours = Math.floor(totalMinutes / 60);
      const minutesText = `${formatter.formatNumber(totalMinutes % 60)}\u00A0min`;
      return hours > 0
        ? `${formatter.formatNumber(hours)}\u00A0h\u00A0${minutesText}`
        : minutesText;
    },
    /** Returns "Today", "Sunday" within the next week, and otherwise "Sun 28 Mar". */
    formatDay: (date: LocalDate) =>
      formatter.formatRelativeDate(
        date,
        countDaysBetween(today, date) < DAYS_PER_WEEK ? 'weekday' : 'short',
      ),
  };
}
