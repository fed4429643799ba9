import { View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { MS_PER_MINUTE } from '@/shared/domain/localDate';
import type { MeditationTimer } from '@/shared/domain/meditation/meditationTimer';

import { useTimerReading } from '../hooks/useTimerReading';
import { TimerRing } from './TimerRing';

export function DialText({ value, caption }: { value: string; caption: string }) {
  return (
    <View accessible role="timer" aria-label={`${value} ${caption}`}>
      <Text
        variant={value.length > 5 ? 'display' : 'figure'}
        weight="medium"
        isCentered
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
      <Text isCentered maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
    </View>
  );
}

/** The ring fills over a timed session, and once a minute in an open one. */
export function TimerDial({ timer }: { timer: MeditationTimer }) {
  const { elapsedMs, duration, caption } = useTimerReading(timer);
  const isRunning = timer.pausedAt === null;
  return (
    <TimerRing
      elapsedMs={elapsedMs}
      periodMs={(timer.plannedMinutes ?? 1) * MS_PER_MINUTE}
      isRunning={isRunning}
    >
      <DialText value={duration} caption={isRunning ? caption : 'paused'} />
    </TimerRing>
  );
}
