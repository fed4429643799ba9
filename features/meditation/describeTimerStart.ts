import type { Formatter } from '@/shared/domain/formatter';
import { countDaysBetween, type LocalDate } from '@/shared/domain/localDate';
import type { MeditationTimer } from '@/shared/domain/meditation/meditationTimer';
import { applyUtcOffset } from '@/shared/domain/timeZone';

const DAY_NAMES = ['today', 'yesterday'];

/** Returns "yesterday at 21:40" or "on Monday 18 January at 07:05". */
export function describeTimerStart(
  timer: MeditationTimer,
  today: LocalDate,
  formatter: Formatter,
): string {
  const { date, minuteOfDay } = applyUtcOffset(timer.startedAt, timer.utcOffsetMinutes);
  const day =
    DAY_NAMES[countDaysBetween(date, today)] ?? `on ${formatter.formatDate(date, 'long')}`;
  return `${day} at ${formatter.formatTime(minuteOfDay)}`;
}
