import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/features/core';
import { WorkoutStepList } from '@/features/workouts';
import type { RunDetail } from '@/repositories/runs/runDetail';
import { ColorChip } from '@/shared/components/ColorChip';
import { IconButton } from '@/shared/components/IconButton';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { Text } from '@/shared/components/Text';
import { PALETTE } from '@/shared/constants/colors';
import { SPACING } from '@/shared/constants/layout';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { FEELING_NAMES, formatRunStart, SOURCE_NAMES } from '../runText';
import { EffortList } from './EffortList';
import { IndoorRunRows } from './IndoorRunRows';
import { NewBestsCard } from './NewBestsCard';
import { OverlapBanner } from './OverlapBanner';
import { ProfileChart } from './ProfileChart';
import { RouteHero } from './RouteHero';
import { RunFigures } from './RunFigures';
import { SplitBars } from './SplitBars';

/** A longer name does not fit the header of Run Detail. */
const MAX_HEADER_NAME_LENGTH = 18;

interface RunOverviewProps {
  detail: RunDetail;
  /** Shown between the figures and the chart. */
  children?: ReactNode;
}

/** The content of a run's page. Until the run is saved, it also celebrates new bests. */
export function RunOverview({ detail, children }: RunOverviewProps) {
  const navigation = useStackNavigation();
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { run, route, profile, splits, efforts, isTrimmed, overlappingRun } = detail;
  const isSaved = run.state === 'saved';
  const newBests = isSaved ? [] : efforts.filter((effort) => effort.isBest);
  const isNameShown = run.name !== null && (!isSaved || run.name.length > MAX_HEADER_NAME_LENGTH);
  const facts = [
    formatRunStart(run, formatter),
    run.runType === 'walk' && 'Walk',
    SOURCE_NAMES[run.source],
    isTrimmed && 'Trimmed',
  ];
  return (
    <ScrollContent style={styles.content}>
      {route && (
        <RouteHero
          route={route}
          run={run}
          profile={profile}
          selectedMeters={selectedIndex === null ? undefined : profile[selectedIndex]?.meters}
        />
      )}
      <View>
        {isNameShown && <Text variant="heading">{run.name}</Text>}
        <View style={styles.facts}>
          <Text variant="detail" color="textSecondary" style={styles.factText}>
            {facts.filter(Boolean).join(' · ')}
          </Text>
          {isSaved && run.feeling !== null && (
            <ColorChip
              label={`Felt ${FEELING_NAMES[run.feeling].toLowerCase()}`}
              color={PALETTE.green.light}
            />
          )}
        </View>
        <RunFigures run={run}>
          <IconButton
            icon="share"
            variant={isSaved ? 'primary' : 'outlined'}
            accessibilityLabel="Share image"
            onPress={() => navigation.navigate('ShareComposer', { runId: run.id })}
          />
        </RunFigures>
      </View>
      {overlappingRun && <OverlapBanner run={run} otherRun={overlappingRun} />}
      {newBests.length > 0 && <NewBestsCard bests={newBests} />}
      {children}
      {profile.length > 0 ? (
        <ProfileChart profile={profile} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
      ) : (
        <IndoorRunRows run={run} />
      )}
      {run.note !== null && <Text selectable>{run.note}</Text>}
      {detail.measuredWorkout && <WorkoutStepList {...detail.measuredWorkout} />}
      {profile.length > 0 && <SplitBars splits={splits[units]} units={units} />}
      {efforts.length > 0 && run.runType === 'run' && (
        <EffortList efforts={efforts} isExcluded={run.isExcludedFromBests} />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  factText: { flexGrow: 1, flexShrink: 1 },
});
