import { StyleSheet } from 'react-native';

import { useSettings } from '@/features/core';
import type { RunProgress } from '@/repositories/runs/runTotals';
import { Card } from '@/shared/components/Card';
import { Figure } from '@/shared/components/Figure';
import { PeriodChart } from '@/shared/components/periods/PeriodChart';
import { SPACING } from '@/shared/constants/layout';
import { formatDuration } from '@/shared/domain/formatter';
import { formatPace, toUnitDistance } from '@/shared/domain/runs/units';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useTheme } from '@/shared/hooks/useTheme';

import { formatTotalDistance, getClimbFigure } from '../runText';
import { FigureGrid, type GridFigure } from './FigureGrid';

const SECONDS_PER_HOUR = 3600;
/** From this total, the time is shown in whole hours. */
const MIN_ROUNDED_SECONDS = 100 * SECONDS_PER_HOUR;

export function ProgressCard({ progress }: { progress: RunProgress }) {
  const { colors } = useTheme();
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  const { distanceMeters, movingSeconds, elevationGainMeters, runCount } = progress;
  const figures: GridFigure[] = [
    { label: 'Runs', value: formatter.formatNumber(runCount) },
    movingSeconds < MIN_ROUNDED_SECONDS
      ? { label: 'Time', value: formatDuration(movingSeconds) }
      : {
          label: 'Time',
          value: formatter.formatNumber(movingSeconds / SECONDS_PER_HOUR),
          unit: 'h',
        },
    {
      label: 'Average pace',
      value: formatPace(movingSeconds, distanceMeters, units),
      unit: `/${units}`,
    },
    ...(elevationGainMeters === null
      ? []
      : [getClimbFigure(elevationGainMeters, units, formatter)]),
  ];
  return (
    <Card style={styles.card}>
      <Figure
        variant="display"
        value={formatter.formatNumber(toUnitDistance(distanceMeters, units), 1)}
        unit={units}
      />
      <PeriodChart
        title="Distance"
        period={progress.period}
        buckets={progress.buckets.map((bucket) => ({
          startDate: bucket.startDate,
          parts: [
            { value: toUnitDistance(bucket.distanceMeters, units), color: colors.accentFill },
          ],
        }))}
        formatValue={(distance) => formatTotalDistance(distance, units, formatter)}
      />
      <FigureGrid figures={figures} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md, paddingTop: SPACING.md } });
