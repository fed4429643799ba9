import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/features/core';
import type { BestHistory, PersonalBest } from '@/repositories/runs/personalBests';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Tile } from '@/shared/components/Tile';
import { Touchable } from '@/shared/components/Touchable';
import { PALETTE } from '@/shared/constants/colors';
import { SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { formatDuration } from '@/shared/domain/formatter';
import { getBestDistance } from '@/shared/domain/runs/efforts';
import { formatPace } from '@/shared/domain/runs/units';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { formatImprovement } from '../runText';

const COLLAPSED_ROW_COUNT = 2;

/** The best at one distance above the bests that it followed. Each opens its run. */
export function BestHistoryCard({ history: { best, earlierBests } }: { history: BestHistory }) {
  const navigation = useStackNavigation();
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  const [isExpanded, setIsExpanded] = useState(false);
  const { name } = getBestDistance(best.distanceMeters);
  const shownBests = isExpanded ? earlierBests : earlierBests.slice(0, COLLAPSED_ROW_COUNT);
  const firstBest = earlierBests.at(-1);
  const formatBestDate = ({ date }: PersonalBest) => formatter.formatDate(date, 'dayMonthShort');
  const openRun = ({ runId }: PersonalBest) => navigation.navigate('RunDetail', { runId });

  function renderEarlierBest(earlierBest: PersonalBest, index: number) {
    const time = formatDuration(earlierBest.seconds);
    const improvement = formatImprovement(earlierBest.seconds, earlierBests[index + 1]?.seconds);
    return (
      <View key={earlierBest.runId}>
        <Divider />
        <Touchable
          accessibilityLabel={`Earlier best ${name}, ${time}, ${formatBestDate(earlierBest)}, ${improvement}`}
          onPress={() => openRun(earlierBest)}
          style={styles.earlierRow}
        >
          <Text variant="detail" color="textSecondary" style={styles.text}>
            {`${formatBestDate(earlierBest)} · ${improvement}`}
          </Text>
          <Text variant="label" isTabular>
            {time}
          </Text>
        </Touchable>
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityLabel={`Best ${name}, ${formatDuration(best.seconds)}, ${formatBestDate(best)}`}
        onPress={() => openRun(best)}
        style={styles.bestRow}
      >
        <Tile icon="award" color={PALETTE.green.light} />
        <View style={styles.text}>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {`${formatBestDate(best)} · ${formatPace(best.seconds, best.distanceMeters, units)}\u00A0/${units}`}
          </Text>
        </View>
        <Text variant="title" weight="bold" isTabular>
          {formatDuration(best.seconds)}
        </Text>
      </Touchable>
      {firstBest && (
        <View style={styles.trend}>
          <Icon name="trending-up" size={16} color="accentText" />
          <Text variant="caption" weight="semibold" color="accentText" style={styles.text}>
            {`${formatImprovement(best.seconds, firstBest.seconds)} since ${formatBestDate(firstBest)}`}
          </Text>
        </View>
      )}
      {shownBests.map(renderEarlierBest)}
      {shownBests.length < earlierBests.length && (
        <Button
          label={`Show ${formatter.formatNumber(earlierBests.length - shownBests.length)} more`}
          variant="plain"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  bestRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  trend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.md },
  earlierRow: {
    minHeight: TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  text: { flex: 1 },
});
