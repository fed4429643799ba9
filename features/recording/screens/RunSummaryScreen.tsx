import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { showLinkedTaskToast, useExclusiveWrite, useLiveQuery, useServices } from '@/features/core';
import { RunFallback, RunOverview, RunSummaryPrompts } from '@/features/runs';
import { loadRunDetail } from '@/repositories/runs/runDetail';
import { deleteRun, saveRun } from '@/repositories/runs/runWrites';
import { Button } from '@/shared/components/Button';
import { confirmDestructiveAction } from '@/shared/components/overlays/dialogStore';
import { showToast } from '@/shared/components/overlays/toastStore';
import { StackScreen } from '@/shared/components/StackScreen';
import { SPACING } from '@/shared/constants/layout';
import { getLiveTotals } from '@/shared/domain/recording/activeRun';
import { getUnsaveableReason, needsTypedDistance } from '@/shared/domain/runs/saveable';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';
import type { ScreenProps } from '@/shared/types/navigation';

import { ShortRunSummary } from '../components/ShortRunSummary';

/** Both functions run the write that saves or deletes the run, and then show the run list. */
function useSummaryActions() {
  const navigation = useStackNavigation();
  const runExclusiveWrite = useExclusiveWrite();

  async function writeAndExit(write: () => Promise<unknown>) {
    if (await runExclusiveWrite(write)) {
      navigation.popTo('Tabs', { screen: 'Run' });
    }
  }

  async function confirmDiscard(write: () => Promise<unknown>) {
    const isConfirmed = await confirmDestructiveAction({
      title: 'Discard this run?',
      message: 'Its route and times will be deleted. This can’t be undone.',
      confirmLabel: 'Discard',
    });
    if (isConfirmed) {
      await writeAndExit(write);
    }
  }

  return { writeAndExit, confirmDiscard };
}

function FinishedRunSummary({ runId }: { runId: string }) {
  const services = useServices();
  const navigation = useStackNavigation();
  const { writeAndExit, confirmDiscard } = useSummaryActions();
  const query = useLiveQuery(loadRunDetail, runId);
  const detail = query.data;

  const handleDiscard = () => void confirmDiscard(() => deleteRun(services, runId));

  async function saveAndReport() {
    const linkedTask = await saveRun(services, runId);
    services.adapters.haptics.playFeedback('success');
    if (linkedTask) {
      showLinkedTaskToast(services, [linkedTask]);
    } else {
      showToast('Run saved');
    }
  }

  if (!detail) {
    return <RunFallback title="Run summary" query={query} />;
  }
  if (getUnsaveableReason(detail.run)) {
    return (
      <ShortRunSummary
        totals={detail.run}
        isResumable={false}
        onDiscard={handleDiscard}
        onTypeDistance={
          needsTypedDistance(detail.run)
            ? () => navigation.navigate('TreadmillRunEditor', { runId })
            : undefined
        }
      />
    );
  }
  return (
    <StackScreen
      title="Run summary"
      isAboveRoute={detail.route !== null}
      footer={
        <View style={styles.actions}>
          <Button label="Discard" variant="neutral" size="large" onPress={handleDiscard} />
          <Button
            label="Save"
            icon="check"
            size="large"
            style={styles.saveButton}
            onPress={() => void writeAndExit(saveAndReport)}
          />
        </View>
      }
    >
      <RunOverview detail={detail}>
        <RunSummaryPrompts detail={detail} />
      </RunOverview>
    </StackScreen>
  );
}

export function RunSummaryScreen({ route }: ScreenProps<'RunSummary'>) {
  const { runId } = route.params;
  const { recorder, clock } = useServices();
  const { confirmDiscard } = useSummaryActions();
  // A run that was too short to finish is still paused. Its totals are kept here, so that they stay
  // on screen during the transition that follows Discard.
  const [pausedTotals] = useState(() => {
    const activeRun = recorder.activeRun.getState();
    return activeRun?.id === runId ? getLiveTotals(activeRun, clock.getTime()) : null;
  });

  return pausedTotals ? (
    <ShortRunSummary
      totals={pausedTotals}
      isResumable
      onDiscard={() => void confirmDiscard(() => recorder.abortRun())}
    />
  ) : (
    <FinishedRunSummary runId={runId} />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  saveButton: { flexGrow: 1 },
});
