import { useQueryOnce, useServices } from '@/features/core';
import {
  discardMeditationTimer,
  loadMeditationTimer,
  saveMeditationTimer,
} from '@/repositories/meditation/timer';
import { Banner } from '@/shared/components/Banner';
import { FormFallback } from '@/shared/components/FormFallback';
import { confirmDestructiveAction } from '@/shared/components/overlays/dialogStore';

import { SessionForm } from '../components/SessionForm';

export function TimerEditorScreen() {
  const services = useServices();
  const query = useQueryOnce(loadMeditationTimer);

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
    return undefined;
  }

  if (query.data === undefined) {
    return <FormFallback query={query} />;
  }
  return (
    <SessionForm
      title="Finish session"
      storedRecord={query.data}
      onSave={(input) => saveMeditationTimer(services, input)}
      deleteAction={{ label: 'Discard session', onPress: discardTimer }}
    >
      <Banner
        tone="accentText"
        icon="clock"
        title="How long did you meditate?"
        message="The timer has been running for more than five hours."
      />
    </SessionForm>
  );
}
