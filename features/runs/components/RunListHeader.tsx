import { StyleSheet, View } from 'react-native';

import { RacePlanCard } from '@/features/racePlan';
import type { RunTabSummary } from '@/repositories/runs/runList';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { SPACING } from '@/shared/constants/layout';

import { PersonalBestsLink } from './PersonalBestsLink';
import { RunRow } from './RunRow';
import { RunTotalsCard } from './RunTotalsCard';

interface RunListHeaderProps {
  summary: RunTabSummary;
  hasSavedRuns: boolean;
}

/** Everything on the Run tab above the saved runs. */
export function RunListHeader({ summary, hasSavedRuns }: RunListHeaderProps) {
  const { unsavedRuns } = summary;
  return (
    <View style={styles.header}>
      <View style={styles.cards}>
        <RunTotalsCard summary={summary} />
        <RacePlanCard />
      </View>
      {unsavedRuns.length > 0 && (
        <View style={styles.unsavedRuns}>
          <SectionHeader title="Not saved yet" color="warning" />
          {unsavedRuns.map((run) => (
            <RunRow key={run.id} run={run} />
          ))}
        </View>
      )}
      {hasSavedRuns && (
        <SectionHeader title="Recent">
          <PersonalBestsLink />
        </SectionHeader>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  cards: { gap: SPACING.md },
  unsavedRuns: { marginTop: SPACING.sm },
});
