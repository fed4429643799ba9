import { useWindowDimensions, View } from 'react-native';

import { SectionHeader } from '@/shared/components/SectionHeader';
import { Text } from '@/shared/components/Text';
import { RADII, SPACING } from '@/shared/constants/layout';
import { formatDuration } from '@/shared/domain/formatter';
import type { DetailedSplit } from '@/shared/domain/runs/profile';
import { roundSplits, type Split } from '@/shared/domain/runs/splits';
import {
  formatPace,
  MIN_PACE_DISTANCE_METERS,
  SHORT_UNITS,
  toShortDistance,
  toUnitDistance,
  UNIT_NAMES,
} from '@/shared/domain/runs/units';
import type { Units } from '@/shared/domain/settings';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { createThemedStyles } from '@/shared/hooks/useTheme';

const COLUMN_WIDTHS = { label: 34, pace: 46, climb: 50, heartRate: 62 };
const MAX_FONT_SCALE = 1.4;
const MIN_BAR_FRACTION = 0.04;
// Paces within a run differ by a few percent, which a linear scale would hardly show.
const BAR_EXPONENT = 3;
/** A partial split never reads as a whole one. */
const MAX_PARTIAL_DISTANCE = 0.99;

function getSpeed({ meters, seconds }: Split): number {
  return meters / Math.max(1, seconds);
}

function hasPace(split: Split): boolean {
  return split.meters >= MIN_PACE_DISTANCE_METERS;
}

/** A longer bar is a faster split. Climb and heart rate have a column if the run has them. */
export function SplitBars({ splits, units }: { splits: readonly DetailedSplit[]; units: Units }) {
  const styles = useStyles();
  const { formatter } = useLocalContext();
  const fontScale = Math.min(MAX_FONT_SCALE, useWindowDimensions().fontScale);
  const roundedSplits = roundSplits(splits);
  const completeSplits = roundedSplits.filter((split) => !split.isPartial);
  const partialSplit = roundedSplits.find((split) => split.isPartial);
  const maxSpeed = Math.max(
    ...(completeSplits.length > 0 ? completeSplits : roundedSplits).map(getSpeed),
  );
  const fastestSplit = completeSplits.find((split) => getSpeed(split) === maxSpeed);
  const hasClimb = splits.some((split) => split.altitudeChangeMeters !== null);
  const hasHeartRate = splits.some((split) => split.averageHeartRateBpm !== null);
  const formatDistance = ({ meters }: Split) =>
    formatter.formatNumber(Math.min(MAX_PARTIAL_DISTANCE, toUnitDistance(meters, units)), 2);
  const formatRemainder = (split: Split) =>
    hasPace(split)
      ? `${formatDistance(split)} ${units}`
      : `${formatter.formatNumber(Math.ceil(toShortDistance(split.meters, units)))} ${SHORT_UNITS[units]}`;

  function formatClimb(meters: number) {
    const climb = Math.round(toShortDistance(meters, units));
    const sign = climb === 0 ? '' : climb < 0 ? '−' : '+';
    return `${sign}${formatter.formatNumber(Math.abs(climb))} ${SHORT_UNITS[units]}`;
  }

  function renderCell(column: 'label' | 'climb' | 'heartRate', text: string | null) {
    return (
      <Text
        variant="caption"
        color="textSecondary"
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[column !== 'label' && styles.end, { minWidth: COLUMN_WIDTHS[column] * fontScale }]}
      >
        {text}
      </Text>
    );
  }

  function renderSplit(split: DetailedSplit, index: number) {
    const { altitudeChangeMeters: climbMeters, averageHeartRateBpm: bpm } = split;
    const isFastest = split === fastestSplit && completeSplits.length > 1;
    const pace = formatPace(split.seconds, split.meters, units);
    const climb = climbMeters === null ? null : formatClimb(climbMeters);
    const heartRate = bpm === null ? null : `${formatter.formatNumber(bpm)} bpm`;
    const fraction = Math.min(1, getSpeed(split) / maxSpeed) ** BAR_EXPONENT;
    const name = split.isPartial
      ? `Last ${formatDistance(split)} ${units}`
      : `${UNIT_NAMES[units].singular} ${index + 1}`;
    const descriptions = [name, `${pace} /${units}`, isFastest && 'fastest', climb, heartRate];
    return (
      <View
        key={index}
        accessible
        role="group"
        aria-label={descriptions.filter(Boolean).join(', ')}
        style={styles.row}
      >
        {renderCell(
          'label',
          split.isPartial ? formatDistance(split) : formatter.formatNumber(index + 1),
        )}
        <Text
          variant="bodyStrong"
          color={isFastest ? 'accentText' : 'text'}
          isTabular
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={{ minWidth: COLUMN_WIDTHS.pace * fontScale }}
        >
          {pace}
        </Text>
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              isFastest && styles.fastestBar,
              { width: `${100 * Math.max(MIN_BAR_FRACTION, fraction)}%` },
            ]}
          />
        </View>
        {hasClimb && renderCell('climb', climb)}
        {hasHeartRate && renderCell('heartRate', heartRate)}
      </View>
    );
  }

  return (
    <View style={styles.section}>
      <SectionHeader title="Splits">
        <Text variant="caption" color="textSecondary">
          Pace per {UNIT_NAMES[units].singular}
        </Text>
      </SectionHeader>
      {roundedSplits.filter(hasPace).map(renderSplit)}
      {partialSplit && completeSplits.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {`The last ${formatRemainder(partialSplit)} took ${formatDuration(partialSplit.seconds)}.`}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  track: { flex: 1 },
  bar: { height: 12, borderRadius: RADII.pill, backgroundColor: colors.accentMuted },
  fastestBar: { backgroundColor: colors.accentText },
  end: { textAlign: 'right' },
}));
