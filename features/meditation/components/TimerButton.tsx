import { StyleSheet, View } from 'react-native';

import { showLinkedTaskToast, useExclusiveWrite, useServices } from '@/features/core';
import {
  discardMeditationTimer,
  startMeditationTimer,
  stopMeditationTimer,
} from '@/repositories/meditation/timer';
import { Button } from '@/shared/components/Button';
import { confirmDestructiveAction } from '@/shared/components/overlays/dialogStore';
import { showToast } from '@/shared/components/overlays/toastStore';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

export function TimerButton({ isRunning }: { isRunning: boolean }) {
  const services = useServices();
  const navigation = useStackNavigation();
  const { formatter } = useLocalContext();
  const runExclusiveWrite = useExclusiveWrite();

  async function startTimer() {
    await startMeditationTimer(services);
    services.adapters.haptics.playFeedback('light');
  }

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
      services.adapters.haptics.playFeedback('success');
      if (result.linkedTask) {
        showLinkedTaskToast(services, [result.linkedTask]);
      } else {
        showToast(`Session saved: ${formatter.formatCount(result.minutes, 'minute')}`);
      }
    } else if (result.status === 'tooShort') {
      await offerDiscard();
    } else if (result.status === 'tooLong') {
      navigation.navigate('MeditationTimerEditor');
    }
  }

  function handlePress() {
    void runExclusiveWrite(isRunning ? stopTimer : startTimer);
  }

  return (
    <View style={styles.container}>
      <Button
        label={isRunning ? 'Stop' : 'Start'}
        icon={isRunning ? 'square' : 'play'}
        variant={isRunning ? 'neutral' : 'primary'}
        size="large"
        onPress={handlePress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', minWidth: 214 },
});
