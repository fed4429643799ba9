import { useQueryOnce, useServices } from '@/features/core';
import {
  discardMeditationTimer,
  loadMeditationTimer,
  saveMeditationTimer,
  startMeditationTimer,
} from '@/repositories/meditation/timer';
import { Banner } from '@/shared/components/Banner';
import { FormFallback } from '@/shared/components/FormFallback';
import { confirmDestructiveAction } from '@/shared/components/overlays/dialogStore';
import { MS_PER_MINUTE } from '@/shared/domain/localDate';
import type { MeditationSessionInput } from '@/shared/domain/meditation/meditationSession';
import {
  getElapsedMs,
  MAX_MEDITATION_MINUTES,
  type MeditationTimer,
} from '@/shared/domain/meditation/meditationTimer';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import type { ScreenProps } from '@/shared/types/navigation';

import { SessionForm } from '../components/SessionForm';
import { describeTimerStart } from '../describeTimerStart';

export function TimerEditorScreen({ route }: ScreenProps<'MeditationTimerEditor'>) {
  const services = useServices();
  const { today, formatter } = useLocalContext();
  const { nextTimer } = route.params;
  const query = useQueryOnce(loadMeditationTimer);

  async function startNextTimer() {
    if (nextTimer) {
      await startMeditationTimer(services, nextTimer);
    }
  }

  async function saveTimer(input: MeditationSessionInput) {
    const linkedTask = await saveMeditationTimer(services, input);
    await startNextTimer();
    return linkedTask;
  }

  function describeTimer(timer: MeditationTimer) {
    const minutes = Math.round(getElapsedMs(timer, services.clock.getTime()) / MS_PER_MINUTE);
    const duration =
      minutes > MAX_MEDITATION_MINUTES
        ? 'more than five hours'
        : formatter.formatCount(minutes, 'minute');
    return `The timer started ${describeTimerStart(timer, today, formatter)} and has run for ${duration}.`;
  }

  async function discardTimer() {
    const isConfirmed = await confirmDestructiveAction({
      title: 'Discard this session?',
      message: 'The timer stops and nothing is saved.',
      confirmLabel: 'Discard',
    });
    if (!isConfirmed) {
      return 'stay';
    }
    await discardMeditationTimer(services);
    await startNextTimer();
    return undefined;
  }

  if (query.data === undefined) {
    return <FormFallback query={query} />;
  }
  return (
    <SessionForm
      title="Finish session"
      storedRecord={query.data}
      onSave={saveTimer}
      deleteAction={{ label: 'Discard session', onPress: discardTimer }}
    >
      {query.data && (
        <Banner
          tone="accentText"
          icon="clock"
          title="How long did you meditate?"
          message={describeTimer(query.data)}
        />
      )}
    </SessionForm>
  );
}
