import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useExclusiveWrite, useLiveQuery, useQueryOnce, useServices } from '@/features/core';
import { loadMantraText } from '@/repositories/mantra/mantra';
import {
  discardMeditationTimer,
  loadMeditationTimer,
  setMeditationPaused,
  stopMeditationTimer,
  type SavedSession,
} from '@/repositories/meditation/timer';
import { BottomBar } from '@/shared/components/BottomBar';
import { confirmDestructiveAction } from '@/shared/components/overlays/dialogStore';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { Text } from '@/shared/components/Text';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import type { MeditationTimer } from '@/shared/domain/meditation/meditationTimer';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';
import { ColorSchemeContext } from '@/shared/hooks/useTheme';
import type { ScreenProps } from '@/shared/types/navigation';

import { NightButton } from '../components/NightButton';
import { NIGHT_COLORS, NightSky } from '../components/NightSky';
import { DialText, TimerDial } from '../components/TimerDial';
import { TimerRing } from '../components/TimerRing';

interface SessionLayoutProps {
  dial: ReactNode;
  message: string | null | undefined;
  /** The buttons. */
  children: ReactNode;
}

function SessionLayout({ dial, message, children }: SessionLayoutProps) {
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {dial}
        {message ? (
          <Text variant="subheading" weight="regular" isCentered>
            {message}
          </Text>
        ) : null}
      </ScrollView>
      <BottomBar style={styles.buttons}>{children}</BottomBar>
    </>
  );
}

function RunningSession({ timer }: { timer: MeditationTimer }) {
  const services = useServices();
  const navigation = useStackNavigation();
  const runExclusiveWrite = useExclusiveWrite();
  const mantra = useQueryOnce(loadMantraText).data;
  const isPaused = timer.pausedAt !== null;

  async function offerDiscard() {
    const isConfirmed = await confirmDestructiveAction({
      title: 'Discard this session?',
      message: 'A session needs at least one minute to be saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep going',
    });
    if (isConfirmed) {
      await discardMeditationTimer(services);
    }
  }

  async function stopTimer() {
    const result = await stopMeditationTimer(services);
    if (result.status === 'saved') {
      services.meditationPlayer.state.setState({ savedSession: result });
    } else if (result.status === 'tooShort') {
      await offerDiscard();
    } else if (result.status === 'tooLong') {
      navigation.replace('MeditationTimerEditor', {});
    }
  }

  return (
    <SessionLayout dial={<TimerDial timer={timer} />} message={mantra}>
      <NightButton
        icon={isPaused ? 'play' : 'pause'}
        label={isPaused ? 'Resume' : 'Pause'}
        onPress={() => void runExclusiveWrite(() => setMeditationPaused(services, !isPaused))}
      />
      <NightButton icon="square" label="Stop" onPress={() => void runExclusiveWrite(stopTimer)} />
    </SessionLayout>
  );
}

function EndedSession({ session: { sessionId, minutes } }: { session: SavedSession }) {
  const navigation = useStackNavigation();
  const { formatter } = useLocalContext();
  const dial = (
    <TimerRing elapsedMs={1} periodMs={1} isRunning={false}>
      <DialText
        value={formatter.formatNumber(minutes)}
        caption={minutes === 1 ? 'minute' : 'minutes'}
      />
    </TimerRing>
  );
  return (
    <SessionLayout dial={dial} message="Your session is saved.">
      <NightButton
        icon="edit-3"
        label="Add note"
        onPress={() => navigation.replace('MeditationSessionEditor', { sessionId })}
      />
      <NightButton icon="check" label="Done" onPress={() => navigation.goBack()} />
    </SessionLayout>
  );
}

export function MeditationScreen({ navigation }: ScreenProps<'Meditation'>) {
  const { state } = useServices().meditationPlayer;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const query = useLiveQuery(loadMeditationTimer);
  const savedSession = useStore(state, (current) => current.savedSession);
  const isDiscarded = isFocused && query.data === null && !savedSession;

  useEffect(() => () => state.setState({ savedSession: null }), [state]);
  useEffect(() => {
    if (isDiscarded) {
      navigation.goBack();
    }
  }, [navigation, isDiscarded]);

  function renderContent() {
    if (savedSession) {
      return <EndedSession session={savedSession} />;
    }
    return query.data ? <RunningSession timer={query.data} /> : <QueryFallback query={query} />;
  }

  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <NightSky />
        <View style={styles.header}>
          <NightButton
            icon="chevron-down"
            label="Minimise"
            isIconOnly
            onPress={() => navigation.goBack()}
          />
        </View>
        {renderContent()}
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: NIGHT_COLORS.skyTop },
  header: {
    alignItems: 'flex-start',
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.sm,
  },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xxl,
    paddingHorizontal: SPACING.xxxl,
    paddingBottom: '36%',
  },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SCREEN_GUTTER,
  },
});
