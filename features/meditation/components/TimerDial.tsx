import { View } from 'react-native';

import { useNow } from '@/features/core';
import { Text } from '@/shared/components/Text';
import { formatDuration } from '@/shared/domain/formatter';
import { MS_PER_SECOND } from '@/shared/domain/localDate';
import type { MeditationTimer } from '@/shared/domain/meditation/meditationSession';
import { applyUtcOffset } from '@/shared/domain/timeZone';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { TimerRing } from './TimerRing';

function Dial({ elapsedMs, caption }: { elapsedMs: number | null; caption: string }) {
  const duration = formatDuration(Math.floor((elapsedMs ?? 0) / MS_PER_SECOND));
  return (
    <TimerRing elapsedMs={elapsedMs}>
      <View accessible role="timer" aria-label={`Meditation timer, ${duration}, ${caption}`}>
        <Text variant="display" isCentered isTabular numberOfLines={1} adjustsFontSizeToFit>
          {duration}
        </Text>
        <Text variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1.3}>
          {caption}
        </Text>
      </View>
    </TimerRing>
  );
}

function RunningDial({ timer }: { timer: MeditationTimer }) {
  const { formatter } = useLocalContext();
  const now = useNow(MS_PER_SECOND);
  const { minuteOfDay } = applyUtcOffset(timer.startedAt, timer.utcOffsetMinutes);
  return (
    <Dial
      elapsedMs={Math.max(0, now - timer.startedAt)}
      caption={`Since ${formatter.formatTime(minuteOfDay)}`}
    />
  );
}

export function TimerDial({ timer }: { timer: MeditationTimer | null }) {
  return timer ? <RunningDial timer={timer} /> : <Dial elapsedMs={null} caption="Settle in" />;
}
