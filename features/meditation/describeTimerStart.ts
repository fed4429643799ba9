import type { Formatter } from '@/shared/domain/formatter';
import type { LocalDate } from '@/shared/domain/localDate';
import type { MeditationTimer } from '@/shared/domain/meditation/meditationTimer';
import { applyUtcOffset } from '@/shared/domain/timeZone';
import { formatPastTime } from '@/shared/utils/formatRecordDate';

/** Returns "yesterday at 21:40" or "on Monday 18 January at 07:05". */
export function describeTimerStart(
  timer: MeditationTimer,
  today: LocalDate,
  formatter: Formatter,
): string {
  const startTime = applyUtcOffset(timer.startedAt, timer.utcOffsetMinutes);
  return formatPastTime(startTime, today, formatter, 'long');
}
