import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { runWrite, showLinkedTaskToast, useServices } from '@/features/core';
import type { SavedSession } from '@/repositories/meditation/timer';
import { showToast } from '@/shared/components/overlays/toastStore';
import { useAppStateChange } from '@/shared/hooks/useAppStateChange';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

/** A JavaScript timer can fire slightly early. */
const TIMER_TOLERANCE_MS = 50;

/** Ends a timed session on time, and reports each saved session once it can be seen. */
export function MeditationAnnouncer() {
  const services = useServices();
  const { clock, meditationPlayer } = services;
  const navigation = useStackNavigation();
  const container = use(NavigationContainerRefContext);
  const { formatter } = useLocalContext();
  const { endTime, savedSession } = useStore(meditationPlayer.state);
  const [isForeground, setIsForeground] = useState(AppState.currentState !== 'background');
  useAppStateChange(setIsForeground);

  // The end bell also ends the session, but a call or unplugged headphones may have paused it.
  useEffect(() => {
    if (endTime === null) {
      return;
    }
    const endSession = () => void runWrite(() => meditationPlayer.synchronize());
    const timeoutId = setTimeout(endSession, endTime - clock.getTime() + TIMER_TOLERANCE_MS);
    return () => clearTimeout(timeoutId);
  }, [clock, meditationPlayer, endTime, isForeground]);

  const announceSession = useEffectEvent(({ sessionId, minutes, linkedTask }: SavedSession) => {
    services.adapters.haptics.playFeedback('success');
    // The session's own screen shows the result, and clears it when it closes.
    if (container?.getCurrentRoute()?.name !== 'Meditation') {
      meditationPlayer.state.setState({ savedSession: null });
      showToast(`Session saved: ${formatter.formatCount(minutes, 'minute')}`, {
        label: 'Add note',
        onPress: () => navigation.navigate('MeditationSessionEditor', { sessionId }),
      });
    }
    showLinkedTaskToast(services, [linkedTask]);
  });
  const announcedSession = useRef<SavedSession | null>(null);
  useEffect(() => {
    if (savedSession && isForeground && savedSession !== announcedSession.current) {
      announcedSession.current = savedSession;
      announceSession(savedSession);
    }
  }, [savedSession, isForeground]);

  return null;
}
