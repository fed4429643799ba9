import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { showLinkedTaskToast, useExclusiveWrite, useLiveQuery, useServices } from '@/features/core';
import { RunOverview } from '@/features/runs';
import { loadRunDetail } from '@/repositories/runs/runDetail';
import { deleteRun, saveRun } from '@/repositories/runs/runWrites';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { confirmDestructiveAction } from '@/shared/components/overlays/dialogStore';
import { showToast } from '@/shared/components/overlays/toastStore';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { StackScreen } from '@/shared/components/StackScreen';
import { SPACING } from '@/shared/constants/layout';
import { getLiveTotals } from '@/shared/domain/recording/activeRun';
import { getUnsaveableReason } from '@/shared/domain/runs/saveable';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';
import type { ScreenProps } from '@/shared/types/navigation';

import { ShortRunSummary } from '../components/ShortRunSummary';

/** Returns a function that runs the write which settles the run, and then shows the run list. */
function useSettleRun() {
  const navigation = useStackNavigation();
  const runExclusiveWrite = useExclusiveWrite();
  return async (write: () => Promise<unknown>) => {
    if (await runExclusiveWrite(write)) {
      navigation.popTo('Tabs', { screen: 'Run' });
    }
  };
}

function FinishedRunSummary({ runId }: { runId: string }) {
  const services = useServices();
  const navigation = useStackNavigation();
  const settleRun = useSettleRun();
  const query = useLiveQuery(['runs'], loadRunDetail, runId);
  const detail = query.data;

  const discardRun = () => settleRun(() => deleteRun(services, runId));

  async function confirmDiscard() {
    const isConfirmed = await confirmDestructiveAction({
      title: 'Discard this run?',
      message: 'Its route and times will be deleted. This can’t be undone.',
      confirmLabel: 'Discard',
    });
    if (isConfirmed) {
      await discardRun();
    }
  }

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
    return (
      <StackScreen title="Run summary">
        {detail === null ? (
          <EmptyState timeOfDay="night" title="This run is gone" message="It was discarded." />
        ) : (
          <QueryFallback query={query} />
        )}
      </StackScreen>
    );
  }
  if (getUnsaveableReason(detail.run)) {
    return (
      <ShortRunSummary
        totals={detail.run}
        isResumable={false}
        onDiscard={() => void discardRun()}
      />
    );
  }
  return (
    <StackScreen
      title="Run summary"
      actions={
        <IconButton
          icon="share"
          accessibilityLabel="Share image"
          onPress={() => navigation.navigate('ShareComposer', { runId })}
        />
      }
      footer={
        <View style={styles.actions}>
          <Button
            label="Discard"
            variant="neutral"
            size="large"
            onPress={() => void confirmDiscard()}
          />
          <Button
            label="Save"
            icon="check"
            size="large"
            style={styles.saveButton}
            onPress={() => void settleRun(saveAndReport)}
          />
        </View>
      }
    >
      <ScrollContent>
        <RunOverview detail={detail} />
        {detail.route && (
          <Button
            label="Forgot to stop? Trim the end"
            icon="scissors"
            variant="plain"
            onPress={() => navigation.navigate('RunTrim', { runId })}
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

export function RunSummaryScreen({ route }: ScreenProps<'RunSummary'>) {
  const { runId } = route.params;
  const { recorder, clock } = useServices();
  const settleRun = useSettleRun();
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
      onDiscard={() => void settleRun(() => recorder.abortRun())}
    />
  ) : (
    <FinishedRunSummary runId={runId} />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  saveButton: { flexGrow: 1 },
});
