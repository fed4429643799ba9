import { useStore } from 'zustand';

import { Button } from '@/shared/components/Button';
import { createFormatter } from '@/shared/domain/formatter';
import { toLocalDateTime } from '@/shared/domain/timeZone';

import { MenuSection, type SectionProps } from './MenuSection';

const STEPS = [
  { label: '+10 min', seconds: 600 },
  { label: '+1 hour', seconds: 3600 },
  { label: '+1 day', seconds: 86_400 },
  { label: '−1 day', seconds: -86_400 },
];

const TIME_ZONES = [
  { label: 'Los Angeles', timeZone: 'America/Los_Angeles' },
  { label: 'London', timeZone: 'Europe/London' },
  { label: 'Tokyo', timeZone: 'Asia/Tokyo' },
];

export function ClockSection({ devTools }: SectionProps) {
  'use no memo'; // clock.getTime() changes without any dependency changing.
  const { clock, getLocale } = devTools.adapters;
  const state = useStore(clock.state);
  const { date, minuteOfDay } = toLocalDateTime(clock.getTime(), state.timeZone);
  const time = createFormatter(getLocale(), date).formatTime(minuteOfDay);
  return (
    <MenuSection title={`Clock: ${date} ${time}`}>
      {STEPS.map(({ label, seconds }) => (
        <Button
          key={label}
          label={label}
          variant="neutral"
          onPress={() => clock.advanceSeconds(seconds)}
        />
      ))}
      <Button label="Real time" variant="neutral" onPress={() => clock.setTime(Date.now())} />
      {TIME_ZONES.map(({ label, timeZone }) => (
        <Button
          key={label}
          label={label}
          variant={timeZone === state.timeZone ? 'tonal' : 'neutral'}
          onPress={() => clock.setTimeZone(timeZone)}
        />
      ))}
    </MenuSection>
  );
}
