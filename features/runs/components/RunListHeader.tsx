import { StyleSheet, View } from 'react-native';

import type { PersonalBest } from '@/repositories/runs/personalBests';
import type { RunTabSummary } from '@/repositories/runs/runList';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { SPACING } from '@/shared/constants/layout';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { PersonalBestStrip } from './PersonalBestStrip';
import { RunRow } from './RunRow';
import { RunTotalsCard } from './RunTotalsCard';

interface RunListHeaderProps {
  summary: RunTabSummary;
  bests: readonly PersonalBest[];
  hasSavedRuns: boolean;
}

/** Everything on the Run tab above the saved runs. */
export function RunListHeader({ summary, bests, hasSavedRuns }: RunListHeaderProps) {
  const navigation = useStackNavigation();
  const { unsavedRuns, hasActiveRun } = summary;
  const action = {
    label: hasActiveRun ? 'Return to your run' : 'Start a run',
    icon: hasActiveRun ? 'activity' : 'play',
    onPress: () =>
      hasActiveRun ? navigation.navigate('LiveRun') : navigation.navigate('RunSetup', {}),
  } as const;

  if (!hasSavedRuns && unsavedRuns.length === 0) {
    return (
      <View style={styles.empty}>
        <EmptyState
          icon="activity"
          title={hasActiveRun ? 'Your first run is under way' : 'No runs yet. Start one.'}
          message="Your routes, splits and personal bests will gather here."
          action={action}
        />
        {!hasActiveRun && (
          <Button
            label="Import past runs"
            variant="plain"
            icon="download"
            onPress={() => navigation.navigate('RunImport')}
          />
        )}
      </View>
    );
  }

  return (
    <View style={styles.header}>
      <RunTotalsCard summary={summary} />
      <Button {...action} size="large" />
      {unsavedRuns.length > 0 && (
        <View>
          <SectionHeader title="Not saved yet" color="warning" />
          {unsavedRuns.map((run) => (
            <RunRow key={run.id} run={run} />
          ))}
        </View>
      )}
      {bests.length > 0 && <PersonalBestStrip bests={bests} />}
      {hasSavedRuns && <SectionHeader title="Recent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg },
  empty: { alignItems: 'center', paddingTop: SPACING.lg },
});
