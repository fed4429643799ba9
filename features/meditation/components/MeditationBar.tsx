import { useLiveQuery } from '@/features/core';
import { loadMeditationTimer } from '@/repositories/meditation/timer';
import { ReturnBar } from '@/shared/components/ReturnBar';
import type { MeditationTimer } from '@/shared/domain/meditation/meditationTimer';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { useTimerReading } from '../hooks/useTimerReading';

function TimerText({ timer }: { timer: MeditationTimer }) {
  const { duration, caption } = useTimerReading(timer);
  return `${duration} ${caption}`;
}

export function MeditationBar() {
  const navigation = useStackNavigation();
  const timer = useLiveQuery(loadMeditationTimer).data;
  if (!timer) {
    return null;
  }
  const isPaused = timer.pausedAt !== null;
  const label = isPaused ? 'Session paused' : 'Meditating';
  return (
    <ReturnBar
      icon={isPaused ? 'pause' : 'wind'}
      label={label}
      accessibilityLabel={`${label}. Return to meditation`}
      onPress={() => navigation.navigate('Meditation')}
    >
      <TimerText timer={timer} />
    </ReturnBar>
  );
}
