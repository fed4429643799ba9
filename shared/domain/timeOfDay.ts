export type TimeOfDay = 'morning' | 'day' | 'evening' | 'night';

export function getTimeOfDay(minuteOfDay: number): TimeOfDay {
  const hour = minuteOfDay / 60;
  if (hour < 5 || hour >= 21) {
    return 'night';
  }
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'day' : 'evening';
}
