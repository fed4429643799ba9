import { showLinkedTaskToast, useExclusiveWrite, useServices, useSettings } from '@/features/core';
import {
  discardMeditationTimer,
  startMeditationTimer,
  stopMeditationTimer,
} from '@/repositories/meditation/timer';
import { showDialog } from '@/shared/components/overlays/dialogStore';
import { showToast } from '@/shared/components/overlays/toastStore';
import type { LocalDate } from '@/shared/domain/localDate';
import type { MeditationTimer, TimerOptions } from '@/shared/domain/meditation/meditationTimer';
import { applyUtcOffset } from '@/shared/domain/timeZone';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';
import { logError } from '@/shared/utils/errors';

import { describeTimerStart } from '../describeTimerStart';

interface StartOptions {
  /** Defaults to the duration that was last chosen on Calm. */
  minutes?: number;
  taskId?: string;
}

/** Returns true if `timer` was started today from the task in `options`. */
function isSameSession(timer: MeditationTimer, { taskId }: TimerOptions, today: LocalDate) {
  const startDate = applyUtcOffset(timer.startedAt, timer.utcOffsetMinutes).date;
  return taskId !== null && taskId === timer.taskId && startDate === today;
}

/** Returns a function that starts a session and opens it. It first asks about a running timer. */
export function useStartMeditation(): (options?: StartOptions) => void {
  const services = useServices();
  const navigation = useStackNavigation();
  const { meditationMinutes } = useSettings();
  const { today, formatter } = useLocalContext();
  const runExclusiveWrite = useExclusiveWrite();

  async function replaceTimer(nextTimer: TimerOptions) {
    const result = await stopMeditationTimer(services);
    if (result.status === 'tooLong') {
      navigation.navigate('Meditation');
      navigation.navigate('MeditationTimerEditor', { nextTimer });
      return;
    }
    if (result.status === 'saved') {
      showToast(`Earlier session saved: ${formatter.formatCount(result.minutes, 'minute')}`);
      showLinkedTaskToast(services, [result.linkedTask]);
    } else {
      await discardMeditationTimer(services);
    }
    await startMeditationTimer(services, nextTimer);
    navigation.navigate('Meditation');
  }

  async function confirmTimerReplacement(runningTimer: MeditationTimer, nextTimer: TimerOptions) {
    const choice = await showDialog({
      title: 'Finish your last session first?',
      message: `Its timer has been on since ${describeTimerStart(runningTimer, today, formatter)}.`,
      choices: [
        { value: 'replace', label: 'Finish it and start' },
        { value: 'open', label: 'Go back to it', variant: 'tonal' },
      ],
    });
    if (choice === 'replace') {
      await replaceTimer(nextTimer);
    } else if (choice === 'open') {
      navigation.navigate('Meditation');
    }
  }

  async function startTimer(options: TimerOptions) {
    // A notification replaces an end bell that a call has paused. Asking first keeps the prompt
    // out of the session's time.
    if (options.plannedMinutes !== null) {
      await services.reminders.requestAccess().catch(logError);
    }
    const runningTimer = await startMeditationTimer(services, options);
    if (runningTimer && !isSameSession(runningTimer, options, today)) {
      await confirmTimerReplacement(runningTimer, options);
    } else {
      services.adapters.haptics.playFeedback('light');
      navigation.navigate('Meditation');
    }
  }

  return (options) => {
    const plannedMinutes = options?.minutes ?? meditationMinutes;
    void runExclusiveWrite(() => startTimer({ plannedMinutes, taskId: options?.taskId ?? null }));
  };
}
