import { useState } from 'react';

import { showDeletionToast, useQueryOnce, useServices } from '@/features/core';
import {
  deleteMeditationSession,
  loadMeditationSession,
  saveMeditationSession,
} from '@/repositories/meditation/sessions';
import { FormFallback } from '@/shared/components/FormFallback';
import type { MeditationSession } from '@/shared/domain/meditation/meditationSession';
import type { ScreenProps } from '@/shared/types/navigation';

import { SessionForm } from '../components/SessionForm';

export function SessionEditorScreen({ route }: ScreenProps<'MeditationSessionEditor'>) {
  const services = useServices();
  const [sessionId] = useState(() => route.params.sessionId ?? services.generateId());
  const query = useQueryOnce(loadMeditationSession, sessionId);
  const session = query.data;

  async function deleteSession(storedSession: MeditationSession) {
    showDeletionToast(
      services,
      await deleteMeditationSession(services, storedSession.id),
      (count) => (count === 1 ? 'Session deleted' : `${count} sessions deleted`),
    );
  }

  if (session === undefined) {
    return <FormFallback query={query} />;
  }
  return (
    <SessionForm
      title={session ? 'Edit session' : 'New session'}
      storedRecord={session}
      onSave={(input) => saveMeditationSession(services, sessionId, input)}
      deleteAction={
        session ? { label: 'Delete session', onPress: () => deleteSession(session) } : undefined
      }
    />
  );
}
