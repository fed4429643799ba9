import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/features/core';
import type { RunDetail } from '@/repositories/runs/runDetail';
import { EmptyState } from '@/shared/components/EmptyState';
import { Text } from '@/shared/components/Text';
import { SPACING } from '@/shared/constants/layout';
import { getUnsaveableReason } from '@/shared/domain/runs/saveable';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { formatRunStart, SOURCE_NAMES } from '../runText';
import { EffortList } from './EffortList';
import { NewBestsCard } from './NewBestsCard';
import { RouteMap } from './RouteMap';
import { RunFigures } from './RunFigures';
import { SplitBars } from './SplitBars';

const MAP_HEIGHT = 220;

interface RunOverviewProps {
  detail: RunDetail;
  /** Shown directly below the route, if the run has one. */
  routeAction?: ReactNode;
}

/** A run's figures, route and splits. Until the run is saved, it also celebrates new bests. */
export function RunOverview({ detail, routeAction }: RunOverviewProps) {
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  const { run, route, splits, efforts, isTrimmed } = detail;
  const isSaved = run.state === 'saved';
  const newBests = isSaved ? [] : efforts.filter((effort) => effort.isBest);
  const captionParts = [
    formatRunStart(run, formatter),
    SOURCE_NAMES[run.source],
    isTrimmed && 'Trimmed',
  ];
  return (
    <View style={styles.overview}>
      <View>
        <Text variant="detail" color="textSecondary">
          {captionParts.filter(Boolean).join(' · ')}
        </Text>
        <RunFigures run={run} />
      </View>
      {newBests.length > 0 && <NewBestsCard bests={newBests} />}
      {route && (
        <View>
          <RouteMap route={route} run={run} height={MAP_HEIGHT} />
          {routeAction}
        </View>
      )}
      {route && !getUnsaveableReason(run) && <SplitBars splits={splits[units]} units={units} />}
      {efforts.length > 0 && <EffortList efforts={efforts} />}
      {!route && isSaved && (
        <EmptyState
          icon="home"
          timeOfDay="evening"
          title="An indoor run"
          message="It counts in your totals. Without GPS it has no route, splits or personal bests."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ overview: { gap: SPACING.xl } });
