import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { runWrite, showLinkedTaskToast, useServices, useSettings } from '@/features/core';
import { describeTotals, formatRunFigures } from '@/features/runs';
import { deleteRun } from '@/repositories/runs/runWrites';
import { showDialog } from '@/shared/components/overlays/dialogStore';
import { showToast } from '@/shared/components/overlays/toastStore';
import type { Run } from '@/shared/domain/runs/run';
import { describeSaveableLimits, needsTypedDistance } from '@/shared/domain/runs/saveable';
import { useIsForeground } from '@/shared/hooks/useIsForeground';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { reportInboxErrors } from '../reportInboxErrors';

/** Tells the user what the watch sent. Waits during a live run, and while the app is hidden. */
export function WatchRunAnnouncer() {
  const services = useServices();
  const navigation = useStackNavigation();
  const { formatter } = useLocalContext();
  const { units } = useSettings();
  const { watchReceiver, recorder } = services;
  const isForeground = useIsForeground();
  const isRunActive = useStore(recorder.activeRun, (run) => run !== null);
  const announcements = useStore(watchReceiver.announcements);

  function announceSavedRuns(runs: Run[]) {
    const [run] = runs;
    if (runs.length > 1) {
      showToast(`${runs.length} new runs from your watch`, {
        label: 'View',
        onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Run' })),
      });
    } else if (run) {
      const { distance } = formatRunFigures(run, units, formatter);
      showToast(`New ${distance} ${units} run from your watch`, {
        label: 'View',
        onPress: () => navigation.navigate('RunDetail', { runId: run.id }),
      });
    }
  }

  async function offerDiscard(run: Run) {
    const typeChoices = [{ value: 'type', label: 'No GPS? Type the distance' }] as const;
    const choice = await showDialog({
      title: 'Discard?',
      message: `Your watch sent a run of ${describeTotals(run, units, formatter)}. ${describeSaveableLimits(units)}`,
      choices: [
        ...(needsTypedDistance(run) ? typeChoices : []),
        { value: 'discard', label: 'Discard', variant: 'danger' },
      ],
      cancelLabel: 'Not now',
    });
    if (choice === 'discard') {
      await runWrite(() => deleteRun(services, run.id));
    } else if (choice === 'type') {
      navigation.navigate('RunSummary', { runId: run.id });
      navigation.navigate('TreadmillRunEditor', { runId: run.id });
    }
  }

  const showAnnouncements = useEffectEvent(() => {
    const { receivedRuns, errorCodes } = watchReceiver.takeAnnouncements();
    const runs = receivedRuns.map(({ run }) => run);
    announceSavedRuns(runs.filter(({ state }) => state === 'saved'));
    showLinkedTaskToast(
      services,
      receivedRuns.map(({ linkedTask }) => linkedTask),
    );
    runs.filter(({ state }) => state === 'finished').forEach((run) => void offerDiscard(run));
    reportInboxErrors(errorCodes);
  });

  useEffect(() => {
    const hasAnnouncements =
      announcements.receivedRuns.length + announcements.errorCodes.length > 0;
    if (hasAnnouncements && isForeground && !isRunActive) {
      showAnnouncements();
    }
  }, [announcements, isForeground, isRunActive]);

  return null;
}
